import type { DesignCategory, DesignSubcategory } from './designCategories';
import { addCalendarDays, countCalendarDays, type LocalDate } from './localDateTime';

type Occasion = DesignCategory | DesignSubcategory;

/** An occasion is in season for this many days before its last date. */
export const SEASON_LENGTH_DAYS = 60;

const SUNDAY = 0;
const THURSDAY = 4;

/** The mean length, so a date that is derived from it can be a day or two off. */
const LUNAR_MONTH_DAYS = 29.530589;

/** Eid al-Fitr follows the lunar year, so it moves through the calendar. */
const EID = { referenceDate: '2025-03-31', periodDays: 12 * LUNAR_MONTH_DAYS };

function findLastWeekday(weekday: number, latestDate: LocalDate): LocalDate {
  return addCalendarDays(latestDate, -((new Date(latestDate).getUTCDay() - weekday + 7) % 7));
}

/** Returns the last date up to `latestDate` with the same moon phase as `referenceDate`. */
function findLastMoonPhase(referenceDate: LocalDate, latestDate: LocalDate): LocalDate {
  const monthCount = Math.floor(countCalendarDays(referenceDate, latestDate) / LUNAR_MONTH_DAYS);
  return addCalendarDays(referenceDate, Math.round(monthCount * LUNAR_MONTH_DAYS));
}

/** Gauss's algorithm, with the constants for 1900 to 2099. */
function findEaster(year: number): LocalDate {
  const daysUntilFullMoon = (19 * (year % 19) + 24) % 30;
  return findLastWeekday(SUNDAY, addCalendarDays(`${year}-03-21`, daysUntilFullMoon + 7));
}

/** Each returns the last date of a yearly occasion. */
const LAST_DATE_RULES: Partial<Record<Occasion, (year: number) => LocalDate>> = {
  newYear: (year) => `${year}-01-01`,
  lunarNewYear: (year) => findLastMoonPhase('2025-01-29', `${year}-02-20`),
  valentinesDay: (year) => `${year}-02-14`,
  easter: findEaster,
  mothersDay: (year) => findLastWeekday(SUNDAY, `${year}-05-14`),
  fathersDay: (year) => findLastWeekday(SUNDAY, `${year}-06-21`),
  graduation: (year) => `${year}-06-25`,
  teacher: (year) => `${year}-06-25`,
  halloween: (year) => `${year}-10-31`,
  diwali: (year) => findLastMoonPhase('2025-10-21', `${year}-11-15`),
  thanksgiving: (year) => findLastWeekday(THURSDAY, `${year}-11-28`),
  christmas: (year) => `${year}-12-25`,
  hanukkah: (year) => findLastMoonPhase('2025-12-22', `${year + 1}-01-03`),
};

/** Returns the days from `today` to the next last date of each occasion that has a season. */
export function countDaysUntilOccasions(today: LocalDate): Partial<Record<Occasion, number>> {
  const year = Number(today.slice(0, 4));
  const entries = Object.entries(LAST_DATE_RULES).map(([occasion, getDate]): [string, number] => {
    // The previous year's Hanukkah can end in January.
    const dayCounts = [year - 1, year, year + 1]
      .map(getDate)
      .map((date) => countCalendarDays(today, date));
    return [occasion, Math.min(...dayCounts.filter((dayCount) => dayCount >= 0))];
  });
  const daysSinceEid = (countCalendarDays(EID.referenceDate, today) - 1) % EID.periodDays;
  return { ...Object.fromEntries(entries), eid: Math.floor(EID.periodDays - daysSinceEid) };
}
