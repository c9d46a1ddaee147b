import { waitFor } from '@testing-library/react-native';
import type { EventContent } from '@/domain/event';
import type { Recipient } from '@/domain/recipient';
import { buildContent, buildEmailRecipient, buildUploadRequest } from '@/tests/support/builders';
import { buildSchedule } from '@/tests/support/buildSchedule';
import { readDocuments } from './database';
import { getDateFromToday } from './dates';
import { callFunctionAs, type Host } from './hosts';
import { createEmailAddress } from './inbox';

export interface EventOptions extends Partial<EventContent> {
  guests?: Recipient[];
}

/** Uploads "Theo is turning 4", which starts in 30 days and has one guest. */
export async function createDraft(host: Host, { guests, ...content }: EventOptions = {}) {
  const request = buildUploadRequest({
    content: buildContent({ ...buildSchedule({ date: getDateFromToday(30) }), ...content }),
    guests: guests ?? [buildEmailRecipient({ email: createEmailAddress() })],
  });
  const { version } = await callFunctionAs(host, 'uploadDraft', request);
  return { eventId: request.draftId, version, content: request.content, guests: request.guests };
}

/** Like `createDraft`, and then sends it. Deliveries may still be queued when this resolves. */
export async function createSentEvent(host: Host, options?: EventOptions) {
  const draft = await createDraft(host, options);
  await callFunctionAs(host, 'sendInvitations', { eventId: draft.eventId, version: draft.version });
  return draft;
}

/** Waits until the server holds one event of `host` for each entry of `expectedEvents`. */
export function expectStoredEvents(host: Host, expectedEvents: object[]) {
  return waitFor(
    async () =>
      expect(await readDocuments('events', { ownerId: host.id })).toMatchObject(expectedEvents),
    { interval: 250 },
  );
}

/** Waits until no guest of the event has a queued message. */
export function waitForDeliveries(eventId: string) {
  const filter = { 'delivery.status': 'queued' };
  return waitFor(
    async () => expect(await readDocuments(`events/${eventId}/guests`, filter)).toHaveLength(0),
    { interval: 250 },
  );
}
