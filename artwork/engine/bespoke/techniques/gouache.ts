import { getExtent, type Circle } from '@/artwork/engine/bespoke/curves';
import {
  applyFilter,
  combineImages,
  createGreyNoise,
  roughenSource,
} from '@/artwork/engine/bespoke/filters';
import type { Markup } from '@/artwork/engine/bespoke/markup';
import { createBlob } from '@/artwork/engine/bespoke/organicShapes';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import { shadeColor } from '@/artwork/engine/core/color';
import {
  createTaperedStroke,
  mapRange,
  sliceLine,
  type Point,
  type Polyline,
} from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import { fillPolygon } from '@/artwork/engine/core/svg';

/** Smaller shapes get no bristle streaks. */
const MIN_STREAKED_RADIUS = 14;

/** Gives opaque `paint` brushed edges and a chalky mottle. */
export function applyGouache(context: PaintContext, paint: Markup): Markup {
  const primitives = [
    roughenSource(3.4, { frequency: 0.13, octaveCount: 3, seed: 5 }),
    '<feGaussianBlur stdDeviation=".5" result="paint"/>',
    createGreyNoise('mottle', { frequency: 0.035, octaveCount: 4, seed: 9 }),
    combineImages('chalky', { inputs: ['paint', 'mottle'], product: 0.14, first: 0.93 }),
  ];
  return applyFilter(context, { primitives }, paint);
}

/**
 * Fills `outline`, then adds bristle streaks that radiate from `origin`, by default its first
 * point. `outline` must be star-shaped about `origin`.
 */
export function brushShape(
  { random }: PaintContext,
  outline: Polyline,
  { color, origin = getItem(outline, 0) }: { color: string; origin?: Point },
): Markup {
  const { radius } = getExtent(outline);
  const baseColor = shadeColor(color, random.getJitter(0.05));
  const streakCount = radius < MIN_STREAKED_RADIUS ? 0 : Math.round(radius * 0.55);
  const streaks = mapRange(streakCount, () => {
    const line = sliceLine([origin, random.pickItem(outline)], random.getNumber(0.1, 0.6), 0.98);
    return fillPolygon(
      createTaperedStroke(line, random.getNumber(1.2, 2 + radius * 0.11)),
      shadeColor(baseColor, random.pickItem([0.3, 0.18, -0.22])),
      random.getNumber(0.15, 0.5),
    );
  });
  return [fillPolygon(outline, baseColor), streaks];
}

export function brushLine(
  { random }: PaintContext,
  line: Polyline,
  { color, width }: { color: string; width: number },
): Markup {
  return fillPolygon(createTaperedStroke(line, width), color, random.getNumber(0.8, 0.98));
}

export function brushDot({ random }: PaintContext, dot: Circle, color: string): Markup {
  return fillPolygon(createBlob(random, { ...dot, irregularity: 0.14 }), color, 0.96);
}
