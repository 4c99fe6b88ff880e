import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { MAX_POOL_MEMBER_COUNT } from '../../domain/pools/pool';
import { type CreatePoolRequest, createPoolRequestSchema } from '../../domain/pools/requests';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { createPool } from '../../lib/api/pools';
import { playSuccessHaptic } from '../../lib/device/haptics';
import { selectUserId } from '../../store/session';
import type { StackScreenProps } from '../navigation/routes';
import { PoolFormScreen } from './forms/PoolFormScreen';
import { PoolNameField } from './forms/PoolNameField';
import { useIsConnected } from './hooks/useIsConnected';
import { GuestScreen } from './states/GuestState';

export function CreatePoolScreen({ navigation }: StackScreenProps<'CreatePool'>): ReactElement {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const { runAction, isBusy, errorCode } = useAsyncAction();
  const userId = useAppSelector(selectUserId);
  const isConnected = useIsConnected();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createPoolRequestSchema),
    defaultValues: { name: '' },
  });

  async function createAndOpenPool(request: CreatePoolRequest): Promise<void> {
    const { poolId } = await createPool(firebase, request);
    playSuccessHaptic();
    if (navigation.isFocused()) navigation.replace('PoolDetail', { poolId, isNew: true });
  }

  const submitForm = handleSubmit((request) => {
    if (isConnected) void runAction(() => createAndOpenPool(request));
  });

  if (userId === null) return <GuestScreen title={t('pools.create.title')} />;
  return (
    <PoolFormScreen
      title={t('pools.create.title')}
      submitLabel={t('pools.create.submit')}
      isBusy={isBusy}
      isConnected={isConnected}
      onSubmit={submitForm}
    >
      <PoolNameField control={control} autoFocus onSubmit={submitForm} />
      <ErrorBanner errorCode={errorCode} />
      <SectionHeader title={t('pools.create.visibility')} />
      <ListCard>
        <ListRow
          leading={<IconTile icon="lock-closed" accent="pools" />}
          title={t('pools.create.private')}
          subtitle={t('pools.create.privateDescription', { max: MAX_POOL_MEMBER_COUNT })}
          trailing={<Icon name="checkmark-circle" size={22} color="pools" />}
        />
      </ListCard>
      <DiscardChangesGuard hasChanges={formState.isDirty} />
    </PoolFormScreen>
  );
}
