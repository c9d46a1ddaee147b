import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { summarizeReplies } from '@/domain/rsvpSummary';
import { buildGuest, buildPublishedEvent } from '@/tests/support/builders';
import {
  expectAllowed,
  expectDenied,
  OUTSIDER_ROLES,
  ROLES,
  setUpRulesTest,
  USER_IDS,
} from '@/tests/support/setUpRulesTest';

const MEMBER_ROLES = ['owner', 'co-host'] as const;

const event = buildPublishedEvent({
  ownerId: USER_IDS.owner,
  memberIds: MEMBER_ROLES.map((role) => USER_IDS[role]),
});
const guest = buildGuest({ eventId: event.id });
const PATHS = {
  event: `events/${event.id}`,
  guest: `events/${event.id}/guests/${guest.id}`,
  summary: `events/${event.id}/summaries/rsvp`,
};
const documentsByPath = {
  [PATHS.event]: event,
  [PATHS.guest]: guest,
  [PATHS.summary]: summarizeReplies([guest]),
  [`events/deleted/guests/${guest.id}`]: guest,
};
const clients = setUpRulesTest(documentsByPath);

function listEventsOf(memberId: string, role: keyof typeof clients) {
  return getDocs(
    query(collection(clients[role], 'events'), where('memberIds', 'array-contains', memberId)),
  );
}

describe('listing events', () => {
  it.each(MEMBER_ROLES)('gives the %s their own events', async (role) => {
    const { docs } = await listEventsOf(USER_IDS[role], role);

    expect(docs.map(({ id }) => id)).toEqual([event.id]);
  });

  it('gives a new account an empty list', async () => {
    expect((await listEventsOf(USER_IDS.stranger, 'stranger')).size).toBe(0);
  });

  it.each(OUTSIDER_ROLES)(
    'is denied for a %s who asks for the events of the owner',
    async (role) => {
      await expectDenied(listEventsOf(USER_IDS.owner, role));
    },
  );

  it('is denied without a filter on memberIds', async () => {
    await expectDenied(getDocs(collection(clients.owner, 'events')));
  });
});

describe.each(Object.entries(PATHS))('reading the %s document', (_name, path) => {
  it.each(MEMBER_ROLES)('is allowed for the %s', async (role) => {
    await expectAllowed(getDoc(doc(clients[role], path)));
  });

  it.each(OUTSIDER_ROLES)('is denied for a %s', async (role) => {
    await expectDenied(getDoc(doc(clients[role], path)));
  });
});

describe('listing guests', () => {
  it.each(MEMBER_ROLES)('is allowed for the %s', async (role) => {
    await expectAllowed(getDocs(collection(clients[role], PATHS.event, 'guests')));
  });

  it.each(OUTSIDER_ROLES)('is denied for a %s', async (role) => {
    await expectDenied(getDocs(collection(clients[role], PATHS.event, 'guests')));
  });

  it('is denied across all events', async () => {
    await expectDenied(getDocs(collectionGroup(clients.owner, 'guests')));
  });

  it('is denied once their event is deleted', async () => {
    await expectDenied(getDocs(collection(clients.owner, 'events/deleted/guests')));
  });
});

describe.each(Object.entries(PATHS))('the %s document', (_name, path) => {
  it.each(ROLES)('cannot be created by the %s', async (role) => {
    await expectDenied(setDoc(doc(clients[role], `${path}-new`), documentsByPath[path]));
  });

  it.each(ROLES)('cannot be deleted by the %s', async (role) => {
    await expectDenied(deleteDoc(doc(clients[role], path)));
  });
});

describe.each([
  ['memberIds', 'event', Object.values(USER_IDS)],
  ['ownerId', 'event', USER_IDS.stranger],
  ['status', 'event', 'cancelled'],
  ['title', 'event', 'Picnic'],
  ['rsvp', 'guest', 'yes'],
  ['adults', 'guest', 2],
  ['delivery.status', 'guest', 'sent'],
  ['yes', 'summary', 1],
] as const)('changing %s of the %s', (field, name, value) => {
  it.each(ROLES)('is denied for the %s', async (role) => {
    await expectDenied(updateDoc(doc(clients[role], PATHS[name]), field, value));
  });
});
