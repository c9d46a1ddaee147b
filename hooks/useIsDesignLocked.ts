import { useDesigns } from './useDesigns';
import { useHasPaidAccess } from './useEntitlement';
import { useEvents } from './useEvents';

/** A premium design stays unlocked, after a lapse, for the event that already has it. */
export function useIsDesignLocked(designId: string, eventId: string | undefined): boolean {
  const design = useDesigns().data?.find(({ id }) => id === designId);
  const event = useEvents().data?.find(({ id }) => id === eventId);
  return !useHasPaidAccess(event) && !!design?.premium && event?.designId !== designId;
}
