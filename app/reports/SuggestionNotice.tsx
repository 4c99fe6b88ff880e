import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { useIsPremium } from '../../hooks/useIsPremium';

/** The disclaimer above a list of `SuggestionChip`s. Renders nothing without Premium. */
export function SuggestionNotice(): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsPremium()) return null;
  return (
    <AppText variant="footnote" color="assistant">
      {t('reports.suggestion.notice')}
    </AppText>
  );
}
