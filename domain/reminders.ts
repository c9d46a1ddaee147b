import type { PublishedEvent } from './event';
import type { SendableContent } from './eventValidation';
import { addCalendarDays, toInstant, toLocalDateTime, type LocalTime } from './localDateTime';
import type { Instant } from './primitives';

export const REMINDER_KINDS = ['pending', 'attending'] as const;

export type ReminderKind = (typeof REMINDER_KINDS)[number];

const SEND_TIME: LocalTime = '10:00';

const DAYTIME_END: LocalTime = '20:00';

const LEAD_DAYS = { beforeDeadline: 2, withoutDeadline: 4, beforeEvent: 1 };

/** Returns when the reminder goes if it is switched on. */
export function getReminderTime(
  kind: ReminderKind,
  { startsAt, rsvpDeadline, timeZone }: SendableContent,
): Instant {
  const getTimeBefore = (instant: Instant, dayCount: number): Instant =>
    toInstant(
      {
        date: addCalendarDays(toLocalDateTime(instant, timeZone).date, -dayCount),
        time: SEND_TIME,
      },
      timeZone,
    );

  if (kind === 'attending') return getTimeBefore(startsAt, LEAD_DAYS.beforeEvent);
  return rsvpDeadline
    ? getTimeBefore(rsvpDeadline, LEAD_DAYS.beforeDeadline)
    : getTimeBefore(startsAt, LEAD_DAYS.withoutDeadline);
}

function getPlannedTime(kind: ReminderKind, content: SendableContent): Instant | null {
  return content.kind === 'invitation' && content.replyOptions.reminders[kind]
    ? getReminderTime(kind, content)
    : null;
}

/** A reminder that an edit of `stored` does not move keeps its state, so it goes once. */
export function scheduleReminders(
  content: SendableContent,
  now: Instant,
  stored?: PublishedEvent,
): PublishedEvent['reminderTimes'] {
  function getDueTime(kind: ReminderKind): Instant | null {
    const time = getPlannedTime(kind, content);
    if (stored && time === getPlannedTime(kind, stored)) return stored.reminderTimes[kind];
    return time && time > now ? time : null;
  }
  return { pending: getDueTime('pending'), attending: getDueTime('attending') };
}

/** Returns `now` in the daytime of `timeZone`, and otherwise the next morning's send time. */
export function getNextDaytime(now: Instant, timeZone: string): Instant {
  const { date, time } = toLocalDateTime(now, timeZone);
  if (time >= SEND_TIME && time < DAYTIME_END) return now;
  return toInstant(
    { date: time < SEND_TIME ? date : addCalendarDays(date, 1), time: SEND_TIME },
    timeZone,
  );
}
