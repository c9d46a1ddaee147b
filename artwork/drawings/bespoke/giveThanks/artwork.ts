import {
  closeLine,
  createSpine,
  parsePoints,
  resampleLine,
  sampleSpline,
  SIDES,
} from '@/artwork/engine/bespoke/curves';
import {
  applyClip,
  BLACK,
  fillAndStroke,
  fillCanvas,
  WHITE,
  type Markup,
} from '@/artwork/engine/bespoke/markup';
import { createBlob, distortPoints, pickPoint } from '@/artwork/engine/bespoke/organicShapes';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import { getPlate, printPlate, type Ink } from '@/artwork/engine/bespoke/techniques/printing';
import {
  createArc,
  createRectangle,
  createTaperedStroke,
  mapRange,
  offsetPolar,
  type Point,
  type Polyline,
} from '@/artwork/engine/core/geometry';
import type { Random } from '@/artwork/engine/core/random';
import { fillPolygon, strokeLine } from '@/artwork/engine/core/svg';
import { drawLettering } from '@/artwork/engine/lettering';
import { carveLightLine, carveShape, carveUnderprint, type Cut, type InkName } from './carving';
import { carveLeaf, carveSunflower, carveWheat, type FallenLeaf } from './plants';
import { carvePumpkin } from './pumpkin';

const LINOCUT_TEXTURE = {
  grainFrequency: 0.36,
  grainStrength: 1.7,
  edgeRoughness: 2.2,
  contrast: 5,
};
const INKS: Record<InkName, Ink> = {
  ochre: { ...LINOCUT_TEXTURE, color: '#e8ad35', misregistration: [-3, 2], noiseSeed: 1 },
  rust: { ...LINOCUT_TEXTURE, color: '#dc6229', misregistration: [3, 3], noiseSeed: 8 },
  key: { ...LINOCUT_TEXTURE, color: '#20282a', misregistration: [0, 0], noiseSeed: 15 },
};

const BLOCK_BOX = { x: 52, y: 52, width: 896, height: 970 };
const SUN_CENTER: Point = [500, 650];
const WHEAT_STALKS = [
  { lean: 10, length: 390 },
  { lean: 22, length: 420 },
  { lean: 35, length: 370 },
];
const BACK_LEAVES: FallenLeaf[] = [
  { origin: [260, 740], angle: -65, length: 200, species: 'oak', fill: 'rust' },
  { origin: [740, 740], angle: 65, length: 200, species: 'oak', fill: 'rust' },
  { origin: [230, 800], angle: -100, length: 160, species: 'oak', fill: 'paper' },
  { origin: [770, 800], angle: 100, length: 160, species: 'oak', fill: 'paper' },
];
const FRONT_LEAVES: FallenLeaf[] = [
  { origin: [295, 905], angle: 98, length: 200, species: 'oak', fill: 'paper' },
  { origin: [230, 900], angle: 240, length: 165, species: 'beech', fill: 'rust' },
  { origin: [700, 940], angle: 266, length: 210, species: 'oak', fill: 'ochre' },
  { origin: [800, 930], angle: 110, length: 130, species: 'beech', fill: 'rust' },
];
const BERRY_CENTERS = parsePoints('480,975 455,988 430,976 505,925');

function carveSky(random: Random): Cut[] {
  const rays = mapRange(9, (ringIndex) => {
    const radius = 170 + ringIndex * 72;
    const width = Math.max(3.8, 19.5 - radius * 0.03);
    return mapRange(Math.round(radius * 0.2), (_, fraction) => {
      const angle = -105 + fraction * 210 + random.getJitter(0.5);
      const ray = createSpine({
        origin: offsetPolar(SUN_CENTER, angle, radius + random.getJitter(22)),
        angle: angle + random.getJitter(2),
        length: random.getNumber(62, 105),
        bend: random.getJitter(5),
      });
      return carveLightLine(random, ray, width * random.getNumber(0.6, 1.2));
    });
  });
  return [carveUnderprint(createArc(SUN_CENTER, 320), 'ochre'), ...rays.flat()];
}

function carveBanner(random: Random): Cut[] {
  const edges: Polyline = [
    ...sampleSpline('112,136 300,116 500,110 700,116 888,136'),
    [856, 212],
    ...sampleSpline('888,290 700,278 500,274 300,278 112,290'),
    [144, 212],
  ];
  const banner = distortPoints(random, resampleLine(closeLine(edges), 5), {
    amplitude: 2,
    cellSize: 28,
  });
  return [
    { key: fillAndStroke(banner, { fill: BLACK, width: 52 }) },
    { key: fillAndStroke(banner, { fill: WHITE, width: 26 }) },
    carveShape(random, banner, { fill: 'paper', borderWidth: 8.5 }),
    {
      key: drawLettering({
        text: 'Give Thanks',
        fontId: 'Fraunces_900Black_Italic',
        fontSize: 102,
        x: 498,
        y: 234,
        fill: BLACK,
      }),
    },
  ];
}

function carveGround(random: Random): Cut[] {
  const furrows = mapRange(110, () => {
    const furrow = createSpine({
      origin: pickPoint(random, { x: 40, y: 870, width: 860, height: 140 }),
      angle: 90 + random.getJitter(4),
      length: random.getNumber(30, 90),
      bend: random.getJitter(14),
    });
    return carveLightLine(random, furrow, random.getNumber(2, 4.5));
  });
  return [
    { key: fillPolygon(createRectangle({ x: 40, y: 800, width: 920, height: 240 }), BLACK) },
    ...furrows,
  ];
}

/** Draws the stray marks that the cleared margins of a block leave on the paper. */
function drawChatter(random: Random): Markup {
  return mapRange(26, () => {
    const mark = createSpine({
      origin: [random.pickItem([40, 960]) + random.getJitter(6), random.getNumber(60, 960)],
      angle: 180 + random.getJitter(5),
      length: random.getNumber(18, 60),
    });
    return fillPolygon(createTaperedStroke(mark, random.getNumber(1.5, 3.2)), '#222222');
  });
}

export function paintGiveThanks(context: PaintContext): Markup {
  const { random } = context;
  const block = distortPoints(random, resampleLine(closeLine(createRectangle(BLOCK_BOX)), 8), {
    amplitude: 2.5,
    cellSize: 46,
  });
  const wheat = SIDES.flatMap((side) =>
    WHEAT_STALKS.flatMap(({ lean, length }) =>
      carveWheat(random, {
        origin: [500 + side * 140, 800],
        angle: side * lean,
        length,
        bend: side * 16,
      }),
    ),
  );
  const cuts = [
    { key: fillPolygon(block, BLACK) },
    ...carveSky(random),
    ...wheat,
    ...carveBanner(random),
    ...carveGround(random),
    ...BACK_LEAVES.flatMap((leaf) => carveLeaf(random, leaf)),
    ...carvePumpkin(random, { center: [500, 688], radiusX: 275, radiusY: 202, fill: 'rust' }),
    ...FRONT_LEAVES.flatMap((leaf) => carveLeaf(random, leaf)),
    ...carveSunflower(random, { center: [235, 845], radius: 138 }),
    ...carvePumpkin(random, { center: [762, 885], radiusX: 122, radiusY: 92, fill: 'paper' }),
    ...BERRY_CENTERS.map((center) =>
      carveShape(random, createBlob(random, { center, radius: 11 }), {
        fill: 'rust',
        borderWidth: 4,
      }),
    ),
    { key: strokeLine(block, { color: BLACK, width: 34, isClosed: true }) },
  ];
  const getBlock = (inkName: InkName): Markup => applyClip(context, block, getPlate(cuts, inkName));
  return [
    fillCanvas('#f6ecd6'),
    printPlate(context, INKS.ochre, getBlock('ochre')),
    printPlate(context, INKS.rust, getBlock('rust')),
    printPlate(context, INKS.key, [getBlock('key'), drawChatter(random)]),
  ];
}
