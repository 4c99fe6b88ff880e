import { useEffect } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';

import { useServices } from '../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import {
  selectIsForeground,
  setIsForeground,
  setIsMotionReduced,
  setIsOnline,
} from '../store/device';

/** Mirrors the network, app and accessibility state into the store. */
export function useDeviceSync(): void {
  const { networkMonitor } = useServices();
  const dispatch = useAppDispatch();
  const isForeground = useAppSelector(selectIsForeground);

  // Android reports no connection while it blocks a background app's network, and sends no event
  // when the block ends. Each new subscription reads the current state.
  useEffect(() => {
    if (!isForeground) return undefined;
    return networkMonitor.subscribe((isOnline) => dispatch(setIsOnline(isOnline)));
  }, [dispatch, networkMonitor, isForeground]);

  useEffect(() => {
    // iOS reports `inactive` behind a system dialog, where the app is still visible.
    const subscription = AppState.addEventListener('change', (appState) =>
      dispatch(setIsForeground(appState !== 'background')),
    );
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    function storeMotionPreference(isReduced: boolean): void {
      dispatch(setIsMotionReduced(isReduced));
    }
    void AccessibilityInfo.isReduceMotionEnabled().then(storeMotionPreference);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      storeMotionPreference,
    );
    return () => subscription.remove();
  }, [dispatch]);
}
