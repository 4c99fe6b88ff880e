import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { beginSignIn, type PendingAction } from '../store/session';
import { useAppDispatch } from './useStore';

/** Returns a function that opens Sign In and stores the action to resume afterwards. */
export function useSignInPrompt(): (pendingAction?: PendingAction) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return useCallback(
    (pendingAction) => {
      dispatch(beginSignIn(pendingAction));
      navigation.navigate('SignIn');
    },
    [dispatch, navigation],
  );
}
