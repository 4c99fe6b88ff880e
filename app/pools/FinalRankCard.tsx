import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '../../components/LinkCard';
import type { RankedMember } from '../../domain/pools/ranking';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import { selectFeaturedPoolId } from '../../store/pools';
import { selectUserId } from '../../store/session';
import { useGlobalRank } from './hooks/useGlobalRank';
import { usePoolLeaderboard } from './hooks/usePoolLeaderboard';

interface RankCardProps {
  member: RankedMember;
  memberCount: number;
  poolName: string;
  onPress(): void;
}

function RankCard({ member, memberCount, poolName, onPress }: RankCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatOrdinal } = useFormatters();
  const hasScoredPrediction = Object.keys(member.pointsByMatch).length > 0;
  if (!hasScoredPrediction) return null;
  return (
    <LinkCard
      icon="podium"
      accent="predictions"
      title={t('pools.finalRank', { rank: formatOrdinal(member.rank), total: memberCount })}
      subtitle={`${poolName} · ${t('pools.points', { count: member.points })}`}
      onPress={onPress}
    />
  );
}

function PrivatePoolRankCard({ poolId }: { poolId: string }): ReactElement | null {
  const navigation = useNavigation();
  const { data: leaderboard } = usePoolLeaderboard(poolId);
  if (!leaderboard) return null;
  return (
    <RankCard
      member={leaderboard.ownEntry}
      memberCount={leaderboard.currentEntries.length}
      poolName={leaderboard.pool.name}
      onPress={() => navigation.navigate('PoolDetail', { poolId })}
    />
  );
}

function GlobalPoolRankCard({ userId }: { userId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const globalRank = useGlobalRank(userId);
  if (!globalRank) return null;
  return (
    <RankCard
      member={globalRank}
      memberCount={globalRank.memberCount}
      poolName={t('pools.global.poolName')}
      onPress={() => navigation.navigate('GlobalLeaderboard')}
    />
  );
}

/** Home's "You finished 2nd of 8" card. Null for a guest, and for a fan who never predicted. */
export function FinalRankCard(): ReactElement | null {
  const userId = useAppSelector(selectUserId);
  const poolId = useAppSelector(selectFeaturedPoolId);
  if (userId === null) return null;
  if (poolId === null) return <GlobalPoolRankCard userId={userId} />;
  return <PrivatePoolRankCard key={poolId} poolId={poolId} />;
}
