import { randomInt, randomUUID } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';
import type { InboxMessage } from '@/dev/inbox/inboxMessage';
import { getCurrentStack, getInboxUrl } from '@/dev/stack/stack';
import type { Recipient } from '@/domain/recipient';
import { buildEmailRecipient } from '@/tests/support/builders';
import { fetchFromTest } from './network';

/** All tests share one inbox and the limits per address, so each needs its own addresses. */
export function createEmailAddress() {
  return `${randomUUID()}@example.com`;
}

export function createPhoneNumber() {
  return `+1202${randomInt(2_000_000, 10_000_000)}`;
}

/** Returns the emails or texts to `address`, oldest first. */
export async function listMessages(address: string) {
  const response = await fetchFromTest(`${getInboxUrl(getCurrentStack())}/api/messages`);
  const messages: InboxMessage[] = await response.json();
  return messages.filter(({ to }) => to === address);
}

export function waitForMessage(address: string, index = 0) {
  return waitFor(
    async () => {
      const message = (await listMessages(address))[index];
      if (!message) throw new Error(`The inbox of ${address} has no message at index ${index}`);
      return message;
    },
    { interval: 250 },
  );
}

/** Builds an email recipient with a unique address for each of `names`. */
export function buildNamedRecipients(...names: string[]) {
  return names.map((name) => buildEmailRecipient({ name, email: createEmailAddress() }));
}

/** Returns the subjects of each recipient's emails, oldest first. */
export function listSubjects(recipients: Recipient[]) {
  return Promise.all(
    recipients.map(async ({ email }) => (await listMessages(email)).map(({ subject }) => subject)),
  );
}
