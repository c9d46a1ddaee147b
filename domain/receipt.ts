import { z } from 'zod';

/** An App Store transaction with its certificate chain is about 6,000 characters. */
const MAX_TOKEN_LENGTH = 20_000;

export const storeIdSchema = z.enum(['appStore', 'googlePlay']);
export type StoreId = z.infer<typeof storeIdSchema>;

/** `token` is the App Store's signed transaction or Google Play's purchase token. */
export const receiptSchema = z.object({
  store: storeIdSchema,
  token: z.string().min(1).max(MAX_TOKEN_LENGTH),
});
export type Receipt = z.infer<typeof receiptSchema>;
