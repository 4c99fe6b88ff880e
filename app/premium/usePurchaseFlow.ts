import { useState } from 'react';

import { DomainError, type ErrorCode } from '../../domain/errors';
import type { Purchase } from '../../domain/premium/purchase';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { getErrorCode } from '../../lib/api/errors';
import { activatePremium } from '../../store/premium';

const REJECTION_ERROR_CODES: ErrorCode[] = ['RECEIPT_INVALID', 'RECEIPT_IN_USE'];

type PurchaseStep = 'purchase' | 'restore' | 'activate';

export interface PurchaseFlow {
  runningStep: PurchaseStep | null;
  errorCode: ErrorCode | null;
  isCancelled: boolean;
  /** A purchase that the store has charged for and the server has not yet accepted or rejected. */
  unverifiedPurchase: Purchase | null;
  purchasePlan(planId: string): void;
  restorePurchase(): void;
  activatePurchase(purchase: Purchase): void;
}

/** `storePurchase` is the subscription that the store already knew when the screen opened. */
export function usePurchaseFlow(
  storePurchase: Purchase | null,
  onActivated: () => void,
): PurchaseFlow {
  const { billing } = useServices();
  const dispatch = useAppDispatch();
  const { runAction, isBusy, errorCode } = useAsyncAction();
  const [step, setStep] = useState<PurchaseStep>('purchase');
  const [isCancelled, setIsCancelled] = useState(false);
  const [failedPurchase, setFailedPurchase] = useState<Purchase | null>(null);
  const [isRejected, setIsRejected] = useState(false);

  function runStep(nextStep: PurchaseStep, action: () => Promise<void>): void {
    void runAction(() => {
      setStep(nextStep);
      setIsCancelled(false);
      return action();
    });
  }

  async function verifyPurchase(purchase: Purchase): Promise<void> {
    try {
      await dispatch(activatePremium(purchase));
    } catch (error) {
      setFailedPurchase(purchase);
      setIsRejected(REJECTION_ERROR_CODES.includes(getErrorCode(error)));
      throw error;
    }
    onActivated();
  }

  return {
    runningStep: isBusy ? step : null,
    errorCode,
    isCancelled,
    unverifiedPurchase: isRejected ? null : (failedPurchase ?? storePurchase),
    purchasePlan: (planId) =>
      runStep('purchase', async () => {
        const purchase = await billing.purchase(planId);
        if (purchase) await verifyPurchase(purchase);
        else setIsCancelled(true);
      }),
    restorePurchase: () =>
      runStep('restore', async () => {
        const purchase = await billing.restore();
        if (!purchase) throw new DomainError('RECEIPT_INVALID', 'The store restored no purchase');
        await verifyPurchase(purchase);
      }),
    activatePurchase: (purchase) => runStep('activate', () => verifyPurchase(purchase)),
  };
}
