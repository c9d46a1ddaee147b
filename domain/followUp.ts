import { isReachable, isUninvited, type Guest } from './guest';
import { addDuration, DAY_MS, type Instant } from './primitives';

const FOLLOW_UP_INTERVAL_MS = DAY_MS;

/** The pending guests, by whether a follow-up would go to them. */
export interface FollowUpPlan {
  recipients: Guest[];
  recentlyContacted: Guest[];
  unreachable: Guest[];
  /** When the first of `recentlyContacted` can be followed up. */
  nextAvailableAt: Instant | null;
}

export function getFollowUpTime({ lastSentAt, invitedAt }: Guest): Instant {
  return addDuration(lastSentAt ?? invitedAt, FOLLOW_UP_INTERVAL_MS);
}

export function planFollowUp(guests: Guest[], now: Instant): FollowUpPlan {
  const pending = guests.filter((guest) => guest.rsvp === 'pending' && !isUninvited(guest));
  const reachable = pending.filter(isReachable);
  const recentlyContacted = reachable.filter((guest) => getFollowUpTime(guest) > now);
  return {
    recipients: reachable.filter((guest) => getFollowUpTime(guest) <= now),
    recentlyContacted,
    unreachable: pending.filter((guest) => !isReachable(guest)),
    nextAvailableAt: recentlyContacted.map(getFollowUpTime).sort()[0] ?? null,
  };
}
