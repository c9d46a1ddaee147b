import { LIMITS } from '@/domain/limits';
import { buildUploadRequest, buildUser, TEST_NOW } from '@/tests/support/builders';
import { CALLABLE_CASES } from '@/tests/support/server/callableCases';
import {
  createCallableFixture,
  type CallableFixture,
} from '@/tests/support/server/callableFixture';
import { STRANGER } from '@/tests/support/server/createTestServer';
import { expectRefusal } from '@/tests/support/server/expectRefusal';
import { setUpSharedTestServer } from '@/tests/support/server/setUpTestServer';

const PUBLIC_CALLABLES = ['requestCode', 'verifyCode'];
/** These act on the caller's own account, so no caller is a stranger to them. */
const OWN_ACCOUNT_LABELS = ['deleteAccount', 'reportAd', 'updateCoHosts leave'];
const STRANGER_REASONS = {
  verifyReceipt: 'subscriptionOfAnotherUser',
  'updateCoHosts accept': 'coHostInvitationNotFound',
};
const SIGNED_IN_CASES = CALLABLE_CASES.filter(({ name }) => !PUBLIC_CALLABLES.includes(name));

const server = setUpSharedTestServer();
const deletingUser = buildUser({ deletion: { requestedAt: TEST_NOW, cancelsEvents: false } });
let fixture: CallableFixture;

beforeAll(async () => {
  fixture = await createCallableFixture(server);
  await server.database.users.doc(deletingUser.id).create(deletingUser);
});

/** Lists, by path, each copy of `value` in which `mutateValue` has replaced one nested value. */
function listMutations(
  value: unknown,
  mutateValue: (value: unknown) => unknown[],
  path = 'request',
) {
  const children = value && typeof value === 'object' ? Object.entries(value) : [];
  return [
    ...mutateValue(value).map((data) => ({ path, data })),
    ...children.flatMap(([key, child]) =>
      listMutations(child, mutateValue, `${path}.${key}`).map((mutation) => ({
        ...mutation,
        data: Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: mutation.data }),
      })),
    ),
  ];
}

function changeType(value: unknown) {
  return [typeof value === 'boolean' ? 'true' : true];
}

function enlargeValue(value: unknown) {
  if (typeof value === 'string') return [value.padStart(100_000, 'a')];
  if (typeof value === 'number') return [1e300];
  return Array.isArray(value) ? [Array(LIMITS.guestsPerEvent + 1).fill(value[0] ?? null)] : [];
}

describe.each([
  ['a signed-out caller', null],
  ['a user whose account is being deleted', deletingUser],
  ['a user whose account has been deleted', buildUser()],
])('%s', (_variant, user) => {
  it.each(SIGNED_IN_CASES)('is refused by $label', async ({ name, buildRequest }) => {
    await expectRefusal(server.call(name, buildRequest(fixture), user), { reason: 'signedOut' });
  });
});

describe('a stranger with a subscription', () => {
  it.each(SIGNED_IN_CASES.filter(({ label }) => !OWN_ACCOUNT_LABELS.includes(label)))(
    'is refused by $label',
    async ({ name, label, buildRequest }) => {
      const request = buildRequest(fixture);

      await expectRefusal(server.call(name, request, STRANGER), {
        reason: STRANGER_REASONS[label] ?? (request.cardId ? 'cardNotFound' : 'eventNotFound'),
      });
    },
  );
});

describe.each([
  ['of the wrong type', changeType],
  ['that is oversized', enlargeValue],
])('a request with any one value %s', (_variant, mutateValue) => {
  it.each(CALLABLE_CASES)('is refused by $label', async ({ name, caller, buildRequest }) => {
    const mutations = listMutations(buildRequest(fixture), mutateValue);

    const results = await Promise.all(
      mutations.map(async ({ path, data }) => [
        path,
        await server.call(name, data, caller).catch((error) => error.details?.reason ?? error),
      ]),
    );

    expect(results).toEqual(mutations.map(({ path }) => [path, 'invalidRequest']));
  });
});

describe('a list of invalid guests', () => {
  it.each([500, 200_000])('of length %i is refused with a short message', async (guestCount) => {
    const request = buildUploadRequest({ guests: Array(guestCount).fill({}) });

    const { details, message } = await server.call('uploadDraft', request).catch((error) => error);

    expect([details, message.length < 1000]).toEqual([{ reason: 'invalidRequest' }, true]);
  });
});
