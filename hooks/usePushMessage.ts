import { useEffect, useEffectEvent, useState } from 'react';
import { DURATIONS_MS } from '@/constants/motion';
import type { PushMessage } from '@/domain/notification';
import { useServices } from './useServices';

/** Receives push messages for the session, and returns the latest one until it times out. */
export function usePushMessage(shouldShow: (message: PushMessage) => boolean): {
  message: PushMessage | null;
  dismiss: () => void;
} {
  const { push } = useServices();
  const [message, setMessage] = useState<PushMessage | null>(null);
  const handleMessage = useEffectEvent((received: PushMessage) => {
    if (shouldShow(received)) setMessage(received);
  });

  useEffect(() => push.register(), [push]);
  useEffect(() => push.onMessage((received) => handleMessage(received)), [push]);
  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => setMessage(null), DURATIONS_MS.toast);
    return () => clearTimeout(timer);
  }, [message]);

  return { message, dismiss: () => setMessage(null) };
}
