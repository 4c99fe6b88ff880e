// PLACEHOLDER: the owner replaces this file.
import { createSlice } from '@reduxjs/toolkit';

export const poolsSlice = createSlice({ name: 'pools', initialState: {}, reducers: {} });
