import { getEntitlement, type Entitlement } from '@/domain/entitlement';
import { getOwnerId, type ItemDocument } from '@/domain/item';
import { useSignedInUser } from './useAccount';
import { useNow } from './useNow';
import { useSession } from './useSession';

/** A display hint. The server decides again on every request. */
export function useEntitlement(): Entitlement {
  return getEntitlement(useSignedInUser(), useNow());
}

/** The owner's plan covers an event, so a co-host sees no lock and is never asked to pay. */
export function useHasPaidAccess(item: ItemDocument | undefined): boolean {
  const { userId } = useSession();
  return useEntitlement().isSubscribed || (item !== undefined && getOwnerId(item) !== userId);
}
