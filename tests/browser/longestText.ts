import { randomUUID } from 'node:crypto';
import { LIMITS } from '@/domain/limits';
import { buildEmailRecipient } from '@/tests/support/builders';
import type { TestServer } from '@/tests/support/server/createTestServer';
import { createInvitation, postForm } from '@/tests/support/server/guestPages';
import { addPoll, addPosts, addPotluckItem, ALL_REPLY_OPTIONS, editEvent } from './sampleData';

/** Returns event options in which every text repeats `sample` up to its limit. */
export function buildLongestText(sample: string) {
  const fillTo = (length: number) => ''.padEnd(length, sample);
  return {
    title: fillTo(LIMITS.titleLength),
    hostName: fillTo(LIMITS.nameLength),
    location: fillTo(LIMITS.locationLength),
    details: fillTo(LIMITS.detailsLength),
    note: fillTo(LIMITS.sendNoteLength),
    guests: [buildEmailRecipient({ name: fillTo(LIMITS.recipientNameLength) })],
  };
}

export function buildLongestCard(sample: string) {
  const { hostName, guests } = buildLongestText(sample);
  return {
    senderName: hostName,
    recipients: guests,
    message: ''.padEnd(LIMITS.cardMessageLength, sample),
  };
}

/** Creates an event of `buildLongestText(sample)` whose page has every optional section. */
export async function createLongestEvent(server: TestServer, sample: string) {
  const fillTo = (length: number, prefix = '') => prefix.padEnd(length, sample);
  const invitation = await createInvitation(server, {
    ...buildLongestText(sample),
    replyOptions: {
      ...ALL_REPLY_OPTIONS,
      questions: [{ id: randomUUID(), text: fillTo(LIMITS.questionLength) }],
      giftLinks: [`https://${'w'.repeat(60)}.example.com`],
    },
  });
  const context = { server, invitation };
  const itemId = await addPotluckItem(
    context,
    fillTo(LIMITS.potluckNameLength),
    LIMITS.potluckQuantity,
  );
  await postForm(`${invitation.pageUrl}/potluck`, { itemId, qty: '10' });
  await addPoll(context, {
    question: fillTo(LIMITS.pollQuestionLength),
    options: ['1', '2'].map((prefix) => fillTo(LIMITS.pollOptionLength, prefix)),
  });
  await addPosts(context, [fillTo(LIMITS.postLength)]);
  await editEvent(context, { location: fillTo(LIMITS.locationLength, '2') });
  return invitation;
}
