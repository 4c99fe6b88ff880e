import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { EmailSignInScreen } from '../accounts/EmailSignInScreen';
import { SignInScreen } from '../accounts/SignInScreen';
import { FavouritesScreen } from '../favourites/FavouritesScreen';
import { MatchDetailScreen } from '../matches/MatchDetailScreen';
import { CreatePoolScreen } from '../pools/CreatePoolScreen';
import { GlobalLeaderboardScreen } from '../pools/GlobalLeaderboardScreen';
import { JoinPoolScreen } from '../pools/JoinPoolScreen';
import { PoolDetailScreen } from '../pools/PoolDetailScreen';
import { PoolMemberScreen } from '../pools/PoolMemberScreen';
import { PoolSettingsScreen } from '../pools/PoolSettingsScreen';
import { PredictScreen } from '../pools/PredictScreen';
import { PremiumScreen } from '../premium/PremiumScreen';
import { MatchReportScreen } from '../reports/MatchReportScreen';
import { SearchScreen } from '../search/SearchScreen';
import { AboutScreen } from '../settings/AboutScreen';
import { AccountScreen } from '../settings/AccountScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { PlayerScreen } from '../teams/PlayerScreen';
import { TeamScreen } from '../teams/TeamScreen';
import { MainScreen } from './MainScreen';
import type { StackParamList } from './routes';

const Stack = createNativeStackNavigator<StackParamList>();

export function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Main" component={MainScreen} />
      <Stack.Screen name="MatchDetail" component={MatchDetailScreen} />
      <Stack.Screen name="MatchReport" component={MatchReportScreen} />
      <Stack.Screen name="Team" component={TeamScreen} />
      <Stack.Screen name="Player" component={PlayerScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Favourites" component={FavouritesScreen} />
      <Stack.Screen name="CreatePool" component={CreatePoolScreen} />
      <Stack.Screen name="JoinPool" component={JoinPoolScreen} />
      <Stack.Screen name="PoolDetail" component={PoolDetailScreen} />
      <Stack.Screen name="PoolSettings" component={PoolSettingsScreen} />
      <Stack.Screen name="PoolMember" component={PoolMemberScreen} />
      <Stack.Screen name="GlobalLeaderboard" component={GlobalLeaderboardScreen} />
      <Stack.Screen name="Predict" component={PredictScreen} />
      <Stack.Screen name="Premium" component={PremiumScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="EmailSignIn" component={EmailSignInScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
