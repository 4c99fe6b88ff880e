import { combineReducers } from '@reduxjs/toolkit';

import { assistantSlice } from './assistant';
import { deviceSlice } from './device';
import { followsSlice } from './follows';
import { matchContentSlice } from './matchContent';
import { notificationsSlice } from './notifications';
import { poolsSlice } from './pools';
import { predictionDraftsSlice } from './predictionDrafts';
import { sessionSlice } from './session';
import { settingsSlice } from './settings';
import { syncSlice } from './sync';
import { toastSlice } from './toast';
import {
  matchCollection,
  playerCollection,
  standingCollection,
  teamCollection,
} from './tournament';

export const rootReducer = combineReducers({
  assistant: assistantSlice.reducer,
  device: deviceSlice.reducer,
  follows: followsSlice.reducer,
  matchContent: matchContentSlice.reducer,
  matches: matchCollection.reducer,
  notifications: notificationsSlice.reducer,
  players: playerCollection.reducer,
  pools: poolsSlice.reducer,
  predictionDrafts: predictionDraftsSlice.reducer,
  session: sessionSlice.reducer,
  settings: settingsSlice.reducer,
  standings: standingCollection.reducer,
  sync: syncSlice.reducer,
  teams: teamCollection.reducer,
  toast: toastSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
