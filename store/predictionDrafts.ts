// PLACEHOLDER: the owner replaces this file.
import { createSlice } from '@reduxjs/toolkit';
import * as z from 'zod';

export const predictionDraftsCacheFormat = { version: 1, schema: z.object({}) };

export const predictionDraftsSlice = createSlice({
  name: 'predictionDrafts',
  initialState: {},
  reducers: {},
});
