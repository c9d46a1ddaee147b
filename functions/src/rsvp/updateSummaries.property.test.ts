import fc from 'fast-check';
import { findDuplicateChild } from '@/domain/duplicateChildren';
import { listRecipients } from '@/domain/guestListing';
import { getPublicName } from '@/domain/guestText';
import { summarizeReplies } from '@/domain/rsvpSummary';
import { readDocument } from '@/functions/src/database/readDocuments';
import { joinEvent } from '@/functions/src/eventLinks/joinEvent';
import { buildEmailRecipient, buildRecipients, buildReplyOptions } from '@/tests/support/builders';
import { buildReply } from '@/tests/support/replyBuilders';
import { createSharedEvent } from '@/tests/support/server/eventLinks';
import { getToken } from '@/tests/support/server/guestPages';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';
import { saveReply } from './saveReply';

const PARAMETERS = { seed: 1, numRuns: 3, endOnFailure: true };
const EXPECTED_REFUSALS = ['bothReplied', 'rateLimited'];
const server = setUpTestServer();

// Few distinct values make merges, known contacts and shared children likely.
const index = fc.nat(11);
const name = fc.constantFrom('Aisha Bello', 'Ben', 'Cleo Diaz');
const email = fc.nat(4).map((digit) => `guest${digit}@example.com`);
const phone = fc.nat(2).map((digit) => `+1202555011${digit}`);
const recipient = fc.record({ name, email, phoneE164: fc.option(phone, { freq: 2 }) });
const reply = fc.record({
  rsvp: fc.constantFrom('yes', 'yes', 'yes', 'yes', 'yes', 'yes', 'maybe', 'no'),
  adults: fc.integer({ min: 1, max: 2 }),
  kids: fc.constantFrom(1, 2, 1, 2, 1, 0),
  childNames: fc.constantFrom('Ava', 'Ava, Leo', 'Ava Lee', 'Leo & Ava', 'Leo', ''),
});
const settlement = fc.record({
  type: fc.constant('settleDuplicate'),
  index,
  otherIndex: index,
  isSameChild: fc.constantFrom(true, true, true, false),
});
const operation = fc.oneof(
  fc.record({ type: fc.constant('addGuest'), recipient }),
  fc.record({ type: fc.constant('editGuest'), index, recipient }),
  fc.record({ type: fc.constant('removeGuest'), index }),
  fc.record({ type: fc.constant('replyAsGuest'), index, reply }),
  fc.record({ type: fc.constant('replyAsHost'), index, reply }),
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('replyByLink'),
      name,
      contact: fc.oneof(email, phone),
      reply,
    }),
  },
  { weight: 3, arbitrary: settlement },
);

/** Two guests start with the same children. */
const INITIAL_STEPS = [0, 1].map((guestIndex) => ({
  type: 'replyAsHost',
  index: guestIndex,
  reply: { kids: 2, childNames: 'Ava, Leo' },
}));

function toFormValues({ adults, kids, ...values }) {
  return { ...values, adults: String(adults), kids: String(kids) };
}

async function runOperation({ eventId, linkUrl }, guests, step) {
  const guest = guests[step.index % guests.length];
  const updateGuests = (request) =>
    server.call('updateGuests', { eventId, guestId: guest?.id, ...request });
  const handlers = {
    addGuest: () => updateGuests({ action: 'add', guests: [buildEmailRecipient(step.recipient)] }),
    editGuest: () =>
      updateGuests({
        action: 'edit',
        guest: buildEmailRecipient({ ...step.recipient, id: guest.id }),
      }),
    removeGuest: () => updateGuests({ action: 'remove' }),
    async replyAsGuest() {
      const { url } = await server.call('getGuestLink', { eventId, guestId: guest.id });
      await saveReply(server.dependencies, getToken(url), toFormValues(step.reply));
    },
    replyAsHost() {
      const { childNames, ...counts } = step.reply;
      return updateGuests({
        action: 'recordReply',
        reply: buildReply({ childNames }, counts),
        respondedAt: guest.respondedAt,
      });
    },
    replyByLink: () =>
      joinEvent(
        server.dependencies,
        { token: getToken(linkUrl), ipAddress: '' },
        { name: step.name, contact: step.contact, ...toFormValues(step.reply) },
      ),
    settleDuplicate() {
      const pair = findDuplicateChild(guests) ?? {
        guest,
        otherGuest: guests[step.otherIndex % guests.length],
      };
      return updateGuests({
        action: 'settleDuplicate',
        guestId: pair.guest.id,
        otherGuestId: pair.otherGuest.id,
        isSameChild: step.isSameChild,
      });
    },
  };

  if ('index' in step && !guest) return;
  await handlers[step.type]().catch((error) => {
    if (!EXPECTED_REFUSALS.includes((error.details ?? error.refusal)?.reason)) throw error;
  });
}

/** Returns the marks that subtract a child whom one of the two guests does not bring. */
function listStaleMarks(guests) {
  const bringsChild = (guestId, name) =>
    guests.some(
      ({ id, rsvp, kids, answers }) =>
        id === guestId &&
        rsvp === 'yes' &&
        kids > 0 &&
        answers.childNames.includes(name.split(' ')[0]),
    );
  return guests.flatMap(({ id, duplicateMarks }) =>
    duplicateMarks.filter(
      ({ name, guestId }) => !bringsChild(id, name) || !bringsChild(guestId, name),
    ),
  );
}

describe('any sequence of changes to guests and replies', () => {
  it('keeps both summaries equal to the guests', async () => {
    const steps = fc.array(operation, { minLength: 25, maxLength: 25 });

    await fc.assert(
      fc.asyncProperty(fc.noBias(steps), async (sequence) => {
        const event = await createSharedEvent(server, {
          guests: buildRecipients(5),
          replyOptions: buildReplyOptions({ asksChildNames: true }),
        });
        let guests = await event.listGuests();

        for (const step of [...INITIAL_STEPS, ...sequence]) {
          // Ids are random, so an index refers to the order of names and addresses.
          await runOperation(event, listRecipients(guests, ''), step);

          guests = await event.listGuests();
          const attendees = await readDocument(server.database.getAttendees(event.eventId));
          expect(await event.readSummary()).toEqual(summarizeReplies(guests));
          expect(attendees?.publicNames ?? {}).toEqual(
            Object.fromEntries(
              guests
                .filter(({ rsvp }) => rsvp === 'yes')
                .map((guest) => [guest.id, getPublicName(guest.name)]),
            ),
          );
          expect(listStaleMarks(guests)).toEqual([]);
        }
      }),
      PARAMETERS,
    );
  });
});
