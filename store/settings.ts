import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

import { type ThemePreference, themePreferenceSchema } from '../domain/accounts/user';
import { type Language, languageSchema } from '../domain/language';
import type { CacheFormat } from '../lib/cache';
import { getDeviceLanguage } from '../lib/device/locale';

const settingsSchema = z.object({
  language: languageSchema,
  theme: themePreferenceSchema,
  hasCompletedOnboarding: z.boolean(),
});
type SettingsState = z.infer<typeof settingsSchema>;

export const settingsCacheFormat: CacheFormat<SettingsState> = {
  version: 1,
  schema: settingsSchema,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: (): SettingsState => ({
    language: getDeviceLanguage(),
    theme: 'auto',
    hasCompletedOnboarding: false,
  }),
  reducers: {
    setLanguage(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
    },
    setThemePreference(state, { payload }: PayloadAction<ThemePreference>) {
      state.theme = payload;
    },
    completeOnboarding(state) {
      state.hasCompletedOnboarding = true;
    },
  },
  selectors: {
    selectLanguage: (state) => state.language,
    selectThemePreference: (state) => state.theme,
    selectHasCompletedOnboarding: (state) => state.hasCompletedOnboarding,
  },
});

export const { setLanguage, setThemePreference, completeOnboarding } = settingsSlice.actions;
export const { selectLanguage, selectThemePreference, selectHasCompletedOnboarding } =
  settingsSlice.selectors;
