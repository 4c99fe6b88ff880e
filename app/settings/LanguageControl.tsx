import type { ReactElement } from 'react';

import { SegmentedControl } from '../../components/SegmentedControl';
import { LANGUAGE_NAMES } from '../../domain/accounts/languageNames';
import { LANGUAGES } from '../../domain/language';
import { useAppSelector } from '../../hooks/useStore';
import { selectLanguage } from '../../store/settings';
import { usePreferences } from './usePreferences';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageControl(): ReactElement {
  const { changeLanguage } = usePreferences();
  const language = useAppSelector(selectLanguage);
  return <SegmentedControl options={OPTIONS} selectedValue={language} onSelect={changeLanguage} />;
}
