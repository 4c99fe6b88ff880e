import { StackActions, useNavigation } from '@react-navigation/native';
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

export function PoolActions({ pool, isOwner }: { pool: Pool; isOwner: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { firebase } = useServices();
  const { showSuccess } = useToast();
  const { id: poolId, name } = pool;

  function returnToPools(message: string): void {
    showSuccess(message);
    navigation.dispatch(StackActions.popTo('Main', { screen: 'Pools' }));
  }

  async function confirmLeave(): Promise<void> {
    await leavePool(firebase, { poolId });
    returnToPools(t('pools.leave.done', { name }));
  }

  async function confirmDeletion(): Promise<void> {
    await deletePool(firebase, { poolId });
    returnToPools(t('pools.delete.done'));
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
