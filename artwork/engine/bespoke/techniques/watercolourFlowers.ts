import { createSpine, type Axis, type Circle } from '@/artwork/engine/bespoke/curves';
import { createFadeStops, fillCircle, WHITE, type Markup } from '@/artwork/engine/bespoke/markup';
import { createBlob, createPetal } from '@/artwork/engine/bespoke/organicShapes';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import { mixColors } from '@/artwork/engine/core/color';
import {
  clampUnit,
  createArc,
  createTaperedStroke,
  getPointAt,
  mapRange,
  offsetPolar,
  sliceLine,
  type Point,
} from '@/artwork/engine/core/geometry';
import { fillPolygon, fillRadial, strokeLine } from '@/artwork/engine/core/svg';
import { paintWash, type Pigments } from './watercolour';

export interface RoseColors {
  dark: string;
  middle: string;
  light: string;
}

export interface OpenFlowerStyle {
  pigments: Pigments;
  stamenColor: string;
  petalCount: number;
  /** A fraction of the flower's radius. */
  petalWidth: number;
}

const LARGE_ROSE_RINGS = [
  { scale: 1.06, petalCount: 6 },
  { scale: 0.84, petalCount: 5 },
  { scale: 0.64, petalCount: 5 },
  { scale: 0.47, petalCount: 4 },
  { scale: 0.33, petalCount: 3 },
  { scale: 0.21, petalCount: 3 },
];
const SMALL_ROSE_RINGS = [
  { scale: 1.06, petalCount: 6 },
  { scale: 0.78, petalCount: 5 },
  { scale: 0.52, petalCount: 4 },
  { scale: 0.3, petalCount: 3 },
];

/** The petal is dark at its base and pale at its rim. `depth` runs from 0 (outer) to 1 (inner). */
function paintRosePetal(
  { random, createId }: PaintContext,
  { colors, depth, ...shape }: Axis & { width: number; colors: RoseColors; depth: number },
): Markup {
  const petal = createPetal(random, { ...shape, ruffle: 0.045 });
  const baseColor = mixColors(
    colors.middle,
    colors.dark,
    clampUnit(depth + random.getJitter(0.15)),
  );
  const rim = sliceLine(petal, random.getNumber(0.16, 0.35), random.getNumber(0.5, 0.8));
  return [
    fillPolygon(petal, WHITE, 0.9),
    fillRadial(petal, {
      id: createId(),
      center: shape.origin,
      radius: shape.length * 1.02,
      stops: [
        { color: colors.dark },
        ...createFadeStops(baseColor, [1, 0.95, 0.85]),
        { color: colors.middle, opacity: random.getNumber(0.45, 0.8) },
        { color: colors.light, opacity: random.getNumber(0.35, 0.85) },
      ],
    }),
    fillRadial(petal, {
      id: createId(),
      center: getPointAt(petal, random.getNumber(0.2, 0.8)),
      radius: shape.length * 0.55,
      stops: random.pickItem([
        createFadeStops(WHITE, [0.6, 0]),
        createFadeStops('#f7c26e', [0.3, 0]),
        createFadeStops(colors.middle, [0.6, 0]),
      ]),
    }),
    fillPolygon(createTaperedStroke(rim, random.getNumber(1.4, 3.4)), WHITE, 0.85),
  ];
}

/** Paints overlapping rings of petals. The inner rings shift upwards, which tilts the flower. */
export function paintRose(
  context: PaintContext,
  { center, radius }: Circle,
  colors: RoseColors,
): Markup {
  const { random } = context;
  const tilt = random.getJitter(70);
  const getRingCenter = (scale: number): Point =>
    offsetPolar(center, tilt, radius * (1 - scale) * 0.2);
  const rings = radius > 70 ? LARGE_ROSE_RINGS : SMALL_ROSE_RINGS;
  const petals = rings.map(({ scale, petalCount }) => {
    const phase = random.getNumber(0, 360);
    return mapRange(petalCount, (index) => {
      const length = radius * scale * random.getNumber(0.88, 1.1);
      return paintRosePetal(context, {
        origin: getRingCenter(scale),
        angle: phase + (index * 360) / petalCount + random.getJitter(10),
        length,
        width: (length * 5.6) / petalCount,
        colors,
        depth: 1.1 - scale,
      });
    });
  });
  const budHighlights = mapRange(4, (index) => {
    const angles = { startAngle: index * 140, endAngle: index * 140 + 200 };
    const arc = createArc(getRingCenter(0.2), radius * (0.03 + index * 0.026), angles);
    return fillPolygon(createTaperedStroke(arc, 2.6), colors.light, 0.85);
  });
  return [petals, budHighlights];
}

function paintStamens(context: PaintContext, { center, radius }: Circle, color: string): Markup {
  const { random } = context;
  const disc = createBlob(random, { center, radius: radius * 0.17 });
  return [
    paintWash(context, disc, { pigments: { dark: color, light: color }, opacity: 0.95 }),
    mapRange(Math.round(radius * 0.55), () => {
      const tip = offsetPolar(
        center,
        random.getNumber(0, 360),
        radius * random.getNumber(0.25, 0.38),
      );
      return [
        strokeLine([center, tip], { color, width: 0.8, opacity: 0.5 }),
        fillCircle({ center: tip, radius: random.getNumber(1.3, 2.5) }, color, 0.85),
      ];
    }),
  ];
}

/** Paints a flower with one ring of petals, such as an anemone or a fruit blossom. */
export function paintOpenFlower(
  context: PaintContext,
  flower: Circle,
  style: OpenFlowerStyle,
): Markup {
  const { random, createId } = context;
  const { center, radius } = flower;
  const { dark, light } = style.pigments;
  const phase = random.getNumber(0, 360);
  const petals = mapRange(style.petalCount, (index) =>
    createPetal(random, {
      origin: center,
      angle: phase + (index * 360) / style.petalCount + random.getJitter(9),
      length: radius * random.getNumber(0.85, 1.08),
      width: radius * style.petalWidth,
      ruffle: 0.05,
    }),
  );
  const reservedPaper = petals.map((petal) => fillPolygon(petal, WHITE));
  const washes = petals.map((petal) => [
    fillPolygon(petal, WHITE, 0.4),
    fillRadial(petal, {
      ...flower,
      id: createId(),
      stops: [
        { color: dark, opacity: 0.85 },
        { color: mixColors(dark, light, 0.7), opacity: random.getNumber(0.3, 0.6) },
        { color: light, opacity: random.getNumber(0.3, 0.65) },
      ],
    }),
    strokeLine(petal.slice(6, 44), { color: dark, width: 0.9, opacity: 0.35 }),
  ]);
  const veins = mapRange(22, () => {
    const vein = createSpine({
      origin: center,
      angle: random.getNumber(0, 360),
      length: radius * random.getNumber(0.5, 0.85),
      bend: random.getJitter(20),
    });
    return fillPolygon(createTaperedStroke(vein, 2), dark, 0.18);
  });
  return [reservedPaper, washes, veins, paintStamens(context, flower, style.stamenColor)];
}
