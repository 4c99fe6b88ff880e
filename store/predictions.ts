// PLACEHOLDER: the owner replaces this file.
import { createSlice } from '@reduxjs/toolkit';

export const predictionsSlice = createSlice({
  name: 'predictions',
  initialState: {},
  reducers: {},
});
