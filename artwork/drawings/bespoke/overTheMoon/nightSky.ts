import {
  joinEdges,
  parsePoints,
  resampleLine,
  sampleSpline,
  type Circle,
} from '@/artwork/engine/bespoke/curves';
import { WHITE, type Markup } from '@/artwork/engine/bespoke/markup';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import {
  drawThread,
  stitchKnot,
  stitchLine,
  stitchStar,
} from '@/artwork/engine/bespoke/techniques/stitches';
import {
  createArc,
  getDistance,
  getLength,
  getPointAt,
  mapRange,
  offsetPolar,
  type Point,
} from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import { fillPolygon } from '@/artwork/engine/core/svg';

/** Ordered from the outer edge of the moon to its inner edge. */
const MOON_COLORS = ['#e3b04b', '#eec66c', '#f6dc98'];
const CLOUD_LOBES: Circle[] = [
  { center: [560, 330], radius: 27 },
  { center: [603, 306], radius: 38 },
  { center: [660, 292], radius: 48 },
  { center: [715, 322], radius: 34 },
  { center: [610, 332], radius: 26 },
  { center: [665, 332], radius: 26 },
];
/** Below this line the cloud is shaded, and the stars hang from it. */
const CLOUD_UNDERSIDE_Y = 332;
const HANGING_STARS: (Circle & { color: string })[] = [
  { center: [565, 455], radius: 34, color: '#e3b04b' },
  { center: [645, 505], radius: 25, color: '#d98c88' },
  { center: [722, 432], radius: 28, color: '#d5e4f0' },
];
const SPARKLE_CENTERS = parsePoints(
  '420,205 285,268 200,400 800,530 745,650 470,410 610,212 805,420 500,520',
);

/** Fills the crescent with long-and-short stitch in three bands of colour. */
function stitchMoon(context: PaintContext): Markup {
  const { random } = context;
  const outerEdge = createArc([478, 480], 250, { startAngle: 373, endAngle: 108, count: 120 });
  const innerControls = [
    getItem(outerEdge, 0),
    ...parsePoints('425,305 385,420 425,535 550,595'),
    getItem(outerEdge, -1),
  ];
  const innerEdge = resampleLine(sampleSpline(innerControls), 4);
  const rows = mapRange(300, (index, fraction) => {
    const row = [getPointAt(outerEdge, fraction), getPointAt(innerEdge, fraction)];
    const innerHoles = getItem(
      [
        [0.42, 0.76],
        [0.26, 0.62],
      ],
      index,
    ).map((position) => position + random.getJitter(0.05));
    const holes = (getLength(row) < 50 ? [0, 1] : [0, ...innerHoles, 1]).map((position) =>
      getPointAt(row, position),
    );
    return mapRange(holes.length - 1, (band) =>
      drawThread(context, holes.slice(band, band + 2), {
        color: getItem(MOON_COLORS, band),
        width: 3.5,
      }),
    );
  });
  return [
    fillPolygon(joinEdges(outerEdge, innerEdge), '#b98d3c'),
    rows,
    stitchLine(context, outerEdge, { color: '#cf9a3a', width: 4.4 }),
    stitchLine(context, innerEdge, { color: '#e3b04b', width: 4.4 }),
  ];
}

function stitchCloud(context: PaintContext): Markup {
  const { random } = context;
  const grid = mapRange(14, (row) =>
    mapRange(26, (column): Point => [
      520 + column * 10.5 + (row % 2) * 5 + random.getJitter(2),
      238 + row * 9.3 + random.getJitter(2),
    ]),
  ).flat();
  return grid
    .filter((point) =>
      CLOUD_LOBES.some(({ center, radius }) => getDistance(point, center) < radius),
    )
    .map((center) => {
      const isShaded = center[1] + random.getJitter(18) > CLOUD_UNDERSIDE_Y;
      return stitchKnot(
        context,
        { center, radius: random.getNumber(5, 6.6) },
        isShaded ? '#b5cbdf' : WHITE,
      );
    });
}

function stitchSparkle(context: PaintContext, center: Point): Markup {
  const rays = mapRange(8, (index) => {
    const ray = [3, getItem([14, 8], index)].map((distance) =>
      offsetPolar(center, index * 45, distance),
    );
    return drawThread(context, ray, { color: '#f0cf80', width: 2.5 });
  });
  const knot = { center: offsetPolar(center, context.random.getJitter(65), 32), radius: 3.6 };
  return [rays, stitchKnot(context, knot, '#9db6d0')];
}

export function stitchNightSky(context: PaintContext): Markup {
  const hangingStars = HANGING_STARS.map(({ color, ...star }) => [
    stitchLine(context, [[star.center[0], CLOUD_UNDERSIDE_Y], star.center], {
      color: '#eee2c8',
      width: 2.4,
      spacing: 13,
      coverage: 0.6,
    }),
    stitchStar(context, star, color),
  ]);
  return [
    stitchMoon(context),
    hangingStars,
    stitchCloud(context),
    SPARKLE_CENTERS.map((center) => stitchSparkle(context, center)),
  ];
}
