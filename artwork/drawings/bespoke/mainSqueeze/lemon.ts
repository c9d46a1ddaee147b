import { sampleClosedSpline, type Circle } from '@/artwork/engine/bespoke/curves';
import {
  applyClip,
  createStops,
  fillCircle,
  WHITE,
  type Markup,
} from '@/artwork/engine/bespoke/markup';
import { createBlob, distortPoints } from '@/artwork/engine/bespoke/organicShapes';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import { paintStain, paintWash } from '@/artwork/engine/bespoke/techniques/watercolour';
import {
  createArc,
  createTaperedStroke,
  mapRange,
  offsetPolar,
  transformPoints,
} from '@/artwork/engine/core/geometry';
import { fillPolygon, fillRadial } from '@/artwork/engine/core/svg';

export interface Lemon extends Circle {
  /** The direction from the centre to the stalk. */
  stalkAngle: number;
}

/** A lemon of radius 1 whose stalk points up. */
const UNIT_LEMON = sampleClosedSpline(
  `0,-1.14 .24,-1.02 .68,-.68 .86,0 .68,.62 .28,1 .13,1.16 0,1.26
   -.14,1.15 -.3,.98 -.7,.6 -.86,0 -.68,-.68 -.24,-1.02`,
);

/** Crescents on the side away from the light. `distance` and `width` are fractions of the radius. */
const SHADOWS = [
  { distance: 0.68, width: 0.85, pigments: { dark: '#f2b41c', light: '#f6c92e' } },
  { distance: 0.8, width: 0.36, pigments: { dark: '#d98c1c', light: '#c2a62c' } },
];

function paintShadows(context: PaintContext, { center, radius }: Circle): Markup {
  const { random } = context;
  return SHADOWS.map(({ distance, width, pigments }) => {
    const arc = createArc(center, radius * distance, {
      startAngle: 30 + random.getJitter(20),
      endAngle: 240 + random.getJitter(20),
      count: 70,
    });
    const crescent = distortPoints(random, createTaperedStroke(arc, radius * width), {
      amplitude: 9,
      cellSize: 28,
    });
    const raggedCrescent = distortPoints(random, crescent, { amplitude: 3, cellSize: 6 });
    return paintWash(context, raggedCrescent, { pigments, opacity: 0.44 });
  });
}

export function paintLemon(context: PaintContext, lemon: Lemon): Markup {
  const { random, createId } = context;
  const { center, radius, stalkAngle } = lemon;
  const shape = transformPoints(UNIT_LEMON, {
    offset: center,
    rotation: stalkAngle,
    scale: radius,
  });
  const outline = distortPoints(random, shape, { amplitude: radius * 0.035, cellSize: 46 });
  const highlight = offsetPolar(center, -50, radius * 0.38);
  const glints = mapRange(16, () => {
    const glint = createBlob(random, {
      center: [
        highlight[0] + random.getJitter(radius * 0.14),
        highlight[1] + random.getJitter(radius * 0.32),
      ],
      radius: random.getNumber(2, 10),
      irregularity: 0.4,
    });
    return fillPolygon(glint, WHITE, 0.7);
  });
  const pores = mapRange(90, () => {
    const pore = {
      center: offsetPolar(center, random.getNumber(10, 260), radius * random.getNumber(0.15, 1)),
      radius: random.getNumber(0.9, 2.1),
    };
    return fillCircle(pore, '#c4841a', random.getNumber(0.15, 0.45));
  });
  const unripePatch = paintStain(context, {
    center: offsetPolar(center, stalkAngle, radius),
    radius: radius * 0.6,
    color: '#93b03c',
    opacity: 0.6,
  });
  return [
    fillRadial(outline, {
      id: createId(),
      center: highlight,
      radius: radius * 1.55,
      stops: createStops(['#fff8cc', '#fce56a', '#f8d136', '#f0b92a']),
    }),
    applyClip(context, outline, [paintShadows(context, lemon), unripePatch, glints, pores]),
  ];
}
