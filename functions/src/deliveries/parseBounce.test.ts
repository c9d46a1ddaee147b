import {
  createMessage,
  createReport,
  createReturnedHeaders,
  DELIVERY_ID,
  RECIPIENT,
} from '@/tests/support/server/bounceMessages';
import { parseBounce } from './parseBounce';

const EXPECTED_BOUNCE = {
  recipient: RECIPIENT,
  status: '5.1.1',
  reason: 'badMailbox',
  deliveryId: DELIVERY_ID,
};

describe('a standard delivery report', () => {
  it('is parsed from a string', async () => {
    expect(await parseBounce(createReport())).toEqual(EXPECTED_BOUNCE);
  });

  it('is parsed from bytes', async () => {
    expect(await parseBounce(Buffer.from(createReport()))).toEqual(EXPECTED_BOUNCE);
  });

  it('is parsed when truncated before its closing boundary', async () => {
    expect(await parseBounce(createReport().replace('--part--', ''))).toEqual(EXPECTED_BOUNCE);
  });

  it.each([
    ['5.0.0', '550 5.2.2 Over quota', '5.2.2', 'refusedByRecipient'],
    ['5.0.0', '550 Sorry,\r\n no such user', '5.0.0', 'badMailbox'],
    ['5.0.0', '554 Hosts 5.1.1.20 and 10.5.1.1 are blocked', '5.0.0', 'refusedByRecipient'],
    ['4.4.7', '451 Message expired', '4.4.7', 'refusedByRecipient'],
  ])(
    'with status %s and diagnostic %j gives %s, %s',
    async (Status, diagnostic, status, reason) => {
      const fields = { Status, 'Diagnostic-Code': `smtp; ${diagnostic}` };

      expect(await parseBounce(createReport({ fields }))).toMatchObject({ status, reason });
    },
  );
});

describe('a bounce without a report part', () => {
  it.each([
    [
      'Exim',
      `The following address(es) failed:\n  ${RECIPIENT}\n    Unrouteable address`,
      null,
      'badMailbox',
    ],
    [
      'qmail',
      `This is a permanent error.\n<${RECIPIENT}>:\nNo mailbox here. (#5.1.1)`,
      '5.1.1',
      'badMailbox',
    ],
    [
      'Exchange',
      `Your message did not reach:\n${RECIPIENT}\nThe recipient name is not recognized`,
      null,
      'badMailbox',
    ],
    [
      'Gmail',
      `Delivery failed permanently:\n  ${RECIPIENT}\n552 5.2.2 Mailbox full`,
      '5.2.2',
      'refusedByRecipient',
    ],
    [
      'Yahoo',
      `We were unable to deliver your message.\n<${RECIPIENT}>:\nGiving up.`,
      null,
      'refusedByRecipient',
    ],
    [
      'Sendmail',
      `Message from invites@app.example\n550 <${RECIPIENT}>... User unknown`,
      null,
      'badMailbox',
    ],
  ])('is parsed in the style of %s', async (_server, notice, status, reason) => {
    const message = createMessage(`${notice}\n\n${createReturnedHeaders()}`);

    expect(await parseBounce(message)).toEqual({ ...EXPECTED_BOUNCE, status, reason });
  });

  it('is parsed from HTML', async () => {
    const message = createMessage(`<p>&lt;${RECIPIENT}&gt;: <b>User unknown</b></p>`, {
      'Content-Type': 'text/html',
    });

    expect(await parseBounce(message)).toMatchObject({
      recipient: RECIPIENT,
      reason: 'badMailbox',
    });
  });

  it('is parsed from an Amazon SES notification', async () => {
    const notification = JSON.stringify({
      notificationType: 'Bounce',
      bounce: { bouncedRecipients: [{ emailAddress: RECIPIENT, status: '5.1.1' }] },
      mail: { source: `bounces+${DELIVERY_ID}@app.example` },
    });
    const message = createMessage(notification, { From: 'no-reply@sns.amazonaws.com' });

    expect(await parseBounce(message)).toEqual(EXPECTED_BOUNCE);
  });

  it('is not classified by the text of the returned invitation', async () => {
    const message = createMessage(
      `Delivery failed.\n\n${createReturnedHeaders()}\nAddress unknown: a mystery party`,
    );

    expect(await parseBounce(message)).toMatchObject({ reason: 'refusedByRecipient' });
  });
});

it.each([
  ['an empty string', ''],
  ['text without headers', '550 5.1.1 User unknown'],
  ['binary data', Uint8Array.of(0, 255, 254, 10, 128)],
  ["a header above the MIME parser's size limit", `Subject: ${'x'.repeat(3_000_000)}\r\n\r\n`],
])('resolves to null for %s', async (_description, rawMessage) => {
  expect(await parseBounce(rawMessage)).toBeNull();
});
