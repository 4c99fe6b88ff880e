import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Skeleton } from '../../components/Skeleton';
import { RADIUS, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/device';
import { selectPrivatePoolIds } from '../../store/pools';
import { usePoolLeaderboard } from './hooks/usePoolLeaderboard';
import { usePool } from './hooks/usePools';
import { RankChangeBadge } from './leaderboard/RankChangeBadge';

// A rank costs one read per member, so the pools beyond this count load on request.
const COLLAPSED_POOL_COUNT = 5;

function PoolRowSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <Skeleton width={48} height={48} borderRadius={RADIUS.row} />
      <View style={styles.skeletonText}>
        <Skeleton width="60%" />
        <Skeleton width="40%" height={12} />
      </View>
    </View>
  );
}

function PoolRow({ poolId }: { poolId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatOrdinal } = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const { data: leaderboard, errorCode, retry } = usePoolLeaderboard(poolId);

  if (leaderboard === null) return null;
  if (leaderboard === undefined) {
    if (errorCode === null) return <PoolRowSkeleton />;
    return (
      <ListRow
        leading={<IconTile icon="refresh" accent="pools" />}
        title={t('common.loadFailed')}
        subtitle={t(`errors.${errorCode}`)}
        hasChevron={false}
        onPress={retry}
      />
    );
  }

  const { pool, currentEntries, ownEntry } = leaderboard;
  const memberCountText = t('pools.memberCount', { count: currentEntries.length });
  const pointsText = t('pools.points', { count: ownEntry.points });
  const rankText = formatOrdinal(ownEntry.rank);
  return (
    <ListRow
      leading={!isNarrow && <IconTile icon="people" accent="pools" />}
      title={pool.name}
      subtitle={`${memberCountText} · ${pointsText}`}
      trailing={
        <View style={styles.rank}>
          <RankChangeBadge rankChange={ownEntry.rankChange} />
          <AppText variant="cardTitle">{rankText}</AppText>
        </View>
      }
      accessibilityLabel={[pool.name, rankText, memberCountText, pointsText].join(', ')}
      onPress={() => navigation.navigate('PoolDetail', { poolId })}
    />
  );
}

interface PoolRowsProps {
  firstPoolId: string;
  poolIds: string[];
}

function PoolRows({ firstPoolId, poolIds }: PoolRowsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const [isExpanded, setIsExpanded] = useState(false);
  const visiblePoolIds = isExpanded ? poolIds : poolIds.slice(0, COLLAPSED_POOL_COUNT);
  const { data: firstPool, errorCode, retry } = usePool(firstPoolId);

  // Without a connection every row fails alike, so one message replaces them all.
  if (firstPool === undefined && errorCode === 'NETWORK_UNAVAILABLE') {
    return (
      <Card style={styles.emptyCard}>
        {isOnline ? (
          <ErrorState errorCode={errorCode} onRetry={retry} />
        ) : (
          <EmptyState
            illustration="offline"
            title={t('common.loadFailed')}
            message={t('pools.offline.message')}
          />
        )}
      </Card>
    );
  }
  return (
    <ListCard>
      {visiblePoolIds.map((poolId) => (
        <PoolRow key={poolId} poolId={poolId} />
      ))}
      {visiblePoolIds.length < poolIds.length && (
        <Button
          label={t('pools.list.showAll', { total: poolIds.length })}
          variant="link"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListCard>
  );
}

/** The user's private pools, with their live rank in each. */
export function PoolList(): ReactElement {
  const { t } = useTranslation();
  const poolIds = useAppSelector(selectPrivatePoolIds);
  const [firstPoolId] = poolIds;
  if (firstPoolId !== undefined) return <PoolRows firstPoolId={firstPoolId} poolIds={poolIds} />;
  return (
    <Card style={styles.emptyCard}>
      <EmptyState
        illustration="trophy"
        title={t('pools.list.emptyTitle')}
        message={t('pools.list.emptyMessage')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  rank: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginRight: -SPACING.xs },
  emptyCard: { padding: 0 },
  skeleton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  skeletonText: { flex: 1, gap: SPACING.sm },
});
