import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AbuseReportSheet } from '../../components/AbuseReportSheet';
import { AppText } from '../../components/AppText';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { NotFoundScreen } from '../../components/NotFoundScreen';
import { Screen } from '../../components/Screen';
import { documentIdSchema } from '../../domain/text';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/device';
import { selectUserId } from '../../store/session';
import type { StackParamList, StackScreenProps } from '../navigation/routes';
import { useMembership } from './hooks/useMembers';
import { usePoolOptions } from './hooks/usePools';
import { MemberResults } from './results/MemberResults';
import { GuestScreen } from './states/GuestState';
import { PoolConnectionBanner } from './states/PoolConnectionBanner';
import { SubscriptionFallbackScreen } from './states/SubscriptionFallback';

function PoolMember({ poolId, userId }: StackParamList['PoolMember']): ReactElement {
  const { t } = useTranslation();
  const isOwn = useAppSelector(selectUserId) === userId;
  const isOnline = useAppSelector(selectIsOnline);
  const [isReportSheetOpen, setIsReportSheetOpen] = useState(false);
  const poolName = usePoolOptions().find(({ value }) => value === poolId)?.label;
  const subscription = useMembership(poolId, userId);
  const { data: membership, errorCode } = subscription;

  if (membership === null || errorCode === 'PERMISSION_DENIED') return <NotFoundScreen />;
  if (membership === undefined) return <SubscriptionFallbackScreen subscription={subscription} />;

  const reportButton = (
    <IconButton
      icon="flag-outline"
      label={t('pools.member.report')}
      isDisabled={!isOnline}
      onPress={() => setIsReportSheetOpen(true)}
    />
  );
  return (
    <Screen
      header={
        <>
          <Header title={membership.displayName} action={!isOwn && reportButton}>
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {poolName}
            </AppText>
          </Header>
          <PoolConnectionBanner subscription={subscription} />
        </>
      }
    >
      <MemberResults membership={membership} />
      {isReportSheetOpen && (
        <AbuseReportSheet
          subject={{ kind: 'DISPLAY_NAME', targetId: userId, text: membership.displayName }}
          onClose={() => setIsReportSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

export function PoolMemberScreen({ route }: StackScreenProps<'PoolMember'>): ReactElement {
  const { poolId, userId } = route.params;
  const isGuest = useAppSelector(selectUserId) === null;
  // Both ids can come from a deep link.
  const hasValidIds = [poolId, userId].every((id) => documentIdSchema.safeParse(id).success);
  if (isGuest) return <GuestScreen />;
  return hasValidIds ? <PoolMember poolId={poolId} userId={userId} /> : <NotFoundScreen />;
}
