import type { Design } from './design';
import type { LocalDate } from './localDateTime';
import { countDaysUntilOccasions, SEASON_LENGTH_DAYS } from './seasons';

/** Multiples of this spread evenly between 0 and 1, however many there are. */
const GOLDEN_RATIO = 0.618034;

/** A design's priority starts between 0 and 1. Lower comes first. */
const PRIORITY_OFFSETS = { featured: -1, inSeason: -0.5, seasonOpener: -3, outOfSeason: 2 };

const DAYS_PER_PRIORITY_STEP = 60;

/** In a grid of two columns, a tile is beside, below or diagonal to this many earlier ones. */
const NEIGHBOR_COUNT = 3;

const LOOKAHEAD_COUNT = 12;

/** Returns each composition's priority. Those of one theme lie far apart. */
function assignPriorities(designs: Design[], today: LocalDate): Map<string, number> {
  const daysUntilOccasions = countDaysUntilOccasions(today);
  const priorities = new Map<string, number>();
  const openedSeasons = new Set<string>();

  function getSeasonOffset({ kind, category, subcategory }: Design): number {
    const dayCount = daysUntilOccasions[subcategory ?? category];
    if (dayCount === undefined) return 0;
    if (dayCount > SEASON_LENGTH_DAYS)
      return PRIORITY_OFFSETS.outOfSeason + dayCount / DAYS_PER_PRIORITY_STEP;
    const season = [kind, category, subcategory].join();
    if (openedSeasons.has(season)) return PRIORITY_OFFSETS.inSeason;
    openedSeasons.add(season);
    return PRIORITY_OFFSETS.seasonOpener;
  }

  for (const design of [...designs.filter(({ isFeatured }) => isFeatured), ...designs]) {
    if (priorities.has(design.compositionId)) continue;
    const spread = (priorities.size * GOLDEN_RATIO) % 1;
    priorities.set(
      design.compositionId,
      spread + getSeasonOffset(design) + (design.isFeatured ? PRIORITY_OFFSETS.featured : 0),
    );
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

function findDistinctIndex(candidates: Design[], neighbors: Design[]): number {
  const index = candidates.findIndex(({ theme, layout }) =>
    neighbors.every((neighbor) => neighbor.theme !== theme && neighbor.layout !== layout),
  );
  if (index >= 0) return index;
  return Math.max(
    0,
    candidates.findIndex(({ layout }) => neighbors.every((neighbor) => neighbor.layout !== layout)),
  );
}

/** Moves a design back if it would touch one with the same theme or layout. */
export function separateLookAlikes(designs: Design[]): Design[] {
  const candidates = designs.slice(0, LOOKAHEAD_COUNT);
  const arranged: Design[] = [];
  while (candidates.length > 0) {
    const nextCandidate = designs[arranged.length + LOOKAHEAD_COUNT];
    arranged.push(
      ...candidates.splice(findDistinctIndex(candidates, arranged.slice(-NEIGHBOR_COUNT)), 1),
    );
    if (nextCandidate) candidates.push(nextCandidate);
  }
  return arranged;
}
