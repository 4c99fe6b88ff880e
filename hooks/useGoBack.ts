import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that closes the screen, or opens Home when there is no history. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ routes: [{ name: 'Main' }] });
  }, [navigation]);
}
