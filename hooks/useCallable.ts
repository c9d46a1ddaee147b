import type { CallableName, CallableRequest, CallableResponse } from '@/domain/callables';
import { useAction, type Action } from './useAction';
import { useServices } from './useServices';

/** Returns an action that calls a function. `onSuccess` runs before the action stops pending. */
export function useCallable<Name extends CallableName>(
  name: Name,
  onSuccess?: (response: CallableResponse<Name>, request: CallableRequest<Name>) => unknown,
): Action<[request: CallableRequest<Name>]> {
  const { callFunction } = useServices();
  return useAction(async (request) => {
    const response = await callFunction(name, request);
    await onSuccess?.(response, request);
  });
}
