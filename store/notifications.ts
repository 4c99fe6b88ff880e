// PLACEHOLDER: the owner replaces this file.
import { createSlice } from '@reduxjs/toolkit';

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: {},
  reducers: {},
});
