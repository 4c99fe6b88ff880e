import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SpringPressable } from '../../../components/SpringPressable';
import { ACCENT_FILLS, applyOpacity, RADIUS, SPACING } from '../../../constants/theme';
import type { MatchDay } from '../../../domain/schedule/matchDays';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { useAppSelector } from '../../../hooks/useStore';
import { selectIsMotionReduced } from '../../../store/device';

const DAY_WIDTH = 52;

interface DateStripProps {
  days: MatchDay[];
  todayStart: number;
  selectedIndex: number;
  onSelect(index: number): void;
}

export function DateStrip({
  days,
  todayStart,
  selectedIndex,
  onSelect,
}: DateStripProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday, formatLongDate } = useFormatters();
  const isMotionReduced = useAppSelector(selectIsMotionReduced);
  const { width, onLayout } = useMeasuredSize();
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);

  useEffect(() => {
    if (width === 0) return;
    const selectedCentre = SPACING.lg + (selectedIndex + 0.5) * DAY_WIDTH;
    const animated = hasScrolledRef.current && !isMotionReduced;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedCentre - width / 2), animated });
    hasScrolledRef.current = true;
  }, [selectedIndex, width, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={onLayout}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {days.map(({ dayStart }, index) => {
        const isSelected = index === selectedIndex;
        const isToday = dayStart === todayStart;
        return (
          <SpringPressable
            key={dayStart}
            aria-label={formatLongDate(dayStart)}
            aria-selected={isSelected}
            onPress={() => onSelect(index)}
            style={[styles.day, isSelected && styles.selectedDay]}
          >
            <AppText
              variant="caption"
              color={isSelected || isToday ? 'primary' : 'textMuted'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {isToday ? t('common.today') : formatWeekday(dayStart)}
            </AppText>
            <AppText variant="rowValue" color={isSelected ? 'primary' : 'textPrimary'}>
              {new Date(dayStart).getDate()}
            </AppText>
          </SpringPressable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  day: { width: DAY_WIDTH, alignItems: 'center', paddingVertical: 6, borderRadius: RADIUS.row },
  selectedDay: { backgroundColor: applyOpacity(ACCENT_FILLS.primary, 0.18) },
});
