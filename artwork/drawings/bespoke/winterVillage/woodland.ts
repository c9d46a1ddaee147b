import {
  createRibbon,
  joinEdges,
  sampleClosedSpline,
  sampleSpline,
} from '@/artwork/engine/bespoke/curves';
import { applyTransform, type Markup } from '@/artwork/engine/bespoke/markup';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import {
  createRectangle,
  mapRange,
  type Point,
  type Polyline,
  type Transform,
} from '@/artwork/engine/core/geometry';
import { fillPolygon } from '@/artwork/engine/core/svg';

interface Pine {
  base: Point;
  height: number;
  color: string;
  /** Shades the right half, as if the paper were creased along the trunk. */
  isFolded?: boolean;
}

/** Faces right, with its hooves at y = 0. */
const DEER_BODY = sampleClosedSpline(
  `-58,-104 -30,-110 10,-106 34,-116 46,-146 50,-162 36,-172 30,-184 46,-179 56,-171 68,-172
   80,-163 95,-157 93,-149 72,-145 66,-120 58,-88 46,-68 43,-36 44,6 37,6 35,-34 31,-62 25,-36
   20,6 14,6 17,-36 16,-62 -10,-62 -32,-69 -36,-52 -42,-36 -34,6 -41,6 -51,-36 -49,-56 -64,-36
   -64,6 -71,6 -73,-38 -66,-62 -69,-90 -80,-104 -76,-114`,
);
const ANTLER_BRANCHES = [
  '60,-168 52,-195 32,-216 26,-244',
  '52,-195 60,-212 58,-228',
  '38,-210 20,-214 8,-226',
  '31,-220 42,-234 42,-246',
  '64,-168 74,-194 88,-212 88,-240',
  '73,-192 90,-194 100,-204',
  '86,-209 76,-222 75,-234',
].map(
  (controls) => createRibbon(sampleSpline(controls), (fraction) => 4.2 - fraction * 2.8).outline,
);

export function cutPine(
  { random }: PaintContext,
  { base, height, color, isFolded = true }: Pine,
): Markup {
  const tierCount = height > 150 ? 8 : 5;
  const createHalf = (side: number): Polyline => {
    const tiers = mapRange(tierCount, (index): Polyline => {
      const depth = (index + 1) / tierCount;
      const x = side * height * (0.03 + 0.25 * depth) * random.getNumber(0.9, 1.1);
      const y = height * (0.88 * depth - 1);
      return [
        [x * 0.66, y - height * 0.035],
        [x, y],
        [x * 0.45, y - height * 0.008],
      ];
    });
    return [[0, -height], ...tiers.flat(), [0, -height * 0.125]];
  };
  const rightHalf = createHalf(1);
  const trunk = createRectangle({
    x: -height * 0.025,
    y: -height * 0.15,
    width: height * 0.05,
    height: height * 0.15 + 30,
  });
  return applyTransform({ offset: base }, [
    fillPolygon(trunk, color),
    fillPolygon(joinEdges(rightHalf, createHalf(-1)), color),
    isFolded ? fillPolygon(rightHalf, '#0a2238', 0.24) : [],
  ]);
}

export function cutStag(transform: Transform): Markup {
  return applyTransform(
    transform,
    [DEER_BODY, ...ANTLER_BRANCHES].map((outline) => fillPolygon(outline, '#9a5a34')),
  );
}

export function cutFawn(transform: Transform): Markup {
  return applyTransform(transform, fillPolygon(DEER_BODY, '#b97a48'));
}
