import { useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '@/domain/user';
import { showToast } from '@/stores/toastStore';
import { useAction, type Action } from './useAction';
import { useQuery, type QueryState } from './useQuery';
import { useServices } from './useServices';
import { useSession } from './useSession';

/** `data` is null once the account has been deleted. */
export function useUser(): QueryState<User | null> {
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

/** Signs out as soon as the account is being deleted, from this phone or from elsewhere. */
export function useDeletionSignOut(): void {
  const { t } = useTranslation('account');
  const user = useUser().data;
  const isDeleted = user === null || !!user?.deletion;
  const signOut = useSignOut();
  const leaveAccount = useEffectEvent(() => {
    signOut.run();
    showToast({ message: t('deletion.done') });
  });

  useEffect(() => {
    if (isDeleted) leaveAccount();
  }, [isDeleted]);
}
