import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { startClock } from '../lib/clock';
import { selectCanSync, selectIsForeground } from '../store/device';
import { startTournamentSync } from '../store/tournamentSync';
import { useSessionSync } from './accounts/useSessionSync';
import { useFollowsSync } from './favourites/useFollowsSync';
import { useNotificationSync } from './notifications/useNotificationSync';
import { usePoolsSync } from './pools/usePoolsSync';
import { useDeviceSync } from './useDeviceSync';

/** Runs the listeners that outlive a screen. It is a leaf, so their updates render nothing. */
export function AppSync(): null {
  const dispatch = useAppDispatch();
  const isForeground = useAppSelector(selectIsForeground);
  const canSync = useAppSelector(selectCanSync);

  useEffect(() => (isForeground ? startClock() : undefined), [isForeground]);
  useEffect(() => (canSync ? dispatch(startTournamentSync()) : undefined), [dispatch, canSync]);
  useDeviceSync();
  useSessionSync();
  useFollowsSync();
  usePoolsSync();
  useNotificationSync();

  return null;
}
