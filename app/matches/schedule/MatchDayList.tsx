import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import {
  FlatList,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';

import { SPACING } from '../../../constants/theme';
import { findCurrentDayIndex, type MatchDay } from '../../../domain/schedule/matchDays';
import { DateStrip } from './DateStrip';
import { getMatchDayHeight, MatchDaySection } from './MatchDaySection';

interface DayLayout {
  index: number;
  offset: number;
  length: number;
}

interface MatchDayListProps {
  days: MatchDay[];
  todayStart: number;
}

function computeDayLayouts(days: MatchDay[]): DayLayout[] {
  let offset = 0;
  return days.map((day, index) => {
    const layout = { index, offset, length: getMatchDayHeight(day) };
    offset += layout.length;
    return layout;
  });
}

/** The fixtures by day under a date strip. Opens at today; the strip follows the scroll position. */
export function MatchDayList({ days, todayStart }: MatchDayListProps): ReactElement {
  const listRef = useRef<FlatList<MatchDay>>(null);
  const initialIndex = findCurrentDayIndex(days, todayStart);
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const layouts = computeDayLayouts(days);
  const contentHeight = layouts.reduce((sum, { length }) => sum + length, 0);
  const isShortList = contentHeight <= useWindowDimensions().height;

  function scrollToDay(index: number): void {
    setSelectedIndex(index);
    listRef.current?.scrollToIndex({ index, animated: false });
  }

  // A press on the selected tab returns to today.
  const tabPressTargetRef = useRef<{ scrollToTop(): void }>(null);
  useImperativeHandle(tabPressTargetRef, () => ({ scrollToTop: () => scrollToDay(initialIndex) }));
  useScrollToTop(tabPressTargetRef);

  function selectTopDay({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const topIndex = layouts.findIndex(
      ({ offset, length }) => offset + length > contentOffset.y + SPACING.xl,
    );
    // The last days cannot scroll to the top, so a selection among them is kept.
    const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
    setSelectedIndex((index) => (isAtEnd ? Math.max(index, topIndex) : topIndex));
  }

  // FlatList leaves the days before `initialScrollIndex` blank until its first scroll event, which
  // never occurs in a list that fits on the screen.
  const initialPositionProps = isShortList
    ? { initialNumToRender: days.length, onContentSizeChange: () => scrollToDay(selectedIndex) }
    : { initialNumToRender: 3, initialScrollIndex: initialIndex };

  return (
    <>
      <DateStrip
        days={days}
        todayStart={todayStart}
        selectedIndex={selectedIndex}
        onSelect={scrollToDay}
      />
      <FlatList
        ref={listRef}
        data={days}
        keyExtractor={({ dayStart }) => String(dayStart)}
        renderItem={({ item }) => <MatchDaySection day={item} todayStart={todayStart} />}
        getItemLayout={(_days, index) => layouts[index] ?? { index, offset: 0, length: 0 }}
        {...initialPositionProps}
        windowSize={5}
        onScroll={selectTopDay}
        scrollEventThrottle={32}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
