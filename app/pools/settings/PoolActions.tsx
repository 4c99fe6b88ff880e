import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AbuseReportSheet } from '../../../components/AbuseReportSheet';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { ListCard } from '../../../components/ListCard';
import type { Pool } from '../../../domain/pools/pool';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { deletePool, leavePool, regenerateInviteCode } from '../../../lib/api/pools';
import { SheetActionRow } from './SheetActionRow';

/** Runs a request that ends the user's membership, and closes the pool's screens on success. */
export type ExitPool = (sendRequest: () => Promise<void>) => Promise<void>;

interface PoolActionsProps {
  pool: Pool;
  isOwner: boolean;
  exitPool: ExitPool;
}

export function PoolActions({ pool, isOwner, exitPool }: PoolActionsProps): ReactElement {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const { showSuccess } = useToast();
  const { id: poolId, name } = pool;

  async function confirmLeave(): Promise<void> {
    await exitPool(() => leavePool(firebase, { poolId }));
    showSuccess(t('pools.leave.done', { name }));
  }

  async function confirmDeletion(): Promise<void> {
    await exitPool(() => deletePool(firebase, { poolId }));
    showSuccess(t('pools.delete.done'));
  }

  function getLeaveMessage(): string {
    if (pool.memberCount === 1) return t('pools.leave.lastMemberMessage');
    return t(isOwner ? 'pools.leave.ownerMessage' : 'pools.leave.memberMessage');
  }

  return (
    <ListCard>
      {isOwner && (
        <SheetActionRow
          icon="refresh"
          label={t('pools.regenerate.action')}
          renderSheet={(closeSheet) => (
            <ConfirmationSheet
              title={t('pools.regenerate.title')}
              message={t('pools.regenerate.message', { code: pool.inviteCode })}
              confirmLabel={t('pools.regenerate.confirm')}
              onConfirm={() => regenerateInviteCode(firebase, { poolId })}
              onClose={closeSheet}
            />
          )}
        />
      )}
      {!isOwner && (
        <SheetActionRow
          icon="flag-outline"
          label={t('pools.settings.report')}
          renderSheet={(closeSheet) => (
            <AbuseReportSheet
              subject={{ kind: 'POOL_NAME', targetId: poolId, text: name }}
              onClose={closeSheet}
            />
          )}
        />
      )}
      <SheetActionRow
        icon="exit-outline"
        color="error"
        label={t('pools.leave.action')}
        renderSheet={(closeSheet) => (
          <ConfirmationSheet
            title={t('pools.leave.title', { name })}
            message={getLeaveMessage()}
            confirmLabel={t('pools.leave.confirm')}
            onConfirm={confirmLeave}
            onClose={closeSheet}
          />
        )}
      />
      {isOwner && (
        <SheetActionRow
          icon="trash-outline"
          color="error"
          label={t('pools.delete.action')}
          renderSheet={(closeSheet) => (
            <ConfirmationSheet
              title={t('pools.delete.title', { name })}
              message={t('pools.delete.message')}
              confirmLabel={t('pools.delete.confirm')}
              onConfirm={confirmDeletion}
              onClose={closeSheet}
            />
          )}
        />
      )}
    </ListCard>
  );
}
