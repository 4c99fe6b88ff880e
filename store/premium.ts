import type { Purchase } from '../domain/premium/purchase';
import { verifyReceipt } from '../lib/api/premium';
import type { AppThunk } from './createStore';
import { selectProfile, selectUserId, setProfile } from './session';

/** Applies the server's answer at once, so the next screen need not wait for the listener. */
export function activatePremium(purchase: Purchase): AppThunk<Promise<void>> {
  return async (dispatch, getState, { firebase }) => {
    const userId = selectUserId(getState());
    const { premiumUntil } = await verifyReceipt(firebase, purchase);
    const profile = selectProfile(getState());
    if (profile?.id === userId) dispatch(setProfile({ ...profile, isPremium: true, premiumUntil }));
  };
}
