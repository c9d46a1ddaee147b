import { SIDES, type Circle } from '@/artwork/engine/bespoke/curves';
import { parsePoints } from '@/artwork/engine/bespoke/curves';
import { applyTransform, BLEED_BOX, type Markup } from '@/artwork/engine/bespoke/markup';
import { createBlob, createLeaf } from '@/artwork/engine/bespoke/organicShapes';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import { applyElevation } from '@/artwork/engine/bespoke/techniques/relief';
import {
  createArc,
  createRectangle,
  insetBox,
  mapRange,
  offsetPolar,
  transformPoints,
  type Point,
  type Polyline,
  type Transform,
} from '@/artwork/engine/core/geometry';
import type { Random } from '@/artwork/engine/core/random';
import { formatPoints, strokeLine } from '@/artwork/engine/core/svg';
import { HIGH_ELEVATION, LOW_ELEVATION } from './elevations';
import { cutHollySwag, cutSprig } from './greenery';
import { cutLandscape } from './landscape';

/** Maps the coordinates of the oval window and its landscape to the canvas. */
const WINDOW_TRANSFORM: Transform = { offset: [45, 8], scale: 0.91 };
const WINDOW_CENTER: Point = [500, 540];
const SCALLOP_COUNT = 48;
const COVER_COLOR = '#8f2429';
/** `applyElevation` highlights the cover where these canvas edges crop it, so they are repainted. */
const LIT_CANVAS_EDGES = parsePoints('0,1370 0,0 1000,0');

/** The sheets between the landscape and the cover. Sprigs grow from their rims at `sprigAngles`. */
const MATS = [
  { radius: 384, color: '#8db2cc', sprigAngles: [30, 60, 90], sprigLength: 125 },
  { radius: 398, color: '#fbfaf5', sprigAngles: [44, 76], sprigLength: 140 },
];
const ROSETTES: Circle[] = [
  { center: [100, 102], radius: 50 },
  { center: [900, 102], radius: 50 },
  { center: [100, 915], radius: 40 },
  { center: [900, 915], radius: 40 },
];

function getOvalPoint(angle: number, radius: number): Point {
  const [x, y] = offsetPolar([0, 0], angle, radius);
  return [WINDOW_CENTER[0] + x, WINDOW_CENTER[1] + y * 1.05];
}

/** The sheet covers the canvas even after `WINDOW_TRANSFORM` shrinks it. */
function cutSheet(holes: Polyline[], color: string): Markup {
  const outlines = [createRectangle(insetBox(BLEED_BOX, -150)), ...holes];
  const path = outlines.map((outline) => `${formatPoints(outline)}Z`).join('');
  return `<path d="${path}" fill="${color}" fill-rule="evenodd"/>`;
}

function cutMats(context: PaintContext): Markup {
  const { random } = context;
  return MATS.map(({ radius, color, sprigAngles, sprigLength }) => {
    const opening = mapRange(180, (index) => getOvalPoint(index * 2, radius));
    const sprigs = SIDES.map((side) =>
      sprigAngles.map((angle) => {
        const axis = {
          origin: getOvalPoint(side * angle, radius + 6),
          angle: side * (angle - 122 + random.getJitter(8)),
          length: sprigLength * random.getNumber(0.9, 1.05),
          bend: side * 8,
        };
        return cutSprig(context, axis, { color, leafCount: 7, leafWidth: 12 });
      }),
    );
    return applyElevation(context, HIGH_ELEVATION, [cutSheet([opening], color), sprigs]);
  });
}

function createLaceHoles(random: Random): Polyline[] {
  return mapRange(24, (index) => {
    const angle = index * 15;
    const petals = [-42, 0, 42].map((spread) =>
      createLeaf(random, {
        origin: offsetPolar(getOvalPoint(angle, 432), angle + spread, 5),
        angle: angle + spread,
        length: spread === 0 ? 36 : 26,
        width: 11,
        skew: 1.4,
      }),
    );
    return [
      ...petals.map(({ outline }) => outline),
      createBlob(random, { center: getOvalPoint(angle + 7.5, 438), radius: 4.5 }),
      createBlob(random, { center: getOvalPoint(angle + 7.5, 470), radius: 3.4 }),
    ];
  }).flat();
}

function createRosetteHoles(random: Random, { center, radius }: Circle): Polyline[] {
  return mapRange(8, (index) => {
    const angle = index * 45;
    const petal = createLeaf(random, {
      origin: offsetPolar(center, angle, 7),
      angle,
      length: radius,
      width: radius * 0.28,
      skew: 1.2,
    });
    return [
      petal.outline,
      createBlob(random, { center: offsetPolar(center, angle + 22.5, radius), radius: 3.4 }),
    ];
  }).flat();
}

function cutCover(context: PaintContext): Markup {
  const { random } = context;
  const opening = mapRange(SCALLOP_COUNT * 12 + 1, (_, fraction) =>
    getOvalPoint(fraction * 360, 413 + 9 * Math.abs(Math.sin(fraction * Math.PI * SCALLOP_COUNT))),
  );
  const windowHoles = [opening, ...createLaceHoles(random)].map((hole) =>
    transformPoints(hole, WINDOW_TRANSFORM),
  );
  const rosetteHoles = ROSETTES.flatMap((rosette) => createRosetteHoles(random, rosette));
  const hemHoles = mapRange(26, (index) => [
    createArc([20 + index * 40, 1404], 18),
    createBlob(random, { center: [index * 40, 1378], radius: 3.6 }),
  ]).flat();
  return applyElevation(
    context,
    LOW_ELEVATION,
    cutSheet([...windowHoles, ...rosetteHoles, ...hemHoles], COVER_COLOR),
  );
}

export function paintWinterVillage(context: PaintContext): Markup {
  return [
    applyTransform(WINDOW_TRANSFORM, [cutLandscape(context), cutMats(context)]),
    cutCover(context),
    strokeLine(LIT_CANVAS_EDGES, { color: COVER_COLOR, width: 5 }),
    applyTransform({ offset: [500, 938], scale: 0.96 }, cutHollySwag(context)),
  ];
}
