import {
  getRoleEmail,
  listAllowedOperations,
  ROLES,
  setUpRulesTest,
  USER_IDS,
} from '@/tests/support/setUpRulesTest';

const COLLECTION_PATHS = [
  'cards/birthday/images',
  'catalogue',
  'deletedCards',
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
  senderId: USER_IDS.owner,
  uploaderId: USER_IDS.owner,
  email: getRoleEmail('owner'),
  memberIds: [USER_IDS.owner, USER_IDS['accepted co-host']],
  eventId: 'party',
};

// Each document has the id of `catalogue/index`.
const clients = setUpRulesTest({
  'events/party': OWNED_DATA,
  'cards/birthday': OWNED_DATA,
  ...Object.fromEntries(COLLECTION_PATHS.map((path) => [`${path}/index`, OWNED_DATA])),
});

describe.each(COLLECTION_PATHS)('a document in %s', (path) => {
  it('is inaccessible to every role', async () => {
    const operationsByRole = await Promise.all(
      ROLES.map(async (role) => [
        role,
        await listAllowedOperations(clients[role], `${path}/index`, OWNED_DATA),
      ]),
    );

    expect(operationsByRole).toEqual(ROLES.map((role) => [role, []]));
  });
});
