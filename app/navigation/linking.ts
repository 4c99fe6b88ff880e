import type { LinkingOptions } from '@react-navigation/native';

import type { StackParamList } from './routes';

export const LINKING_CONFIG: LinkingOptions<StackParamList>['config'] = {
  initialRouteName: 'Main',
  screens: {
    Main: {
      screens: {
        Home: '',
        Matches: 'matches',
        Standings: 'standings',
        Pools: 'pools',
        Assistant: 'assistant',
      },
    },
    MatchDetail: 'match/:matchId',
    MatchReport: 'match/:matchId/report/:kind',
    Team: 'team/:teamId',
    Player: 'player/:playerId',
    Search: 'search',
    Favourites: 'favourites',
    CreatePool: 'create-pool',
    JoinPool: 'join/:code?',
    PoolDetail: 'pool/:poolId',
    PoolSettings: 'pool/:poolId/settings',
    PoolMember: 'pool/:poolId/member/:userId',
    GlobalLeaderboard: 'leaderboard',
    Predict: 'predict',
    Premium: 'premium',
    SignIn: 'sign-in-options',
    EmailSignIn: 'sign-in',
    Settings: 'settings',
    Account: 'account',
    About: 'about',
  },
};
