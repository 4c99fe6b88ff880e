import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { EventIcon } from '../../components/EventIcon';
import { Flag } from '../../components/Flag';
import { ListRow } from '../../components/ListRow';
import { OUTCOME_COLORS, SPACING } from '../../constants/theme';
import type { MatchEvent } from '../../domain/tournament/matchEvent';
import type { PlayerMatchLogEntry } from '../../domain/tournament/player';
import { getTeamResult } from '../../domain/tournament/teamResults';
import { useAppSelector } from '../../hooks/useStore';
import { useTeamName } from '../../hooks/useTeamName';
import { formatResultScore, formatShortStageLabel } from '../../lib/i18n/matchLabels';
import { describePlayerTotals } from '../../lib/i18n/playerTotals';
import { selectMatch } from '../../store/tournament';

function EventIcons({ type, count }: { type: MatchEvent['type']; count: number }): ReactElement[] {
  return Array.from({ length: count }, (_, index) => (
    <EventIcon key={index} type={type} size={16} />
  ));
}

interface MatchLogRowProps {
  entry: PlayerMatchLogEntry;
  teamId: string;
}

export function MatchLogRow({ entry, teamId }: MatchLogRowProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const match = useAppSelector((state) => selectMatch(state, entry.matchId));
  const result = match && getTeamResult(match, teamId);
  const opponent = useTeamName(result?.opponentId ?? null);
  if (!result) return null;

  const { outcome } = result;
  const score = formatResultScore(match, result, t);
  const details = [
    formatShortStageLabel(match, t),
    t('common.duration.minutes', { minutes: entry.minutes }),
    ...describePlayerTotals({ assists: entry.assists }, t),
  ];
  const labelParts = [
    t('common.form.result', { result: t(`common.results.${outcome}`), opponent, score }),
    ...describePlayerTotals(entry, t),
  ];

  return (
    <ListRow
      title={opponent}
      subtitle={details.join(' · ')}
      accessibilityLabel={labelParts.join(', ')}
      hasChevron={false}
      onPress={() => navigation.navigate('MatchDetail', { matchId: entry.matchId })}
      leading={<Flag teamId={result.opponentId} />}
      trailing={
        <View style={styles.result}>
          <AppText variant="rowTitle" color={OUTCOME_COLORS[outcome]}>
            {`${t(`common.shortResults.${outcome}`)} ${score}`}
          </AppText>
          <View style={styles.events}>
            <EventIcons type="GOAL" count={entry.goals} />
            <EventIcons type="YELLOW" count={entry.yellow} />
            <EventIcons type="RED" count={entry.red} />
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  result: { alignItems: 'flex-end' },
  events: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
});
