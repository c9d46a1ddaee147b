import { z } from 'zod';
import type { Receipt } from '@/domain/receipt';

const TOKEN_PATTERN = /^fake:(?<state>[^:]+):(?<productId>[^:]+):(?<userId>[^:]+)$/;

const fakePurchaseSchema = z.object({
  productId: z.string(),
  userId: z.string(),
  state: z.enum(['paid', 'expired']),
});
export type FakePurchase = z.infer<typeof fakePurchaseSchema>;

/** Returns a receipt that only the verifier in `dev/functions/` accepts. */
export function createFakeReceipt({ productId, userId, state }: FakePurchase): Receipt {
  return { store: 'appStore', token: `fake:${state}:${productId}:${userId}` };
}

export function parseFakeToken(token: string): FakePurchase | undefined {
  return fakePurchaseSchema.safeParse(TOKEN_PATTERN.exec(token)?.groups).data;
}
