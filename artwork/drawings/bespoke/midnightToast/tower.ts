import {
  createEllipse,
  parsePoints,
  resampleLine,
  sampleSpline,
} from '@/artwork/engine/bespoke/curves';
import {
  applyTransform,
  BLACK,
  fillCircle,
  mirrorMarkup,
  WHITE,
  type Markup,
} from '@/artwork/engine/bespoke/markup';
import { createStar, mapRange, offsetPolar, type Point } from '@/artwork/engine/core/geometry';
import { fillPolygon, strokeLine } from '@/artwork/engine/core/svg';

const ROW_COUNT = 4;
const LOWER_HALF = { startAngle: 90, endAngle: 270 };
const COUPE_STEM = parsePoints(
  '-6,48 -2,60 -2,94 -7,102 -28,108 -28,110 28,110 28,108 7,102 2,94 2,60 6,48',
);

function drawCoupe(rimCenter: Point): Markup {
  const bowl = createEllipse([0, 0], { radiusX: 54, radiusY: 48, ...LOWER_HALF });
  const champagne = createEllipse([0, 13], { radiusX: 47, radiusY: 30, ...LOWER_HALF });
  const facets = [-32, -16, 0, 16, 32].map((x) =>
    sampleSpline([
      [x, 13],
      [x * 0.75, 30],
      [x * 0.16, 44],
    ]),
  );
  return applyTransform({ offset: rimCenter }, [
    strokeLine(bowl, { color: WHITE, width: 2.6, isClosed: true }),
    fillPolygon(champagne, WHITE),
    facets.map((facet) => strokeLine(facet, { color: BLACK, width: 1.6 })),
    fillPolygon(COUPE_STEM, WHITE),
    fillCircle({ center: [0, 64], radius: 5.5 }, WHITE),
  ]);
}

/** Draws one arc of bubbles that falls to the left. A higher `index` falls further out. */
function drawSpray(index: number): Markup {
  const end: Point = [384 - index * 42, 400 + index * 42];
  const trajectory = sampleSpline([
    [494, 308],
    [470 - index * 8, 258 - index * 16],
    [425 - index * 24, 262 - index * 14],
    [392 - index * 38, 335 + index * 4],
    end,
  ]);
  const bubbles = resampleLine(trajectory, 13).map((center, bubbleIndex) =>
    fillCircle({ center, radius: bubbleIndex % 5 === 4 ? 3.6 : 1.8 }, WHITE),
  );
  const sparkle = createStar(offsetPolar(end, 180, 20), 14, { tipCount: 4, innerRatio: 0.26 });
  return [bubbles, fillPolygon(sparkle, WHITE)];
}

/** Returns the tower's part of the foil die. */
export function drawChampagneTower(): Markup {
  const coupes = mapRange(ROW_COUNT, (row) =>
    mapRange(row + 1, (column) => drawCoupe([500 + (column - row / 2) * 116, 318 + row * 113])),
  );
  const sprays = mapRange(4, drawSpray);
  const star = [
    fillPolygon(createStar([500, 212], 42, { tipCount: 4, innerRatio: 0.16 }), WHITE),
    fillPolygon(createStar([500, 212], 22, { tipCount: 4, innerRatio: 0.25, rotation: 45 }), WHITE),
  ];
  return [coupes, sprays, mirrorMarkup(sprays), star];
}
