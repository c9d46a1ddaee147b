import { LIMITS } from '@/domain/limits';
import { buildEmailRecipient } from '@/tests/support/builders';

/** Returns event options in which every text repeats `sample` up to its limit. */
export function buildLongestText(sample: string) {
  const fillTo = (length: number) => ''.padEnd(length, sample);
  return {
    title: fillTo(LIMITS.titleLength),
    hostName: fillTo(LIMITS.nameLength),
    location: fillTo(LIMITS.locationLength),
    details: fillTo(LIMITS.detailsLength),
    note: fillTo(LIMITS.sendNoteLength),
    guests: [buildEmailRecipient({ name: fillTo(LIMITS.recipientNameLength) })],
  };
}
