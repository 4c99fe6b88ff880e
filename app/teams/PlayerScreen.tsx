import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../../components/ConnectionBanner';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ListCard } from '../../components/ListCard';
import { NotFoundScreen } from '../../components/NotFoundScreen';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppSelector } from '../../hooks/useStore';
import { selectPlayer } from '../../store/tournament';
import type { StackScreenProps } from '../navigation/routes';
import { MatchLogRow } from './MatchLogRow';
import { PlayerStatsCard } from './PlayerStatsCard';
import { PlayerSummaryCard } from './PlayerSummaryCard';

export function PlayerScreen({ route }: StackScreenProps<'Player'>): ReactElement {
  const { t } = useTranslation();
  const player = useAppSelector((state) => selectPlayer(state, route.params.playerId));
  if (!player) return <NotFoundScreen />;

  return (
    <Screen
      header={
        <>
          <Header />
          <ConnectionBanner />
        </>
      }
    >
      <ScrollContent>
        <PlayerSummaryCard player={player} />
        {player.matchLog.length === 0 ? (
          <EmptyState
            illustration="shirt"
            title={t('teams.player.emptyTitle')}
            message={t('teams.player.emptyMessage', { name: player.name })}
          />
        ) : (
          <>
            <SectionHeader title={t('teams.player.matchLog')} />
            <ListCard>
              {[...player.matchLog].reverse().map((entry) => (
                <MatchLogRow key={entry.matchId} entry={entry} teamId={player.teamId} />
              ))}
            </ListCard>
          </>
        )}
        {player.stats && (
          <>
            <SectionHeader title={t('teams.player.totals')} />
            <PlayerStatsCard stats={player.stats} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
