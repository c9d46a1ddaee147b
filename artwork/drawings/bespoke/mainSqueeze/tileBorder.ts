import { closeLine, resampleLine, SIDES } from '@/artwork/engine/bespoke/curves';
import { fillCircle, type Markup } from '@/artwork/engine/bespoke/markup';
import { createLeaf, distortPoints, type Leaf } from '@/artwork/engine/bespoke/organicShapes';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import { paintWash, type Pigments } from '@/artwork/engine/bespoke/techniques/watercolour';
import {
  createArc,
  createRectangle,
  createTaperedStroke,
  mapRange,
  offsetPolar,
  type Point,
} from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import { fillPolygon, strokeLine } from '@/artwork/engine/core/svg';
import { CARD_SIZE } from '@/domain/design';

const COBALT: Pigments = { dark: '#1f4aa0', light: '#5b8fd0', drop: '#1b3585' };
const YELLOW: Pigments = { dark: '#f0b61e', light: '#f8d850' };
const GLAZE: Pigments = { dark: '#a9c4e6', light: '#e0eaf5' };
const TILE_COUNT = 6;
const TILE_SIZE = CARD_SIZE.width / TILE_COUNT;
const CORNER_DISTANCE = (TILE_SIZE / 2 - 3.5) * Math.SQRT2;

/** One of the four rotationally symmetric parts of the tile at `center`. */
interface Quadrant {
  center: Point;
  angle: number;
}

function paintTeardrop(context: PaintContext, leaf: Leaf): Markup {
  const { random } = context;
  const { outline } = createLeaf(random, {
    ...leaf,
    angle: leaf.angle + random.getJitter(3),
    skew: 1.5,
    sharpness: 0.8,
  });
  return paintWash(context, outline, { pigments: COBALT, opacity: random.getNumber(0.7, 1) });
}

function paintCorner(
  context: PaintContext,
  { center, angle }: Quadrant,
  pigments: Pigments,
): Markup {
  const corner = offsetPolar(center, angle + 45, CORNER_DISTANCE);
  const angles = { startAngle: angle + 180, endAngle: angle + 270 };
  return [
    paintWash(context, [corner, ...createArc(corner, 23, angles)], { pigments, opacity: 0.85 }),
    strokeLine(createArc(corner, 31, angles), { color: COBALT.dark, width: 2.6, opacity: 0.75 }),
  ];
}

function paintRosetteQuadrant(context: PaintContext, quadrant: Quadrant): Markup {
  const { center, angle } = quadrant;
  const petals = [angle, angle + 30, angle + 60].map((petalAngle) =>
    paintTeardrop(context, {
      origin: offsetPolar(center, petalAngle, 13),
      angle: petalAngle,
      length: 33,
      width: 13,
    }),
  );
  const lobe = createArc(offsetPolar(center, angle, 34), 38, {
    startAngle: angle - 84,
    endAngle: angle + 84,
  });
  return [
    paintCorner(context, quadrant, YELLOW),
    petals,
    fillPolygon(createTaperedStroke(lobe, 9), COBALT.dark, 0.75),
    fillCircle({ center: offsetPolar(center, angle, 56), radius: 4.5 }, COBALT.light, 0.9),
  ];
}

function paintLilyQuadrant(context: PaintContext, quadrant: Quadrant): Markup {
  const { center, angle } = quadrant;
  const sidePetals = SIDES.map((side) =>
    paintTeardrop(context, {
      origin: offsetPolar(center, angle + side * 25, 18),
      angle: angle + side * 12,
      length: 46,
      width: 11,
      bend: side * 60,
    }),
  );
  return [
    paintCorner(context, quadrant, COBALT),
    paintTeardrop(context, {
      origin: offsetPolar(center, angle, 14),
      angle,
      length: 60,
      width: 21,
    }),
    sidePetals,
    fillCircle({ center: offsetPolar(center, angle + 45, 69), radius: 4 }, COBALT.dark, 0.8),
  ];
}

function paintTile(context: PaintContext, index: number): Markup {
  const center: Point = [(index + 0.5) * TILE_SIZE, CARD_SIZE.height - TILE_SIZE / 2];
  const square = createArc(center, CORNER_DISTANCE, { startAngle: 45, endAngle: 315, count: 4 });
  const paintQuadrant = getItem([paintRosetteQuadrant, paintLilyQuadrant], index);
  return [
    paintWash(context, square, { pigments: GLAZE, opacity: 0.25 }),
    [0, 90, 180, 270].map((angle) => paintQuadrant(context, { center, angle })),
  ];
}

export function paintTileBorder(context: PaintContext): Markup {
  const { random } = context;
  const band = resampleLine(
    closeLine(createRectangle({ x: -10, y: 1219, width: 1020, height: 9 })),
    5,
  );
  const scallops = mapRange(36, (index) => {
    const scallop = createArc([14 + index * 27.8, 1214], 11, { startAngle: -90, endAngle: 90 });
    return paintWash(context, scallop, { pigments: COBALT, opacity: random.getNumber(0.4, 0.8) });
  });
  return [
    mapRange(TILE_COUNT, (index) => paintTile(context, index)),
    paintWash(context, distortPoints(random, band, { amplitude: 1.4, cellSize: 28 }), {
      pigments: COBALT,
      opacity: 0.95,
    }),
    scallops,
  ];
}
