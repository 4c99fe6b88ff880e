import { parseDevOptions, parseReplayOptions } from '../../../dev/cli/options';
import { parseStartTime } from '../../../dev/replay/startTime';

const NOW = Date.parse('2027-01-01T12:00Z');

describe('parseStartTime', () => {
  it.each([
    ['before-kickoff', '2026-06-11T16:00:00.000Z'],
    ['group-stage', '2026-06-24T22:36:00.000Z'],
    ['knockout', '2026-06-29T22:15:00.000Z'],
    ['after-final', '2027-01-01T12:00:00.000Z'],
    ['2026-07-19T18:50Z', '2026-07-19T18:50:00.000Z'],
    ['2026-07-19T15:50:00-03:00', '2026-07-19T18:50:00.000Z'],
  ])('resolves %s to %s', (value, expectedInstant) => {
    expect(new Date(parseStartTime(value, NOW)).toISOString()).toBe(expectedInstant);
  });
});

describe('parseDevOptions', () => {
  it('defaults to the group stage with Expo on loopback', () => {
    expect(parseDevOptions([])).toEqual({
      startTime: 'group-stage',
      isBackendOnly: false,
      isLan: false,
    });
  });

  it('reads each option', () => {
    expect(parseDevOptions(['--start-time', 'knockout', '--backend-only', '--lan'])).toEqual({
      startTime: 'knockout',
      isBackendOnly: true,
      isLan: true,
    });
  });

  it.each(['final', '2026', '2026-07-19T18:50', '2026-02-30T10:00Z'])(
    'rejects --start-time %s with the list of presets',
    (value) => {
      expect(() => parseDevOptions(['--start-time', value])).toThrow(
        '--start-time must be one of before-kickoff, group-stage, knockout, after-final',
      );
    },
  );

  it('rejects an unknown option', () => {
    expect(() => parseDevOptions(['--web'])).toThrow("Unknown option '--web'");
  });
});

describe('parseReplayOptions', () => {
  it('reads --advance as minutes', () => {
    expect(parseReplayOptions(['--advance', '270'])).toEqual({ minuteCount: 270 });
  });

  it.each([[[]], [['--advance=0']], [['--advance=-5']], [['--advance=1.5']], [['--advance=2h']]])(
    'rejects %j',
    (args) => {
      expect(() => parseReplayOptions(args)).toThrow('--advance must be a number of minutes');
    },
  );
});
