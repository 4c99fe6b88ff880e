import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type MatchDetailTab = 'overview' | 'lineups' | 'stats' | 'pools';

type MatchReportParams = { matchId: string; kind: 'PREMATCH' | 'SUMMARY' };

export type TabParamList = {
  Home: undefined;
  Matches: undefined;
  Standings: { view?: 'groups' | 'bracket' | 'players'; group?: string } | undefined;
  Pools: undefined;
  Assistant: { matchId?: string } | undefined;
};

export type StackParamList = {
  Main: NavigatorScreenParams<TabParamList> | undefined;
  MatchDetail: { matchId: string; tab?: MatchDetailTab };
  MatchReport: MatchReportParams;
  Team: { teamId: string };
  Player: { playerId: string };
  Search: undefined;
  Favourites: undefined;
  CreatePool: undefined;
  JoinPool: { code?: string } | undefined;
  PoolDetail: { poolId: string; isNew?: boolean };
  PoolSettings: { poolId: string };
  PoolMember: { poolId: string; userId: string };
  GlobalLeaderboard: undefined;
  Predict: { poolId?: string; view?: 'upcoming' | 'results' } | undefined;
  /** The parameters name the report to open after a purchase. */
  Premium: MatchReportParams | undefined;
  SignIn: undefined;
  EmailSignIn: { token?: string } | undefined;
  Settings: undefined;
  Account: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<'Main'>
>;
