import * as z from 'zod';

export const purchaseSchema = z.strictObject({
  store: z.enum(['appStore', 'playStore']),
  /** A look-up key only: an App Store transaction id or a Google Play purchase token. */
  receipt: z.string().regex(/^[\w-][\w.-]{0,2047}$/),
});
export type Purchase = z.infer<typeof purchaseSchema>;

export interface VerifyReceiptResponse {
  premiumUntil: number;
}
