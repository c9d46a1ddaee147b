import type { Dependencies } from '@/functions/src/dependencies';
import { findOrCreateUser } from '@/functions/src/auth/accounts';
import { publishDesigns } from '@/scripts/catalogue/publishDesigns';
import { seedEvents } from './seedEvents';
import { TEST_ACCOUNTS } from './testAccounts';

/** Fills empty emulators with the catalogue, the test accounts and their events. */
export async function seedEmulators(dependencies: Dependencies): Promise<void> {
  const { auth, database } = dependencies;
  await publishDesigns(database.firestore);
  for (const { id, email, displayName } of Object.values(TEST_ACCOUNTS)) {
    await auth.createUser({ uid: id, email, emailVerified: true });
    await findOrCreateUser(dependencies, email);
    await database.users.doc(id).update({ displayName });
  }
  await seedEvents(dependencies, TEST_ACCOUNTS.free);
}
