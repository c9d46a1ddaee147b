import {
  createRibbon,
  createSeedSpiral,
  createSpine,
  getStemNodes,
  joinEdges,
  parsePoints,
  sampleClosedSpline,
  sampleSpline,
  type Axis,
  type Circle,
} from '@/artwork/engine/bespoke/curves';
import { BLACK, fillCircle } from '@/artwork/engine/bespoke/markup';
import { createLeaf } from '@/artwork/engine/bespoke/organicShapes';
import {
  createArc,
  getAngle,
  getAngleAt,
  mapRange,
  offsetPolar,
  sliceLine,
  transformPoints,
  type Polyline,
} from '@/artwork/engine/core/geometry';
import type { Random } from '@/artwork/engine/core/random';
import { strokeLine } from '@/artwork/engine/core/svg';
import {
  carveDarkLine,
  carveLightLine,
  carveShape,
  carveUnderprint,
  type Cut,
  type Fill,
} from './carving';

/** The right edge of a leaf of length 1 that points up from the origin. */
const LEAF_EDGES = {
  oak: parsePoints(
    `.05,-.13 .17,-.22 .19,-.3 .09,-.31 .26,-.42 .28,-.53 .11,-.52
     .25,-.67 .24,-.77 .09,-.73 .14,-.86 .11,-.92 .05,-.9`,
  ),
  beech: parsePoints('.13,-.15 .21,-.45 .1,-.8'),
};
const MIDRIB = sampleSpline('0,0 0,-.94');
const RIGHT_VEINS = ['0,-.12 .16,-.28', '0,-.25 .25,-.5', '0,-.52 .22,-.74', '0,-.78 .1,-.88'].map(
  parsePoints,
);

export interface FallenLeaf extends Axis {
  species: keyof typeof LEAF_EDGES;
  fill: Fill;
}

function flipLine(line: Polyline): Polyline {
  return transformPoints(line, { isFlipped: true });
}

export function carveLeaf(
  random: Random,
  { origin, angle, length, species, fill }: FallenLeaf,
): Cut[] {
  const curvature = random.getJitter(0.2);
  const mapToCanvas = (points: Polyline): Polyline =>
    transformPoints(
      points.map(([x, y]) => [x + curvature * y * y, y]),
      { offset: origin, rotation: angle, scale: length },
    );
  const edge = LEAF_EDGES[species];
  const outline = sampleClosedSpline(joinEdges([[0, 0], ...edge, [0, -1]], flipLine(edge)));
  const veins = [...RIGHT_VEINS, ...RIGHT_VEINS.map(flipLine)];
  return [
    carveShape(random, mapToCanvas(outline), { fill, borderWidth: 6 }),
    carveDarkLine(random, mapToCanvas(MIDRIB), 6.5),
    ...veins.map((vein) => carveDarkLine(random, mapToCanvas(vein), 4.5)),
  ];
}

export function carveWheat(random: Random, axis: Axis): Cut[] {
  const stalk = createSpine(axis);
  const nodes = getStemNodes(stalk, { count: 15, start: 0.64, spread: 32 }).toReversed();
  const grains = nodes.flatMap(({ origin, angle }) => {
    const awn = createSpine({
      origin: offsetPolar(origin, angle, 34),
      angle: (angle + getAngleAt(stalk, 1)) / 2,
      length: 46,
    });
    const grain = createLeaf(random, { origin, angle, length: 42, width: 17 });
    return [
      carveLightLine(random, awn, 2.6),
      carveShape(random, grain.outline, { fill: 'ochre', borderWidth: 3 }),
    ];
  });
  const darkHalo = { key: strokeLine(sliceLine(stalk, 0.62, 1), { color: BLACK, width: 66 }) };
  return [
    darkHalo,
    carveShape(random, createRibbon(stalk, () => 2.8).outline, { fill: 'ochre', borderWidth: 6 }),
    ...grains,
  ];
}

export function carveSunflower(random: Random, { center, radius }: Circle): Cut[] {
  const rings = [
    { phase: 0, length: radius * 0.74 },
    { phase: 12, length: radius * 0.67 },
  ];
  const petals = rings.flatMap(({ phase, length }) =>
    mapRange(15, (index) => {
      const angle = phase + index * 24;
      return createLeaf(random, {
        origin: offsetPolar(center, angle, radius * 0.3),
        angle,
        length,
        width: radius * 0.25,
        bend: random.getJitter(22),
      });
    }),
  );
  const seeds = createSeedSpiral({ center, radius: radius * 0.33 }, 70).map((origin, index) => {
    const seed = createSpine({ origin, angle: getAngle(center, origin) + 50, length: 8 });
    return carveLightLine(random, seed, 3 + index * 0.036);
  });
  return [
    ...petals.flatMap(({ outline, spine }) => [
      carveShape(random, outline, { fill: 'ochre', borderWidth: 4 }),
      carveDarkLine(random, sliceLine(spine, 0, 0.7), 3.4),
    ]),
    { key: fillCircle({ center, radius: radius * 0.42 }, BLACK) },
    carveUnderprint(createArc(center, radius * 0.38), 'paper'),
    ...seeds,
  ];
}
