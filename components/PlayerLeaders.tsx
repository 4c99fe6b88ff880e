import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type LeaderStatistic,
  type PlayerLeader,
  rankPlayers,
} from '../domain/standings/playerLeaders';
import { useAppSelector } from '../hooks/useStore';
import { useTeamName } from '../hooks/useTeamName';
import { describePlayerTotals } from '../lib/i18n/playerTotals';
import { selectPlayers } from '../store/tournament';
import { AppText } from './AppText';
import { EmptyState } from './EmptyState';
import { EventCount } from './EventCount';
import { Flag } from './Flag';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { RankBadge } from './RankBadge';

interface LeaderRowProps extends PlayerLeader {
  statistic: LeaderStatistic;
}

function LeaderRow({ player, rank, statistic }: LeaderRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const teamName = useTeamName(player.teamId);
  const { yellow, red } = player;
  const totals = statistic === 'cards' ? { yellow, red } : { [statistic]: player[statistic] };
  const labelParts = [rank, player.name, teamName, ...describePlayerTotals(totals, t)];

  return (
    <ListRow
      title={player.name}
      subtitle={teamName}
      accessibilityLabel={labelParts.join(', ')}
      hasChevron={false}
      onPress={() => navigation.navigate('Player', { playerId: player.id })}
      leading={
        <>
          <RankBadge rank={rank} />
          <Flag teamId={player.teamId} />
        </>
      }
      trailing={
        statistic === 'cards' ? (
          <>
            {red > 0 && <EventCount type="RED" count={red} />}
            {yellow > 0 && <EventCount type="YELLOW" count={yellow} />}
          </>
        ) : (
          <AppText variant="rowValue">{player[statistic]}</AppText>
        )
      }
    />
  );
}

interface PlayerLeadersProps {
  statistic: LeaderStatistic;
  rowCount: number;
}

/** A card with the leading players, or an empty state while nobody has a total. */
export function PlayerLeaders({ statistic, rowCount }: PlayerLeadersProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const players = useAppSelector(selectPlayers);
  const leaders = useMemo(() => rankPlayers(players, statistic), [players, statistic]);

  if (leaders.length === 0) {
    return (
      <EmptyState
        illustration="chart"
        title={t('standings.leaders.emptyTitle')}
        message={t('standings.leaders.emptyMessage')}
        action={{
          label: t('standings.seeSchedule'),
          onPress: () => navigation.navigate('Main', { screen: 'Matches' }),
        }}
      />
    );
  }
  return (
    <ListCard>
      {leaders.slice(0, rowCount).map((leader) => (
        <LeaderRow key={leader.player.id} {...leader} statistic={statistic} />
      ))}
    </ListCard>
  );
}
