import { createEllipse, resampleLine, type Circle } from '@/artwork/engine/bespoke/curves';
import { applyBlur } from '@/artwork/engine/bespoke/filters';
import {
  BLEED_OUTLINE,
  createFadeStops,
  createStops,
  fillCircle,
  WHITE,
  type Markup,
} from '@/artwork/engine/bespoke/markup';
import { createBlob, createLeaf, pickPoint } from '@/artwork/engine/bespoke/organicShapes';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import {
  createArc,
  createRectangle,
  mapRange,
  offsetPolar,
  type Point,
  type Polyline,
} from '@/artwork/engine/core/geometry';
import { fillLinear, fillPolygon, fillRadial, strokeLine } from '@/artwork/engine/core/svg';
import type { Box } from '@/domain/design';
import { CORAL, MUSTARD, TEAL } from './palette';

/** The part of the picture that is shown, in its own coordinates. */
const VIEW_BOX = '0 190 1000 1085';
const FRONT_HALF = { startAngle: 90, endAngle: 270 };
const BACK_HALF = { startAngle: -90, endAngle: 90 };

function drawRoom(context: PaintContext): Markup {
  const { random, createId } = context;
  const wall = fillLinear(BLEED_OUTLINE, {
    id: createId(),
    from: [0, 100],
    to: [300, 1300],
    stops: createStops(['#35464a', '#7b6a58', '#c9a582']),
  });
  const lights = mapRange(55, () => {
    const light = {
      center: pickPoint(random, { x: 0, y: 160, width: 1000, height: 740 }),
      radius: random.getNumber(24, 62),
    };
    return fillCircle(
      light,
      random.pickItem(['#ffd692', '#ffeccb', '#f7b380']),
      random.getNumber(0.1, 0.5),
    );
  });
  const table = fillPolygon(
    createRectangle({ x: -20, y: 1010, width: 1040, height: 410 }),
    '#e6d6c2',
  );
  const plateShadow = fillPolygon(
    createEllipse([500, 1130], { radiusX: 390, radiusY: 70 }),
    '#5c4230',
    0.5,
  );
  return [wall, applyBlur(context, 7, [lights, table, plateShadow])];
}

function drawPiping({ random, createId }: PaintContext, line: Polyline): Markup {
  return resampleLine(line, 44).map((center) =>
    fillRadial(createBlob(random, { center, radius: 28 }), {
      id: createId(),
      center: offsetPolar(center, -35, 14),
      radius: 44,
      stops: createStops(['#fffdf6', '#f6e6d2', '#bd9c84']),
    }),
  );
}

function drawCandle({ random, createId }: PaintContext): Markup {
  const wax = createRectangle({ x: 486, y: 540, width: 28, height: 235 });
  const glow: Circle = { center: [500, 480], radius: 200 };
  const flame = createLeaf(random, {
    origin: [500, 536],
    angle: -2,
    length: 112,
    width: 42,
    skew: 0.65,
    bend: 10,
  });
  return [
    fillLinear(wax, {
      id: createId(),
      from: [486, 0],
      to: [514, 0],
      stops: createStops(['#9fd0cc', TEAL]),
    }),
    fillRadial(createArc(glow.center, glow.radius), {
      ...glow,
      id: createId(),
      stops: createFadeStops('#ffcf78', [0.8, 0.2, 0]),
    }),
    fillPolygon(flame.outline, '#fffbe6'),
  ];
}

function drawCake(context: PaintContext): Markup {
  const { random, createId } = context;
  const plate = createEllipse([500, 1100], { radiusX: 370, radiusY: 76 });
  const bottomEdge = createEllipse([500, 1070], { radiusX: 280, radiusY: 60, ...FRONT_HALF });
  const side = fillLinear([...bottomEdge, [220, 770], [780, 770]], {
    id: createId(),
    from: [220, 0],
    to: [780, 0],
    stops: createStops(['#e5bfae', '#fbe2d2', '#efcab8', '#b98c7c']),
  });
  const sprinkles = mapRange(130, () => {
    const start: Point = [random.getNumber(240, 760), 1080 - random.getNumber(0, 1) ** 2 * 220];
    return strokeLine([start, offsetPolar(start, random.getNumber(0, 360), 11)], {
      color: random.pickItem([CORAL, TEAL, MUSTARD, WHITE]),
      width: 6,
    });
  });
  return [
    fillPolygon(plate, '#f8f4ee'),
    side,
    fillPolygon(createEllipse([500, 770], { radiusX: 280, radiusY: 60 }), '#fdebdc'),
    sprinkles,
    drawPiping(context, createEllipse([500, 758], { radiusX: 258, radiusY: 52, ...BACK_HALF })),
    drawCandle(context),
    drawPiping(context, createEllipse([500, 762], { radiusX: 258, radiusY: 52, ...FRONT_HALF })),
    drawPiping(context, bottomEdge),
  ];
}

/** Fills `box` with a picture of a birthday cake in front of defocused lights. */
export function drawCakePicture(context: PaintContext, { x, y, width, height }: Box): Markup {
  return [
    `<svg x="${x}" y="${y}" width="${width}" height="${height}" viewBox="${VIEW_BOX}" preserveAspectRatio="xMidYMid slice">`,
    drawRoom(context),
    applyBlur(context, 1.5, drawCake(context)),
    '</svg>',
  ];
}
