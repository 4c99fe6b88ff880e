import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { useSignInPrompt } from '../../hooks/useSignInPrompt';
import { useAppSelector } from '../../hooks/useStore';
import type { Plan } from '../../lib/services/Billing';
import { selectUserId } from '../../store/session';
import { NoticeCard } from './NoticeCard';
import { PlanPicker, PlanPickerSkeleton } from './PlanPicker';
import { PremiumLayout } from './PremiumLayout';
import { SubscriptionTerms } from './SubscriptionTerms';
import { type PurchaseFlow, usePurchaseFlow } from './usePurchaseFlow';
import { useStoreOffer } from './useStoreOffer';

function PurchaseActions({ plan, flow }: { plan: Plan; flow: PurchaseFlow }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ErrorBanner errorCode={flow.errorCode} />
      {flow.isCancelled && <Banner icon="information-circle" message={t('premium.cancelled')} />}
      <View>
        <Button
          label={t(`premium.plans.${plan.period}.subscribe`, { price: plan.price })}
          accent="pools"
          isBusy={flow.runningStep === 'purchase'}
          onPress={() => flow.purchasePlan(plan.id)}
        />
        <Button
          label={t('premium.restore')}
          variant="link"
          accent="pools"
          isBusy={flow.runningStep === 'restore'}
          onPress={flow.restorePurchase}
        />
        <SubscriptionTerms />
      </View>
    </>
  );
}

function GuestActions(): ReactElement {
  const { t } = useTranslation();
  const promptSignIn = useSignInPrompt();
  return (
    <>
      <Button label={t('premium.signIn')} accent="pools" onPress={promptSignIn} />
      <SubscriptionTerms />
    </>
  );
}

/** The Premium screen for a guest, a free user, and a user whose subscription has expired. */
export function OfferView({ onActivated }: { onActivated(): void }): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useAppSelector(selectUserId) !== null;
  const offer = useStoreOffer();
  const flow = usePurchaseFlow(offer.data?.activePurchase ?? null, onActivated);
  const [selectedPlanId, setSelectedPlanId] = useState<string | null>(null);

  const { unverifiedPurchase } = flow;
  // The return from Android's purchase dialog reloads the offer before the verification ends.
  if (isSignedIn && unverifiedPurchase && flow.runningStep !== 'purchase') {
    const footer = (
      <>
        <ErrorBanner errorCode={flow.errorCode} />
        <Button
          label={t('premium.unverified.action')}
          accent="pools"
          isBusy={flow.runningStep !== null}
          onPress={() => flow.activatePurchase(unverifiedPurchase)}
        />
      </>
    );
    return (
      <PremiumLayout footer={footer}>
        <NoticeCard
          icon="receipt"
          title={t('premium.unverified.title')}
          message={t('premium.unverified.message')}
        />
      </PremiumLayout>
    );
  }

  if (offer.errorCode) {
    const isOffline = offer.errorCode === 'NETWORK_UNAVAILABLE';
    // The plans reload by themselves when the connection returns.
    const footer = !isOffline && (
      <Button label={t('common.retry')} accent="pools" onPress={offer.retry} />
    );
    return (
      <PremiumLayout footer={footer}>
        <NoticeCard
          icon={isOffline ? 'cloud-offline' : 'storefront'}
          title={t('premium.plansUnavailable')}
          message={t(`errors.${offer.errorCode}`)}
        />
      </PremiumLayout>
    );
  }

  const plans = offer.data?.plans ?? [];
  const plan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  if (!plan) {
    return (
      <PremiumLayout footer={<SubscriptionTerms />}>
        <PlanPickerSkeleton />
      </PremiumLayout>
    );
  }

  return (
    <PremiumLayout
      footer={isSignedIn ? <PurchaseActions plan={plan} flow={flow} /> : <GuestActions />}
    >
      <PlanPicker plans={plans} selectedPlanId={plan.id} onSelect={setSelectedPlanId} />
    </PremiumLayout>
  );
}
