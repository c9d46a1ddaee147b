import { getEntitlement, type Entitlement } from '@/domain/entitlement';
import { useSignedInUser } from './useAccount';
import { useNow } from './useNow';

/** A display hint. The server decides again on every request. */
export function useEntitlement(): Entitlement {
  return getEntitlement(useSignedInUser(), useNow());
}
