import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces each new `errorMessage` on iOS, where `aria-live` has no effect. */
export function useErrorAnnouncement(errorMessage: string | undefined): void {
  useEffect(() => {
    if (errorMessage && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(errorMessage);
    }
  }, [errorMessage]);
}
