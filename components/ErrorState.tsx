import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ErrorCode } from '../domain/errors';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  errorCode: ErrorCode;
  onRetry(): void;
}

/** Replaces content that could not be loaded. */
export function ErrorState({ errorCode, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={errorCode === 'NETWORK_UNAVAILABLE' ? 'offline' : 'warning'}
      title={t('common.loadFailed')}
      message={t(`errors.${errorCode}`)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
