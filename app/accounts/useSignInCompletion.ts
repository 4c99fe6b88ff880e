import { CommonActions, type NavigationState, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectPendingAction, selectUserId, setPendingAction } from '../../store/session';
import { completeOnboarding } from '../../store/settings';

function isSignInRoute({ name }: { name: string }): boolean {
  return name === 'SignIn' || name === 'EmailSignIn';
}

function removeSignInRoutes(state: NavigationState): CommonActions.Action {
  const routes = state.routes.filter((route) => !isSignInRoute(route));
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

/** After sign-in, closes the sign-in screens and opens the pool screen that the guest asked for. */
export function useSignInCompletion(): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectUserId) !== null;
  const pendingAction = useAppSelector(selectPendingAction);

  useEffect(() => {
    if (!isSignedIn) return;
    dispatch(completeOnboarding());
    if (navigation.getState()?.routes.some(isSignInRoute)) navigation.dispatch(removeSignInRoutes);
  }, [dispatch, navigation, isSignedIn]);

  useEffect(() => {
    // `useFollowsSync` resumes a follow.
    if (!isSignedIn || !pendingAction || pendingAction.type === 'follow') return;
    dispatch(setPendingAction(null));
    if (pendingAction.type === 'joinPool') {
      navigation.navigate('JoinPool', { code: pendingAction.code }, { pop: true });
    } else {
      navigation.navigate('CreatePool', undefined, { pop: true });
    }
  }, [dispatch, navigation, isSignedIn, pendingAction]);
}
