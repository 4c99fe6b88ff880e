import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '../hooks/useGoBack';
import { EmptyState } from './EmptyState';
import { Header } from './Header';
import { Screen } from './Screen';

/** Shown when a link names a match, team or player that does not exist. */
export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Screen header={<Header />}>
      <EmptyState
        illustration="search"
        title={t('common.notFound')}
        message={t('errors.NOT_FOUND')}
        action={{ label: t('common.goBack'), onPress: goBack }}
      />
    </Screen>
  );
}
