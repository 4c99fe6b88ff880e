import { useNavigation } from '@react-navigation/native';
import { differenceInYears } from 'date-fns/differenceInYears';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EventCount } from '../../components/EventCount';
import { Flag } from '../../components/Flag';
import { Icon } from '../../components/Icon';
import { SpringPressable } from '../../components/SpringPressable';
import { SPACING } from '../../constants/theme';
import type { Player } from '../../domain/tournament/player';
import { useClockValue } from '../../hooks/useClock';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useTeamName } from '../../hooks/useTeamName';
import { describePlayerTotals } from '../../lib/i18n/playerTotals';
import { FollowButton } from '../favourites/FollowButton';
import { ShirtTile } from './ShirtTile';
import { StatisticTiles } from './StatisticTiles';

export function PlayerSummaryCard({ player }: { player: Player }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const { teamId, yellow, red } = player;
  const teamName = useTeamName(teamId);
  const age = useClockValue((now) => differenceInYears(now, parseISO(player.birthDate)));
  const position = t(`common.positions.${player.position}`);
  const cardCounts = (
    <View style={styles.cardCounts}>
      <EventCount type="YELLOW" count={yellow} />
      <EventCount type="RED" count={red} />
    </View>
  );

  return (
    <Card>
      <View style={styles.identity}>
        <ShirtTile player={player} size={64} />
        <View style={styles.text}>
          <AppText
            role="heading"
            variant={isNarrow ? 'cardTitle' : 'screenTitle'}
            numberOfLines={2}
            adjustsFontSizeToFit
          >
            {player.name}
          </AppText>
          <SpringPressable
            role="link"
            aria-label={teamName}
            hitSlop={SPACING.lg}
            onPress={() => navigation.navigate('Team', { teamId })}
            style={styles.teamLink}
          >
            <Flag teamId={teamId} width={18} />
            <AppText variant="label" style={styles.teamName}>
              {teamName}
            </AppText>
            <Icon name="chevron-forward" size={14} color="textMuted" />
          </SpringPressable>
          <AppText variant="footnote" color="textSecondary" style={styles.details}>
            {`${position} · ${t('teams.player.age', { age })}\n${player.club}`}
          </AppText>
        </View>
      </View>
      <StatisticTiles
        statistics={[
          { label: t('standings.statistics.goals'), value: player.goals, color: 'standings' },
          { label: t('standings.statistics.assists'), value: player.assists },
          { label: t('standings.statistics.minutes'), value: player.minutes },
          {
            label: t('standings.statistics.cards'),
            value: describePlayerTotals({ yellow, red }, t).join(', ') || 0,
            graphic: cardCounts,
          },
        ]}
      />
      <FollowButton target={{ targetType: 'PLAYER', targetId: player.id, teamId }} />
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, alignItems: 'flex-start', gap: SPACING.xxs },
  teamLink: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  cardCounts: { flexGrow: 1, flexDirection: 'row', gap: SPACING.sm },
  teamName: { flexShrink: 1 },
  // The team link's hit slop extends under this text.
  details: { pointerEvents: 'none' },
});
