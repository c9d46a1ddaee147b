import {
  createRibbon,
  parsePoints,
  sampleSpline,
  type Circle,
} from '@/artwork/engine/bespoke/curves';
import { applyTransform, BLACK, fillCanvas, type Markup } from '@/artwork/engine/bespoke/markup';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import { drawHalftone, getPlate, printPlate } from '@/artwork/engine/bespoke/techniques/printing';
import {
  createArc,
  createRectangle,
  createStar,
  mapRange,
  transformPoints,
  type Point,
  type Polyline,
  type Transform,
} from '@/artwork/engine/core/geometry';
import { drawLettering } from '@/artwork/engine/lettering';
import type { Box } from '@/domain/design';
import {
  BLANK,
  BLUE,
  INKS,
  NAVY,
  PAPER_COLOR,
  PINK,
  printLine,
  printShape,
  type Densities,
  type InkName,
  type Mark,
} from './inks';
import { printSkate } from './skate';

/** The rotation of the headline, the floor and the text on it. */
export const SLANT = -6;

const SKATE_TRANSFORM: Transform = { offset: [560, 640], rotation: -13, scale: 0.92 };
const RAINBOW_PATH = sampleSpline('-90,580 60,530 190,585 320,680 460,690 560,660', {
  stepCount: 20,
});
const RAINBOW_BANDS: Densities[] = [
  PINK,
  { pink: 0.42, blue: 0 },
  { pink: 0, blue: 0.45 },
  BLUE,
  NAVY,
];
const SPEED_LINES = ['120,900 280,863', '170,935 350,893', '240,963 360,935'];
const SPARKLES: (Circle & { densities: Densities })[] = [
  { center: [870, 400], radius: 60, densities: { blue: 1 } },
  { center: [780, 530], radius: 32, densities: BLANK },
  { center: [190, 410], radius: 42, densities: PINK },
  { center: [115, 770], radius: 48, densities: NAVY },
  { center: [920, 850], radius: 32, densities: BLUE },
  { center: [255, 805], radius: 20, densities: PINK },
  { center: [65, 75], radius: 24, densities: BLUE },
  { center: [940, 300], radius: 18, densities: PINK },
];

function printBackground(context: PaintContext): Mark[] {
  const sun = drawHalftone(context, createArc([610, 645], 305, { count: 90 }), {
    angle: 15,
    pitch: 12,
    getDensity: ([, y]) => 0.08 + (950 - y) / 1020,
  });
  const rainbow = RAINBOW_BANDS.map((densities, index) =>
    printLine(createRibbon(RAINBOW_PATH, () => 60 - index * 30).left, { ...densities, width: 28 }),
  );
  const speedLines = SPEED_LINES.map((line) => printLine(parsePoints(line), { blue: 1, width: 8 }));
  const sparkles = SPARKLES.map(({ center, radius, densities }) =>
    printShape(
      createStar(center, radius, { tipCount: 4, innerRatio: 0.3, rotation: SLANT }),
      densities,
    ),
  );
  return [{ pink: sun }, ...rainbow, ...speedLines, ...sparkles];
}

function printFloor(): Mark[] {
  const createFloorRectangle = (box: Box): Polyline =>
    transformPoints(createRectangle(box), { offset: [-80, 1066], rotation: SLANT });
  const checks = mapRange(32, (column) =>
    printShape(
      createFloorRectangle({ x: column * 36, y: (column % 2) * -36, width: 36, height: 36 }),
      { pink: 1 },
    ),
  );
  return [
    printShape(createFloorRectangle({ x: 0, y: 0, width: 1150, height: 500 }), BLUE),
    ...checks,
  ];
}

function drawHeadline(offset: Point): Markup {
  const lettering = drawLettering({
    text: 'Let’s Roll!',
    fontId: 'Fraunces_900Black_Italic',
    fontSize: 164,
    x: 0,
    y: 0,
    fill: BLACK,
  });
  return applyTransform({ offset, rotation: SLANT }, lettering);
}

export function paintLetsRoll(context: PaintContext): Markup {
  const headline = { pink: drawHeadline([501, 287]), blue: drawHeadline([497, 275]) };
  const poster = [...printBackground(context), ...printFloor(), headline];
  const skate = printSkate(context);
  const printInk = (inkName: InkName): Markup =>
    printPlate(context, INKS[inkName], [
      getPlate(poster, inkName),
      applyTransform(SKATE_TRANSFORM, getPlate(skate, inkName)),
    ]);
  return [fillCanvas(PAPER_COLOR), printInk('pink'), printInk('blue')];
}
