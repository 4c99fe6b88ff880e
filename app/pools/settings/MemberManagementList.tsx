import { type ReactElement, useState } from 'react';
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
  ownUserId: string;
}

export function MemberManagementList({
  pool,
  members,
  ownUserId,
}: MemberManagementListProps): ReactElement {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const isConnected = useIsConnected();
  const [memberToRemove, setMemberToRemove] = useState<RankedMember | null>(null);
  const canRemoveMembers = ownUserId === pool.ownerId;

  function renderMember(member: RankedMember): ReactElement {
    const isOwner = member.userId === pool.ownerId;
    const isOwn = member.userId === ownUserId;
    const name = member.displayName;
    const points = t('pools.points', { count: member.points });
    return (
      <ListRow
        key={member.userId}
        leading={<RankBadge rank={member.rank} />}
        title={isOwn ? t('pools.ownName', { name }) : name}
        titleColor={isOwn ? 'pools' : 'textPrimary'}
        subtitle={isOwner ? `${points} · ${t('pools.settings.owner')}` : points}
        trailing={
          canRemoveMembers &&
          !isOwner && (
            <IconButton
              icon="person-remove-outline"
              color="error"
              label={t('pools.remove.action', { name })}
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
