import {
  createSpine,
  getStemNodes,
  joinEdges,
  sampleSpline,
  type Axis,
  type Ribbon,
} from '@/artwork/engine/bespoke/curves';
import { fillCircle, WHITE, type Markup } from '@/artwork/engine/bespoke/markup';
import {
  createBlob,
  createLeaf,
  type Leaf,
  type LeafProfile,
} from '@/artwork/engine/bespoke/organicShapes';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import { mixColors } from '@/artwork/engine/core/color';
import {
  createTaperedStroke,
  getPointAt,
  interpolatePoint,
  mapRange,
  offsetPolar,
  type Point,
} from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import { fillPolygon, strokeLine } from '@/artwork/engine/core/svg';
import { paintWash, type Pigments } from './watercolour';

interface PaintedLeaf extends Leaf {
  pigments: Pigments;
  opacity: number;
  /** A veined leaf also hides most of the paint behind it. */
  isVeined?: boolean;
}

export interface SprigStyle {
  pigments: Pigments;
  opacity: number;
  leafCount: number;
  leafLength: number;
  leafWidth: number;
  leafProfile?: LeafProfile;
  /** The angle between a leaf and the stem. */
  spread: number;
}

const TWIG_COLOR = '#7a6048';

function paintVeins({ random }: PaintContext, { spine, left, right }: Ribbon): Markup {
  const midrib = fillPolygon(createTaperedStroke(spine.slice(0, -2), 3), '#f7f8dc', 0.75);
  const sideVeins = mapRange(12, (index, fraction) => {
    const edge = getItem([right, left], index);
    const start = 0.1 + fraction * 0.6;
    const getVeinPoint = (position: number, edgeRatio: number): Point =>
      interpolatePoint(getPointAt(spine, position), getPointAt(edge, position), edgeRatio);
    const controls = [
      getVeinPoint(start, 0),
      getVeinPoint(start + 0.06, 0.5),
      getVeinPoint(start + 0.17, 0.88),
    ];
    const vein = createTaperedStroke(sampleSpline(controls, { stepCount: 5 }), 1.8);
    return fillPolygon(vein, '#f2f6d8', random.getNumber(0.1, 0.45));
  });
  return [midrib, sideVeins];
}

export function paintLeaf(
  context: PaintContext,
  { pigments, opacity, isVeined = false, ...shape }: PaintedLeaf,
): Markup {
  const { random } = context;
  const leaf = createLeaf(random, { bend: random.getJitter(38), ...shape });
  const hasShadedHalf = shape.length > 55 && (isVeined || random.getNumber(0, 1) < 0.6);
  const half = joinEdges(random.pickItem([leaf.left, leaf.right]), leaf.spine);
  const washes = [
    paintWash(context, leaf.outline, {
      pigments,
      opacity,
      angle: shape.angle + random.getJitter(40),
    }),
    hasShadedHalf ? paintWash(context, half, { pigments, opacity: opacity * 0.36 }) : [],
  ];
  return isVeined
    ? [fillPolygon(leaf.outline, WHITE, 0.72), washes, paintVeins(context, leaf)]
    : washes;
}

export function paintSprig(context: PaintContext, axis: Axis, style: SprigStyle): Markup {
  const { random } = context;
  const { pigments, opacity } = style;
  const stem = createSpine({ bend: random.getJitter(45), ...axis });
  const nodes = getStemNodes(stem, { count: style.leafCount, start: 0.18, spread: style.spread });
  const leaves = nodes.map(({ origin, angle, fraction }) => {
    const scale = (1.08 - fraction * 0.42) * random.getNumber(0.82, 1.12);
    return paintLeaf(context, {
      ...style.leafProfile,
      origin,
      angle: angle + random.getJitter(14),
      length: style.leafLength * scale,
      width: style.leafWidth * scale,
      pigments,
      opacity: opacity * random.getNumber(0.65, 1.15),
    });
  });
  return [
    strokeLine(stem, { color: mixColors(pigments.dark, TWIG_COLOR, 0.5), width: 1.8, opacity }),
    leaves,
  ];
}

export function paintBerries(context: PaintContext, axis: Axis, pigments: Pigments): Markup {
  const { random } = context;
  const stem = createSpine({ bend: random.getJitter(40), ...axis });
  const berries = getStemNodes(stem, { count: 9, start: 0.5, spread: 40 }).map(
    ({ origin, angle }) => {
      const center = offsetPolar(origin, angle + random.getJitter(20), random.getNumber(14, 30));
      const berry = createBlob(random, { center, radius: random.getNumber(5.5, 9.5) });
      return [
        strokeLine([origin, center], { color: TWIG_COLOR, width: 1.2, opacity: 0.6 }),
        paintWash(context, berry, { pigments, opacity: random.getNumber(0.6, 0.95) }),
        fillCircle({ center: offsetPolar(center, -35, 3.6), radius: 1.7 }, WHITE, 0.85),
      ];
    },
  );
  return [strokeLine(stem, { color: TWIG_COLOR, width: 1.6, opacity: 0.7 }), berries];
}
