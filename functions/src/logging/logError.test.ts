import { logger } from 'firebase-functions/logger';
import { BOUNCING_ADDRESS } from '@/dev/functions/fakeBounceSource';
import { SMS_GATEWAY_DOMAIN } from '@/dev/inbox/inboxMessage';
import { createLinkToken } from '@/functions/src/links/links';
import { buildEmailRecipient, buildSmsRecipient } from '@/tests/support/builders';
import { captureLogs } from '@/tests/support/server/captureLogs';
import { createSharedEvent } from '@/tests/support/server/eventLinks';
import { createDeliveredEvent, createQueuedEvent } from '@/tests/support/server/events';
import { createInvitation, fetchPage } from '@/tests/support/server/guestPages';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';

const EMAIL = 'aisha@example.com';
/** Matches an email address, a phone number, a link token or a sign-in code. */
const SECRET = /\w@\w|2025550|[0-9a-f]{32}|(?<![\w:-])\d{6}(?![\w-])/;

const server = setUpTestServer();
const readLogs = captureLogs();

function createQuotingError() {
  const error = new Error(`Cannot write links/${createLinkToken()} for ${EMAIL} and +12025550112`);
  return Object.assign(error, { request: { code: '123456' } });
}

function failTransactions() {
  jest.spyOn(server.firestore, 'runTransaction').mockRejectedValue(createQuotingError());
}

/** Logs the error that ends a function, as the platform does. */
function logRejection(run: Promise<unknown>) {
  return run.catch((error) => logger.error(error));
}

const FAULTS = {
  async 'a sign-in code that the relay defers'() {
    server.relay.refusals.set(EMAIL, `451 4.3.0 <${EMAIL}> Try again later`);
    await logRejection(server.call('requestCode', { email: EMAIL }, null));
  },
  async 'a sign-in that fails after its code is accepted'() {
    await server.call('requestCode', { email: EMAIL }, null);
    const [code] = /\d{6}/.exec(server.relay.messages[0].text)!;
    jest.spyOn(server.dependencies.auth, 'createUser').mockRejectedValue(createQuotingError());
    await logRejection(server.call('verifyCode', { email: EMAIL, code }, null));
  },
  async 'an email and a text that the relay defers'() {
    for (const address of [EMAIL, `12025550112@${SMS_GATEWAY_DOMAIN}`])
      server.relay.refusals.set(address, `451 4.3.0 <${address}> Try again later`);
    await createDeliveredEvent(server, { guests: [buildEmailRecipient(), buildSmsRecipient()] });
  },
  async 'a delivery job that fails'() {
    await createQueuedEvent(server);
    jest.spyOn(server.firestore, 'getAll').mockRejectedValue(createQuotingError());
    await logRejection(server.runDeliveryJobs());
  },
  async 'a bounce that cannot be recorded'() {
    await createDeliveredEvent(server, {
      guests: [buildEmailRecipient({ email: BOUNCING_ADDRESS })],
    });
    jest.spyOn(server.firestore, 'getAll').mockRejectedValue(createQuotingError());
    await logRejection(server.runScheduledTasks());
  },
  async 'a join that fails'() {
    const event = await createSharedEvent(server);
    failTransactions();
    await event.postJoinForm();
  },
  async 'a page that fails'() {
    const { pageUrl } = await createInvitation(server);
    jest.spyOn(server.firestore, 'getAll').mockRejectedValue(createQuotingError());
    await fetchPage(pageUrl);
  },
};

describe('the log', () => {
  it.each(Object.entries(FAULTS))(
    'reports %s without a code, token or address',
    async (_fault, causeFault) => {
      await causeFault();

      expect(readLogs()).toMatch(/responseCode: 451|Cannot write links\/\[token\] for \[address\]/);
      expect(readLogs()).not.toMatch(SECRET);
    },
  );
});
