import { randomUUID } from 'node:crypto';
import { findDuplicateChild } from '@/domain/duplicateChildren';
import { DAY_MS } from '@/domain/primitives';
import { getQuestionFieldName } from '@/domain/replyForm';
import { buildEmailRecipient, buildReplyOptions, TEST_NOW } from '@/tests/support/builders';
import { buildReply } from '@/tests/support/replyBuilders';
import { HOST, STRANGER } from '@/tests/support/server/createTestServer';
import { expectRefusal } from '@/tests/support/server/expectRefusal';
import {
  createInvitation,
  fetchPage,
  getText,
  postForm,
  postReply,
} from '@/tests/support/server/guestPages';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';

const QUESTION = { id: randomUUID(), text: 'Pizza or pasta?' };
const server = setUpTestServer();
let event;

async function createParty(options = {}) {
  event = await createInvitation(server, {
    guests: ['Aisha Bello', 'Ben Carter', 'Cleo Diaz'].map((name, index) =>
      buildEmailRecipient({ name, email: `guest${index}@example.com` }),
    ),
    rsvpDeadline: '2027-05-11T03:59:59.999Z',
    replyOptions: buildReplyOptions({ asksChildNames: true, asksAllergies: true, ...options }),
  });
}

function updateGuest(index, request) {
  return server.call('updateGuests', {
    eventId: event.eventId,
    guestId: event.guests[index].id,
    ...request,
  });
}

function recordReply(index, reply = buildReply(), respondedAt = null) {
  return updateGuest(index, { action: 'recordReply', reply, respondedAt });
}

function settleDuplicate(index, otherIndex, isSameChild = true) {
  const otherGuestId = event.guests[otherIndex].id;
  return updateGuest(index, { action: 'settleDuplicate', otherGuestId, isSameChild });
}

describe("a guest's answers", () => {
  const fields = {
    kids: '1',
    childNames: 'Zuri',
    allergies: 'Peanuts',
    supervision: 'dropOff',
    dayPhone: '202 555 0143',
    [getQuestionFieldName(QUESTION.id)]: 'Calzone',
  };

  it('are stored for the hosts', async () => {
    await createParty({ asksDropOff: true, questions: [QUESTION] });

    await postReply(event.pageUrl, fields);

    expect((await event.readGuest()).answers).toEqual({
      childNames: 'Zuri',
      allergies: 'Peanuts',
      supervision: 'dropOff',
      dayPhone: '+12025550143',
      custom: [{ questionId: QUESTION.id, question: QUESTION.text, answer: 'Calzone' }],
    });
  });

  it.each([
    [false, undefined],
    [true, 'Aisha'],
  ])('are hidden from other guests when showsAttendees is %s', async (showsAttendees, names) => {
    await createParty({ asksDropOff: true, questions: [QUESTION], showsAttendees });
    await postReply(event.pageUrl, fields);

    const page = await fetchPage(await event.readPageUrl(1));

    expect(getText(page, '.attendees')).toBe(names);
    expect(page.toString()).not.toMatch(/Bello|Zuri|Peanuts|555.?0143|Calzone/);
  });
});

describe('a reply that a host records', () => {
  beforeEach(() => createParty({ maxPerFamily: 1 }));

  it("is marked as the host's, also after the deadline and over the family limit", async () => {
    server.clock.advance(10 * DAY_MS);

    await recordReply(0);

    expect(await event.readGuest()).toMatchObject({
      ...buildReply(),
      isHostEntered: true,
      openedAt: null,
    });
  });

  it('is counted once if the request is repeated', async () => {
    await recordReply(0);

    await recordReply(0);

    expect(await event.readSummary()).toMatchObject({ yes: 1, pending: 2, kids: 1 });
  });

  it('does not replace a reply that the host has not seen', async () => {
    await postReply(event.pageUrl, { allergies: 'Peanuts' });

    await expectRefusal(recordReply(0), { reason: 'versionConflict' });
  });

  it("becomes the guest's own when they change it", async () => {
    await recordReply(0);

    await postReply(event.pageUrl, { rsvp: 'no' });

    expect(await event.readGuest()).toMatchObject({ rsvp: 'no', isHostEntered: false });
  });
});

describe('replies that name the same child', () => {
  const reply = buildReply({ childNames: 'Ava' });

  beforeEach(async () => {
    await createParty();
    await recordReply(0, reply);
    await recordReply(1, reply);
    await settleDuplicate(1, 0);
  });

  it('count the child once and both adults', async () => {
    expect(await event.readSummary()).toMatchObject({ adults: 2, kids: 1 });
  });

  it('count two children, without a new notice, once the host says that they differ', async () => {
    await settleDuplicate(1, 0, false);

    expect((await event.readSummary()).kids).toBe(2);
    expect(findDuplicateChild([await event.readGuest(0), await event.readGuest(1)])).toBeNull();
  });

  it.each([
    ['declines', () => postReply(event.pageUrl, { rsvp: 'no' })],
    ['is removed', () => updateGuest(0, { action: 'remove' })],
  ])('still count the child if the first parent %s', async (_name, withdrawReply) => {
    await withdrawReply();

    expect(await event.readSummary()).toMatchObject({ yes: 1, kids: 1 });
  });

  it('still count the child if three replies are each counted with the next', async () => {
    await recordReply(2, reply);
    await settleDuplicate(0, 2);

    await settleDuplicate(2, 1);

    expect((await event.readSummary()).kids).toBe(1);
  });

  it('still count the child once if the first of three parents declines', async () => {
    await recordReply(2, reply);
    await settleDuplicate(2, 0);

    await postReply(event.pageUrl, { rsvp: 'no' });

    expect((await event.readSummary()).kids).toBe(1);
  });
});

describe('a reply whose two children are each counted with a different reply', () => {
  beforeEach(async () => {
    await createParty();
    await recordReply(0, buildReply({ childNames: 'Ava' }));
    await recordReply(1, buildReply({ childNames: 'Leo' }));
    await recordReply(2, buildReply({ childNames: 'Ava, Leo' }, { kids: 2 }));
    await settleDuplicate(2, 0);
    await settleDuplicate(2, 1);
  });

  it('adds no child', async () => {
    expect((await event.readSummary()).kids).toBe(2);
  });

  it.each([0, 1])('adds one child after guest %i is removed', async (index) => {
    await updateGuest(index, { action: 'remove' });

    expect((await event.readSummary()).kids).toBe(2);
  });
});

describe('a message to guests', () => {
  const requestId = randomUUID();
  const sendMessage = (audiences, user = HOST) =>
    server.call(
      'messageGuests',
      { eventId: event.eventId, requestId, audiences, note: 'Park at the back' },
      user,
    );

  async function listMessagedAddresses() {
    await server.runDeliveryJobs();
    return server.relay.messages
      .filter(({ text }) => text.includes('Park at the back'))
      .map(({ to }) => to)
      .sort();
  }

  beforeEach(async () => {
    await createParty();
    await recordReply(0);
    await recordReply(1);
  });

  it('goes once to each guest of the chosen status, although the request is repeated', async () => {
    await sendMessage(['yes']);
    await sendMessage(['yes']);

    expect(await listMessagedAddresses()).toEqual(['guest0@example.com', 'guest1@example.com']);
  });

  it.each([
    ['has arrived', () => updateGuest(0, { action: 'markArrival', arrivedAt: TEST_NOW })],
    ['has opted out', () => postForm(`${event.pageUrl}/opt-out`)],
  ])('who are on their way skips one who %s', async (_name, excludeGuest) => {
    await excludeGuest();

    await sendMessage(['notArrived']);

    expect(await listMessagedAddresses()).toEqual(['guest1@example.com']);
  });

  it('is refused if no guest has the status', async () => {
    await expectRefusal(sendMessage(['maybe']), { reason: 'noRecipients' });
  });

  it('is refused for another user', async () => {
    await expectRefusal(sendMessage(['yes'], STRANGER), { reason: 'eventNotFound' });
  });
});
