import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { IconButton } from '../../../components/IconButton';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { RankBadge } from '../../../components/RankBadge';
import { SectionHeader } from '../../../components/SectionHeader';
import type { Pool } from '../../../domain/pools/pool';
import type { RankedMember } from '../../../domain/pools/ranking';
import { useServices } from '../../../hooks/useServices';
import { removeMember } from '../../../lib/api/pools';
import { useIsConnected } from '../hooks/useIsConnected';

interface MemberManagementListProps {
  pool: Pool;
  members: RankedMember[];
  canRemoveMembers: boolean;
}

export function MemberManagementList({
  pool,
  members,
  canRemoveMembers,
}: MemberManagementListProps): ReactElement {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const isConnected = useIsConnected();
  const [memberToRemove, setMemberToRemove] = useState<RankedMember | null>(null);

  function renderMember(member: RankedMember): ReactElement {
    const isOwner = member.userId === pool.ownerId;
    const points = t('pools.points', { count: member.points });
    return (
      <ListRow
        key={member.userId}
        leading={<RankBadge rank={member.rank} />}
        title={member.displayName}
        subtitle={isOwner ? `${points} · ${t('pools.settings.owner')}` : points}
        trailing={
          canRemoveMembers &&
          !isOwner && (
            <IconButton
              icon="person-remove-outline"
              color="error"
              label={t('pools.remove.action', { name: member.displayName })}
              isDisabled={!isConnected}
              onPress={() => setMemberToRemove(member)}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('pools.memberCount', { count: members.length })} />
      <ListCard>{members.map(renderMember)}</ListCard>
      {memberToRemove && (
        <ConfirmationSheet
          title={t('pools.remove.title', { name: memberToRemove.displayName })}
          message={t('pools.remove.message')}
          confirmLabel={t('pools.remove.confirm')}
          onConfirm={() =>
            removeMember(firebase, { poolId: pool.id, userId: memberToRemove.userId })
          }
          onClose={() => setMemberToRemove(null)}
        />
      )}
    </>
  );
}
