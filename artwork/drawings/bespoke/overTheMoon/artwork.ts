import { applyTransform, type Markup } from '@/artwork/engine/bespoke/markup';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import { drawLinen } from '@/artwork/engine/bespoke/techniques/linen';
import { applyElevation, type Elevation } from '@/artwork/engine/bespoke/techniques/relief';
import {
  stitchContour,
  stitchCross,
  stitchLine,
} from '@/artwork/engine/bespoke/techniques/stitches';
import { mapRange, type Point, type Transform } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import { getGlyphContours } from '@/artwork/engine/lettering';
import { drawDyedFabric, drawHoop } from './hoop';
import { stitchNightSky } from './nightSky';
import { stitchPosy } from './posy';

/** Maps the coordinates of the hoop and its embroidery to the canvas. */
const HOOP_TRANSFORM: Transform = { offset: [50, -22], scale: 0.9 };
const THREAD_ELEVATION: Elevation = {
  height: 2.8,
  shadowColor: '#3b2a18',
  shadowOpacity: 0.45,
  rimOpacity: 0.1,
};
const HOOP_ELEVATION: Elevation = {
  height: 12,
  shadowColor: '#3b2a18',
  shadowOpacity: 0.6,
  rimOpacity: 0.3,
};

/** One repeat of the cross-stitch border. Each letter is a key of `CHART_COLORS`. */
const BORDER_CHART = [
  '..pp.pp.......',
  '.ppppppp..b.b.',
  '.ppppppp...y..',
  '..ppppp...b.b.',
  '...ppp........',
  '....p.........',
];
const CHART_COLORS: Record<string, string> = { p: '#d98c88', b: '#7f9fc0', y: '#e0a636' };

function stitchBorder(context: PaintContext): Markup {
  const crosses = BORDER_CHART.map((symbols, row) =>
    mapRange(85, (column) => {
      const color = CHART_COLORS[getItem([...symbols], column + 4)];
      const center: Point = [column * 12 - 4, 1300 + row * 12];
      return color ? stitchCross(context, { center, radius: 6.4 }, color) : [];
    }),
  );
  const runningStitches = [1276, 1383].map((y) =>
    stitchLine(
      context,
      [
        [-5, y],
        [1030, y],
      ],
      { color: '#7f9fc0', width: 3.2, spacing: 20, coverage: 0.58 },
    ),
  );
  return [crosses, runningStitches];
}

function stitchHeadline(context: PaintContext): Markup {
  const contours = getGlyphContours({
    text: 'Over  the Moon',
    fontId: 'Sacramento_400Regular',
    fontSize: 132,
    x: 500,
    y: 912,
  });
  return contours.flat().map((contour) => stitchContour(context, contour, '#4c6a92'));
}

export function paintOverTheMoon(context: PaintContext): Markup {
  return [
    drawLinen(context, '#ece3d2'),
    applyTransform(HOOP_TRANSFORM, [
      drawDyedFabric('#5676a9'),
      applyElevation(context, THREAD_ELEVATION, [stitchNightSky(context), stitchPosy(context)]),
      applyElevation(context, HOOP_ELEVATION, drawHoop(context)),
    ]),
    applyElevation(context, THREAD_ELEVATION, [stitchHeadline(context), stitchBorder(context)]),
  ];
}
