import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from '../lib/i18n/formatters';
import { selectLanguage } from '../store/settings';
import { useAppSelector } from './useStore';

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const language = useAppSelector(selectLanguage);
  return useMemo(() => createFormatters(language, t), [language, t]);
}
