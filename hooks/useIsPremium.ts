import { hasActivePremium } from '../domain/accounts/user';
import { selectProfile } from '../store/session';
import { useClockValue } from './useClock';
import { useAppSelector } from './useStore';

export function useIsPremium(): boolean {
  const profile = useAppSelector(selectProfile);
  return useClockValue((now) => hasActivePremium(profile, now));
}
