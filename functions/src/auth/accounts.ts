import { randomUUID } from 'node:crypto';
import type { Dependencies } from '@/functions/src/dependencies';
import { FREE_TIER } from '@/functions/src/subscriptions/deriveTier';

/** Returns the id of the user who owns `email`, creating the sign-in and the document if needed. */
export async function findOrCreateUser(
  { auth, database, getNow }: Dependencies,
  email: string,
): Promise<string> {
  const { users } = await auth.getUsers([{ email }]);
  const { uid } =
    users[0] ?? (await auth.createUser({ uid: randomUUID(), email, emailVerified: true }));

  const reference = database.users.doc(uid);
  if (!(await reference.get()).exists) {
    await reference.create({
      id: uid,
      email,
      displayName: '',
      ...FREE_TIER,
      recipientUsage: null,
      createdAt: getNow(),
    });
  }
  return uid;
}
