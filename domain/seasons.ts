import type { DesignCategory, DesignSubcategory } from './designCategories';
import { countCalendarDays, type LocalDate } from './localDateTime';

type Occasion = DesignCategory | DesignSubcategory;

/** An occasion is in season for this many days before its last date. */
export const SEASON_LENGTH_DAYS = 60;

/** The latest month and day on which each yearly occasion falls. */
const LAST_DATES: Partial<Record<Occasion, string>> = {
  newYear: '01-01',
  valentinesDay: '02-14',
  lunarNewYear: '02-20',
  easter: '04-25',
  mothersDay: '05-14',
  fathersDay: '06-21',
  graduation: '06-25',
  teacher: '06-25',
  halloween: '10-31',
  diwali: '11-15',
  thanksgiving: '11-28',
  christmas: '12-25',
  hanukkah: '12-31',
};

/** Eid al-Fitr follows the lunar year, so it moves through the calendar. */
const EID = { referenceDate: '2025-03-31', periodDays: 354.367 };

/** Returns the days from `today` to the last date of each occasion that has a season. */
export function countDaysUntilOccasions(today: LocalDate): Partial<Record<Occasion, number>> {
  const year = Number(today.slice(0, 4));
  const entries = Object.entries(LAST_DATES).map(([occasion, monthDay]): [string, number] => {
    const date = `${year}-${monthDay}`;
    return [occasion, countCalendarDays(today, date < today ? `${year + 1}-${monthDay}` : date)];
  });
  const daysSinceEid = countCalendarDays(EID.referenceDate, today) % EID.periodDays;
  return { ...Object.fromEntries(entries), eid: Math.round(EID.periodDays - daysSinceEid) };
}
