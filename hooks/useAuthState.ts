import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { idSchema } from '@/domain/primitives';
import { deviceStorage } from '@/services/device/storage';
import { clearUserStorage, loadSession, type Session } from '@/stores/session';
import { useServices } from './useServices';

type AuthState =
  { status: 'loading' } | { status: 'signedOut' } | { status: 'signedIn'; session: Session };

const USER_ID_KEY = 'userId';

/**
 * Firebase reports a restored user only after a network request has settled, which can take a
 * minute on a weak connection. The last known id is used until then.
 */
function useUserId(): string | null | undefined {
  const services = useServices();
  const [userId, setUserId] = useState<string | null>();

  useEffect(() => {
    let lastUserId = deviceStorage.read(USER_ID_KEY, idSchema.nullable());
    void lastUserId.then((storedId) => {
      if (storedId) setUserId((reportedId) => (reportedId === undefined ? storedId : reportedId));
    });

    return services.auth.subscribe((reportedId) => {
      setUserId(reportedId);
      void deviceStorage.write(USER_ID_KEY, reportedId);
      // Firebase ends the session by itself if the account was deleted while the app was closed.
      lastUserId
        .then((previousId) =>
          previousId && !reportedId ? clearUserStorage(previousId, services) : undefined,
        )
        .catch((error: unknown) =>
          console.warn('The data of the last user was not removed', error),
        );
      lastUserId = Promise.resolve(reportedId);
    });
  }, [services]);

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
