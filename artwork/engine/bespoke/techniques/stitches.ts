import { closeLine, resampleLine, SIDES, type Circle } from '@/artwork/engine/bespoke/curves';
import { fillCircle, type Markup } from '@/artwork/engine/bespoke/markup';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import { mixColors, shadeColor } from '@/artwork/engine/core/color';
import {
  createArc,
  createStar,
  getAngle,
  getPointAt,
  interpolatePoint,
  mapRange,
  offsetPolar,
  type Polyline,
} from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import { strokeLine } from '@/artwork/engine/core/svg';

interface Thread {
  color: string;
  width: number;
}

/** The direction from a stitch to the light. */
const LIGHT_ANGLE = -40;

/** Mixes in warm black, which unlike `shadeColor` also darkens white thread. */
export function getShadowColor(color: string, ratio: number): string {
  return mixColors(color, '#24100f', ratio);
}

/** Draws one thread as shadow, body and highlight. It shines most when perpendicular to the light. */
export function drawThread(
  { random }: PaintContext,
  line: Polyline,
  { color, width }: Thread,
): Markup {
  const angleToLight = getAngle(getItem(line, 0), getItem(line, -1)) - LIGHT_ANGLE;
  const sheen = -Math.cos((angleToLight * Math.PI) / 90);
  const bodyColor = shadeColor(color, sheen * 0.09 + random.getJitter(0.09));
  const createLitSection = (start: number, end: number, shift: number): Polyline =>
    mapRange(line.length, (_, fraction) =>
      offsetPolar(getPointAt(line, start + (end - start) * fraction), LIGHT_ANGLE, shift),
    );
  const highlight = createLitSection(
    0.22 + random.getJitter(0.08),
    0.64 + random.getJitter(0.08),
    0.7,
  );
  return [
    strokeLine(line, { color: getShadowColor(color, 0.34), width: width + 0.7 }),
    strokeLine(createLitSection(0.03, 0.97, 0.35), { color: bodyColor, width: width - 0.6 }),
    strokeLine(highlight, {
      color: shadeColor(bodyColor, 0.5),
      width: width * 0.3,
      opacity: 0.6 + sheen * 0.25,
    }),
  ];
}

export function stitchKnot(
  { random }: PaintContext,
  { center, radius }: Circle,
  color: string,
): Markup {
  const shadow = { center: offsetPolar(center, LIGHT_ANGLE, -0.8), radius: radius + 0.7 };
  const coils = [0.25, 0.63].map((scale) => {
    const startAngle = random.getNumber(0, 360);
    const coil = createArc(center, radius * scale, {
      startAngle,
      endAngle: startAngle + 230,
      count: 7,
    });
    return strokeLine(coil, { color: getShadowColor(color, 0.25), width: 0.9 });
  });
  const highlight = createArc(center, radius * 0.68, {
    startAngle: LIGHT_ANGLE - 45,
    endAngle: LIGHT_ANGLE + 45,
    count: 5,
  });
  return [
    fillCircle(shadow, getShadowColor(color, 0.36)),
    fillCircle({ center, radius }, color),
    coils,
    strokeLine(highlight, { color: shadeColor(color, 0.6), width: 1.5 }),
  ];
}

/** Starts a stitch every `spacing` units of `line`. Each covers the fraction `coverage` of that. */
export function stitchLine(
  context: PaintContext,
  line: Polyline,
  { spacing = 12, coverage = 0.92, ...thread }: Thread & { spacing?: number; coverage?: number },
): Markup {
  const holes = resampleLine(line, spacing);
  return holes.slice(1).map((nextHole, index) => {
    const start = getItem(holes, index);
    const end = offsetPolar(
      interpolatePoint(start, nextHole, coverage),
      context.random.getNumber(0, 360),
      0.8,
    );
    return drawThread(context, [start, end], thread);
  });
}

export function stitchCross(
  context: PaintContext,
  { center, radius }: Circle,
  color: string,
): Markup {
  return [135, 45].map((diagonalAngle) => {
    const ends = SIDES.map((side) =>
      offsetPolar(center, diagonalAngle + context.random.getJitter(4), side * radius),
    );
    return drawThread(context, ends, { color, width: 3.5 });
  });
}

export function stitchStar(
  context: PaintContext,
  { center, radius }: Circle,
  color: string,
): Markup {
  const star = createStar(center, radius, {
    innerRatio: 0.48,
    rotation: context.random.getJitter(10),
  });
  return resampleLine(closeLine(star), 4.4).map((point) =>
    drawThread(context, [interpolatePoint(center, point, 0.06), point], { color, width: 3 }),
  );
}

/** Covers the inside of a clockwise `contour` with short slanted threads, like whipped stem stitch. */
export function stitchContour(context: PaintContext, contour: Polyline, color: string): Markup {
  const holes = resampleLine(closeLine(contour), 6);
  return holes.map((hole, index) => {
    const angle = getAngle(getItem(holes, index - 1), getItem(holes, index + 1));
    const middle = offsetPolar(hole, angle + 90, 1.6);
    const ends = SIDES.map((side) => offsetPolar(middle, angle + 24, side * 4.6));
    return drawThread(context, ends, { color, width: 3.6 });
  });
}
