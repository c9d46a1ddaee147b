import { addYears } from 'date-fns/addYears';
import type { CardContent } from './card';
import { addDuration, MINUTE_MS, type Instant } from './primitives';
import type { Recipient } from './recipient';
import { RefusalError } from './refusal';

const MIN_LEAD_TIME_MS = 5 * MINUTE_MS;

export function getSendTimeRefusal(sendAt: Instant | null, now: Instant): RefusalError | null {
  if (sendAt === null) return null;
  if (sendAt < addDuration(now, MIN_LEAD_TIME_MS))
    return new RefusalError({ reason: 'sendTimeTooSoon' });
  return sendAt > addYears(now, 1).toISOString()
    ? new RefusalError({ reason: 'sendTimeTooLate' })
    : null;
}

export function hasSenderName({ senderName }: CardContent): boolean {
  return senderName.trim() !== '';
}

export function isCardComplete(content: CardContent, recipients: Recipient[]): boolean {
  return hasSenderName(content) && recipients.length > 0;
}
