import M001 from './M001.json';
import M002 from './M002.json';
import M003 from './M003.json';
import M004 from './M004.json';
import M005 from './M005.json';
import M006 from './M006.json';
import M007 from './M007.json';
import M008 from './M008.json';
import M009 from './M009.json';
import M010 from './M010.json';
import M011 from './M011.json';
import M012 from './M012.json';
import M013 from './M013.json';
import M014 from './M014.json';
import M015 from './M015.json';
import M016 from './M016.json';
import M017 from './M017.json';
import M018 from './M018.json';
import M019 from './M019.json';
import M020 from './M020.json';
import M021 from './M021.json';
import M022 from './M022.json';
import M023 from './M023.json';
import M024 from './M024.json';
import M025 from './M025.json';
import M026 from './M026.json';
import M027 from './M027.json';
import M028 from './M028.json';
import M029 from './M029.json';
import M030 from './M030.json';
import M031 from './M031.json';
import M032 from './M032.json';
import M033 from './M033.json';
import M034 from './M034.json';
import M035 from './M035.json';
import M036 from './M036.json';
import M037 from './M037.json';
import M038 from './M038.json';
import M039 from './M039.json';
import M040 from './M040.json';
import M041 from './M041.json';
import M042 from './M042.json';
import M043 from './M043.json';
import M044 from './M044.json';
import M045 from './M045.json';
import M046 from './M046.json';
import M047 from './M047.json';
import M048 from './M048.json';
import M049 from './M049.json';
import M050 from './M050.json';
import M051 from './M051.json';
import M052 from './M052.json';
import M053 from './M053.json';
import M054 from './M054.json';
import M055 from './M055.json';
import M056 from './M056.json';
import M057 from './M057.json';
import M058 from './M058.json';
import M059 from './M059.json';
import M060 from './M060.json';
import M061 from './M061.json';
import M062 from './M062.json';
import M063 from './M063.json';
import M064 from './M064.json';
import M065 from './M065.json';
import M066 from './M066.json';
import M067 from './M067.json';
import M068 from './M068.json';
import M069 from './M069.json';
import M070 from './M070.json';
import M071 from './M071.json';
import M072 from './M072.json';
import M073 from './M073.json';
import M074 from './M074.json';
import M075 from './M075.json';
import M076 from './M076.json';
import M077 from './M077.json';
import M078 from './M078.json';
import M079 from './M079.json';
import M080 from './M080.json';
import M081 from './M081.json';
import M082 from './M082.json';
import M083 from './M083.json';
import M084 from './M084.json';
import M085 from './M085.json';
import M086 from './M086.json';
import M087 from './M087.json';
import M088 from './M088.json';
import M089 from './M089.json';
import M090 from './M090.json';
import M091 from './M091.json';
import M092 from './M092.json';
import M093 from './M093.json';
import M094 from './M094.json';
import M095 from './M095.json';
import M096 from './M096.json';
import M097 from './M097.json';
import M098 from './M098.json';
import M099 from './M099.json';
import M100 from './M100.json';
import M101 from './M101.json';
import M102 from './M102.json';
import M103 from './M103.json';
import M104 from './M104.json';

// Static imports let the bundler include the files in the deployed functions.
export const MATCH_RESULTS: { id: string }[] = [
  M001,
  M002,
  M003,
  M004,
  M005,
  M006,
  M007,
  M008,
  M009,
  M010,
  M011,
  M012,
  M013,
  M014,
  M015,
  M016,
  M017,
  M018,
  M019,
  M020,
  M021,
  M022,
  M023,
  M024,
  M025,
  M026,
  M027,
  M028,
  M029,
  M030,
  M031,
  M032,
  M033,
  M034,
  M035,
  M036,
  M037,
  M038,
  M039,
  M040,
  M041,
  M042,
  M043,
  M044,
  M045,
  M046,
  M047,
  M048,
  M049,
  M050,
  M051,
  M052,
  M053,
  M054,
  M055,
  M056,
  M057,
  M058,
  M059,
  M060,
  M061,
  M062,
  M063,
  M064,
  M065,
  M066,
  M067,
  M068,
  M069,
  M070,
  M071,
  M072,
  M073,
  M074,
  M075,
  M076,
  M077,
  M078,
  M079,
  M080,
  M081,
  M082,
  M083,
  M084,
  M085,
  M086,
  M087,
  M088,
  M089,
  M090,
  M091,
  M092,
  M093,
  M094,
  M095,
  M096,
  M097,
  M098,
  M099,
  M100,
  M101,
  M102,
  M103,
  M104,
];
