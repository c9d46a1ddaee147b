import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableRequest as FirebaseRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import { z } from 'zod';
import {
  REQUEST_SCHEMAS,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
} from '@/domain/callables';
import { RefusalError, type RefusalReason } from '@/domain/refusal';
import { readUser } from '@/functions/src/auth/accounts';
import type { Dependencies } from '@/functions/src/dependencies';
import { getClientAddress } from '@/functions/src/http/clientAddress';
import { throwRedactedError } from '@/functions/src/logging/logError';

export interface SignedInUser {
  id: string;
  email: string;
}

export interface Caller {
  user: SignedInUser | null;
  ipAddress: string;
}

type Handler<Request, Response, Identity> = (
  dependencies: Dependencies,
  request: Request,
  identity: Identity,
) => Promise<Response>;

type DefineCallable = <Name extends CallableName>(
  name: Name,
  handler: Handler<CallableRequest<Name>, CallableResponse<Name>, Caller>,
) => CallableFunction<unknown, Promise<CallableResponse<Name>>>;

const MAX_REPORTED_ISSUE_COUNT = 5;

const ERROR_CODES: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  signedOut: 'unauthenticated',
  invalidRequest: 'invalid-argument',
  rateLimited: 'resource-exhausted',
  eventNotFound: 'not-found',
};

/** A length limit can cut an emoji in half, and Firestore rejects the lone surrogate that remains. */
function replaceLoneSurrogates<Data>(data: Data): Data {
  return JSON.parse(JSON.stringify(data), (_key, value: unknown) =>
    typeof value === 'string' ? value.toWellFormed() : value,
  ) as Data;
}

function parseRequest<Name extends CallableName>(name: Name, data: unknown): CallableRequest<Name> {
  const result = REQUEST_SCHEMAS[name].safeParse(data);
  if (result.success) return replaceLoneSurrogates(result.data);
  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
  throw new RefusalError({ reason: 'invalidRequest' }, z.prettifyError({ issues }));
}

function getCaller({ auth, rawRequest }: FirebaseRequest<unknown>): Caller {
  return {
    user:
      auth?.token.email && auth.token.email_verified
        ? { id: auth.uid, email: auth.token.email }
        : null,
    ipAddress: getClientAddress(String(rawRequest.headers['x-forwarded-for'] ?? '')),
  };
}

export function requireUser<Request, Response>(
  handler: Handler<Request, Response, SignedInUser>,
): Handler<Request, Response, Caller> {
  return async (dependencies, request, { user }) => {
    if (!user) throw new RefusalError({ reason: 'signedOut' });
    await readUser(dependencies.database, user.id);
    return handler(dependencies, request, user);
  };
}

/** Returns the wrapper that parses a callable's request and turns its refusals into errors. */
export function createCallableFactory(getDependencies: () => Dependencies): DefineCallable {
  return (name, handler) =>
    onCall({ memory: '512MiB' }, async (request: FirebaseRequest<unknown>) => {
      try {
        return await handler(
          getDependencies(),
          parseRequest(name, request.data),
          getCaller(request),
        );
      } catch (error) {
        if (!(error instanceof RefusalError)) throwRedactedError(error);
        const code = ERROR_CODES[error.refusal.reason] ?? 'failed-precondition';
        throw new HttpsError(code, error.message, error.refusal);
      }
    });
}
