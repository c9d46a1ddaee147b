import type { Design } from './design';
import type { LocalDate } from './localDateTime';
import { countDaysUntilOccasions, SEASON_LENGTH_DAYS } from './seasons';

/** Multiples of this spread evenly between 0 and 1, however many there are. */
const GOLDEN_RATIO = 0.618034;

/** A design's priority starts between 0 and 1. Lower comes first. */
const PRIORITY_OFFSETS = { featured: -1, inSeason: -0.5, outOfSeason: 2 };

/** One design of each coming occasion precedes all others, the nearest occasion first. */
const SEASON_OPENER_PRIORITY = -2 - SEASON_LENGTH_DAYS;

const DAYS_PER_PRIORITY_STEP = 60;

/** A shared layout is more obvious than a shared theme, and a shared edge than a shared corner. */
const SIMILARITY_WEIGHTS = { theme: 1, layout: 2, sharedEdge: 4 };

const LOOKAHEAD_COUNT = 12;

/** Returns each composition's priority. Those of one theme lie far apart. */
function assignPriorities(designs: Design[], today: LocalDate): Map<string, number> {
  const daysUntilOccasions = countDaysUntilOccasions(today);
  const priorities = new Map<string, number>();
  const openedSeasons = new Set<string>();

  function getPriority({ kind, category, subcategory, isFeatured }: Design): number {
    const spread = (priorities.size * GOLDEN_RATIO) % 1;
    const priority = spread + (isFeatured ? PRIORITY_OFFSETS.featured : 0);
    const dayCount = daysUntilOccasions[subcategory ?? category];
    if (dayCount === undefined) return priority;
    if (dayCount > SEASON_LENGTH_DAYS)
      return priority + PRIORITY_OFFSETS.outOfSeason + dayCount / DAYS_PER_PRIORITY_STEP;
    const season = [kind, category, subcategory].join();
    if (openedSeasons.has(season)) return priority + PRIORITY_OFFSETS.inSeason;
    openedSeasons.add(season);
    return SEASON_OPENER_PRIORITY + dayCount;
  }

  for (const design of [...designs.filter(({ isFeatured }) => isFeatured), ...designs]) {
    if (!priorities.has(design.compositionId))
      priorities.set(design.compositionId, getPriority(design));
  }
  return priorities;
}

/** Puts the coming season first, then featured work, and distant holidays last. */
export function rankDesigns(designs: Design[], today: LocalDate): Design[] {
  const priorities = assignPriorities(designs, today);
  return designs
    .map((design) => ({ design, priority: priorities.get(design.compositionId) ?? 0 }))
    .sort((first, second) => first.priority - second.priority)
    .map(({ design }) => design);
}

function getSimilarity(design: Design, neighbor: Design | undefined): number {
  return (
    (design.theme === neighbor?.theme ? SIMILARITY_WEIGHTS.theme : 0) +
    (design.layout === neighbor?.layout ? SIMILARITY_WEIGHTS.layout : 0)
  );
}

/** Finds the first candidate that is least like the next tile's neighbours in a two-column grid. */
function findDistinctIndex(candidates: Design[], arranged: Design[]): number {
  const isRightColumn = arranged.length % 2 === 1;
  const left = isRightColumn ? arranged.at(-1) : undefined;
  const above = arranged.at(-2);
  const diagonal = arranged.at(isRightColumn ? -3 : -1);
  const getCost = (design: Design): number =>
    (getSimilarity(design, left) + getSimilarity(design, above)) * SIMILARITY_WEIGHTS.sharedEdge +
    getSimilarity(design, diagonal);

  const index = candidates.findIndex((design) => getCost(design) === 0);
  if (index >= 0) return index;
  const costs = candidates.map(getCost);
  return costs.indexOf(Math.min(...costs));
}

/** Moves a design back if it would touch one with the same theme or layout. */
export function separateLookAlikes(designs: Design[]): Design[] {
  const candidates = designs.slice(0, LOOKAHEAD_COUNT);
  const arranged: Design[] = [];
  while (candidates.length > 0) {
    const nextCandidate = designs[arranged.length + LOOKAHEAD_COUNT];
    arranged.push(...candidates.splice(findDistinctIndex(candidates, arranged), 1));
    if (nextCandidate) candidates.push(nextCandidate);
  }
  return arranged;
}
