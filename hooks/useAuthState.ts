import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { idSchema } from '@/domain/primitives';
import { deviceStorage } from '@/services/device/storage';
import { loadSession, type Session } from '@/stores/session';
import { useServices } from './useServices';

type AuthState =
  { status: 'loading' } | { status: 'signedOut' } | { status: 'signedIn'; session: Session };

const USER_ID_KEY = 'userId';

/**
 * Firebase reports a restored user only after a network request has settled, which can take a
 * minute on a weak connection. The last known id is used until then.
 */
function useUserId(): string | null | undefined {
  const { auth } = useServices();
  const [userId, setUserId] = useState<string | null>();

  useEffect(() => {
    void deviceStorage.read(USER_ID_KEY, idSchema.nullable()).then((lastUserId) => {
      if (lastUserId)
        setUserId((reportedId) => (reportedId === undefined ? lastUserId : reportedId));
    });
    return auth.subscribe((reportedId) => {
      setUserId(reportedId);
      void deviceStorage.write(USER_ID_KEY, reportedId);
    });
  }, [auth]);

  return userId;
}

export function useAuthState(): AuthState {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const userId = useUserId();
  const [session, setSession] = useState<Session | null>(null);

  useEffect(() => {
    if (!userId) return;
    const controller = new AbortController();
    loadSession(userId, services, controller.signal).then((loadedSession) => {
      if (!controller.signal.aborted) setSession(loadedSession);
    }, showBoundary);
    return () => {
      controller.abort();
      setSession(null);
    };
  }, [userId, services, showBoundary]);

  if (userId === null) return { status: 'signedOut' };
  return session && session.userId === userId
    ? { status: 'signedIn', session }
    : { status: 'loading' };
}
