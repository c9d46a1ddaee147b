import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@/domain/primitives';
import { buildEmailRecipient, buildReplyOptions, TEST_NOW } from '@/tests/support/builders';
import { createCoHostInvitation } from '@/tests/support/server/coHosts';
import { HOST, type TestServer } from '@/tests/support/server/createTestServer';
import { createInvitation, postForm, postReply } from '@/tests/support/server/guestPages';
import * as samples from './sampleData';

interface EmailState {
  expectedSubject: RegExp;
  event?: samples.EventOptions;
  /** Causes the email after the invitation has been delivered. `note` replaces its sample text. */
  queueEmail?: (context: samples.EventContext, note?: string) => Promise<unknown>;
}

function runSchedulerAfter(server: TestServer, dayCount: number) {
  server.clock.advance(dayCount * DAY_MS);
  return server.runScheduledTasks();
}

export const EMAIL_STATES: Record<string, EmailState> = {
  invitation: { expectedSubject: /^You’re invited/ },
  saveTheDate: { expectedSubject: /^Save the date/, event: samples.SAVE_THE_DATE },
  followUp: {
    expectedSubject: /^Can you come/,
    queueEmail({ server, invitation: { eventId } }, note = 'We’re ordering the cake on Friday.') {
      server.clock.advance(DAY_MS);
      return server.call('followUp', { eventId, requestId: randomUUID(), note });
    },
  },
  changeNotice: {
    expectedSubject: /^Updated/,
    queueEmail: (context) => samples.editEvent(context),
  },
  cancellation: { expectedSubject: /^Cancelled/, queueEmail: samples.cancelEvent },
  hostMessage: {
    expectedSubject: /^A message about/,
    queueEmail: ({ server, invitation: { eventId } }, note = 'Please park at the back.') =>
      server.call('messageGuests', {
        eventId,
        requestId: randomUUID(),
        audiences: ['pending'],
        note,
      }),
  },
  personalLink: {
    expectedSubject: /^Your link/,
    queueEmail: async (context) =>
      postReply(await samples.updateEventLink(context, 'open'), {
        name: 'Maya Alvarez',
        contact: 'maya@example.com',
      }),
  },
  card: {
    expectedSubject: /sent you a card$/,
    async queueEmail({ server, invitation }) {
      const { hostName } = await invitation.readEvent();
      await samples.createSentCard(server, { senderName: hostName, recipients: invitation.guests });
    },
  },
  coHostInvitation: {
    expectedSubject: /asked you to co-host/,
    queueEmail: ({ server, invitation }) => createCoHostInvitation(server, invitation.eventId),
  },
  signInCode: {
    expectedSubject: /is your Wrenvite code$/,
    queueEmail: ({ server }) => server.call('requestCode', { email: HOST.email }, null),
  },
  digest: {
    expectedSubject: /^\d+ updates/,
    async queueEmail({ server, invitation: { pageUrl } }, body = 'Is there parking nearby?') {
      await postReply(pageUrl, { adults: '2', kids: '1' });
      await postForm(`${pageUrl}/board`, { requestId: randomUUID(), body });
      await runSchedulerAfter(server, 1);
    },
  },
  cardFailure: {
    expectedSubject: /^Your card wasn’t delivered/,
    async queueEmail({ server }) {
      const recipient = buildEmailRecipient({ name: 'Ivy Moss', email: 'ivy@example.com' });
      server.relay.refusals.set('ivy@example.com', '550 5.1.1 No such user');
      await samples.createSentCard(server, { recipients: [recipient] });
      await server.runDeliveryJobs();
      await runSchedulerAfter(server, 1);
    },
  },
  reminder: {
    expectedSubject: /^See you soon/,
    event: { replyOptions: buildReplyOptions({ reminders: { pending: false, attending: true } }) },
    async queueEmail({ server, invitation }) {
      await postReply(invitation.pageUrl);
      await runSchedulerAfter(server, 13);
    },
  },
};

/** Sends the email `name` and returns its HTML, whose images `server` serves. It resets the clock. */
export async function createEmailHtml(
  server: TestServer,
  name: string,
  overrides: { event?: samples.EventOptions; note?: string } = {},
) {
  const { expectedSubject, event, queueEmail } = EMAIL_STATES[name];
  server.clock.now = TEST_NOW;
  const invitation = await createInvitation(server, { ...event, ...overrides.event });
  await server.runDeliveryJobs();
  await queueEmail?.({ server, invitation }, overrides.note);
  await server.runDeliveryJobs();
  const email = server.relay.messages.findLast(({ subject }) => expectedSubject.test(subject));
  if (!email) throw new Error(`No subject matches ${expectedSubject} for the email "${name}"`);
  return email.html;
}
