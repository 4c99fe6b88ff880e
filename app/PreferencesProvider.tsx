import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useLayoutEffect,
  useState,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { THEMES } from '../constants/theme';
import { useServices } from '../hooks/useServices';
import { useAppSelector } from '../hooks/useStore';
import { ThemeContext } from '../hooks/useTheme';
import { createI18n } from '../lib/i18n/createI18n';
import { selectLanguage, selectThemePreference } from '../store/settings';

/** Applies the user's theme and language to everything below it. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactElement {
  const { systemAppearance } = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themePreference = useAppSelector(selectThemePreference);
  const theme = THEMES[themePreference === 'auto' ? systemScheme : themePreference];
  const language = useAppSelector(selectLanguage);
  const [i18n] = useState(() => createI18n(language));

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [i18n, language]);

  useEffect(() => {
    systemAppearance.setColorScheme(themePreference === 'auto' ? 'unspecified' : themePreference);
  }, [systemAppearance, themePreference]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  const systemBarStyle = theme.scheme === 'dark' ? 'light' : 'dark';
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={theme}>
        <StatusBar style={systemBarStyle} />
        <NavigationBar style={systemBarStyle} />
        {children}
      </ThemeContext>
    </I18nextProvider>
  );
}
