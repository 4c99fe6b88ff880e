import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../../components/ConnectionBanner';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SearchButton } from '../../components/SearchButton';
import { getDayStart, groupMatchesByDay } from '../../domain/schedule/matchDays';
import { EMPTY_MATCH_FILTER, filterMatches } from '../../domain/schedule/matchFilter';
import { useClockValue } from '../../hooks/useClock';
import { useAppSelector } from '../../hooks/useStore';
import { selectFollowedTeamIds } from '../../store/follows';
import { selectMatches } from '../../store/tournament';
import type { TabScreenProps } from '../navigation/routes';
import { MatchDayList } from './schedule/MatchDayList';
import { MatchFilterChips } from './schedule/MatchFilterChips';

export function MatchesScreen({ navigation }: TabScreenProps<'Matches'>): ReactElement {
  const { t } = useTranslation();
  const matches = useAppSelector(selectMatches);
  const followedTeamIds = useAppSelector(selectFollowedTeamIds);
  const todayStart = useClockValue(getDayStart);
  const [filter, setFilter] = useState(EMPTY_MATCH_FILTER);
  const days = useMemo(
    () => groupMatchesByDay(filterMatches(matches, filter, followedTeamIds)),
    [matches, filter, followedTeamIds],
  );

  // A new key mounts the list again, which scrolls it to today.
  const listKey = JSON.stringify([filter, todayStart, days[0]?.dayStart]);
  const emptyState =
    filter.isFollowedOnly && followedTeamIds.length === 0 ? (
      <EmptyState
        illustration="star"
        title={t('matches.noFollows.title')}
        message={t('matches.noFollows.message')}
        action={{
          label: t('matches.noFollows.action'),
          onPress: () => navigation.navigate('Search'),
        }}
      />
    ) : (
      <EmptyState
        illustration="calendar"
        title={t('matches.noResults.title')}
        message={t('matches.noResults.message')}
        action={{
          label: t('matches.noResults.action'),
          onPress: () => setFilter(EMPTY_MATCH_FILTER),
        }}
      />
    );

  return (
    <Screen
      header={
        <>
          <TabHeader title={t('common.tabs.Matches')} action={<SearchButton />} />
          <ConnectionBanner />
          <MatchFilterChips filter={filter} onChange={setFilter} />
        </>
      }
    >
      {days.length > 0 ? (
        <MatchDayList key={listKey} days={days} todayStart={todayStart} />
      ) : (
        <ScrollContent>{emptyState}</ScrollContent>
      )}
    </Screen>
  );
}
