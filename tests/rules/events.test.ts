import {
  arrayUnion,
  collection,
  collectionGroup,
  doc,
  getDocs,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';
import { summarizeReplies } from '@/domain/rsvpSummary';
import { buildGuest, buildPublishedEvent, TEST_NOW } from '@/tests/support/builders';
import {
  expectDenied,
  getRoleEmail,
  listAllowedOperations,
  listRolesExcept,
  setUpRulesTest,
  USER_IDS,
  type Role,
} from '@/tests/support/setUpRulesTest';

const MEMBER_ROLES = ['owner', 'accepted co-host'] as const;

const event = buildPublishedEvent({
  ownerId: USER_IDS.owner,
  memberIds: ([...MEMBER_ROLES, 'user being deleted', 'deleted user'] as const).map(
    (role) => USER_IDS[role],
  ),
});
const guest = buildGuest({ eventId: event.id });
const EVENT_PATH = `events/${event.id}`;
const SUBDOCUMENTS = Object.entries({
  'guests/first': guest,
  'summaries/rsvp': summarizeReplies([guest]),
  'coHosts/first': { email: getRoleEmail('invited co-host'), status: 'invited', userId: null },
  'potluckItems/first': { name: 'Cups', qtyNeeded: 2, claims: [] },
  'polls/first': { question: 'Which cake?', options: ['Lemon', 'Chocolate'], votes: [] },
  'posts/first': { authorUserId: USER_IDS['removed co-host'], body: 'Bring boots' },
});

const clients = setUpRulesTest({
  [EVENT_PATH]: event,
  ...Object.fromEntries(SUBDOCUMENTS.map(([path, data]) => [`${EVENT_PATH}/${path}`, data])),
  'events/deleted/guests/first': guest,
});

function listEventsOf(memberId: string, role: Role) {
  return getDocs(
    query(collection(clients[role], 'events'), where('memberIds', 'array-contains', memberId)),
  );
}

describe('listing events', () => {
  it.each(MEMBER_ROLES)('gives the %s their own events', async (role) => {
    const { docs } = await listEventsOf(USER_IDS[role], role);

    expect(docs.map(({ id }) => id)).toEqual([event.id]);
  });

  it.each(['invited co-host', 'removed co-host', 'stranger'] as const)(
    'gives the %s an empty list',
    async (role) => {
      expect((await listEventsOf(USER_IDS[role], role)).size).toBe(0);
    },
  );

  it.each(['user being deleted', 'deleted user'] as const)('is denied for the %s', async (role) => {
    await expectDenied(listEventsOf(USER_IDS[role], role));
  });

  it.each(listRolesExcept('owner'))(
    'is denied for the %s who asks for the owner’s',
    async (role) => {
      await expectDenied(listEventsOf(USER_IDS.owner, role));
    },
  );
});

describe('an event', () => {
  it.each(MEMBER_ROLES)('is read-only for the %s', async (role) => {
    expect(await listAllowedOperations(clients[role], EVENT_PATH, event)).toEqual(['get']);
  });

  it.each(listRolesExcept(...MEMBER_ROLES))('is inaccessible to the %s', async (role) => {
    expect(await listAllowedOperations(clients[role], EVENT_PATH, event)).toEqual([]);
  });
});

describe.each(SUBDOCUMENTS)('an event’s %s', (path, data) => {
  const listOperations = (role: Role) =>
    listAllowedOperations(clients[role], `${EVENT_PATH}/${path}`, data);

  it.each(MEMBER_ROLES)('is read-only for the %s', async (role) => {
    expect(await listOperations(role)).toEqual(['get', 'list']);
  });

  it.each(listRolesExcept(...MEMBER_ROLES))('is inaccessible to the %s', async (role) => {
    expect(await listOperations(role)).toEqual([]);
  });

  it('cannot be listed across all events', async () => {
    await expectDenied(getDocs(collectionGroup(clients.owner, path.split('/')[0])));
  });
});

describe('the guests of a deleted event', () => {
  it('cannot be listed', async () => {
    await expectDenied(getDocs(collection(clients.owner, 'events/deleted/guests')));
  });
});

describe.each([
  ['a member', '', { memberIds: arrayUnion(USER_IDS['invited co-host']) }],
  ['the owner', '', { ownerId: USER_IDS['accepted co-host'] }],
  ['the status', '', { status: 'cancelled' }],
  ['the photo', '', { 'photo.key': 'other' }],
  ['the shared link', '', { 'shareLink.url': 'https://example.com/other' }],
  ['a reminder’s schedule', '', { 'reminderTimes.pending': TEST_NOW }],
  ['a co-host’s role', '/coHosts/first', { status: 'accepted' }],
  ['a reply', '/guests/first', { rsvp: 'yes', adults: 2 }],
  ['a count', '/summaries/rsvp', { yes: 1 }],
  ['a vote', '/polls/first', { votes: [{ guestId: guest.id, optionIndex: 0 }] }],
])('writing %s', (_name, path, changes) => {
  it.each([...MEMBER_ROLES, 'invited co-host'] as const)('is denied for the %s', async (role) => {
    await expectDenied(updateDoc(doc(clients[role], EVENT_PATH + path), changes));
  });
});
