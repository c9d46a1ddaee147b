import {
  createSpine,
  getStemNodes,
  GOLDEN_ANGLE,
  sampleSpline,
  SIDES,
  type Axis,
  type Circle,
} from '@/artwork/engine/bespoke/curves';
import { fillCircle, type Markup } from '@/artwork/engine/bespoke/markup';
import { createLeaf } from '@/artwork/engine/bespoke/organicShapes';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import { mixColors, shadeColor } from '@/artwork/engine/core/color';
import {
  clampUnit,
  createArc,
  getPointAt,
  mapRange,
  offsetPolar,
} from '@/artwork/engine/core/geometry';
import { drawThread, getShadowColor, stitchKnot, stitchLine } from './stitches';

const STEM_THREAD = { color: '#6c8560', width: 3 };
const POLLEN_COLOR = '#e0a636';

/** Fills a leaf with fishbone stitch, from the tip to the base. */
export function stitchLeaf(context: PaintContext, axis: Axis, color: string): Markup {
  const { random } = context;
  const leaf = createLeaf(random, {
    ...axis,
    width: axis.length * 0.46,
    bend: random.getJitter(24),
  });
  return mapRange(Math.round(axis.length / 4.4), (_, fraction) =>
    [leaf.left, leaf.right].map((edge) => {
      const start = getPointAt(leaf.spine, 0.76 - fraction * 0.85);
      const end = offsetPolar(getPointAt(edge, 1 - fraction * 0.88), random.getNumber(0, 360), 1);
      return drawThread(context, [start, end], { color, width: 3.2 });
    }),
  );
}

/** Weaves a wheel rose from the rim inwards, with three threads to a petal. */
export function stitchRose(
  context: PaintContext,
  { center, radius, outerColor, innerColor }: Circle & { outerColor: string; innerColor: string },
): Markup {
  const threads = mapRange(Math.round(radius * 0.85), (index, depth) => {
    const ringRadius = radius * (1 - depth * 0.93);
    const startAngle = Math.floor(index / 3) * GOLDEN_ANGLE + context.random.getJitter(4);
    const line = mapRange(9, (_, fraction) => {
      const bulge = 0.74 + 0.32 * Math.sin(fraction * Math.PI);
      return offsetPolar(
        center,
        startAngle + fraction * 140,
        ringRadius * bulge - (index % 3) * 2.8,
      );
    });
    return drawThread(context, line, {
      color: mixColors(outerColor, innerColor, clampUnit(depth * 1.25)),
      width: 6.4,
    });
  });
  return [fillCircle({ center, radius: radius * 0.92 }, getShadowColor(innerColor, 0.3)), threads];
}

export function stitchDaisy(
  context: PaintContext,
  { center, radius }: Circle,
  { color, petalCount }: { color: string; petalCount: number },
): Markup {
  const phase = context.random.getNumber(0, 90);
  const petals = mapRange(petalCount, (index) => {
    const angle = phase + (index * 360) / petalCount;
    return [...SIDES, 0].map((side) => {
      const controls = [
        offsetPolar(center, angle, radius * 0.2),
        offsetPolar(center, angle + (side * 88) / petalCount, radius * 0.7),
        offsetPolar(center, angle + side * 2, radius),
      ];
      return drawThread(context, sampleSpline(controls, { stepCount: 3 }), { color, width: 4 });
    });
  });
  const outerKnots = radius > 25 ? createArc(center, 7.5, { endAngle: 300, count: 6 }) : [];
  return [
    petals,
    [center, ...outerKnots].map((knot) =>
      stitchKnot(context, { center: knot, radius: 4.2 }, POLLEN_COLOR),
    ),
  ];
}

export function stitchSprig(context: PaintContext, axis: Axis, color: string): Markup {
  const stem = createSpine({ bend: context.random.getJitter(40), ...axis });
  const leaves = getStemNodes(stem, { count: 7, start: 0.3, spread: 44 }).map(
    ({ origin, angle, fraction }) =>
      stitchLeaf(context, { origin, angle, length: 42 - fraction * 8 }, color),
  );
  return [stitchLine(context, stem, STEM_THREAD), leaves];
}

export function stitchLavender(context: PaintContext, axis: Axis, color: string): Markup {
  const { random } = context;
  const stem = createSpine({ bend: random.getJitter(40), ...axis });
  const buds = getStemNodes(stem, { count: 15, start: 0.45, spread: 90 }).map(
    ({ origin, angle, fraction }) => {
      const center = offsetPolar(origin, angle, 8 - fraction * 6);
      return stitchKnot(
        context,
        { center, radius: 4.8 },
        shadeColor(color, random.getJitter(0.18)),
      );
    },
  );
  return [stitchLine(context, stem, STEM_THREAD), buds];
}
