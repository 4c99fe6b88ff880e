// PLACEHOLDER: the owner replaces this file.
import { createSlice } from '@reduxjs/toolkit';
import * as z from 'zod';

export const assistantCacheFormat = { version: 1, schema: z.object({}) };

export const assistantSlice = createSlice({ name: 'assistant', initialState: {}, reducers: {} });
