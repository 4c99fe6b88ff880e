import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/SegmentedControl';
import { themePreferenceSchema } from '../../domain/accounts/user';
import { useAppSelector } from '../../hooks/useStore';
import { selectThemePreference } from '../../store/settings';
import { usePreferences } from './usePreferences';

export function ThemeControl(): ReactElement {
  const { t } = useTranslation();
  const { changeTheme } = usePreferences();
  const theme = useAppSelector(selectThemePreference);
  const options = themePreferenceSchema.options.map((value) => ({
    value,
    label: t(`settings.themes.${value}`),
  }));
  return <SegmentedControl options={options} selectedValue={theme} onSelect={changeTheme} />;
}
