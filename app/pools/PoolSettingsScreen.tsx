import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import type { StackScreenProps } from '../navigation/routes';
import { InviteCard } from './InviteCard';
import { MemberManagementList } from './settings/MemberManagementList';
import { type ExitPool, PoolActions } from './settings/PoolActions';
import { RenamePoolForm } from './settings/RenamePoolForm';
import { PoolConnectionBanner } from './states/PoolConnectionBanner';
import { type LoadedPool, PoolLoader } from './states/PoolLoader';

interface PoolSettingsProps extends LoadedPool {
  exitPool: ExitPool;
}

function PoolSettings({ leaderboard, subscription, exitPool }: PoolSettingsProps): ReactElement {
  const { t } = useTranslation();
  const { pool, confirmedEntries, ownEntry } = leaderboard;
  const isOwner = pool.ownerId === ownEntry.userId;
  return (
    <Screen
      header={
        <>
          <Header title={t('pools.settings.title')} />
          <PoolConnectionBanner subscription={subscription} />
        </>
      }
    >
      <ScrollContent>
        {isOwner ? <RenamePoolForm pool={pool} /> : <SectionHeader title={pool.name} />}
        <InviteCard pool={pool} />
        <PoolActions pool={pool} isOwner={isOwner} exitPool={exitPool} />
        <MemberManagementList pool={pool} members={confirmedEntries} ownUserId={ownEntry.userId} />
      </ScrollContent>
    </Screen>
  );
}

export function PoolSettingsScreen({
  navigation,
  route,
}: StackScreenProps<'PoolSettings'>): ReactElement {
  const [frozenPool, setFrozenPool] = useState<LoadedPool>();

  // The listeners lose access before the response arrives, which would show "Pool not available".
  async function exitPool(loadedPool: LoadedPool, sendRequest: () => Promise<void>): Promise<void> {
    setFrozenPool(loadedPool);
    try {
      await sendRequest();
    } catch (error) {
      setFrozenPool(undefined);
      throw error;
    }
    navigation.popTo('Main', { screen: 'Pools' });
  }

  return (
    <PoolLoader poolId={route.params.poolId} frozenPool={frozenPool}>
      {(loadedPool) => (
        <PoolSettings
          {...loadedPool}
          exitPool={(sendRequest) => exitPool(loadedPool, sendRequest)}
        />
      )}
    </PoolLoader>
  );
}
