import { findOrCreateUser } from '@/functions/src/auth/accounts';
import type { Dependencies } from '@/functions/src/dependencies';
import { publishAds } from '@/scripts/ads/publishAds';
import { publishDesigns } from '@/scripts/catalogue/publishDesigns';
import { SAMPLE_ADS } from './sampleAds';
import {
  FREE_HOST_EVENTS,
  LAPSED_HOST_EVENTS,
  SUBSCRIBED_HOST_EVENTS,
  type SampleEvent,
} from './sampleEvents';
import { seedCards } from './seedCards';
import { seedEvent } from './seedEvents';
import { seedCoHosts, seedPoll, seedPotluckAndBoard } from './seedEventTools';
import { seedSubscriptions } from './seedSubscriptions';
import { TEST_ACCOUNTS, type TestAccount } from './testAccounts';

/** The first of `samples` gets a potluck and posts, and the paid tools that `host` could add. */
async function seedHost(
  dependencies: Dependencies,
  host: TestAccount,
  samples: SampleEvent[],
): Promise<void> {
  const [event] = await Promise.all(samples.map((sample) => seedEvent(dependencies, host, sample)));
  await seedCards(dependencies, host);
  if (!event) return;

  await seedPotluckAndBoard(dependencies, event);
  if (host !== TEST_ACCOUNTS.free) await seedPoll(dependencies, event);
  if (host === TEST_ACCOUNTS.subscribed) await seedCoHosts(dependencies, event.id);
}

/** Fills empty emulators with the catalogue, ads, and the test accounts' plans, events and cards. */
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
    seedHost(dependencies, TEST_ACCOUNTS.free, FREE_HOST_EVENTS),
    seedHost(dependencies, TEST_ACCOUNTS.subscribed, SUBSCRIBED_HOST_EVENTS),
    seedHost(dependencies, TEST_ACCOUNTS.lapsed, LAPSED_HOST_EVENTS),
  ]);
}
