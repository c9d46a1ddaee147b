import { getEntitlement, type Entitlement } from '@/domain/entitlement';
import { useSignedInUser } from './useAccount';
import { useNow } from './useNow';
import { useSession } from './useSession';

/** A display hint. The server decides again on every request. */
export function useEntitlement(): Entitlement {
  return getEntitlement(useSignedInUser(), useNow());
}

/** The owner's plan covers an event, so a co-host sees no lock and is never asked to pay. */
export function useHasPaidAccess(item: { ownerId: string } | undefined): boolean {
  const { userId } = useSession();
  return useEntitlement().isSubscribed || (item !== undefined && item.ownerId !== userId);
}
