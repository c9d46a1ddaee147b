import { LOOPBACK_HOST, getCurrentStack } from '@/dev/stack/stack';
import { createLocalSettings } from '@/dev/functions/localSettings';
import { captureLogs } from '@/tests/support/server/captureLogs';
import { startTestRelay } from '@/tests/support/server/testRelay';
import type { Mailer } from './messaging';
import { createSmtpMailer } from './smtpMailer';

const ADDRESS = 'pat@example.com';
const readLogs = captureLogs();
let relay: Awaited<ReturnType<typeof startTestRelay>>;
let mailer: Mailer;

beforeEach(async () => {
  relay = await startTestRelay();
  mailer = createSmtpMailer(
    createLocalSettings(getCurrentStack(), { SMTP_URL: `smtp://${LOOPBACK_HOST}:${relay.port}` }),
  );
});

afterEach(async () => {
  mailer.closeConnections();
  await relay.close();
});

function sendEmail() {
  return mailer.sendEmail(
    { name: 'Pat', address: ADDRESS },
    { senderName: 'Dana', subject: 'Picnic', text: 'Saturday' },
  );
}

describe('a recipient whom the relay refuses', () => {
  it.each([
    ['550 5.1.1 No such user', 'badMailbox', true],
    ['550 5.1.10 Recipient not found', 'badMailbox', true],
    ['550 5.2.1 Mailbox disabled', 'badMailbox', true],
    ['552 5.2.2 Mailbox full', 'refusedByRecipient', true],
    ['550 5.7.1 Refused by policy', 'refusedByRecipient', true],
    ['550 Requested action not taken', 'refusedByRecipient', true],
    ['554 Client host 5.1.1.20 is blocked', 'refusedByRecipient', true],
    ['553 5.1.8 Sender domain not found', 'relayUnavailable', true],
    ['451 4.3.0 Try again later', 'relayUnavailable', false],
    ['503 5.5.1 Bad sequence of commands', 'relayUnavailable', false],
  ])('turns %j into %s, with isPermanent %s', async (reply, reason, isPermanent) => {
    relay.refusals.set(ADDRESS, reply);

    expect(await sendEmail()).toMatchObject({ isAccepted: false, reason, isPermanent });
  });
});

describe('a relay that is down', () => {
  it('gives a temporary failure', async () => {
    await relay.close();

    expect(await sendEmail()).toMatchObject({ reason: 'relayUnavailable', isPermanent: false });
  });
});

describe('the log of a relay failure whose reply quotes the address', () => {
  beforeEach(async () => {
    relay.refusals.set(ADDRESS, `451 4.3.0 <${ADDRESS}>: try again later`);
    await sendEmail();
  });

  it('has the reply code', () => {
    expect(readLogs()).toContain('responseCode: 451');
  });

  it('does not have the address', () => {
    expect(readLogs()).not.toContain(ADDRESS);
  });
});
