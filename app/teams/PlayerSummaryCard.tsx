import { useNavigation } from '@react-navigation/native';
import { differenceInYears } from 'date-fns/differenceInYears';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Flag } from '../../components/Flag';
import { Icon } from '../../components/Icon';
import { SpringPressable } from '../../components/SpringPressable';
import { SPACING } from '../../constants/theme';
import type { Player } from '../../domain/tournament/player';
import { useClockValue } from '../../hooks/useClock';
import { useTeamName } from '../../hooks/useTeamName';
import { FollowButton } from '../favourites/FollowButton';
import { ShirtTile } from './ShirtTile';
import { StatisticTiles } from './StatisticTiles';

export function PlayerSummaryCard({ player }: { player: Player }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { teamId } = player;
  const teamName = useTeamName(teamId);
  const age = useClockValue((now) => differenceInYears(now, parseISO(player.birthDate)));

  return (
    <Card>
      <View style={styles.identity}>
        <ShirtTile player={player} size={64} />
        <View style={styles.text}>
          <AppText role="heading" variant="screenTitle" numberOfLines={3} adjustsFontSizeToFit>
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
            {`${t(`common.positions.${player.position}`)} · ${t('teams.player.age', { age })} · ${player.club}`}
          </AppText>
        </View>
      </View>
      <StatisticTiles
        statistics={[
          { label: t('standings.statistics.goals'), value: player.goals, color: 'standings' },
          { label: t('standings.statistics.assists'), value: player.assists },
          { label: t('standings.statistics.minutes'), value: player.minutes },
          { label: t('teams.player.cards'), value: `${player.yellow} / ${player.red}` },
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
  teamName: { flexShrink: 1 },
  // The team link's hit slop extends under this text.
  details: { pointerEvents: 'none' },
});
