import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '../../hooks/useGoBack';
import { useIsPremium } from '../../hooks/useIsPremium';
import { useToast } from '../../hooks/useToast';
import { playSuccessHaptic } from '../../lib/device/haptics';
import type { StackScreenProps } from '../navigation/routes';
import { ActivePlanView } from './ActivePlanView';
import { OfferView } from './OfferView';

export function PremiumScreen({ navigation, route }: StackScreenProps<'Premium'>): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const isPremium = useIsPremium();
  const reportParams = route.params?.matchId ? route.params : undefined;

  // Premium also begins without a purchase, when a guest signs in to a subscribed account.
  useEffect(() => {
    if (isPremium && isFocused && reportParams) navigation.replace('MatchReport', reportParams);
  }, [navigation, isPremium, isFocused, reportParams]);

  function handleActivation(): void {
    playSuccessHaptic();
    showSuccess(t('premium.activated'));
    if (!reportParams && navigation.isFocused()) goBack();
  }

  return isPremium ? <ActivePlanView /> : <OfferView onActivated={handleActivation} />;
}
