import { useState } from 'react';
import { createId } from '@/services/device/createId';
import { useAction, type Action } from './useAction';
import { useServices } from './useServices';

export function useRequestCode(onSent: (email: string) => void): Action<[email: string]> {
  const { callFunction } = useServices();
  return useAction(async (email) => {
    await callFunction('requestCode', { email });
    onSent(email);
  });
}

export function useVerifyCode(email: string): Action<[code: string]> {
  const { auth, callFunction } = useServices();
  // The server accepts a used code again only with the same `requestId`, which a retry needs.
  const [requestId] = useState(createId);

  return useAction(async (code) => {
    const { token } = await callFunction('verifyCode', { email, code, requestId });
    await auth.signIn(token);
  });
}
