import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { ConnectionBanner } from '../../components/ConnectionBanner';
import { NotFoundScreen } from '../../components/NotFoundScreen';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { type Option, SegmentedControl } from '../../components/SegmentedControl';
import { SPACING } from '../../constants/theme';
import type { Match } from '../../domain/tournament/match';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useAppSelector } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import { selectMatch } from '../../store/tournament';
import type { MatchDetailTab, StackScreenProps } from '../navigation/routes';
import { MatchHeader } from './detail/MatchHeader';
import { MatchScoreCard } from './detail/MatchScoreCard';
import { MatchTabContent } from './detail/MatchTabContent';

// The scroll offset at which the score has left the screen.
const COLLAPSE_OFFSET = 64;

interface MatchDetailProps {
  match: Match;
  requestedTab: MatchDetailTab | undefined;
  onSelectTab(tab: MatchDetailTab): void;
}

function MatchDetail({ match, requestedTab, onSelectTab }: MatchDetailProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const scoreCardSize = useMeasuredSize();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const tabs: Option<MatchDetailTab>[] = [
    {
      value: 'overview',
      label: t(match.startedAt === null ? 'matches.tabs.preview' : 'matches.tabs.timeline'),
    },
    { value: 'lineups', label: t('matches.tabs.lineups') },
    { value: 'stats', label: t('matches.tabs.stats') },
    { value: 'pools', label: t('common.tabs.Pools') },
  ];
  const tab = tabs.find(({ value }) => value === requestedTab)?.value ?? 'overview';

  function selectTab(newTab: MatchDetailTab): void {
    // The tabs share one scroll view, so the new content would otherwise open partway down.
    if (scrollOffsetRef.current > scoreCardSize.height) {
      scrollViewRef.current?.scrollTo({ y: scoreCardSize.height, animated: false });
    }
    onSelectTab(newTab);
  }

  return (
    <Screen
      header={
        <>
          <MatchHeader match={match} isCollapsed={isCollapsed} />
          <ConnectionBanner />
        </>
      }
    >
      <ScrollContent
        ref={scrollViewRef}
        stickyHeaderIndices={[1]}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          scrollOffsetRef.current = contentOffset.y;
          setIsCollapsed(contentOffset.y > COLLAPSE_OFFSET);
        }}
        contentContainerStyle={styles.content}
      >
        <View onLayout={scoreCardSize.onLayout}>
          <MatchScoreCard match={match} />
        </View>
        <View style={[styles.tabs, { backgroundColor: colors.background }]}>
          <SegmentedControl options={tabs} selectedValue={tab} onSelect={selectTab} />
        </View>
        <View style={styles.tabContent}>
          <MatchTabContent match={match} tab={tab} />
        </View>
      </ScrollContent>
    </Screen>
  );
}

export function MatchDetailScreen({
  navigation,
  route,
}: StackScreenProps<'MatchDetail'>): ReactElement {
  const match = useAppSelector((state) => selectMatch(state, route.params.matchId));
  if (!match) return <NotFoundScreen />;
  return (
    <MatchDetail
      key={match.id}
      match={match}
      requestedTab={route.params.tab}
      onSelectTab={(tab) => navigation.setParams({ tab })}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs },
  tabs: { paddingVertical: SPACING.sm },
  tabContent: { flexGrow: 1, gap: SPACING.md },
});
