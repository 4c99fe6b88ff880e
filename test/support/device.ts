import { act } from '@testing-library/react-native';
import { useSyncExternalStore } from 'react';
import { AccessibilityInfo, AppState, Dimensions, Linking, useColorScheme } from 'react-native';

const PHONE_DIMENSIONS = { width: 390, height: 844, scale: 3, fontScale: 1 };

const appStateListeners = new Set();
const colorSchemeListeners = new Set();
const linkListeners = new Set();
let colorScheme = 'light';
let clockSpy;

function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

function emitEvent(listeners, event) {
  act(() => [...listeners].forEach((listener) => listener(event)));
}

function subscribeToColorScheme(listener) {
  return addListener(colorSchemeListeners, listener).remove;
}

/** Connects the React Native preset's mock functions to the controls below. */
export function resetDevice() {
  clockSpy?.mockRestore();
  colorScheme = 'light';
  Dimensions.set({ window: PHONE_DIMENSIONS, screen: PHONE_DIMENSIONS });
  useColorScheme.mockImplementation(() =>
    useSyncExternalStore(subscribeToColorScheme, () => colorScheme),
  );
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  AppState.addEventListener.mockImplementation((_type, listener) =>
    addListener(appStateListeners, listener),
  );
  Linking.addEventListener.mockImplementation((_type, listener) =>
    addListener(linkListeners, listener),
  );
}

export function setSystemColorScheme(scheme) {
  colorScheme = scheme;
  emitEvent(colorSchemeListeners);
}

export function setAppState(appState) {
  emitEvent(appStateListeners, appState);
}

/** Delivers a deep link to the running app. */
export function openDeepLink(url) {
  emitEvent(linkListeners, { url });
}

/** Moves `Date.now` forward for the rest of the test. Timers and the emulators keep real time. */
export function advanceDeviceClock(offsetMs) {
  clockSpy = jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + offsetMs);
}
