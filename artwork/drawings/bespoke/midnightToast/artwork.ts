import { parsePoints, resampleLine, type Circle } from '@/artwork/engine/bespoke/curves';
import {
  applyClip,
  applyTransform,
  BLACK,
  BLEED_OUTLINE,
  createStops,
  fillAndStroke,
  fillCircle,
  mirrorMarkup,
  WHITE,
  type Markup,
} from '@/artwork/engine/bespoke/markup';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import { stampGoldFoil } from '@/artwork/engine/bespoke/techniques/foil';
import {
  createArc,
  createStar,
  mapRange,
  offsetPolar,
  transformPoints,
  type Point,
  type Polyline,
} from '@/artwork/engine/core/geometry';
import { fillPolygon, fillRadial, strokeLine } from '@/artwork/engine/core/svg';
import { CARD_SIZE } from '@/domain/design';
import { drawChampagneTower } from './tower';

interface Fan extends Circle {
  startAngle: number;
  endAngle: number;
  bladeCount: number;
}

const SUNBURST_CENTER: Point = [500, 470];
const SUNBURST_OUTLINE = parsePoints(
  '140,70 860,70 860,105 895,105 895,140 930,140 930,770 70,770 70,140 105,140 105,105 140,105',
);
/** The line on which the arch and the tower stand. */
const BASE_Y = 770;

/** Draws a foil outline and clears the foil inside it. */
function drawPanel(outline: Polyline, width: number): Markup {
  return fillAndStroke(outline, { fill: BLACK, stroke: WHITE, width });
}

function drawRule(line: Polyline, width: number): Markup {
  return strokeLine(line, { color: WHITE, width });
}

function drawDiamond(center: Point, radius: number): Markup {
  return fillPolygon(createStar(center, radius, { tipCount: 4 }), WHITE);
}

function drawFan({ center, radius, bladeCount, ...angles }: Fan): Markup {
  const bladeAngle = (angles.endAngle - angles.startAngle) / bladeCount;
  const blades = mapRange(bladeCount, (index) => {
    const angle = angles.startAngle + bladeAngle * (index + 0.5);
    const blade = [
      offsetPolar(center, angle, radius * 0.24),
      offsetPolar(center, angle - bladeAngle * 0.36, radius * 0.8),
      offsetPolar(center, angle, radius * 0.93),
      offsetPolar(center, angle + bladeAngle * 0.36, radius * 0.8),
    ];
    return index % 2 === 0 ? fillPolygon(blade, WHITE) : drawPanel(blade, 1.4);
  });
  return [
    drawPanel([center, ...createArc(center, radius, angles)], 2.5),
    blades,
    fillPolygon([center, ...createArc(center, radius * 0.17, angles)], WHITE),
  ];
}

function drawSunburst(context: PaintContext): Markup {
  const wedge = fillPolygon(parsePoints('0,-250 -12,-700 12,-700'), WHITE);
  const hairline = drawRule(parsePoints('0,0 0,-700'), 1.2);
  const rays = mapRange(120, (index) =>
    applyTransform(
      { offset: SUNBURST_CENTER, rotation: index * 3 },
      index % 4 === 0 ? wedge : hairline,
    ),
  );
  return applyClip(context, SUNBURST_OUTLINE, rays);
}

function drawArch(): Markup {
  const createArch = (radius: number): Polyline => [
    [500 - radius, BASE_Y],
    ...createArc([500, 440], radius, { startAngle: -90, endAngle: 90, count: 70 }),
    [500 + radius, BASE_Y],
  ];
  const beads = resampleLine(createArch(296), 15.9)
    .slice(1)
    .map((center) => fillCircle({ center, radius: 3.4 }, WHITE));
  return [drawPanel(createArch(312), 7), drawPanel(createArch(282), 2), beads];
}

function createLeftBorder(inset: number): Polyline {
  const steppedCorner = transformPoints(parsePoints('70,0 70,35 35,35 35,70 0,70'), {
    offset: [inset, inset],
  });
  const bottom = CARD_SIZE.height - inset;
  return [[500, inset], ...steppedCorner, [inset, bottom], [500, bottom]];
}

function drawLeftOrnaments(): Markup {
  const pendants = parsePoints('74,1136 88,1006 102,876').map((tip) => [
    drawRule([[tip[0], 786], tip], 1.5),
    drawDiamond(tip, 10),
  ]);
  return [
    drawFan({ center: [70, BASE_Y], radius: 185, startAngle: 0, endAngle: 90, bladeCount: 9 }),
    drawFan({ center: [60, 1340], radius: 112, startAngle: 0, endAngle: 90, bladeCount: 7 }),
    drawRule(createLeftBorder(36), 6),
    drawRule(createLeftBorder(52), 1.6),
    drawRule(parsePoints('54,772 500,772'), 5),
    drawRule(parsePoints('54,785 500,785'), 1.5),
    drawRule(parsePoints('290,1100 470,1100'), 1.5),
    pendants,
  ];
}

export function paintMidnightToast(context: PaintContext): Markup {
  const paper = fillRadial(BLEED_OUTLINE, {
    id: context.createId(),
    center: [420, 450],
    radius: 1000,
    stops: createStops(['#15343a', '#09171b']),
  });
  const die = [
    drawSunburst(context),
    drawArch(),
    drawChampagneTower(),
    drawLeftOrnaments(),
    mirrorMarkup(drawLeftOrnaments()),
    drawDiamond([500, 1100], 15),
    drawFan({ center: [500, 1346], radius: 46, startAngle: -90, endAngle: 90, bladeCount: 9 }),
  ];
  return [paper, stampGoldFoil(context, die)];
}
