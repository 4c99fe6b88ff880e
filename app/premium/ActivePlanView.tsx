import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { LinkCard } from '../../components/LinkCard';
import { useToast } from '../../hooks/useToast';
import { PremiumLayout } from './PremiumLayout';
import { SubscriptionTerms } from './SubscriptionTerms';

const SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

export function ActivePlanView(): ReactElement {
  const { t } = useTranslation();
  const { showError } = useToast();
  return (
    <PremiumLayout footer={<SubscriptionTerms />}>
      <LinkCard
        icon="card"
        accent="pools"
        title={t('premium.manage.title')}
        subtitle={t('premium.manage.subtitle')}
        onPress={() => Linking.openURL(SUBSCRIPTIONS_URL).catch(showError)}
      />
    </PremiumLayout>
  );
}
