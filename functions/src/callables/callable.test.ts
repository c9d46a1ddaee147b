import { REQUEST_SCHEMAS, type CallableName } from '@/domain/callables';
import {
  buildContent,
  buildEmailRecipient,
  buildSmsRecipient,
  buildUploadRequest,
} from '@/tests/support/builders';
import { HOST } from '@/tests/support/server/createTestServer';
import { expectRefusal } from '@/tests/support/server/expectRefusal';
import { setUpSharedTestServer } from '@/tests/support/server/setUpTestServer';

const server = setUpSharedTestServer();

function expectInvalidRequest(name: CallableName, data: unknown) {
  return expectRefusal(server.call(name, data), { reason: 'invalidRequest' });
}

describe('a caller whose email address is not verified', () => {
  it('is refused as signed out', async () => {
    const call = server.functions.uploadDraft.run({
      data: buildUploadRequest(),
      auth: { uid: HOST.id, token: { email: HOST.email, email_verified: false } },
      rawRequest: { headers: {} },
    });

    await expectRefusal(call, { reason: 'signedOut' });
  });
});

describe('a malformed request', () => {
  it.each(Object.keys(REQUEST_SCHEMAS) as CallableName[])(
    'is refused by %s when it has no data',
    async (name) => {
      await expectInvalidRequest(name, null);
    },
  );

  it.each([
    ['requestCode', { email: ['pat@example.com'] }],
    ['verifyCode', { email: 'pat@example.com', code: '12345a' }],
    ['deleteDraft', { draftId: 'a/guests/b', kind: 'invitation' }],
    ['sendInvitations', { eventId: HOST.id, version: '1' }],
  ] as const)('is refused by %s when it is %j', async (name, data) => {
    await expectInvalidRequest(name, data);
  });

  it.each([
    { timeZone: 'Mars/Gale' },
    { startsAt: '2027-02-30T18:00:00.000Z' },
    { startsAt: '2027-05-15T14:00:00.000-04:00' },
    { startsAt: '9999-12-31T23:00:00.000Z' },
    { designId: 'a/b' },
    { wording: { footer: ['Picnic'] } },
  ])('is refused by uploadDraft when its content has %j', async (overrides) => {
    await expectInvalidRequest(
      'uploadDraft',
      buildUploadRequest({ content: buildContent(overrides) }),
    );
  });

  it.each([
    ['no address', [buildEmailRecipient({ email: null })]],
    ['no address for their channel', [buildEmailRecipient({ channel: 'sms' })]],
    ['two email addresses', [buildEmailRecipient({ email: 'a@example.com,b@example.com' })]],
    ['an incomplete number', [buildSmsRecipient({ phoneE164: '+12025550' })]],
    ['a trunk prefix in their number', [buildSmsRecipient({ phoneE164: '+4407400123456' })]],
    [
      'the id of another',
      [buildEmailRecipient({ id: HOST.id }), buildSmsRecipient({ id: HOST.id })],
    ],
  ])('is refused by uploadDraft when a guest has %s', async (_variant, guests) => {
    await expectInvalidRequest('uploadDraft', buildUploadRequest({ guests }));
  });
});

describe('an oversized request', () => {
  it.each([
    ['title', 81],
    ['hostName', 61],
    ['location', 161],
    ['details', 1001],
    ['note', 201],
  ])('is refused by uploadDraft when %s has %i characters', async (field, length) => {
    const content = buildContent({ [field]: 'a'.repeat(length) });

    await expectInvalidRequest('uploadDraft', buildUploadRequest({ content }));
  });
});
