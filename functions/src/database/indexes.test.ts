import { readdirSync, readFileSync } from 'node:fs';
import { fieldOverrides, indexes } from '@/firestore.indexes.json';

// The emulator enforces no index, so these tables restate the queries of the server and the app.

/** Fields in a query that has only equality filters, or that uses no other field. */
const SINGLE_FIELDS = {
  COLLECTION: {
    cards: 'senderId photo.key',
    coHostInvitations: 'eventId inviterId email',
    coHosts: 'email createdAt',
    deletedCards: 'isPurged',
    deletedEvents: 'isPurged',
    deliveries: 'jobId status eventId cardId targetId targetType',
    events: 'ownerId memberIds photo.key reminderTimes.pending reminderTimes.attending',
    guests: 'email phoneE164 rsvp delivery.status duplicateMarks',
    links: 'eventId guestId cardId userId email targetType',
    media: 'key',
    notifications: 'targetId digestAt createdAt',
    photos: 'uploaderId usageCheckAt',
    polls: 'createdAt',
    posts: 'createdAt',
    potluckItems: 'createdAt',
    reports: 'userId post.authorUserId',
    subscriptions: 'userId nextCheckAt',
    users: 'email deletion.requestedAt',
  },
  COLLECTION_GROUP: {
    coHosts: 'email',
    guests: 'email phoneE164',
    notifications: 'targetId postId actorId digestAt',
    posts: 'authorUserId',
  },
};

/** A collection, its equality fields and its range field. */
const COMPOSITE_QUERIES = [
  ['cards', 'status', 'sendAt'],
  ['deliveries', 'status', 'availableAt'],
  ['deliveries', 'jobId', 'status', 'availableAt'],
  ['events', 'status', 'pastAt'],
];

const SINGLE_FIELD_QUERIES = Object.entries(SINGLE_FIELDS).flatMap(([scope, collections]) =>
  Object.entries(collections).flatMap(([collection, fields]) =>
    fields.split(' ').map((field) => ({ scope, collection, field })),
  ),
);

function hasIndex({ scope, collection, field }: (typeof SINGLE_FIELD_QUERIES)[number]) {
  const [override] = [field, field.split('.')[0], '*'].flatMap((path) =>
    fieldOverrides.filter(
      ({ collectionGroup, fieldPath }) => collectionGroup === collection && fieldPath === path,
    ),
  );
  return override?.indexes.some(({ queryScope }) => queryScope === scope) ?? scope === 'COLLECTION';
}

function listQueriedFields(directory: string) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
    .flatMap((path) => [
      ...readFileSync(`${directory}/${path}`, 'utf8').matchAll(
        /\b(?:where|orderBy)\(\s*'([\w.]+)'/g,
      ),
    ])
    .map(([, field]) => field);
}

describe('the tables of queries', () => {
  it('have every field that the source filters or orders by', () => {
    const knownFields = [
      ...SINGLE_FIELD_QUERIES.map(({ field }) => field),
      ...COMPOSITE_QUERIES.flat(),
    ];

    const fields = ['functions/src', 'services/firebase'].flatMap(listQueriedFields);

    expect(fields.filter((field) => !knownFields.includes(field))).toEqual([]);
  });
});

describe('firestore.indexes.json', () => {
  it('keeps an index for every single-field query', () => {
    expect(SINGLE_FIELD_QUERIES.filter((query) => !hasIndex(query))).toEqual([]);
  });

  it('has exactly the composite indexes that are queried', () => {
    expect(
      indexes.map(({ collectionGroup, fields }) => [
        collectionGroup,
        ...fields.map(({ fieldPath }) => fieldPath),
      ]),
    ).toEqual(COMPOSITE_QUERIES);
  });
});
