import { useDesigns } from './useDesigns';
import { useHasPaidAccess } from './useEntitlement';
import { useStoredItem } from './useItems';

/** A premium design stays unlocked, after a lapse, for the event or card that already has it. */
export function useIsDesignLocked(designId: string, itemId: string | undefined): boolean {
  const design = useDesigns().data?.find(({ id }) => id === designId);
  const item = useStoredItem(itemId);
  return !useHasPaidAccess(item) && !!design?.premium && item?.designId !== designId;
}
