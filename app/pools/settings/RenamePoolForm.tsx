import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../../../components/Button';
import { DiscardChangesGuard } from '../../../components/DiscardChangesGuard';
import { ErrorBanner } from '../../../components/ErrorBanner';
import type { Pool } from '../../../domain/pools/pool';
import { createPoolRequestSchema } from '../../../domain/pools/requests';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { renamePool } from '../../../lib/api/pools';
import { PoolNameField } from '../forms/PoolNameField';
import { useIsConnected } from '../hooks/useIsConnected';

export function RenamePoolForm({ pool }: { pool: Pool }): ReactElement {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const { showSuccess } = useToast();
  const { runAction, isBusy, errorCode } = useAsyncAction();
  const isConnected = useIsConnected();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(createPoolRequestSchema),
    defaultValues: { name: pool.name },
  });

  async function saveName(name: string): Promise<void> {
    await renamePool(firebase, pool.id, name);
    reset({ name });
    Keyboard.dismiss();
    showSuccess(t('pools.settings.renamed'));
  }

  const submitForm = handleSubmit(({ name }) => {
    if (isConnected && formState.isDirty) void runAction(() => saveName(name));
  });

  return (
    <>
      <PoolNameField control={control} onSubmit={submitForm} />
      <ErrorBanner errorCode={errorCode} />
      {formState.isDirty && (
        <Button
          label={t('pools.settings.rename')}
          isBusy={isBusy}
          isDisabled={!isConnected}
          onPress={submitForm}
        />
      )}
      <DiscardChangesGuard hasChanges={formState.isDirty} />
    </>
  );
}
