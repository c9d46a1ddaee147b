import { parsePoints, sampleSpline, type Circle } from '@/artwork/engine/bespoke/curves';
import {
  applyClip,
  applyDashes,
  applyTransform,
  WHITE,
  type Markup,
} from '@/artwork/engine/bespoke/markup';
import { createBlob, createPetal } from '@/artwork/engine/bespoke/organicShapes';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import { applyElevation } from '@/artwork/engine/bespoke/techniques/relief';
import {
  drawStripes,
  tearPaper,
  type PaperStyle,
} from '@/artwork/engine/bespoke/techniques/tornPaper';
import {
  createRectangle,
  getAngleAt,
  getBounds,
  getPointAt,
  mapRange,
  transformPoints,
  type Point,
  type Transform,
} from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import { fillPolygon, strokeLine } from '@/artwork/engine/core/svg';
import { drawCakePicture } from './cakePicture';
import { CORAL, CREAM, MUSTARD, NAVY, PINK, SAGE, TEAL } from './palette';

export const PHOTO_ROTATION = -5;
/** One unit larger on each side than the cake picture, which a photo must hide. */
export const PHOTO_BOX = { x: 166, y: 267, width: 466, height: 502 };

const SUN_CENTER: Point = [850, 160];
const SUN_RAY = parsePoints('-15,-118 -8,-190 9,-188 15,-118');
const PENNANT = parsePoints('-44,0 44,0 0,104');
const PENNANT_PAPERS: PaperStyle[] = [
  { color: CORAL },
  { color: MUSTARD, pattern: 'stripes' },
  { color: NAVY, pattern: 'dots' },
  { color: PINK },
  { color: TEAL, pattern: 'stripes' },
  { color: CORAL, pattern: 'dots' },
];
const HILLS: (PaperStyle & { ridge: string })[] = [
  { ridge: '-30,760 250,790 620,720 1030,600', color: PINK, pattern: 'stripes' },
  { ridge: '-30,810 200,840 560,860 1030,760', color: SAGE },
  { ridge: '-30,970 300,910 700,935 1030,890', color: TEAL },
  { ridge: '-30,1270 300,1320 700,1290 1030,1200', color: NAVY, pattern: 'dots' },
];
const TAPE = parsePoints('-78,-23 78,-23 73,-12 80,-4 74,7 79,15 75,23 -77,23 -72,13 -80,3 -73,-9');
const NUMERAL_ONE = parsePoints(
  '-125,-130 -20,-222 62,-222 62,150 128,150 128,226 -122,226 -122,150 -48,150 -48,-102 -92,-66',
);
const TEXT_PANEL = parsePoints('72,1002 928,988 936,1344 66,1354');

function tearSky(context: PaintContext): Markup {
  return [
    tearPaper(context, parsePoints('-30,300 1030,300 1030,860 -30,860'), {
      color: '#dcebe4',
      roughness: 9,
    }),
    tearPaper(context, parsePoints('-30,-30 1030,-30 1030,400 600,500 -30,420'), {
      color: '#b9d8d8',
      roughness: 9,
    }),
    tearPaper(context, parsePoints('-30,360 330,320 380,880 -30,910'), {
      color: CREAM,
      pattern: 'grid',
    }),
  ];
}

function tearSun(context: PaintContext): Markup {
  const { random } = context;
  const rays = mapRange(12, (index) => {
    const ray = transformPoints(SUN_RAY, {
      offset: SUN_CENTER,
      rotation: index * 30 + random.getJitter(4),
      scale: random.getNumber(0.92, 1.04),
    });
    return tearPaper(context, ray, { color: getItem(['#ee9646', MUSTARD], index), roughness: 2.5 });
  });
  return [
    rays,
    tearPaper(context, createBlob(random, { center: SUN_CENTER, radius: 104 }), { color: MUSTARD }),
  ];
}

function tearBunting(context: PaintContext): Markup {
  const cord = sampleSpline('-20,52 180,94 400,72 610,-14');
  const pennants = PENNANT_PAPERS.map((paper, index) => {
    const position = 0.11 + index * 0.152;
    const pennant = transformPoints(PENNANT, {
      offset: getPointAt(cord, position),
      rotation: getAngleAt(cord, position) - 90,
    });
    return tearPaper(context, pennant, { ...paper, roughness: 3 });
  });
  return [
    pennants,
    strokeLine(cord, { color: WHITE, width: 4.5 }),
    applyDashes([4, 11], strokeLine(cord, { color: '#c2473a', width: 4 })),
  ];
}

function drawTape(context: PaintContext, transform: Transform, color: string): Markup {
  const tape = transformPoints(TAPE, transform);
  return [
    fillPolygon(tape, color, 0.78),
    applyClip(context, tape, drawStripes(context.random, getBounds(tape))),
  ];
}

function drawFramedPicture(context: PaintContext): Markup {
  const frame = fillPolygon(
    createRectangle({ x: -258, y: -288, width: 516, height: 620 }),
    '#fffdf8',
  );
  return applyTransform({ offset: [400, 530], rotation: PHOTO_ROTATION }, [
    applyElevation(context, { height: 10, shadowColor: '#3a2814', shadowOpacity: 0.45 }, frame),
    drawCakePicture(context, { x: -232, y: -262, width: 464, height: 500 }),
  ]);
}

function tearNumeral(context: PaintContext): Markup {
  const numeral = transformPoints(NUMERAL_ONE, { offset: [785, 725], rotation: 6, scale: 0.95 });
  const hat = parsePoints('772,510 892,532 858,400');
  const pompom = createBlob(context.random, { center: [859, 396], radius: 21 });
  return [
    tearPaper(context, numeral, { color: CORAL, pattern: 'dots', roughness: 6 }),
    tearPaper(context, hat, { color: NAVY, pattern: 'stripes', roughness: 3 }),
    tearPaper(context, pompom, { color: PINK, roughness: 3 }),
  ];
}

function tearFlower(context: PaintContext, { center, radius }: Circle, color: string): Markup {
  const { random } = context;
  const phase = random.getNumber(0, 60);
  const petals = mapRange(6, (index) =>
    createPetal(random, {
      origin: center,
      angle: phase + index * 60,
      length: radius,
      width: radius * 0.68,
    }),
  );
  return [
    petals.map((petal) => tearPaper(context, petal, { color, roughness: 2.2 })),
    tearPaper(context, createBlob(random, { center, radius: radius * 0.26 }), {
      color: NAVY,
      roughness: 2,
    }),
  ];
}

export function paintOverlay(context: PaintContext): Markup {
  return [
    drawTape(context, { offset: [160, 278], rotation: -42 }, MUSTARD),
    drawTape(context, { offset: [612, 238], rotation: 34 }, CORAL),
    tearNumeral(context),
  ];
}

export function paintAroundTheSun(context: PaintContext): Markup {
  return [
    tearSky(context),
    tearSun(context),
    HILLS.map(({ ridge, ...paper }) =>
      tearPaper(context, [...sampleSpline(ridge), [1030, 1430], [-30, 1430]], {
        ...paper,
        roughness: 9,
      }),
    ),
    tearBunting(context),
    drawFramedPicture(context),
    tearPaper(context, TEXT_PANEL, { color: CREAM, roughness: 7 }),
    tearFlower(context, { center: [88, 948], radius: 72 }, MUSTARD),
    tearFlower(context, { center: [188, 968], radius: 45 }, PINK),
    tearFlower(context, { center: [936, 1332], radius: 54 }, CORAL),
  ];
}
