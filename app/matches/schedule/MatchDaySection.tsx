import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
  const { t } = useTranslation();
  const { formatLongDate, formatRelativeDay } = useFormatters();
  const date = formatLongDate(day.dayStart);
  const relativeDay = formatRelativeDay(day.dayStart, todayStart);
  const stages = new Set(day.matches.map(({ stage }) => stage));
  const knockoutStages = [...stages].filter((stage) => stage !== 'GROUP');
  return (
    <View style={{ height: getMatchDayHeight(day) }}>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="label"
          color="textMuted"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.date}
        >
          {relativeDay ? `${relativeDay} · ${date}` : date}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {knockoutStages.map((stage) => t(`common.shortStages.${stage}`)).join(' · ')}
        </AppText>
      </View>
      <MatchListCard matches={day.matches} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  date: { flex: 1 },
});
