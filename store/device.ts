import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isOnline: true, isForeground: true, isMotionReduced: false },
  reducers: {
    setIsOnline(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    setIsForeground(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    setIsMotionReduced(state, { payload }: PayloadAction<boolean>) {
      state.isMotionReduced = payload;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectIsForeground: (state) => state.isForeground,
    selectIsMotionReduced: (state) => state.isMotionReduced,
    /** Listeners run only while the app is online and in the foreground. */
    selectCanSync: (state) => state.isOnline && state.isForeground,
  },
});

export const { setIsOnline, setIsForeground, setIsMotionReduced } = deviceSlice.actions;
export const { selectIsOnline, selectIsForeground, selectIsMotionReduced, selectCanSync } =
  deviceSlice.selectors;
