import { addCalendarDays, toLocalDateTime, type LocalDate } from '@/domain/localDateTime';
import { phone } from './phone';

/** For tests that need a certain season. Every day of it is in the future. */
export const NEXT_YEAR = new Date().getUTCFullYear() + 1;

export function getDateFromToday(dayCount: number): LocalDate {
  return addCalendarDays(toLocalDateTime(new Date().toISOString(), phone.timeZone).date, dayCount);
}

/** Returns "Sat, Jun 12" without the app's formatter. */
export function formatShortDate(date: LocalDate) {
  return new Date(date).toLocaleDateString('en-US', {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    timeZone: 'UTC',
  });
}
