import { useRef } from 'react';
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
  // A code works once, so a retry after a failed sign-in reuses the token that it gave.
  const redeemed = useRef<{ code: string; token: string }>(null);

  return useAction(async (code) => {
    if (redeemed.current?.code !== code) {
      redeemed.current = { code, ...(await callFunction('verifyCode', { email, code })) };
    }
    await auth.signIn(redeemed.current.token);
  });
}
