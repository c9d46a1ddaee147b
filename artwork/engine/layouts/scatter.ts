import { containsPoint, getDistance, insetBox, type Point } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import type { Subject } from '@/artwork/engine/techniques/subject';
import type { Box } from '@/domain/design';
import { CARD, type LayoutContext, type MotifElement, type Theme } from './layout';
import type { Mask } from './mask';
import { coversAnyPoint, getCoveredPoints, mirrorMotif } from './placement';

interface ScatterTier {
  subjects: Subject[];
  size: number;
  maxCount: number;
}

interface ScatterOptions {
  /** Contains the centre of every motif. */
  area: Box;
  tiers: ScatterTier[];
  excludedBoxes?: Box[];
  obstacles?: MotifElement[];
  /** Fills the left half of the card and mirrors it. */
  isMirrored?: boolean;
  /** The minimum distance between centres. */
  minSpacing?: number;
  /** Contains the whole of every motif. */
  boundary?: Box;
  /** Accepts every point of every motif. */
  mask?: Mask;
}

const CELL_SIZE = 14;
const ROW_STRIDE = 1000;
const NEIGHBOUR_OFFSETS = [-ROW_STRIDE, 0, ROW_STRIDE].flatMap((row) => [row - 1, row, row + 1]);
const ATTEMPTS_PER_TIER = 1500;
/** After this many attempts the next subject is tried, so that a large one cannot stall a tier. */
const ATTEMPTS_PER_SUBJECT = 300;
const REPEAT_GAP = 70;

const getCell = ([x, y]: Point): number =>
  Math.round(y / CELL_SIZE) * ROW_STRIDE + Math.round(x / CELL_SIZE);

/** Returns large-to-small tiers for an all-over pattern whose largest motif is `size`. */
export function createPatternTiers(
  { focalSubjects, fillers, sprigs = [] }: Theme,
  size: number,
): ScatterTier[] {
  const secondary = sprigs.length > 0 ? sprigs : focalSubjects;
  return [
    { subjects: [...focalSubjects, ...sprigs.slice(0, 1)], size, maxCount: 20 },
    { subjects: secondary, size: size * 0.85, maxCount: 12 },
    { subjects: [...sprigs, ...focalSubjects], size: size * 0.6, maxCount: 16 },
    { subjects: secondary, size: size * 0.45, maxCount: 8 },
    { subjects: fillers, size: size * 0.25, maxCount: 30 },
  ];
}

/** Packs motifs without overlap by rejection sampling against an occupancy grid. */
export function scatterMotifs({ random }: LayoutContext, options: ScatterOptions): MotifElement[] {
  const {
    area,
    tiers,
    excludedBoxes = [],
    obstacles = [],
    isMirrored = false,
    minSpacing = 0,
    boundary = insetBox(CARD, -400),
    mask = () => true,
  } = options;
  const occupiedCells = new Set<number>();
  const markOccupied = (motif: MotifElement): void => {
    for (const cell of getCoveredPoints(motif).map(getCell)) {
      for (const offset of NEIGHBOUR_OFFSETS) occupiedCells.add(cell + offset);
    }
  };
  const isBlocked = (point: Point): boolean =>
    occupiedCells.has(getCell(point)) ||
    !containsPoint(boundary, point) ||
    !mask(point) ||
    excludedBoxes.some((box) => containsPoint(box, point)) ||
    (isMirrored && point[0] > (CARD.width - CELL_SIZE) / 2);

  const motifs: MotifElement[] = [];
  obstacles.forEach(markOccupied);
  for (const { subjects, size, maxCount } of tiers) {
    const maxLength = motifs.length + maxCount;
    let placedCount = 0;
    for (let attempt = 0; attempt < ATTEMPTS_PER_TIER && motifs.length < maxLength; attempt++) {
      const subject = getItem(subjects, placedCount + Math.floor(attempt / ATTEMPTS_PER_SUBJECT));
      const center: Point = [
        random.getNumber(area.x, area.x + area.width),
        random.getNumber(area.y, area.y + area.height),
      ];
      const isTooClose = (other: MotifElement): boolean =>
        getDistance(other.center, center) <
        Math.max(minSpacing, other.subject === subject ? size + REPEAT_GAP : 0);
      if (isBlocked(center) || motifs.some(isTooClose)) continue;
      const motif: MotifElement = {
        type: 'motif',
        subject,
        center,
        size: size * random.getNumber(0.85, 1.1),
        rotation: random.getJitter(subject.maxTilt),
        isFlipped: attempt % 2 === 1,
      };
      if (coversAnyPoint(motif, isBlocked)) continue;
      markOccupied(motif);
      motifs.push(...(isMirrored ? [motif, mirrorMotif(motif)] : [motif]));
      placedCount++;
    }
  }
  return motifs;
}

/** Scatters a few small fillers in the free space of `options.area`. */
export function scatterFillers(
  context: LayoutContext,
  options: Omit<ScatterOptions, 'tiers' | 'minSpacing'>,
): MotifElement[] {
  const { obstacles = [] } = options;
  // Enlarged copies add a margin around each obstacle.
  const margins = obstacles.map((motif) => ({ ...motif, size: motif.size * 1.15 }));
  return scatterMotifs(context, {
    ...options,
    obstacles: [...obstacles, ...margins],
    minSpacing: 140,
    tiers: [{ subjects: context.theme.fillers, size: 76, maxCount: 16 }],
  });
}

/** Returns tiers of at most 37 motifs, which fill a small shape closely up to its edge. */
export function createMosaicTiers(
  { focalSubjects, fillers, sprigs = [] }: Theme,
  size: number,
): ScatterTier[] {
  return [
    { subjects: focalSubjects, size, maxCount: 6 },
    { subjects: [...sprigs, ...focalSubjects], size: size * 0.75, maxCount: 7 },
    { subjects: [...focalSubjects, ...sprigs], size: size * 0.55, maxCount: 8 },
    { subjects: fillers, size: Math.max(46, size * 0.28), maxCount: 16 },
  ];
}
