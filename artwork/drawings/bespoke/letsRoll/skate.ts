import {
  closeLine,
  parsePoints,
  resampleLine,
  sampleClosedSpline,
  sampleSpline,
} from '@/artwork/engine/bespoke/curves';
import { applyClip, applyDashes, BLACK, type Markup } from '@/artwork/engine/bespoke/markup';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import { drawHalftone } from '@/artwork/engine/bespoke/techniques/printing';
import {
  createArc,
  createStar,
  getAngleAt,
  getDistance,
  offsetPolar,
  transformPoints,
  type Point,
  type Polyline,
} from '@/artwork/engine/core/geometry';
import { strokeLine } from '@/artwork/engine/core/svg';
import {
  BLANK,
  BLUE,
  NAVY,
  PINK,
  printLine,
  printOutlinedShape,
  printShape,
  type Mark,
} from './inks';

const BOOT = sampleClosedSpline(
  `-190,-262 -190,-262 -100,-262 -8,-286 -8,-286 -2,-170 34,-72 120,-18 222,12 270,66
   262,128 262,128 100,134 -40,104 -204,90 -204,90 -218,10 -184,-100`,
);
const TONGUE = sampleClosedSpline('-30,-270 -8,-320 34,-312 28,-180 62,-80 20,-60');
const HEEL_PATCH = sampleClosedSpline(
  '-200,-52 -200,-52 -130,-16 -96,98 -96,98 -204,90 -204,90 -218,10',
);
const TOE_PATCH = sampleClosedSpline(
  '196,2 196,2 250,32 272,80 262,128 262,128 160,133 160,133 162,60',
);
const SOLE = parsePoints(
  '-208,88 -40,102 100,131 270,124 268,150 100,158 -40,130 -88,128 -92,160 -202,160',
);
const BASE_PLATE = parsePoints('-180,172 220,172');
const TOE_STOP_BOLT = parsePoints('222,165 250,195');
const TOE_STOP = sampleClosedSpline('228,208 268,172 296,200 288,228 256,240');
const PINK_STRIPES = ['-230,-205 -110,-194 30,-222', '-230,-133 -110,-122 30,-146'];
const BLUE_STRIPE = '-230,-169 -110,-158 30,-184';
const SEAMS = ['-195,-68 -116,-26 -80,96', '180,0 147,56 144,128', '-62,-110 -22,-30 70,26 140,42'];
const INSTEP = sampleSpline('-4,-270 2,-170 38,-74 140,-14');
const BOW_STRANDS = [
  '16,-262 70,-330 124,-322 96,-274 16,-262',
  '16,-262 100,-250 124,-204 76,-204 16,-262',
  '16,-262 56,-180 110,-150 150,-170',
];
const WHEEL_HUBS = parsePoints('-128,252 138,252');
const SHADING_SCREEN = { angle: 73, pitch: 9 };

function printBoot(context: PaintContext): Mark[] {
  const drawStripe = (controls: string): Markup =>
    applyClip(context, BOOT, strokeLine(sampleSpline(controls), { color: BLACK, width: 25 }));
  const shading = drawHalftone(context, BOOT, {
    ...SHADING_SCREEN,
    getDensity: ([x, y]) => Math.max(-x - y * 0.08 - 92, y - x * 0.1 - 49) / 310,
  });
  const seams = SEAMS.map((controls) =>
    strokeLine(sampleSpline(controls), { color: BLACK, width: 3.5 }),
  );
  return [
    printShape(TONGUE, NAVY),
    printLine(closeLine(BOOT), { pink: 0, width: 26 }),
    printShape(BOOT, BLANK),
    {
      pink: PINK_STRIPES.map(drawStripe),
      blue: [shading, drawStripe(BLUE_STRIPE), applyDashes([8, 10], seams)],
    },
    ...printOutlinedShape(HEEL_PATCH, { pink: 1, width: 4 }),
    ...printOutlinedShape(TOE_PATCH, { pink: 1, width: 4 }),
    ...printOutlinedShape(createStar([-22, 44], 40), { ...PINK, width: 4 }),
    printLine(closeLine(BOOT), { blue: 1, width: 7 }),
  ];
}

function printLace(line: Polyline): Mark[] {
  return [printLine(line, { ...BLUE, width: 15 }), printLine(line, { ...BLANK, width: 7 })];
}

function printLacing(): Mark[] {
  const crossings = resampleLine(INSTEP, 43);
  const rungs = crossings.flatMap((crossing, index) => {
    const angle = getAngleAt(INSTEP, index / crossings.length);
    const eyelet = offsetPolar(crossing, angle + 80, 32);
    return [
      printShape(createArc(eyelet, 10), NAVY),
      ...printLace([eyelet, offsetPolar(crossing, angle - 50, 19)]),
    ];
  });
  return [...rungs, ...BOW_STRANDS.flatMap((controls) => printLace(sampleSpline(controls)))];
}

function printWheel(context: PaintContext, hub: Point): Mark[] {
  const truck = transformPoints(parsePoints('-44,-80 44,-80 0,0'), { offset: hub });
  const tyre = createArc(hub, 72, { count: 60 });
  const highlight = offsetPolar(hub, -32, 35);
  const shading = drawHalftone(context, tyre, {
    ...SHADING_SCREEN,
    getDensity: (point) => (getDistance(point, highlight) - 62) / 66,
  });
  return [
    printShape(truck, BLUE),
    ...printOutlinedShape(tyre, { ...PINK, width: 7 }),
    { blue: shading },
    ...printOutlinedShape(createArc(hub, 36, { count: 40 }), { ...BLANK, width: 6 }),
    printShape(createStar(hub, 25, { rotation: 13 }), BLUE),
    printLine(createArc(hub, 54, { startAngle: -67, endAngle: -2 }), { ...BLANK, width: 8 }),
  ];
}

/** Prints a roller skate that faces right, with the middle of its boot at the origin. */
export function printSkate(context: PaintContext): Mark[] {
  return [
    ...printBoot(context),
    ...printLacing(),
    printShape(SOLE, NAVY),
    printLine(BASE_PLATE, { ...BLUE, width: 16 }),
    printLine(TOE_STOP_BOLT, { ...BLUE, width: 20 }),
    ...printOutlinedShape(TOE_STOP, { ...PINK, width: 6 }),
    ...WHEEL_HUBS.flatMap((hub) => printWheel(context, hub)),
  ];
}
