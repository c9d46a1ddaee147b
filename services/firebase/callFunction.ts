import { httpsCallable, type Functions } from 'firebase/functions';
import { z } from 'zod';
import type { CallableName, CallableRequest, CallableResponse } from '@/domain/callables';
import { RefusalError, refusalSchema } from '@/domain/refusal';
import type { CallFunction } from '@/services/services';

/** Allows for a cold start. */
const TIMEOUT_MS = 25_000;

const refusedCallSchema = z.object({ details: refusalSchema });

export function createCallFunction(functions: Functions): CallFunction {
  return async <Name extends CallableName>(name: Name, request: CallableRequest<Name>) => {
    const callable = httpsCallable<CallableRequest<Name>, CallableResponse<Name>>(functions, name, {
      timeout: TIMEOUT_MS,
    });
    try {
      return (await callable(request)).data;
    } catch (error) {
      const refusedCall = refusedCallSchema.safeParse(error);
      throw refusedCall.success ? new RefusalError(refusedCall.data.details) : error;
    }
  };
}
