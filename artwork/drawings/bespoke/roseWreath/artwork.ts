import type { Axis } from '@/artwork/engine/bespoke/curves';
import type { Markup } from '@/artwork/engine/bespoke/markup';
import { distortPoints } from '@/artwork/engine/bespoke/organicShapes';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import {
  applyWatercolour,
  paintSplatter,
  paintStain,
} from '@/artwork/engine/bespoke/techniques/watercolour';
import { paintOpenFlower, paintRose } from '@/artwork/engine/bespoke/techniques/watercolourFlowers';
import {
  paintBerries,
  paintLeaf,
  paintSprig,
} from '@/artwork/engine/bespoke/techniques/watercolourFoliage';
import { createArc, mapRange, offsetPolar, type Point } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import { strokeLine } from '@/artwork/engine/core/svg';
import {
  ANEMONE,
  BERRIES,
  BLOSSOMS,
  BLUSH,
  EUCALYPTUS,
  FERN,
  OLIVE,
  PALE_OLIVE,
  PEACH,
  ROSE_LEAF,
  WINE,
} from './palette';

const CENTER: Point = [500, 540];
const RADIUS = 350;

const BOUQUET_SPRIGS = [
  { ringAngle: 190, angle: 115, length: 200, style: EUCALYPTUS },
  { ringAngle: 220, angle: 215, length: 165, style: EUCALYPTUS },
  { ringAngle: 248, angle: 325, length: 160, style: EUCALYPTUS },
  { ringAngle: 202, angle: 185, length: 100, style: OLIVE },
  { ringAngle: 232, angle: 250, length: 130, style: OLIVE },
  { ringAngle: 45, angle: 35, length: 165, style: EUCALYPTUS },
  { ringAngle: 30, angle: -35, length: 140, style: OLIVE },
  { ringAngle: 58, angle: 100, length: 115, style: OLIVE },
];
const FERN_RING_ANGLES = [5, 50, 105, 140, 170, 210, 255, 290, 330];
const ROSE_LEAF_RING_ANGLES = [26, 38, 54, 67, 174, 187, 202, 212, 230, 240, 254];

/** A positive `offset` moves the point outwards from the ring. */
function getRingPoint(ringAngle: number, offset = 0): Point {
  return offsetPolar(CENTER, ringAngle, RADIUS + offset);
}

function paintBase(context: PaintContext): Markup {
  const { random } = context;
  const stains = [35, 60, 190, 218, 245].map((ringAngle) =>
    paintStain(context, {
      center: getRingPoint(ringAngle, 30),
      radius: 115,
      color: random.pickItem(['#f2c1b4', '#bfd2c2']),
      opacity: 0.42,
    }),
  );
  const ring = createArc(CENTER, RADIUS, { count: 140 });
  const twigs = mapRange(4, () =>
    strokeLine(distortPoints(random, ring, { amplitude: 14, cellSize: 110 }), {
      color: '#8b7355',
      width: random.getNumber(1, 2.2),
      opacity: 0.55,
    }),
  );
  return [stains, twigs];
}

function paintGreenery(context: PaintContext): Markup {
  const { random } = context;
  const createAxis = (
    ringAngle: number,
    { turn, length }: { turn: number; length: number },
  ): Axis => ({ origin: getRingPoint(ringAngle), angle: ringAngle + turn, length, bend: 25 });
  const paleSprigs = mapRange(16, (index) =>
    paintSprig(
      context,
      createAxis(index * 22.5, { turn: random.getNumber(50, 80), length: 125 }),
      PALE_OLIVE,
    ),
  );
  const ringSprigs = mapRange(16, (index) => {
    const axis = createAxis(index * 22.5, { turn: random.getNumber(74, 94), length: 160 });
    return paintSprig(context, axis, getItem([OLIVE, EUCALYPTUS], index));
  });
  const bouquetSprigs = BOUQUET_SPRIGS.map(({ ringAngle, style, ...axis }) =>
    paintSprig(context, { ...axis, origin: getRingPoint(ringAngle, 15) }, style),
  );
  const ferns = FERN_RING_ANGLES.map((ringAngle) =>
    paintSprig(
      context,
      createAxis(ringAngle, { turn: random.getNumber(56, 68), length: 140 }),
      FERN,
    ),
  );
  const berries = FERN_RING_ANGLES.map((ringAngle, index) => {
    const axis = createAxis(ringAngle + 14, { turn: random.pickItem([-76, 50]), length: 100 });
    return paintBerries(context, axis, getItem(BERRIES, index));
  });
  const roseLeaves = ROSE_LEAF_RING_ANGLES.map((ringAngle) =>
    paintLeaf(context, {
      origin: getRingPoint(ringAngle, 26),
      angle: ringAngle + random.getJitter(50),
      length: random.getNumber(100, 128),
      width: 54,
      pigments: ROSE_LEAF,
      opacity: 0.85,
      isVeined: true,
    }),
  );
  return [paleSprigs, ringSprigs, bouquetSprigs, ferns, berries, roseLeaves];
}

function paintBouquets(context: PaintContext): Markup {
  const lowerLeft = [
    paintRose(context, { center: getRingPoint(260), radius: 52 }, PEACH),
    paintRose(context, { center: getRingPoint(170), radius: 56 }, WINE),
    paintRose(context, { center: getRingPoint(240, 14), radius: 82 }, WINE),
    paintOpenFlower(context, { center: getRingPoint(189, 8), radius: 90 }, ANEMONE),
    paintRose(context, { center: getRingPoint(216, 26), radius: 112 }, BLUSH),
    paintRose(context, { center: getRingPoint(201, 112), radius: 48 }, PEACH),
  ];
  const upperRight = [
    paintRose(context, { center: getRingPoint(24), radius: 58 }, BLUSH),
    paintOpenFlower(context, { center: getRingPoint(66, 8), radius: 70 }, ANEMONE),
    paintRose(context, { center: getRingPoint(44, 18), radius: 98 }, PEACH),
  ];
  return [lowerLeft, upperRight];
}

function paintBlossoms(context: PaintContext): Markup {
  const centers = [
    getRingPoint(232, -52),
    getRingPoint(199, -62),
    getRingPoint(230, 104),
    getRingPoint(273, 14),
    getRingPoint(158, 6),
    getRingPoint(57, -48),
    getRingPoint(12, -6),
    getRingPoint(79),
    getRingPoint(322),
    getRingPoint(328, 22),
    getRingPoint(114, 6),
    getRingPoint(120, -12),
  ];
  return centers.map((center, index) =>
    paintOpenFlower(
      context,
      { center, radius: context.random.getNumber(21, 29) },
      { ...ANEMONE, pigments: getItem(BLOSSOMS, index), stamenColor: '#c2922e', petalCount: 5 },
    ),
  );
}

export function paintRoseWreath(context: PaintContext): Markup {
  return applyWatercolour(context, '#fdfaf3', [
    paintBase(context),
    paintGreenery(context),
    paintBouquets(context),
    paintBlossoms(context),
    paintSplatter(context, {
      center: [200, 880],
      radius: 160,
      colors: ['#e39a9a', '#c9a85a'],
      count: 30,
    }),
    paintSplatter(context, {
      center: [810, 220],
      radius: 160,
      colors: ['#f2ac7f', '#8fb0a0'],
      count: 26,
    }),
  ]);
}
