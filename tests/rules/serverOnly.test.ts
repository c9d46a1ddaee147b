import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { expectDenied, ROLES, setUpRulesTest, USER_IDS } from '@/tests/support/setUpRulesTest';

const COLLECTION_PATHS = [
  'deletedEvents',
  'deliveries',
  'deliveryJobs',
  'designs',
  'events/party/images',
  'links',
  'media',
  'photos',
  'rateLimits',
  'reports',
  'signInCodes',
  'subscriptions',
  'suppressions',
  'unknown',
  'events/party/unknown',
];

/** Names the owner in every field by which a rule could grant access. */
const OWNED_DATA = {
  userId: USER_IDS.owner,
  ownerId: USER_IDS.owner,
  memberIds: [USER_IDS.owner],
  eventId: 'party',
};

const clients = setUpRulesTest({
  'events/party': OWNED_DATA,
  ...Object.fromEntries(COLLECTION_PATHS.map((path) => [`${path}/existing`, OWNED_DATA])),
});

describe.each(COLLECTION_PATHS)('a document in %s', (path) => {
  it.each(ROLES)('cannot be read by the %s', async (role) => {
    await expectDenied(getDoc(doc(clients[role], path, 'existing')));
  });

  it.each(ROLES)('cannot be listed by the %s', async (role) => {
    await expectDenied(getDocs(collection(clients[role], path)));
  });

  it.each(ROLES)('cannot be created by the %s', async (role) => {
    await expectDenied(setDoc(doc(clients[role], path, 'new'), OWNED_DATA));
  });

  it('cannot be changed by the owner', async () => {
    await expectDenied(updateDoc(doc(clients.owner, path, 'existing'), { count: 0 }));
  });

  it('cannot be deleted by the owner', async () => {
    await expectDenied(deleteDoc(doc(clients.owner, path, 'existing')));
  });
});
