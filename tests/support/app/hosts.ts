import { getCurrentStack, getFunctionUrl } from '@/dev/stack/stack';
import type { CallableName, CallableRequest, CallableResponse } from '@/domain/callables';
import type { User } from '@/domain/user';
import { buildUser } from '@/tests/support/builders';
import { ADMIN_TOKEN, writeDocuments } from './database';
import { createEmailAddress } from './inbox';
import { postJson } from './network';

export interface Host extends User {
  customToken: string;
  idToken: string;
}

const stack = getCurrentStack();
const AUTH_URL = `http://${stack.host}:${stack.ports.auth}/identitytoolkit.googleapis.com/v1`;

/** Creates an account directly, because sign-in codes are rate-limited per IP address. */
export async function createHost(overrides: Partial<User> = {}): Promise<Host> {
  const user = buildUser({
    email: createEmailAddress(),
    displayName: 'Dana Whitfield',
    ...overrides,
  });
  const account = { localId: user.id, email: user.email, emailVerified: true };
  await postJson(`${AUTH_URL}/projects/${stack.projectId}/accounts`, account, ADMIN_TOKEN);
  await writeDocuments({ [`users/${user.id}`]: user });

  // The Auth emulator accepts plain JSON as a custom token.
  const customToken = JSON.stringify({ uid: user.id });
  const { idToken } = await postJson(
    `${AUTH_URL}/accounts:signInWithCustomToken`,
    { token: customToken },
    ADMIN_TOKEN,
  );
  return { ...user, customToken, idToken };
}

export function createSubscriber() {
  return createHost({ tier: 'paid', tierExpiresAt: '2099-01-01T00:00:00.000Z' });
}

/** Calls a function as `host` would from a second phone. */
export async function callFunctionAs<Name extends CallableName>(
  host: Host,
  name: Name,
  data: CallableRequest<Name>,
): Promise<CallableResponse<Name>> {
  const { result } = await postJson(getFunctionUrl(stack, name), { data }, host.idToken);
  return result;
}
