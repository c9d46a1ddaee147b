import type { Refusal } from '@/domain/refusal';

export async function expectRefusal(call: Promise<unknown>, refusal: Refusal) {
  await expect(call).rejects.toMatchObject({ details: refusal });
}
