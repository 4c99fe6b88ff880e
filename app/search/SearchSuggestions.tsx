import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Flag } from '../../components/Flag';
import { PlayerLeaders } from '../../components/PlayerLeaders';
import { SectionHeader } from '../../components/SectionHeader';
import { SpringPressable } from '../../components/SpringPressable';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { groupBy } from '../../domain/collections';
import { useAppSelector } from '../../hooks/useStore';
import { useTeamName } from '../../hooks/useTeamName';
import { selectPlayers, selectStandingRows } from '../../store/tournament';

const TOP_SCORER_COUNT = 3;

function TeamShortcut({ teamId }: { teamId: string }): ReactElement {
  const navigation = useNavigation();
  const teamName = useTeamName(teamId);
  return (
    <SpringPressable
      aria-label={teamName}
      onPress={() => navigation.navigate('Team', { teamId })}
      style={styles.shortcut}
    >
      <Flag teamId={teamId} />
      <AppText variant="rowLabel" numberOfLines={2} adjustsFontSizeToFit style={styles.teamName}>
        {teamName}
      </AppText>
    </SpringPressable>
  );
}

/** Shown before typing: the top scorers, and every team by group. */
export function SearchSuggestions(): ReactElement {
  const { t } = useTranslation();
  const hasScorers = useAppSelector(selectPlayers).some((player) => player.goals > 0);
  const rowsByGroup = groupBy(useAppSelector(selectStandingRows), (row) => row.group);
  return (
    <>
      {hasScorers && (
        <>
          <SectionHeader title={t('search.topScorers')} />
          <PlayerLeaders statistic="goals" rowCount={TOP_SCORER_COUNT} />
        </>
      )}
      {[...rowsByGroup].map(([group, rows]) => (
        <Fragment key={group}>
          <SectionHeader title={t('common.group', { group })} />
          <Card style={styles.group}>
            {rows.map(({ teamId }) => (
              <TeamShortcut key={teamId} teamId={teamId} />
            ))}
          </Card>
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 0, paddingVertical: SPACING.xs },
  shortcut: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  teamName: { flex: 1 },
});
