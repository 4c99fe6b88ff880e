import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Flag } from '../../../components/Flag';
import { ListRow } from '../../../components/ListRow';
import { SPACING } from '../../../constants/theme';
import { arrangeLineupRows } from '../../../domain/matchCentre/lineup';
import { type Match, type Side, SIDES } from '../../../domain/tournament/match';
import type { Lineup } from '../../../domain/tournament/matchDetails';
import type { MatchEvent } from '../../../domain/tournament/matchEvent';
import { useAppSelector } from '../../../hooks/useStore';
import { useTeamName } from '../../../hooks/useTeamName';
import { selectPlayersById } from '../../../store/tournament';
import { PitchMarkings } from './PitchMarkings';
import { PitchPlayer } from './PitchPlayer';

const ROW_HEIGHT = 72;

function FormationRow({ teamId, formation }: { teamId: string; formation: string }): ReactElement {
  const navigation = useNavigation();
  const teamName = useTeamName(teamId);
  return (
    <View style={styles.formation}>
      <ListRow
        leading={<Flag teamId={teamId} />}
        title={teamName}
        trailing={
          <AppText variant="rowTitle" color="textSecondary">
            {formation}
          </AppText>
        }
        hasChevron={false}
        accessibilityLabel={`${teamName}, ${formation}`}
        onPress={() => navigation.navigate('Team', { teamId })}
      />
    </View>
  );
}

interface PitchProps {
  match: Match;
  lineups: Record<Side, Lineup>;
  events: MatchEvent[];
}

export function Pitch({ match, lineups, events }: PitchProps): ReactElement {
  const playersById = useAppSelector(selectPlayersById);
  const halves = SIDES.map((side) => {
    const starters = lineups[side].starterIds.flatMap((playerId) => playersById[playerId] ?? []);
    return { side, rows: arrangeLineupRows(starters) };
  });
  const minHeight = ROW_HEIGHT * Math.max(...halves.map(({ rows }) => rows.length));

  return (
    <Card style={styles.card}>
      {match.homeTeamId !== null && (
        <FormationRow teamId={match.homeTeamId} formation={lineups.home.formation} />
      )}
      <View>
        <PitchMarkings />
        {halves.map(({ side, rows }) => (
          <View key={side} style={[styles.half, side === 'away' && styles.awayHalf, { minHeight }]}>
            {rows.map((players, rowIndex) => (
              <View key={rowIndex} style={styles.row}>
                {players.map((player) => (
                  <PitchPlayer
                    key={player.id}
                    player={player}
                    side={side}
                    isCaptain={player.id === lineups[side].captainId}
                    events={events}
                  />
                ))}
              </View>
            ))}
          </View>
        ))}
      </View>
      {match.awayTeamId !== null && (
        <FormationRow teamId={match.awayTeamId} formation={lineups.away.formation} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  formation: { paddingHorizontal: SPACING.md },
  half: { justifyContent: 'space-around', paddingVertical: SPACING.xs },
  awayHalf: { flexDirection: 'column-reverse' },
  row: { flexDirection: 'row', justifyContent: 'space-evenly' },
});
