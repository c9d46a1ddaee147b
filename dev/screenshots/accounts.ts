import { randomInt } from 'node:crypto';
import type { InboxMessage } from '@/dev/inbox/inboxMessage';
import { seedPurchase } from '@/dev/seed/seedSubscriptions';
import type { TestAccount } from '@/dev/seed/testAccounts';
import { getCurrentStack, getInboxUrl } from '@/dev/stack/stack';
import { getProductId } from '@/domain/plans';
import { extractSignInCode } from '@/domain/signInCode';
import { findOrCreateUser } from '@/functions/src/auth/accounts';
import type { AppDriver } from './appDriver';

/** Creates an account of its own for one tour. */
export async function createAccount(
  { dependencies }: AppDriver,
  { isSubscribed = false, displayName = 'Dana Whitlock' } = {},
): Promise<TestAccount> {
  const email = `dana.${randomInt(1000, 10_000)}@example.com`;
  const id = await findOrCreateUser(dependencies, email);
  await dependencies.database.users.doc(id).update({ displayName });
  if (isSubscribed)
    await seedPurchase(dependencies, {
      userId: id,
      productId: getProductId('family', 'yearly'),
      state: 'paid',
    });
  return { id, email, displayName, description: '' };
}

export async function readSignInCode(email: string): Promise<string> {
  const messages = (await (
    await fetch(`${getInboxUrl(getCurrentStack())}/api/messages`)
  ).json()) as InboxMessage[];
  return extractSignInCode(messages.findLast(({ to }) => to === email)?.subject ?? '', '');
}

export async function signIn(app: AppDriver, { email }: TestAccount): Promise<void> {
  await app.type('Email', email);
  await app.press('Email me a code', '6-digit code');
  await app.type('6-digit code', await readSignInCode(email));
}
