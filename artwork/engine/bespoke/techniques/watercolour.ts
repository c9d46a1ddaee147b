import { getExtent, type Circle } from '@/artwork/engine/bespoke/curves';
import {
  applyFilter,
  combineImages,
  createGreyNoise,
  remapChannels,
  roughenSource,
} from '@/artwork/engine/bespoke/filters';
import { createFadeStops, fillCanvas, WHITE, type Markup } from '@/artwork/engine/bespoke/markup';
import { createBlob, distortPoints } from '@/artwork/engine/bespoke/organicShapes';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import { mixColors } from '@/artwork/engine/core/color';
import { clampUnit, mapRange, offsetPolar, type Polyline } from '@/artwork/engine/core/geometry';
import { fillLinear, fillPolygon, fillRadial } from '@/artwork/engine/core/svg';

/** A wash fades from `dark` to `light`. `drop` is dropped into it wet, and defaults to `dark`. */
export interface Pigments {
  dark: string;
  light: string;
  drop?: string;
}

/** The step after .4 makes the hard edge of a backrun. */
const BACKRUN_CURVE =
  '.1 .1 .1 .1 .1 .1 .12 .15 .18 .22 .27 .33 .4 .68 .56 .5 .47 .47 .5 .56 .62 .7 .76 .8 .85 .9 .9 .9 .9 .9 .9';

/** For `inputs` colour and noise, computes 1 - (1 - colour) * (1 + gain * (noise - 0.5)), which keeps white. */
function modulateDensity(
  result: string,
  { inputs, gain }: { inputs: readonly [string, string]; gain: number },
): string {
  return combineImages(result, {
    inputs,
    product: gain,
    first: 1 - gain / 2,
    second: -gain,
    offset: gain / 2,
  });
}

/** Gives translucent `washes` dark edges, backruns and granulation, and lays them on the paper. */
export function applyWatercolour(
  context: PaintContext,
  paperColor: string,
  washes: Markup,
): Markup {
  const primitives = [
    roughenSource(5, { frequency: 0.045, octaveCount: 3, seed: 3 }),
    '<feGaussianBlur stdDeviation=".55" result="paint"/>',
    '<feGaussianBlur stdDeviation="2.4" result="blurred"/>',
    combineImages('sharpened', { inputs: ['paint', 'blurred'], first: 2.15, second: -1.15 }),
    '<feBlend in="paint" in2="sharpened" mode="darken" result="edged"/>',
    createGreyNoise('flow', { frequency: 0.011, octaveCount: 5, seed: 4 }),
    remapChannels('backruns', { red: BACKRUN_CURVE, green: BACKRUN_CURVE, blue: BACKRUN_CURVE }),
    modulateDensity('pooled', { inputs: ['edged', 'backruns'], gain: 0.85 }),
    createGreyNoise('grain', { frequency: 0.33, octaveCount: 2, seed: 5 }),
    modulateDensity('granulated', { inputs: ['pooled', 'grain'], gain: 0.5 }),
  ];
  return [
    fillCanvas(paperColor),
    applyFilter(context, { primitives, blendMode: 'multiply' }, [fillCanvas(WHITE), washes]),
  ];
}

/** `angle` is the direction in which the wash fades. It is random by default. */
export function paintWash(
  { random, createId }: PaintContext,
  outline: Polyline,
  options: { pigments: Pigments; opacity: number; angle?: number },
): Markup {
  const { pigments, opacity, angle = random.getNumber(0, 360) } = options;
  const { dark, light, drop = dark } = pigments;
  const { center, radius } = getExtent(outline);
  return [
    fillLinear(outline, {
      id: createId(),
      from: offsetPolar(center, angle, -radius),
      to: offsetPolar(center, angle, radius),
      stops: [
        { color: dark, opacity: clampUnit(opacity * 1.2) },
        { color: mixColors(dark, light, 0.5), opacity: opacity * random.getNumber(0.65, 0.95) },
        { color: light, opacity: opacity * random.getNumber(0.5, 0.9) },
      ],
    }),
    fillRadial(outline, {
      id: createId(),
      center: random.pickItem(outline),
      radius: radius * random.getNumber(0.6, 1.1),
      stops: createFadeStops(drop, [opacity * 0.7, 0]),
    }),
  ];
}

/** Paints a loose patch of colour that fades out on one side. */
export function paintStain(
  { random, createId }: PaintContext,
  { center, radius, color, opacity }: Circle & { color: string; opacity: number },
): Markup {
  const blob = createBlob(random, { center, radius, irregularity: 0.3 });
  return fillRadial(distortPoints(random, blob, { amplitude: 7, cellSize: 11 }), {
    id: createId(),
    center: offsetPolar(center, random.getNumber(0, 360), radius * 0.4),
    radius: radius * 1.3,
    stops: createFadeStops(color, [opacity, opacity * 0.6, 0]),
  });
}

export function paintSplatter(
  { random }: PaintContext,
  { center, radius, colors, count }: Circle & { colors: string[]; count: number },
): Markup {
  return mapRange(count, () => {
    const droplet = createBlob(random, {
      center: offsetPolar(
        center,
        random.getNumber(0, 360),
        radius * Math.sqrt(random.getNumber(0, 1)),
      ),
      radius: 1.2 + random.getNumber(0, 1) ** 4 * 6,
      irregularity: 0.15,
    });
    return fillPolygon(droplet, random.pickItem(colors), random.getNumber(0.25, 0.6));
  });
}
