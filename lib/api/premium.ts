import type { Purchase, VerifyReceiptResponse } from '../../domain/premium/purchase';
import { callFunction } from './callFunction';
import type { FirebaseClient } from './client';

export function verifyReceipt(
  firebase: FirebaseClient,
  purchase: Purchase,
): Promise<VerifyReceiptResponse> {
  return callFunction(firebase, 'verifyReceipt', purchase);
}
