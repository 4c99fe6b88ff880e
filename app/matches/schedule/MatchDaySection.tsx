import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { DIVIDER_HEIGHT } from '../../../components/Divider';
import { MatchListCard } from '../../../components/MatchListCard';
import { MATCH_ROW_HEIGHT } from '../../../components/MatchRow';
import { SPACING } from '../../../constants/theme';
import type { MatchDay } from '../../../domain/schedule/matchDays';
import { useFormatters } from '../../../hooks/useFormatters';

const HEADER_HEIGHT = 42;

export function getMatchDayHeight({ matches }: MatchDay): number {
  return HEADER_HEIGHT + matches.length * (MATCH_ROW_HEIGHT + DIVIDER_HEIGHT);
}

interface MatchDaySectionProps {
  day: MatchDay;
  todayStart: number;
}

export function MatchDaySection({ day, todayStart }: MatchDaySectionProps): ReactElement {
  const { formatLongDate, formatRelativeDay } = useFormatters();
  const date = formatLongDate(day.dayStart);
  const relativeDay = formatRelativeDay(day.dayStart, todayStart);
  return (
    <View style={{ height: getMatchDayHeight(day) }}>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="label"
          color="textMuted"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {relativeDay ? `${relativeDay} · ${date}` : date}
        </AppText>
      </View>
      <MatchListCard matches={day.matches} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: HEADER_HEIGHT,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
