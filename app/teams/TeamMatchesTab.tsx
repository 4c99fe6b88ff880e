import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupTable } from '../../components/GroupTable';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { MatchSection } from '../../components/MatchSection';
import { getTournamentFinish, type TournamentFinish } from '../../domain/bracket/tournamentFinish';
import { rankPlayers } from '../../domain/standings/playerLeaders';
import { hasTeam, isMatchInPlay, isMatchUpcoming } from '../../domain/tournament/match';
import type { Team } from '../../domain/tournament/team';
import { useAppSelector } from '../../hooks/useStore';
import { selectMatches, selectPlayers } from '../../store/tournament';
import { FinishIcon } from './FinishIcon';
import { PlayerSection } from './PlayerSection';
import { ScenarioCard } from './ScenarioCard';

/** Says why the team has no next match. */
function FinishCard({ finish }: { finish: TournamentFinish | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        leading={<FinishIcon finish={finish} />}
        title={finish ? t(`teams.finishes.${finish}`) : t('teams.awaitingResults')}
        subtitle={t(finish ? 'teams.noMoreMatches' : 'teams.nextMatchUnknown')}
      />
    </ListCard>
  );
}

export function TeamMatchesTab({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation();
  const matches = useAppSelector(selectMatches);
  const squad = useAppSelector(selectPlayers).filter((player) => player.teamId === team.id);
  const scorers = rankPlayers(squad, 'goals').map(({ player }) => player);

  const teamMatches = matches.filter((match) => hasTeam(match, team.id));
  const liveMatches = teamMatches.filter(isMatchInPlay);
  const upcomingMatches = teamMatches.filter(isMatchUpcoming);
  const pastMatches = teamMatches
    .filter((match) => !isMatchInPlay(match) && !isMatchUpcoming(match))
    .reverse();
  const hasNextMatch = pastMatches.length < teamMatches.length;

  return (
    <>
      {!hasNextMatch && <FinishCard finish={getTournamentFinish(matches, team.id)} />}
      <MatchSection title={t('teams.playingNow')} matches={liveMatches} />
      <ScenarioCard teamId={team.id} />
      <MatchSection
        title={t('teams.nextMatches', { count: upcomingMatches.length })}
        matches={upcomingMatches}
        hasDates
      />
      <MatchSection title={t('teams.results')} matches={pastMatches} hasDates />
      {team.group !== null && <GroupTable group={team.group} highlightedTeamIds={[team.id]} />}
      <PlayerSection title={t('teams.scorers')} players={scorers} />
    </>
  );
}
