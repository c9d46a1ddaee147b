import { createSpine, parsePoints, type Axis } from '@/artwork/engine/bespoke/curves';
import {
  applyTransform,
  BLEED_BOX,
  fillCanvas,
  mirrorMarkup,
  type Markup,
} from '@/artwork/engine/bespoke/markup';
import { pickPoint } from '@/artwork/engine/bespoke/organicShapes';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import { applyGouache, brushDot } from '@/artwork/engine/bespoke/techniques/gouache';
import { insetBox, mapRange, offsetPolar } from '@/artwork/engine/core/geometry';
import { strokeLine } from '@/artwork/engine/core/svg';
import { paintBird } from './bird';
import { paintDaisy, paintRosette, paintTulip } from './flowers';
import { paintFolkLeaf, paintVine, type Vine } from './foliage';
import { BLUE, CREAM, FERN, MOSS, NAVY, OCHRE, PINE, PINK, RED, SAGE } from './palette';

const VINES: Vine[] = [
  { stem: '30,560 50,470 40,400', color: PINE, nodeCount: 7, reach: 40 },
  { stem: '80,600 130,590 165,555', color: PINE, nodeCount: 5, reach: 38 },
  { stem: '110,860 120,810 155,775', color: PINE, nodeCount: 5, reach: 38 },
  { stem: '400,1180 412,1110 428,1050', color: PINE, nodeCount: 7, reach: 42 },
  { stem: '130,1280 50,1240 30,1140', color: PINE, nodeCount: 7, reach: 42 },
  { stem: '220,90 300,45 400,38', color: PINE, nodeCount: 9, reach: 40 },
  { stem: '320,1160 295,1100 300,1040', color: PINE, nodeCount: 7, reach: 38 },
  { stem: '500,430 420,395 330,387 250,405', color: FERN, nodeCount: 7, reach: 46 },
  { stem: '490,250 430,170 400,100', color: MOSS, nodeCount: 7, reach: 48 },
  { stem: '170,150 270,90 340,80', color: FERN, nodeCount: 8, reach: 26, berryColor: RED },
  { stem: '150,170 80,270 75,380', color: SAGE, nodeCount: 8, reach: 56 },
  { stem: '110,700 95,590 115,520', color: MOSS, nodeCount: 4, reach: 62 },
  { stem: '140,485 215,474 295,455', color: FERN, nodeCount: 7, reach: 24, berryColor: CREAM },
  { stem: '100,720 55,810 52,900', color: FERN, nodeCount: 9, reach: 26, berryColor: OCHRE },
  { stem: '200,1160 145,1050 138,940', color: PINE, nodeCount: 5, reach: 68 },
  { stem: '490,1210 410,1120 355,1070', color: FERN, nodeCount: 4, reach: 60 },
  { stem: '500,1358 390,1345 280,1348', color: SAGE, nodeCount: 9, reach: 48 },
  { stem: '200,1180 85,1120 60,1040', color: FERN, nodeCount: 7, reach: 50 },
  { stem: '220,1220 210,1290 215,1345', color: MOSS, nodeCount: 7, reach: 26, berryColor: RED },
  { stem: '235,1140 235,1070 218,1020', color: MOSS, nodeCount: 7, reach: 24, berryColor: PINK },
];
const LARGE_LEAVES: (Axis & { color: string })[] = [
  { origin: [130, 120], angle: -45, length: 125, color: FERN },
  { origin: [190, 170], angle: 105, length: 150, color: MOSS },
  { origin: [160, 190], angle: 175, length: 120, color: PINE },
  { origin: [190, 1210], angle: 262, length: 150, color: MOSS },
  { origin: [260, 1220], angle: 128, length: 140, color: FERN },
  { origin: [270, 1175], angle: 76, length: 125, color: PINE },
  { origin: [480, 1255], angle: 245, length: 150, color: MOSS },
  { origin: [480, 1150], angle: -20, length: 130, color: FERN },
  { origin: [105, 700], angle: 145, length: 110, color: SAGE },
  { origin: [105, 660], angle: 38, length: 105, color: FERN },
  { origin: [500, 395], angle: -38, length: 85, color: MOSS },
];
const FORGET_ME_NOT_CENTERS = parsePoints('210,420 318,160 355,1240 50,568 72,968 385,452 58,1185');
const DOT_CLUSTER_CENTERS = parsePoints(
  '250,42 40,215 450,50 360,200 32,440 186,800 160,1370 36,1365 410,1015 440,478 130,380 26,750 30,1240 290,1000',
);

function paintBackground({ random }: PaintContext): Markup {
  const brushStrokes = mapRange(420, () => {
    const line = createSpine({
      origin: pickPoint(random, insetBox(BLEED_BOX, -60)),
      angle: 170 + random.getJitter(10),
      length: random.getNumber(120, 320),
      bend: random.getJitter(16),
    });
    return strokeLine(line, {
      color: random.pickItem(['#2b4262', '#132036']),
      width: random.getNumber(2, 20),
      opacity: 0.16,
    });
  });
  return [fillCanvas(NAVY), brushStrokes];
}

/** Each call draws different random values, so a mirrored second call is not an exact copy. */
function paintLeftHalf(context: PaintContext): Markup {
  const { random } = context;
  const forgetMeNots = FORGET_ME_NOT_CENTERS.map((center) =>
    paintDaisy(context, { center, radius: random.getNumber(21, 27), color: BLUE, petalCount: 5 }),
  );
  const dotClusters = DOT_CLUSTER_CENTERS.map((center) => {
    const phase = random.getNumber(0, 120);
    const color = random.pickItem([PINK, CREAM]);
    return mapRange(3, (index) =>
      brushDot(context, { center: offsetPolar(center, phase + index * 120, 7), radius: 3 }, color),
    );
  });
  return [
    VINES.map((vine) => paintVine(context, vine)),
    LARGE_LEAVES.map(({ color, ...axis }) => paintFolkLeaf(context, axis, color)),
    paintRosette(context, { center: [152, 148], radius: 100 }, [PINK, CREAM, PINK]),
    applyTransform({ offset: [322, 300] }, paintBird(context)),
    paintDaisy(context, { center: [118, 478], radius: 66, color: OCHRE }),
    paintRosette(context, { center: [100, 680], radius: 72 }, [RED, PINK]),
    paintTulip(
      context,
      { origin: [140, 955], angle: -4, length: 98 },
      { outerColor: PINK, innerColor: RED },
    ),
    paintRosette(context, { center: [218, 1182], radius: 106 }, [OCHRE, '#e88a3c', CREAM]),
    paintDaisy(context, { center: [352, 1070], radius: 54, color: CREAM }),
    paintDaisy(context, { center: [94, 1310], radius: 58, color: CREAM }),
    forgetMeNots,
    dotClusters,
  ];
}

function paintCenterColumn(context: PaintContext): Markup {
  return [
    strokeLine(parsePoints('500,440 500,200'), { color: FERN, width: 6 }),
    paintTulip(
      context,
      { origin: [500, 215], angle: 0, length: 125 },
      { outerColor: RED, innerColor: PINK },
    ),
    paintDaisy(context, { center: [500, 436], radius: 42, color: PINK, petalCount: 9 }),
    paintVine(context, {
      stem: '500,1140 502,1080 500,1030',
      color: FERN,
      nodeCount: 7,
      reach: 24,
      berryColor: RED,
    }),
    paintRosette(context, { center: [500, 1212], radius: 124 }, [RED, PINK, CREAM]),
  ];
}

export function paintFolkGarden(context: PaintContext): Markup {
  const paint = [
    paintBackground(context),
    paintLeftHalf(context),
    mirrorMarkup(paintLeftHalf(context)),
    paintCenterColumn(context),
  ];
  return [fillCanvas(NAVY), applyGouache(context, paint)];
}
