import { useNavigation } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Flag } from '../../components/Flag';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { buildSearchIndex, querySearchIndex } from '../../domain/search/searchIndex';
import type { Player } from '../../domain/tournament/player';
import { useAppSelector } from '../../hooks/useStore';
import { useTeamName } from '../../hooks/useTeamName';
import { selectPlayers, selectTeams } from '../../store/tournament';
import { useGroupPositionLabel } from '../teams/useGroupPositionLabel';

const MAX_PLAYER_COUNT = 30;
const FLAG_WIDTH = 32;

const selectSearchIndex = createSelector([selectTeams, selectPlayers], buildSearchIndex);

function TeamResultRow({ teamId }: { teamId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title={useTeamName(teamId)}
      subtitle={useGroupPositionLabel(teamId)}
      leading={<Flag teamId={teamId} width={FLAG_WIDTH} />}
      onPress={() => navigation.navigate('Team', { teamId })}
    />
  );
}

function PlayerResultRow({ player }: { player: Player }): ReactElement {
  const navigation = useNavigation();
  const teamName = useTeamName(player.teamId);
  return (
    <ListRow
      title={player.name}
      subtitle={`${teamName} · ${player.club}`}
      leading={<Flag teamId={player.teamId} width={FLAG_WIDTH} />}
      onPress={() => navigation.navigate('Player', { playerId: player.id })}
    />
  );
}

interface SearchResultListProps {
  query: string;
  onClear(): void;
}

export function SearchResultList({ query, onClear }: SearchResultListProps): ReactElement {
  const { t } = useTranslation();
  const { teams, players } = querySearchIndex(useAppSelector(selectSearchIndex), query);

  if (teams.length === 0 && players.length === 0) {
    return (
      <EmptyState
        illustration="search"
        title={t('search.emptyTitle')}
        message={t('search.emptyMessage', { query })}
        action={{ label: t('search.browse'), onPress: onClear }}
      />
    );
  }
  return (
    <>
      {teams.length > 0 && (
        <>
          <SectionHeader title={t('search.teams')} />
          <ListCard>
            {teams.map((team) => (
              <TeamResultRow key={team.id} teamId={team.id} />
            ))}
          </ListCard>
        </>
      )}
      {players.length > 0 && (
        <>
          <SectionHeader title={t('search.players')} />
          <ListCard>
            {players.slice(0, MAX_PLAYER_COUNT).map((player) => (
              <PlayerResultRow key={player.id} player={player} />
            ))}
          </ListCard>
        </>
      )}
      {players.length > MAX_PLAYER_COUNT && (
        <AppText variant="footnote" color="textMuted" align="center">
          {t('search.truncated', { visibleCount: MAX_PLAYER_COUNT, totalCount: players.length })}
        </AppText>
      )}
    </>
  );
}
