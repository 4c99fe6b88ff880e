import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ErrorCode } from '../domain/errors';
import { useErrorAnnouncement } from '../hooks/useErrorAnnouncement';
import { Banner } from './Banner';

/** The sentence for a failed action. Renders nothing while `errorCode` is null. */
export function ErrorBanner({ errorCode }: { errorCode: ErrorCode | null }): ReactElement | null {
  const { t } = useTranslation();
  const message = errorCode === null ? undefined : t(`errors.${errorCode}`);
  useErrorAnnouncement(message);
  if (message === undefined) return null;
  return <Banner icon="alert-circle" accent="error" message={message} />;
}
