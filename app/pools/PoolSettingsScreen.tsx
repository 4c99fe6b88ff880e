import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import type { StackScreenProps } from '../navigation/routes';
import { InviteCard } from './InviteCard';
import { MemberManagementList } from './settings/MemberManagementList';
import { PoolActions } from './settings/PoolActions';
import { RenamePoolForm } from './settings/RenamePoolForm';
import { PoolConnectionBanner } from './states/PoolConnectionBanner';
import { PoolLoader, type LoadedPool } from './states/PoolLoader';

function PoolSettings({ leaderboard, subscription }: LoadedPool): ReactElement {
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
        <PoolActions pool={pool} isOwner={isOwner} />
        <MemberManagementList pool={pool} members={confirmedEntries} canRemoveMembers={isOwner} />
      </ScrollContent>
    </Screen>
  );
}

export function PoolSettingsScreen({ route }: StackScreenProps<'PoolSettings'>): ReactElement {
  return (
    <PoolLoader poolId={route.params.poolId}>
      {(loadedPool) => <PoolSettings {...loadedPool} />}
    </PoolLoader>
  );
}
