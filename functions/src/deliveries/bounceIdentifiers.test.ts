import {
  createMessage,
  createReport,
  createReturnedHeaders,
  DELIVERY_ID,
  OTHER_UUID,
  RECIPIENT,
} from '@/tests/support/server/bounceMessages';
import { parseBounce } from './parseBounce';

describe('deliveryId', () => {
  it.each([
    ['To', `<bounces+${DELIVERY_ID.toUpperCase()}@app.example>`],
    ['Delivered-To', `bounces+${DELIVERY_ID}@app.example`],
    ['X-Original-To', `bounces+${DELIVERY_ID}@app.example`],
    ['In-Reply-To', `<${DELIVERY_ID}@app.example>`],
    ['References', `<${OTHER_UUID}@relay.example> <${DELIVERY_ID}@app.example>`],
  ])('is read from %s', async (name, value) => {
    const message = createReport({ headers: { [name]: value }, returnedHeaders: '' });

    expect(await parseBounce(message)).toMatchObject({ deliveryId: DELIVERY_ID });
  });

  it('prefers the envelope sender to a rewritten Message-ID', async () => {
    const message = createReport({
      headers: { To: `bounces+${DELIVERY_ID}@app.example` },
      returnedHeaders: createReturnedHeaders({ 'Message-ID': `<${OTHER_UUID}@app.example>` }),
    });

    expect(await parseBounce(message)).toMatchObject({ deliveryId: DELIVERY_ID });
  });

  it("is never the bounce's own Message-ID", async () => {
    const messageId = `<${OTHER_UUID}@app.example>`;
    const message = createReport({
      headers: { 'Message-ID': messageId, References: messageId },
      returnedHeaders: '',
    });

    expect(await parseBounce(message)).toMatchObject({ deliveryId: null });
  });

  it("is never a Message-ID in another server's domain", async () => {
    const returnedHeaders = createReturnedHeaders({
      'Message-ID': `<${OTHER_UUID}@relay.example>`,
    });

    expect(await parseBounce(createReport({ returnedHeaders }))).toMatchObject({
      deliveryId: null,
    });
  });
});

describe('recipient', () => {
  it('is lower-cased', async () => {
    const fields = { 'Final-Recipient': 'RFC822;<Pat@Guest.Example>' };

    expect(await parseBounce(createReport({ fields }))).toMatchObject({ recipient: RECIPIENT });
  });

  it('is the original address of a forwarded mailbox', async () => {
    const fields = {
      'Original-Recipient': `rfc822; ${RECIPIENT}`,
      'Final-Recipient': 'rfc822; pat@work.example',
    };

    expect(await parseBounce(createReport({ fields }))).toMatchObject({ recipient: RECIPIENT });
  });

  it('is null if a notice names only the sender and a support contact', async () => {
    const message = createMessage(
      'bounces@app.example: delivery failed. Contact help@relay.example',
    );

    expect(await parseBounce(message)).toMatchObject({ recipient: null });
  });
});
