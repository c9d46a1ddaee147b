import {
  createSeedSpiral,
  createSpine,
  getStemNodes,
  type Axis,
  type Circle,
} from '@/artwork/engine/bespoke/curves';
import {
  BLACK,
  createStops,
  fillAndStroke,
  fillCircle,
  type Markup,
} from '@/artwork/engine/bespoke/markup';
import {
  createBlob,
  createLeaf,
  createPetal,
  type Leaf,
} from '@/artwork/engine/bespoke/organicShapes';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import {
  createTaperedStroke,
  getPointAt,
  mapRange,
  offsetPolar,
} from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import { fillPolygon, fillRadial, strokeLine } from '@/artwork/engine/core/svg';

export interface Sprig extends Axis {
  leafCount: number;
  leafLength: number;
  leafWidth: number;
  /** The angle between a leaf and the stem. */
  spread: number;
}

const PEONY_RINGS = [
  { scale: 1, petalCount: 8 },
  { scale: 0.76, petalCount: 7 },
  { scale: 0.52, petalCount: 6 },
];

export function embossLeaf({ random }: PaintContext, leaf: Leaf): Markup {
  const { outline, spine, left, right } = createLeaf(random, {
    ...leaf,
    bend: random.getJitter(30),
  });
  const midrib = fillPolygon(createTaperedStroke(spine, 4), '#585858');
  const sideVeins = mapRange(leaf.width > 45 ? 16 : 0, (index, fraction) => {
    const edge = getItem([right, left], index);
    const vein = [
      getPointAt(spine, 0.06 + fraction * 0.72),
      getPointAt(edge, 0.22 + fraction * 0.68),
    ];
    return strokeLine(vein, { color: '#747474', width: 2.2 });
  });
  return [
    fillAndStroke(outline, { fill: '#a8a8a8', stroke: '#484848', width: 1.5 }),
    leaf.length > 48 ? midrib : [],
    sideVeins,
  ];
}

export function embossSprig(context: PaintContext, sprig: Sprig): Markup {
  const stem = createSpine(sprig);
  const nodes = getStemNodes(stem, { count: sprig.leafCount, start: 0.2, spread: sprig.spread });
  const leaves = nodes.map(({ origin, angle, fraction }) =>
    embossLeaf(context, {
      origin,
      angle,
      length: sprig.leafLength * (1 - fraction ** 2 * 0.62),
      width: sprig.leafWidth * (1 - fraction * 0.45),
    }),
  );
  return [strokeLine(stem, { color: '#a0a0a0', width: 5 }), leaves];
}

export function embossBerries({ random, createId }: PaintContext, axis: Axis): Markup {
  const stem = createSpine(axis);
  const stemStyle = { color: '#999999', width: 3.5 };
  const dome = createStops(['#eeeeee', '#d0d0d0', '#888888']);
  const berries = getStemNodes(stem, { count: 11, start: 0.5, spread: 48 }).map(
    ({ origin, angle, fraction }) => {
      const berry = { center: offsetPolar(origin, angle, 34 - fraction * 10), radius: 10.5 };
      return [
        strokeLine([origin, berry.center], stemStyle),
        fillRadial(createBlob(random, berry), { ...berry, id: createId(), stops: dome }),
      ];
    },
  );
  return [strokeLine(stem, stemStyle), berries];
}

function embossPetal({ random, createId }: PaintContext, axis: Axis): Markup {
  const { origin, angle, length } = axis;
  const petal = createPetal(random, { ...axis, width: length * 0.78, ruffle: 0.045 });
  const slope = createStops(['#444444', '#505050', '#909090', '#f0f0f0']);
  const creases = [-15, -7.5, 0, 7.5, 15].map((spread) => {
    const crease = createSpine({
      origin: offsetPolar(origin, angle + spread, length * 0.42),
      angle: angle + spread,
      length: length * random.getNumber(0.35, 0.48),
      bend: spread * 0.7,
    });
    return fillPolygon(createTaperedStroke(crease, 3), BLACK, 0.2);
  });
  return [
    fillRadial(petal, { id: createId(), center: origin, radius: length, stops: slope }),
    strokeLine(petal, { color: '#505050', width: 2 }),
    creases,
  ];
}

export function embossPeony(context: PaintContext, { center, radius }: Circle): Markup {
  const petals = PEONY_RINGS.map(({ scale, petalCount }) => {
    const phase = context.random.getNumber(0, 90);
    return mapRange(petalCount, (index) =>
      embossPetal(context, {
        origin: center,
        angle: phase + (index * 360) / petalCount,
        length: radius * scale,
      }),
    );
  });
  const stamens = createSeedSpiral({ center, radius: radius * 0.21 }, 55).map((stamen) =>
    fillCircle({ center: stamen, radius: radius * 0.021 }, '#f0f0f0'),
  );
  return [petals, fillCircle({ center, radius: radius * 0.22 }, '#606060'), stamens];
}
