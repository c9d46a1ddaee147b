import { randomUUID } from 'node:crypto';
import type { Auth, UserRecord } from 'firebase-admin/auth';
import { GrpcStatus, type Transaction } from 'firebase-admin/firestore';
import { RefusalError } from '@/domain/refusal';
import type { User } from '@/domain/user';
import type { Database } from '@/functions/src/database/database';
import { readDocument } from '@/functions/src/database/readDocuments';
import type { Dependencies } from '@/functions/src/dependencies';
import { FREE_TIER } from '@/functions/src/subscriptions/deriveTier';

async function findOrCreateAuthUser(auth: Auth, email: string): Promise<UserRecord> {
  const { users } = await auth.getUsers([{ email }]);
  try {
    return users[0] ?? (await auth.createUser({ uid: randomUUID(), email, emailVerified: true }));
  } catch (error) {
    // A repeated request can overlap the original one.
    if ((error as { code?: unknown }).code !== 'auth/email-already-exists') throw error;
    return auth.getUserByEmail(email);
  }
}

/** Returns the id of the user who owns `email`, creating the sign-in and the document if needed. */
export async function findOrCreateUser(
  { auth, database, getNow }: Dependencies,
  email: string,
): Promise<string> {
  const { uid } = await findOrCreateAuthUser(auth, email);

  const reference = database.users.doc(uid);
  if (!(await reference.get()).exists) {
    await reference
      .create({
        id: uid,
        email,
        displayName: '',
        ...FREE_TIER,
        recipientUsage: null,
        receivesDigest: true,
        boardReadTimes: {},
        favoriteDesignIds: [],
        deletion: null,
        createdAt: getNow(),
      })
      .catch((error: unknown) => {
        if ((error as { code?: unknown }).code !== GrpcStatus.ALREADY_EXISTS) throw error;
      });
  }
  return uid;
}

/** Refuses a user whose account is deleted or being deleted. Their ID token lasts another hour. */
export async function readUser(
  { users }: Database,
  userId: string,
  transaction?: Transaction,
): Promise<User> {
  const reference = users.doc(userId);
  const user = await readDocument(reference, transaction);
  if (!user || user.deletion)
    throw new RefusalError({ reason: 'signedOut' }, `${reference.path} is deleted`);
  return user;
}
