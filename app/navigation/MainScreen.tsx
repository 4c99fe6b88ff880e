import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useAppSelector } from '../../hooks/useStore';
import { selectHasCompletedOnboarding } from '../../store/settings';
import { AssistantScreen } from '../assistant/AssistantScreen';
import { HomeScreen } from '../home/HomeScreen';
import { MatchesScreen } from '../matches/MatchesScreen';
import { OnboardingScreen } from '../onboarding/OnboardingScreen';
import { PoolsScreen } from '../pools/PoolsScreen';
import { StandingsScreen } from '../standings/StandingsScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

/** The bottom of the stack: Onboarding on first launch, then the tabs. */
export function MainScreen(): ReactElement {
  const hasCompletedOnboarding = useAppSelector(selectHasCompletedOnboarding);
  if (!hasCompletedOnboarding) return <OnboardingScreen />;
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Matches" component={MatchesScreen} />
      <Tab.Screen name="Standings" component={StandingsScreen} />
      <Tab.Screen name="Pools" component={PoolsScreen} />
      <Tab.Screen name="Assistant" component={AssistantScreen} />
    </Tab.Navigator>
  );
}
