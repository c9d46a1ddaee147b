import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { translate } from '@/locales/i18n';
import type { DesignKind } from './designCategories';
import { toLocalSchedule, type Schedule } from './eventSchedule';
import { toLocalDateTime, type LocalDate, type LocalTime } from './localDateTime';
import { addDuration, DAY_MS, getCurrentInstant, type Instant } from './primitives';
import { getTimeZoneLabel } from './timeZones';

const MAX_YEARLESS_LEAD_MS = 300 * DAY_MS;

/** `long` is "Saturday, June 12", `short` is "Sat, Jun 12" and `monthDay` is "June 12". */
export type DateStyle = 'long' | 'longWithYear' | 'short' | 'monthDay' | 'shortWithYear';

export function formatDate(date: LocalDate, style: DateStyle): string {
  return format(parseISO(date), translate(`dates:patterns.${style}`));
}

export function formatZonedDate(instant: Instant, timeZone: string, style: DateStyle): string {
  return formatDate(toLocalDateTime(instant, timeZone).date, style);
}

function splitTime(time: LocalTime): { clock: string; period: string } {
  const value = parseISO(`2000-01-01T${time}`);
  return { clock: format(value, time.endsWith(':00') ? 'h' : 'h:mm'), period: format(value, 'a') };
}

/** Returns "6 PM" or "6:30 PM". */
export function formatTime(time: LocalTime): string {
  return translate('dates:time', splitTime(time));
}

/** Returns "2 PM", "2 to 4 PM" or "11 AM to 1 PM". */
export function formatTimeRange(schedule: Schedule): string {
  const { startTime, endTime } = toLocalSchedule(schedule);
  if (!endTime) return formatTime(startTime);
  const { clock, period } = splitTime(startTime);
  const isSamePeriod = startTime < endTime && period === splitTime(endTime).period;
  return translate('dates:timeRange', {
    start: isSamePeriod ? clock : formatTime(startTime),
    end: formatTime(endTime),
  });
}

/** Returns "Saturday, June 12 at 6 PM". */
export function formatDateAtTime(instant: Instant, timeZone: string, style: DateStyle): string {
  const { date, time } = toLocalDateTime(instant, timeZone);
  return translate('dates:dateAtTime', { date: formatDate(date, style), time: formatTime(time) });
}

type StartedSchedule = Schedule & { startsAt: Instant };

/** Returns "Saturday, June 12 at 6 PM", or only the date of an all-day event. */
export function formatStart(
  { startsAt, timeZone, allDayDate }: StartedSchedule,
  style: DateStyle,
): string {
  return allDayDate ? formatDate(allDayDate, style) : formatDateAtTime(startsAt, timeZone, style);
}

/** Returns "Saturday, June 12, 6 to 8 PM", or only the date of an all-day event. */
export function formatSchedule(schedule: StartedSchedule, style: DateStyle): string {
  if (schedule.allDayDate) return formatDate(schedule.allDayDate, style);
  return translate('dates:schedule', {
    date: formatZonedDate(schedule.startsAt, schedule.timeZone, style),
    time: formatTimeRange(schedule),
  });
}

/** Returns "Saturday, June 12, 6 to 8 PM (Pacific Time)". An all-day event has no zone. */
export function formatScheduleInZone(schedule: StartedSchedule, style: DateStyle): string {
  const time = formatSchedule(schedule, style);
  return schedule.allDayDate
    ? time
    : translate('dates:inZone', { time, zone: getTimeZoneLabel(schedule.timeZone) });
}

/**
 * Returns the style in which guests read the date. It has the year if the event is so far from its
 * sending that the date alone is ambiguous. A draft counts as sent now. A save-the-date always has it.
 */
export function getGuestDateStyle({
  kind,
  startsAt,
  sentAt = getCurrentInstant(),
}: Pick<Schedule, 'startsAt'> & { kind?: DesignKind; sentAt?: Instant }): DateStyle {
  const isDistant = startsAt !== null && startsAt > addDuration(sentAt, MAX_YEARLESS_LEAD_MS);
  return isDistant || kind === 'saveTheDate' ? 'longWithYear' : 'long';
}
