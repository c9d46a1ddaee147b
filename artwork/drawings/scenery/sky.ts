import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import { scatterItems, type Scatter } from '@/artwork/engine/characters/placement';
import type { Shape } from '@/artwork/engine/characters/shapes';
import { parseSpline } from '@/artwork/engine/characters/splines';
import { containsPoint, insetBox, mapRange } from '@/artwork/engine/core/geometry';
import { getItem, type Random } from '@/artwork/engine/core/random';
import { CARD_SIZE, type Box } from '@/domain/design';

const { butter, cream, sky } = COLORS;

/** The rough-edge filter samples pixels up to this far outside the card. */
const BLEED = 10;

/** Fills the card with `gradient`, from top to bottom. */
export function createBackdrop(gradient: readonly string[]): Part {
  return {
    shape: { ...insetBox({ x: 0, y: 0, ...CARD_SIZE }, -BLEED), cornerRadius: 0 },
    fill: { gradient },
  };
}

interface BrushStreakOptions {
  seed: string;
  count: number;
  top: number;
  bottom: number;
  color: string;
  opacity: number;
}

/** Dry-brush strokes across the full width of the card. */
export function createBrushStreaks(options: BrushStreakOptions): Part[] {
  const { seed, count, top, bottom, color, opacity } = options;
  const createBristle = (y: number, random: Random): Part => ({
    line: `${random.getNumber(-150, -70)},${y} 0,${y - 5} ${random.getNumber(70, 150)},${y}`,
    stroke: color,
    width: random.getNumber(1.5, 4.5),
    opacity: opacity * random.getNumber(0.4, 1),
    dashArray: `${Math.round(random.getNumber(40, 170))} 7 5 6`,
  });
  const area = { x: 0, y: top, width: CARD_SIZE.width, height: bottom - top };
  return scatterItems({ seed, count, area }, ({ offset, random }) => ({
    parts: { bristles: mapRange(12, (index) => createBristle(index * 3.4, random)) },
    offset,
    rotation: random.getNumber(-9, -3),
  }));
}

/** The origin is the centre of the flat base. */
export const CLOUD: Shape = '-110,0! -104,-30 -70,-38! -46,-74 0,-66! 34,-76 56,-42! 94,-36 108,0!';

/** Draws five-pointed and four-pointed stars alternately, one per `x,y,radius` point. */
export function createSparkles({ points, color }: { points: string; color: string }): Part {
  const stars = parseSpline(points).map(({ point, size }, index) =>
    index % 2
      ? { center: point, radius: size, tipCount: 4, innerRatio: 0.26 }
      : { center: point, radius: size * 0.85, tipCount: 5 },
  );
  return { shape: stars, fill: color, outset: 1.2 };
}

export function createStarField({
  excludedArea,
  ...scatter
}: Scatter & { excludedArea: Box }): Part[] {
  return scatterItems(scatter, ({ offset, index, random }) => ({
    shape: { center: offset, radius: random.getNumber(1, 3.2) },
    fill: getItem([cream, sky, butter], index),
    opacity: 0.85,
  })).filter(({ shape }) => !containsPoint(excludedArea, shape.center));
}

const RAINBOW_COLORS = ['#f28fa5', '#f9b48c', '#fbdc8a', '#a8dcc3', '#a9c4ee'];
const RAINBOW_BAND_WIDTH = 24;

/** An arch whose straight sides extend `radius` below its centre, which is the origin. */
export function createRainbow({
  radius,
  innerColor,
}: {
  radius: number;
  innerColor: string;
}): Drawing {
  const createArch = (bandIndex: number): Shape => {
    const bandRadius = radius - bandIndex * RAINBOW_BAND_WIDTH;
    return `M${-bandRadius} ${radius}V0A${bandRadius} ${bandRadius} 0 0 1 ${bandRadius} 0V${radius}Z`;
  };
  return {
    bands: RAINBOW_COLORS.map((fill, index) => ({
      shape: createArch(index),
      fill,
      highlightWidth: 10,
    })),
    opening: { shape: createArch(RAINBOW_COLORS.length), fill: innerColor },
  };
}
