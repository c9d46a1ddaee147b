import {
  createSeedSpiral,
  createSpine,
  resampleLine,
  sampleClosedSpline,
  sampleSpline,
  SIDES,
  type Axis,
  type Circle,
} from '@/artwork/engine/bespoke/curves';
import type { Markup } from '@/artwork/engine/bespoke/markup';
import { createLeaf, createPetal } from '@/artwork/engine/bespoke/organicShapes';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import { brushDot, brushLine, brushShape } from '@/artwork/engine/bespoke/techniques/gouache';
import { shadeColor } from '@/artwork/engine/core/color';
import { mapRange, offsetPolar, sliceLine, transformPoints } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import { strokeLine } from '@/artwork/engine/core/svg';
import { CREAM, OCHRE, PINK, RED } from './palette';

/** The right petal of a tulip of length 1 that points up, and the line of dots on it. */
const TULIP_PETAL = sampleClosedSpline(
  '-.03,0 .28,-.06 .44,-.34 .4,-.7 .54,-.96 .54,-.96 .2,-.82 0,-.45',
);
const TULIP_DOTS = resampleLine(sampleSpline('.14,-.14 .25,-.36 .25,-.62 .38,-.84'), 0.11);

function getMarkingColor(petalColor: string): string {
  if (petalColor === CREAM) return PINK;
  return petalColor === PINK ? RED : CREAM;
}

function paintRosettePetal(context: PaintContext, axis: Axis, color: string): Markup {
  const { origin, angle, length } = axis;
  const petal = createPetal(context.random, { ...axis, width: length * 0.72, ruffle: 0.025 });
  const markings = [-1, 0, 1].map((side) => {
    const marking = createSpine({
      origin: offsetPolar(origin, angle + side * 8.5, length * 0.72),
      angle: angle + side * 12,
      length: length * 0.19,
    });
    return brushLine(context, marking, { color: getMarkingColor(color), width: 3.4 });
  });
  const shadedEdge = brushLine(context, sliceLine(petal, 0.13, 0.47), {
    color: shadeColor(color, -0.45),
    width: 3,
  });
  return [brushShape(context, petal, { color }), shadedEdge, markings];
}

/** `ringColors` runs from the outer ring of petals to the inner one. */
export function paintRosette(
  context: PaintContext,
  { center, radius }: Circle,
  ringColors: string[],
): Markup {
  const rings = ringColors.map((color, ringIndex) => {
    const length = radius * (1 - ringIndex * 0.25);
    const petalCount = 9 - ringIndex;
    const phase = context.random.getNumber(0, 90);
    return mapRange(petalCount, (index) =>
      paintRosettePetal(
        context,
        { origin: center, angle: phase + (index * 360) / petalCount, length },
        color,
      ),
    );
  });
  const stamens = mapRange(12, (index) =>
    brushDot(
      context,
      { center: offsetPolar(center, index * 30, radius * 0.155), radius: radius * 0.024 },
      CREAM,
    ),
  );
  return [
    rings,
    brushDot(context, { center, radius: radius * 0.22 }, '#3a2434'),
    stamens,
    brushDot(context, { center, radius: radius * 0.085 }, OCHRE),
  ];
}

export function paintDaisy(
  context: PaintContext,
  { center, radius, color, petalCount = 13 }: Circle & { color: string; petalCount?: number },
): Markup {
  const { random } = context;
  const phase = random.getNumber(0, 90);
  const petals = mapRange(petalCount, (index) => {
    const { outline } = createLeaf(random, {
      origin: center,
      angle: phase + (index * 360) / petalCount + random.getJitter(4),
      length: radius * random.getNumber(0.92, 1.06),
      width: (radius * 3.7) / petalCount,
      skew: 1.7,
      sharpness: 0.65,
    });
    return brushShape(context, outline, { color });
  });
  const disc = brushDot(
    context,
    { center, radius: radius * 0.26 },
    color === OCHRE ? '#9c3d2a' : OCHRE,
  );
  const seeds = createSeedSpiral({ center, radius: radius * 0.18 }, radius > 30 ? 9 : 0);
  return [
    petals,
    disc,
    seeds.map((seed) => brushDot(context, { center: seed, radius: 1.7 }, '#5c2a22')),
  ];
}

export function paintTulip(
  context: PaintContext,
  { origin, angle, length }: Axis,
  { outerColor, innerColor }: { outerColor: string; innerColor: string },
): Markup {
  const stamens = [-10, -5, 0, 5, 10].map((spread) => {
    const stamen = createSpine({
      origin,
      angle: angle + spread,
      length: length * 1.2,
      bend: spread * 1.5,
    });
    return [
      strokeLine(stamen, { color: OCHRE, width: 2.2 }),
      brushDot(context, { center: getItem(stamen, -1), radius: 4.6 }, CREAM),
    ];
  });
  const innerPetal = createLeaf(context.random, {
    origin,
    angle,
    length: length * 1.05,
    width: length * 0.62,
    skew: 1.15,
  });
  const outerPetals = SIDES.map((side) => {
    const transform = { offset: origin, rotation: angle, scale: length, isFlipped: side < 0 };
    const dots = transformPoints(TULIP_DOTS, transform).map((center, index) =>
      brushDot(
        context,
        { center, radius: length * (0.036 - index * 0.003) },
        getMarkingColor(outerColor),
      ),
    );
    return [
      brushShape(context, transformPoints(TULIP_PETAL, transform), {
        color: shadeColor(outerColor, side * 0.08),
      }),
      dots,
    ];
  });
  return [stamens, brushShape(context, innerPetal.outline, { color: innerColor }), outerPetals];
}
