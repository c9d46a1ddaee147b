import { z } from 'zod';
import {
  addCalendarDays,
  toInstant,
  toLocalDateTime,
  type LocalDate,
  type LocalTime,
} from './localDateTime';
import { addDuration, instantSchema, type Instant } from './primitives';
import { isKnownTimeZone } from './timeZones';

const DEFAULT_START_TIME: LocalTime = '14:00';

/** Keeps the year at four digits in every time zone, which date parsing and sorting rely on. */
const eventInstantSchema = instantSchema.refine(
  (instant) => instant >= '1900' && instant < '3000',
  'year must be from 1900 to 2999',
);

/** An event's times as they are stored. A draft may have no start yet. */
export const scheduleSchema = z.object({
  startsAt: eventInstantSchema.nullable(),
  endsAt: eventInstantSchema.nullable(),
  timeZone: z.string().refine(isKnownTimeZone),
  rsvpDeadline: eventInstantSchema.nullable(),
  /** Set for a save-the-date without a time. `startsAt` is then the start of that day. */
  allDayDate: z.iso.date().nullable(),
});
export type Schedule = z.infer<typeof scheduleSchema>;

/** An event's times as the host enters them and guests read them. */
export interface LocalSchedule {
  date: LocalDate | null;
  /** The times are then ignored. */
  isAllDay: boolean;
  startTime: LocalTime;
  /** An `endTime` that is not after `startTime` is on the next day. */
  endTime: LocalTime | null;
  timeZone: string;
  deadlineDate: LocalDate | null;
}

export function toLocalSchedule({
  startsAt,
  endsAt,
  timeZone,
  rsvpDeadline,
  allDayDate,
}: Schedule): LocalSchedule {
  const start = startsAt && !allDayDate ? toLocalDateTime(startsAt, timeZone) : null;
  return {
    date: start?.date ?? allDayDate,
    isAllDay: allDayDate !== null,
    startTime: start?.time ?? DEFAULT_START_TIME,
    endTime: endsAt && toLocalDateTime(endsAt, timeZone).time,
    timeZone,
    deadlineDate: rsvpDeadline && toLocalDateTime(rsvpDeadline, timeZone).date,
  };
}

function getEndInstant(
  { date, endTime, timeZone }: LocalSchedule,
  startsAt: Instant | null,
): Instant | null {
  if (!date || !endTime || !startsAt) return null;
  const sameDayEnd = toInstant({ date, time: endTime }, timeZone);
  if (sameDayEnd > startsAt) return sameDayEnd;
  return toInstant({ date: addCalendarDays(date, 1), time: endTime }, timeZone);
}

/** The deadline is the end of the chosen day, and never later than the start. */
function getDeadlineInstant(
  { deadlineDate, timeZone }: LocalSchedule,
  startsAt: Instant | null,
): Instant | null {
  if (!deadlineDate) return null;
  const nextMidnight = toInstant(
    { date: addCalendarDays(deadlineDate, 1), time: '00:00' },
    timeZone,
  );
  const endOfDay = addDuration(nextMidnight, -1);
  return startsAt && startsAt < endOfDay ? startsAt : endOfDay;
}

function parseTimeMs(time: LocalTime): number {
  return Date.parse(`1970-01-01T${time}:00Z`);
}

/** Returns the end time for `newStartTime`. A start that reaches the end keeps the duration. */
function adjustEndTime(
  { startTime, endTime }: LocalSchedule,
  newStartTime: LocalTime,
): LocalTime | null {
  if (!endTime || endTime <= startTime || newStartTime < endTime) return endTime;
  const endMs = parseTimeMs(newStartTime) + parseTimeMs(endTime) - parseTimeMs(startTime);
  return toLocalDateTime(new Date(endMs).toISOString(), 'UTC').time;
}

/**
 * Applies `changes` and keeps the other local values, also when the time zone changes. The end time
 * moves only if the start time reaches it.
 */
export function changeSchedule(schedule: Schedule, changes: Partial<LocalSchedule>): Schedule {
  const previous = toLocalSchedule(schedule);
  const endTime = adjustEndTime(previous, changes.startTime ?? previous.startTime);
  const local = { ...previous, endTime, ...changes };
  const time = local.isAllDay ? '00:00' : local.startTime;
  const startsAt = local.date && toInstant({ date: local.date, time }, local.timeZone);
  return {
    startsAt,
    endsAt: local.isAllDay ? null : getEndInstant(local, startsAt),
    allDayDate: local.isAllDay ? local.date : null,
    timeZone: local.timeZone,
    rsvpDeadline: getDeadlineInstant(local, startsAt),
  };
}
