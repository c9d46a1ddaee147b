import { changeSchedule, type LocalSchedule } from '@/domain/eventSchedule';

/** Enters `overrides` into an empty schedule. Defaults to May 15, 2027 at 2 PM in New York. */
export function buildSchedule(overrides: Partial<LocalSchedule>) {
  return changeSchedule(
    {
      startsAt: null,
      endsAt: null,
      rsvpDeadline: null,
      allDayDate: null,
      timeZone: 'America/New_York',
    },
    { date: '2027-05-15', startTime: '14:00', ...overrides },
  );
}
