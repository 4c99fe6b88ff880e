import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ToastContent {
  message: string;
  kind: 'success' | 'error';
}

const initialState: { content: ToastContent | null } = { content: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    setToast(state, { payload }: PayloadAction<ToastContent | null>) {
      state.content = payload;
    },
  },
  selectors: { selectToast: (state) => state.content },
});

export const { setToast } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;
