import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { MatchSection } from '../../components/MatchSection';
import { NotFoundScreen } from '../../components/NotFoundScreen';
import { SectionHeader } from '../../components/SectionHeader';
import { findNextMatch, isMatchInPlay } from '../../domain/tournament/match';
import { useAppSelector } from '../../hooks/useStore';
import { selectMatches, selectPlayer } from '../../store/tournament';
import type { StackScreenProps } from '../navigation/routes';
import { MatchLogRow } from './MatchLogRow';
import { PlayerStatsCard } from './PlayerStatsCard';
import { PlayerSummaryCard } from './PlayerSummaryCard';
import { ProfileLayout } from './ProfileLayout';

function NextMatchSection({ teamId }: { teamId: string }): ReactElement | null {
  const { t } = useTranslation();
  const match = findNextMatch(useAppSelector(selectMatches), teamId);
  if (!match) return null;
  const title = isMatchInPlay(match) ? t('teams.playingNow') : t('teams.nextMatches', { count: 1 });
  return <MatchSection title={title} matches={[match]} hasDates />;
}

export function PlayerScreen({ route }: StackScreenProps<'Player'>): ReactElement {
  const { t } = useTranslation();
  const player = useAppSelector((state) => selectPlayer(state, route.params.playerId));
  if (!player) return <NotFoundScreen />;

  return (
    <ProfileLayout name={player.name}>
      <PlayerSummaryCard player={player} />
      <NextMatchSection teamId={player.teamId} />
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
    </ProfileLayout>
  );
}
