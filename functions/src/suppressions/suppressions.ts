import { getAddress, type Recipient } from '@/domain/recipient';
import type { Dependencies } from '@/functions/src/dependencies';

export async function isSuppressed(
  { database }: Dependencies,
  recipient: Recipient,
): Promise<boolean> {
  return (await database.getSuppression(getAddress(recipient)).get()).exists;
}

/** A repeated call writes nothing. */
export async function addSuppression(
  dependencies: Dependencies,
  recipient: Recipient,
): Promise<void> {
  const { database, getNow } = dependencies;
  if (await isSuppressed(dependencies, recipient)) return;
  await database.getSuppression(getAddress(recipient)).set({ createdAt: getNow() });
}

export async function removeSuppression(
  { database }: Dependencies,
  recipient: Recipient,
): Promise<void> {
  await database.getSuppression(getAddress(recipient)).delete();
}
