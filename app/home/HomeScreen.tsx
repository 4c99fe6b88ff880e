import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { AdSlot } from '../../components/AdSlot';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { MatchSection } from '../../components/MatchSection';
import { PlayerLeaders } from '../../components/PlayerLeaders';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { buildHomeSections, getTournamentPhase } from '../../domain/schedule/homeSections';
import { getDayStart } from '../../domain/schedule/matchDays';
import { useClockValue } from '../../hooks/useClock';
import { useAppSelector } from '../../hooks/useStore';
import { selectFollowedTeamIds } from '../../store/follows';
import { selectMatches, selectPlayers } from '../../store/tournament';
import type { TabScreenProps } from '../navigation/routes';
import { FinalRankCard } from '../pools/FinalRankCard';
import { PredictionPromptCard } from '../pools/PredictionPromptCard';
import { ChampionCard } from './ChampionCard';
import { CountdownCard } from './CountdownCard';
import { HomeBanner } from './HomeBanner';
import { LiveMatchCard } from './LiveMatchCard';

const TOP_SCORER_COUNT = 5;

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const matches = useAppSelector(selectMatches);
  const followedTeamIds = useAppSelector(selectFollowedTeamIds);
  const hasScorers = useAppSelector(selectPlayers).some(({ goals }) => goals > 0);
  const todayStart = useClockValue(getDayStart);
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  const phase = getTournamentPhase(matches, todayStart);
  const sections = buildHomeSections(matches, followedTeamIds, todayStart);
  const matchesLink = {
    label: t('home.allMatches'),
    onPress: () => navigation.navigate('Matches'),
  };
  const playersLink = {
    label: t('home.allPlayers'),
    onPress: () => navigation.navigate('Standings', { view: 'players' }),
  };

  return (
    <Screen
      header={
        <>
          <HomeBanner phase={phase} />
          <ConnectionBanner />
        </>
      }
    >
      <ScrollContent ref={scrollViewRef}>
        {phase.name === 'BEFORE_KICKOFF' && <CountdownCard openingMatch={phase.openingMatch} />}
        {phase.name === 'FINISHED' && (
          <>
            <ChampionCard finalMatch={phase.finalMatch} />
            <FinalRankCard />
          </>
        )}
        {sections.liveMatches.map((match) => (
          <LiveMatchCard key={match.id} match={match} />
        ))}
        <MatchSection
          title={t('common.today')}
          link={matchesLink}
          matches={sections.todayMatches}
        />
        <MatchSection title={t('home.followedTeams')} matches={sections.followedMatches} hasDates />
        <PredictionPromptCard />
        <AdSlot />
        {phase.name === 'IN_PROGRESS' && (
          <MatchSection title={t('home.latestResults')} matches={sections.latestResults} hasDates />
        )}
        <MatchSection title={t('home.nextMatches')} matches={sections.nextMatches} hasDates />
        {hasScorers && (
          <>
            <SectionHeader title={t('home.topScorers')} link={playersLink} />
            <PlayerLeaders statistic="goals" rowCount={TOP_SCORER_COUNT} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
