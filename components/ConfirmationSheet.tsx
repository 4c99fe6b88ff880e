import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../hooks/useAsyncAction';
import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { Sheet } from './Sheet';

interface ConfirmationSheetProps {
  title: string;
  /** Names what is lost. */
  message: string;
  confirmLabel: string;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm(): Promise<unknown> | void;
  onClose(): void;
  children?: ReactNode;
}

/** Confirms a destructive action. */
export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  children,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { runAction, isBusy, errorCode } = useAsyncAction();

  async function confirmAction(): Promise<void> {
    await onConfirm();
    onClose();
  }

  // Closing during the action would hide its error.
  function closeWhenIdle(): void {
    if (!isBusy) onClose();
  }

  return (
    <Sheet title={title} onClose={closeWhenIdle}>
      <AppText color="textSecondary">{message}</AppText>
      {children}
      <ErrorBanner errorCode={errorCode} />
      <Button
        label={confirmLabel}
        accent="error"
        isBusy={isBusy}
        onPress={() => runAction(confirmAction)}
      />
      <Button
        label={t('common.cancel')}
        variant="secondary"
        isDisabled={isBusy}
        onPress={onClose}
      />
    </Sheet>
  );
}
