import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { createFakeReceipt } from '@/dev/billing/fakeReceipt';
import { SAMPLE_ADS } from '@/dev/seed/sampleAds';
import { REQUEST_SCHEMAS, type CallableName, type CallableRequest } from '@/domain/callables';
import { buildContent, buildSmsRecipient, buildUploadRequest } from '@/tests/support/builders';
import { buildReply } from '@/tests/support/replyBuilders';
import { INVITEE, type CallableFixture } from './callableFixture';
import { HOST, STRANGER } from './createTestServer';
import { CAKE_POLL, CUPS } from './hostedEvents';

/** Returns a valid request, less `action` and the fixture's main `eventId`. */
type BuildFields = (fixture: CallableFixture) => object;

type RequestBuilders = {
  [Name in CallableName]: [CallableRequest<Name>] extends [{ action: infer Action extends string }]
    ? Record<Action, BuildFields>
    : BuildFields;
};

const requestId = randomUUID();

const REQUEST_BUILDERS: RequestBuilders = {
  requestCode: () => ({ email: 'pat@example.com' }),
  verifyCode: ({ code }) => ({ email: 'pat@example.com', code, requestId }),
  uploadDraft: ({ draftId }) => buildUploadRequest({ draftId, baseVersion: 1 }),
  deleteDraft: ({ draftId }) => ({ draftId, kind: 'invitation' }),
  sendTest: ({ draftId }) => ({ draftId, kind: 'invitation' }),
  sendInvitations: ({ draftId }) => ({ eventId: draftId, version: 1 }),
  followUp: () => ({ requestId, note: '' }),
  messageGuests: () => ({ requestId, audiences: ['yes'], note: 'Park at the back' }),
  getGuestLink: ({ guests }) => ({ guestId: guests[0].id }),
  updateEventLink: {
    publish: ({ draftId }) => ({ eventId: draftId, version: 1 }),
    open: ({ unsharedEventId }) => ({ eventId: unsharedEventId }),
    close: () => ({}),
    replace: ({ event }) => ({ previousUrl: event.shareLink.url }),
  },
  updateEvent: {
    edit: ({ event }) => ({
      version: event.version,
      content: buildContent({ location: 'Elm Park' }),
      notifiesGuests: true,
    }),
    cancel: () => ({ note: '', includesPending: true }),
    delete: ({ cancelledEventId }) => ({ eventId: cancelledEventId }),
  },
  updateGuests: {
    add: () => ({ guests: [buildSmsRecipient()] }),
    edit: ({ guests }) => ({
      guest: { ...guests[0], email: 'new@example.com' },
      previous: guests[0],
    }),
    remove: ({ guests }) => ({ guestId: guests[2].id }),
    resend: ({ guests }) => ({ guestId: guests[1].id, channel: 'email' }),
    mute: ({ guests }) => ({ guestId: guests[0].id, isMuted: true }),
    recordReply: ({ guests }) => ({
      guestId: guests[0].id,
      reply: buildReply(),
      respondedAt: null,
    }),
    settleDuplicate: ({ guests }) => ({
      guestId: guests[2].id,
      otherGuestId: guests[3].id,
      isSameChild: true,
    }),
    markArrival: ({ guests, now }) => ({ guestId: guests[2].id, arrivedAt: now }),
    noteGift: ({ guests }) => ({ guestId: guests[2].id, giftNote: 'Kite' }),
  },
  updatePotluck: {
    add: () => ({ itemId: requestId, item: CUPS }),
    edit: ({ itemId }) => ({ itemId, item: { ...CUPS, qtyNeeded: 3 }, previous: CUPS }),
    remove: ({ itemId }) => ({ itemId }),
  },
  updatePolls: {
    add: () => ({ pollId: requestId, poll: CAKE_POLL }),
    remove: ({ pollId }) => ({ pollId }),
  },
  updateBoard: {
    post: () => ({ requestId, body: 'Welcome' }),
    remove: ({ postId }) => ({ postId }),
    report: ({ postId }) => ({ postId, reason: 'spam' }),
  },
  updateCoHosts: {
    invite: () => ({ email: STRANGER.email }),
    resend: ({ coHostId }) => ({ coHostId, requestId }),
    remove: ({ coHostId }) => ({ coHostId }),
    leave: () => ({}),
    accept: () => ({}),
  },
  sendCard: ({ draftCard }) => ({ cardId: draftCard.cardId, version: 1 }),
  getCardLink: ({ failedCard }) => ({
    cardId: failedCard.cardId,
    recipientId: failedCard.recipients[0].id,
  }),
  updateCard: {
    edit: ({ scheduledCard: { cardId, content, recipients } }) => ({
      cardId,
      version: 2,
      content: { ...content, message: 'Hooray', sendAt: null },
      recipients,
    }),
    resend: ({ failedCard: { cardId, recipients } }) => ({ cardId, recipients }),
    cancel: ({ scheduledCard }) => ({ cardId: scheduledCard.cardId }),
    delete: ({ failedCard }) => ({ cardId: failedCard.cardId }),
  },
  deleteAccount: () => ({ cancelsEvents: true }),
  verifyReceipt: () =>
    createFakeReceipt({ productId: 'wrenvite.pro.yearly', userId: HOST.id, state: 'paid' }),
  reportAd: () => ({ adId: SAMPLE_ADS[0].id, reason: 'misleading' }),
};

function createCase(name: CallableName, schema: z.ZodObject) {
  const action: string | undefined = schema.shape.action?.value;
  return {
    name,
    label: action ? `${name} ${action}` : name,
    caller: action === 'accept' || action === 'leave' ? INVITEE : HOST,
    buildRequest: (fixture: CallableFixture) => ({
      ...(action && { action }),
      ...(schema.shape.eventId && { eventId: fixture.eventId }),
      ...(action ? REQUEST_BUILDERS[name][action] : REQUEST_BUILDERS[name])(fixture),
    }),
  };
}

/** One case for each action of each callable. The schemas list them, so a missing builder fails. */
export const CALLABLE_CASES = Object.entries(REQUEST_SCHEMAS).flatMap(([name, schema]) =>
  (schema instanceof z.ZodDiscriminatedUnion ? schema.options : [schema]).map((option) =>
    createCase(name as CallableName, option),
  ),
);
