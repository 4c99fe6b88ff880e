import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, type ScrollView, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { GroupTable } from '../../components/GroupTable';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppSelector } from '../../hooks/useStore';
import { selectFollowedTeamIds } from '../../store/follows';
import { selectGroups, selectQualificationZones } from '../../store/standings';
import { useLayoutOffsets } from './useLayoutOffsets';
import { ZoneLegend } from './ZoneLegend';

/** A table becomes the current one when its top is within this distance of the list's top. */
const ACTIVATION_DISTANCE = 120;
const SCROLL_THROTTLE_MS = 50;

interface GroupTableListProps {
  /** Each new object scrolls the list, so that the same group can be requested again. */
  scrollRequest: { group: string };
  onCurrentGroupChange(group: string): void;
}

export function GroupTableList({
  scrollRequest,
  onCurrentGroupChange,
}: GroupTableListProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const groups = useAppSelector(selectGroups);
  const zonesByTeamId = useAppSelector(selectQualificationZones);
  const followedTeamIds = useAppSelector(selectFollowedTeamIds);
  const { offsetsByKey, recordOffset } = useLayoutOffsets('y');
  const requestedOffset = offsetsByKey[scrollRequest.group] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: requestedOffset, animated: false });
  }, [scrollRequest, requestedOffset]);

  function findCurrentGroup(event: NativeScrollEvent): string | undefined {
    const scrollY = event.contentOffset.y;
    const maxScrollY = event.contentSize.height - event.layoutMeasurement.height;
    // The last tables cannot reach the top of the list.
    if (scrollY >= maxScrollY - 1 && requestedOffset > scrollY) return scrollRequest.group;
    const activationY = scrollY + ACTIVATION_DISTANCE;
    return groups.filter((group) => (offsetsByKey[group] ?? Infinity) <= activationY).at(-1);
  }

  return (
    <>
      <ScrollContent
        ref={scrollRef}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onScroll={({ nativeEvent }) => {
          const group = findCurrentGroup(nativeEvent);
          if (group) onCurrentGroupChange(group);
        }}
      >
        {groups.map((group) => (
          <View key={group} onLayout={(event) => recordOffset(group, event)}>
            <GroupTable group={group} highlightedTeamIds={followedTeamIds} />
          </View>
        ))}
        <AppText variant="footnote" color="textMuted">
          {t('standings.table.tieBreakRule')}
        </AppText>
      </ScrollContent>
      <ZoneLegend zones={[...new Set(zonesByTeamId.values())]} />
    </>
  );
}
