import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { GLOBAL_POOL_ID } from '../../domain/pools/pool';
import { buildLeaderboard } from '../../domain/pools/provisionalRanking';
import { MAX_LEADERBOARD_SIZE } from '../../domain/pools/ranking';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import { selectUserId } from '../../store/session';
import { useGlobalRank } from './hooks/useGlobalRank';
import { useMembers } from './hooks/useMembers';
import { LeaderboardList } from './leaderboard/LeaderboardList';
import { GuestScreen } from './states/GuestState';
import { PoolConnectionBanner } from './states/PoolConnectionBanner';
import { SubscriptionFallbackScreen } from './states/SubscriptionFallback';

function GlobalLeaderboard({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatOrdinal } = useFormatters();
  const subscription = useMembers(GLOBAL_POOL_ID);
  const globalRank = useGlobalRank(userId);
  const title = t('pools.global.title');
  if (!subscription.data)
    return <SubscriptionFallbackScreen title={title} subscription={subscription} />;

  const entries = buildLeaderboard(subscription.data);
  const listedRank = entries.find((entry) => entry.userId === userId)?.rank;
  const rankText =
    globalRank &&
    t('pools.global.ownRank', {
      rank: formatOrdinal(listedRank ?? globalRank.rank),
      total: globalRank.memberCount,
    });

  return (
    <Screen
      header={
        <>
          <Header title={title} />
          <PoolConnectionBanner subscription={subscription} />
        </>
      }
    >
      <LeaderboardList
        entries={entries}
        unlistedOwnEntry={globalRank && { ...globalRank, rankChange: 0, livePredictions: [] }}
        header={
          <ListCard>
            <ListRow
              leading={<IconTile icon="earth" accent="matches" />}
              title={rankText ?? t('pools.global.tagline')}
              subtitle={t('pools.global.description', { size: MAX_LEADERBOARD_SIZE })}
            />
          </ListCard>
        }
      />
    </Screen>
  );
}

export function GlobalLeaderboardScreen(): ReactElement {
  const { t } = useTranslation();
  const userId = useAppSelector(selectUserId);
  if (userId === null) return <GuestScreen title={t('pools.global.title')} />;
  return <GlobalLeaderboard userId={userId} />;
}
