import type { Dependencies } from '@/functions/src/dependencies';
import { findOrCreateUser } from '@/functions/src/auth/accounts';
import { publishAds } from '@/scripts/ads/publishAds';
import { publishDesigns } from '@/scripts/catalogue/publishDesigns';
import { SAMPLE_ADS } from './sampleAds';
import { FREE_HOST_EVENTS, LAPSED_HOST_EVENTS, SUBSCRIBED_HOST_EVENTS } from './sampleEvents';
import { seedEvents } from './seedEvents';
import { seedSubscriptions } from './seedSubscriptions';
import { TEST_ACCOUNTS } from './testAccounts';

/** Fills empty emulators with the catalogue, ads, and the test accounts' plans and events. */
export async function seedEmulators(dependencies: Dependencies): Promise<void> {
  const { auth, database } = dependencies;
  await publishDesigns(database.firestore);
  await publishAds(database, SAMPLE_ADS);
  for (const { id, email, displayName } of Object.values(TEST_ACCOUNTS)) {
    await auth.createUser({ uid: id, email, emailVerified: true });
    await findOrCreateUser(dependencies, email);
    await database.users.doc(id).update({ displayName });
  }
  await seedSubscriptions(dependencies);
  await Promise.all([
    seedEvents(dependencies, TEST_ACCOUNTS.free, FREE_HOST_EVENTS),
    seedEvents(dependencies, TEST_ACCOUNTS.subscribed, SUBSCRIBED_HOST_EVENTS),
    seedEvents(dependencies, TEST_ACCOUNTS.lapsed, LAPSED_HOST_EVENTS),
  ]);
}
