import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, idSchema, MINUTE_MS } from '@/domain/primitives';
import { captureLogs } from '@/tests/support/server/captureLogs';
import { HOST, STRANGER } from '@/tests/support/server/createTestServer';
import { expectRefusal } from '@/tests/support/server/expectRefusal';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';

const EMAIL = 'pat@example.com';
const server = setUpTestServer();
captureLogs();

async function requestCode(email = EMAIL) {
  await server.call('requestCode', { email }, null);
  return /\d{6}/.exec(server.relay.messages.at(-1)!.text)![0];
}

function verifyCode(code: string, email = EMAIL) {
  return server.call('verifyCode', { email, code }, null);
}

function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

function submitWrongCodes(code: string, count: number) {
  return Promise.allSettled(Array.from({ length: count }, () => verifyCode(getWrongCode(code))));
}

async function submitWrongCodesInTurn(code: string, count: number) {
  for (let index = 0; index < count; index++) await submitWrongCodes(code, 1);
}

async function listUsers() {
  const { docs } = await server.database.users.where('id', 'not-in', [HOST.id, STRANGER.id]).get();
  return docs.map((snapshot) => snapshot.data());
}

describe('requestCode', () => {
  it('emails the code to the normalised address', async () => {
    await requestCode(' Pat@Example.com');

    expect(server.relay.messages).toMatchObject([{ channel: 'email', to: EMAIL }]);
  });

  it('stores only a hash of the code', async () => {
    await requestCode();

    expect((await server.database.getSignInCode(EMAIL).get()).data()).toEqual({
      codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
      wrongAttemptCount: 0,
      expiresAt: expect.anything(),
    });
  });

  it('refuses a malformed address', async () => {
    await expectRefusal(requestCode('pat@'), { reason: 'invalidRequest' });
  });

  it('reports a mailbox that the relay refuses', async () => {
    server.relay.refusals.set(EMAIL, '550 5.1.1 No such user');

    await expectRefusal(requestCode(), { reason: 'addressRefused' });
  });

  it('reports a relay that is down', async () => {
    await server.relay.close();

    await expectRefusal(requestCode(), { reason: 'mailUnavailable' });
  });

  describe('after ten codes for one address', () => {
    beforeEach(async () => {
      for (let index = 0; index < 10; index++) await requestCode();
    });

    it('refuses the next one and says when to retry', async () => {
      await expectRefusal(requestCode(), { reason: 'rateLimited', retryAfterMinutes: 60 });
    });

    it('sends codes again an hour later', async () => {
      server.clock.advance(HOUR_MS);

      await requestCode();

      expect(server.relay.messages).toHaveLength(11);
    });
  });
});

describe('verifyCode', () => {
  it('returns a token for the right code', async () => {
    expect(await verifyCode(await requestCode())).toEqual({ token: expect.any(String) });
  });

  it('creates a free user without a name', async () => {
    await verifyCode(await requestCode());

    expect(await listUsers()).toMatchObject([{ email: EMAIL, displayName: '', tier: 'free' }]);
  });

  it('gives a new user a UUID', async () => {
    await verifyCode(await requestCode());

    expect(idSchema.safeParse((await listUsers())[0].id).success).toBe(true);
  });

  it('keeps one account for differently typed forms of an address', async () => {
    await verifyCode(await requestCode('Pat@Example.com '), 'pat@example.com');

    await verifyCode(await requestCode('pat@example.com'), 'PAT@example.com');

    expect(await listUsers()).toHaveLength(1);
  });

  it('refuses a wrong code and counts the remaining attempts', async () => {
    const code = await requestCode();

    await expectRefusal(verifyCode(getWrongCode(code)), {
      reason: 'wrongCode',
      remainingAttemptCount: 4,
    });
  });

  it('accepts the right code after four wrong ones', async () => {
    const code = await requestCode();
    await submitWrongCodesInTurn(code, 4);

    expect(await verifyCode(code)).toHaveProperty('token');
  });

  it('voids the code after five wrong ones', async () => {
    const code = await requestCode();
    await submitWrongCodesInTurn(code, 5);

    await expectRefusal(verifyCode(code), { reason: 'codeVoid' });
  });

  it('counts each of two simultaneous wrong attempts', async () => {
    const code = await requestCode();
    await submitWrongCodes(code, 2);

    await expectRefusal(verifyCode(getWrongCode(code)), {
      reason: 'wrongCode',
      remainingAttemptCount: 2,
    });
  });

  it('refuses a code after ten minutes', async () => {
    const code = await requestCode();
    server.clock.advance(10 * MINUTE_MS);

    await expectRefusal(verifyCode(code), { reason: 'codeExpired' });
  });

  it('refuses a code that has been used', async () => {
    const code = await requestCode();
    await verifyCode(code);

    await expectRefusal(verifyCode(code), { reason: 'codeExpired' });
  });

  it('refuses a code that a newer one replaced', async () => {
    const firstCode = await requestCode();
    await requestCode();

    await expectRefusal(verifyCode(firstCode), { reason: 'wrongCode' });
  });

  it('refuses the code of another address', async () => {
    await requestCode();
    const otherCode = await requestCode('sam@example.com');

    await expectRefusal(verifyCode(otherCode), { reason: 'wrongCode' });
  });

  describe('after fifteen wrong attempts across codes', () => {
    beforeEach(async () => {
      for (let index = 0; index < 3; index++) await submitWrongCodesInTurn(await requestCode(), 5);
    });

    it('refuses even the right code', async () => {
      await expectRefusal(verifyCode(await requestCode()), { reason: 'rateLimited' });
    });

    it('accepts a code a day later', async () => {
      server.clock.advance(DAY_MS);

      expect(await verifyCode(await requestCode())).toHaveProperty('token');
    });
  });
});

describe('a code that a request with an id has used up', () => {
  const requestId = randomUUID();
  let request: object;

  beforeEach(async () => {
    request = { email: EMAIL, code: await requestCode(), requestId };
    await server.call('verifyCode', request, null);
  });

  it.each([
    ['another id', { requestId: randomUUID() }],
    ['no id', { requestId: undefined }],
  ])('is expired for a request with %s', async (_variant, overrides) => {
    await expectRefusal(server.call('verifyCode', { ...request, ...overrides }, null), {
      reason: 'codeExpired',
    });
  });

  it('is still required of a request with the same id', async () => {
    await expectRefusal(
      server.call('verifyCode', { ...request, code: getWrongCode(request.code) }, null),
      { reason: 'wrongCode' },
    );
  });

  it('gives the same request a token again', async () => {
    expect(await server.call('verifyCode', request, null)).toEqual({ token: expect.any(String) });
  });

  it('is expired for the same request after ten minutes', async () => {
    server.clock.advance(10 * MINUTE_MS);

    await expectRefusal(server.call('verifyCode', request, null), { reason: 'codeExpired' });
  });
});
