import { useMemo } from 'react';
import type { User } from '@/domain/user';
import { useAction, type Action } from './useAction';
import { useQuery, type QueryState } from './useQuery';
import { useServices } from './useServices';
import { useSession } from './useSession';

export function useUser(): QueryState<User> {
  const { database } = useServices();
  const { userId } = useSession();
  return useQuery(useMemo(() => database.queryUser(userId), [database, userId]));
}

/** For the screens that the root navigator shows once the user has loaded. */
export function useSignedInUser(): User {
  const user = useUser().data;
  if (!user) throw new Error('useSignedInUser was called before the user had loaded');
  return user;
}

/** Also removes the user's drafts and cached data from the phone. */
export function useSignOut(): Action<[]> {
  const { auth } = useServices();
  const { clearStorage } = useSession();
  return useAction(async () => {
    await auth.signOut();
    await clearStorage();
  });
}
