import {
  closeLine,
  createRibbon,
  createSpine,
  resampleLine,
} from '@/artwork/engine/bespoke/curves';
import { applyClip, fillAndStroke, type Markup } from '@/artwork/engine/bespoke/markup';
import { createBlob, distortPoints, pickPoint } from '@/artwork/engine/bespoke/organicShapes';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import { shadeColor } from '@/artwork/engine/core/color';
import {
  createHatchLines,
  createRectangle,
  getBounds,
  mapRange,
  offsetPolar,
  type Point,
  type Polyline,
} from '@/artwork/engine/core/geometry';
import type { Random } from '@/artwork/engine/core/random';
import { fillPolygon, strokeLine } from '@/artwork/engine/core/svg';
import type { Box } from '@/domain/design';
import { applyElevation, type Elevation } from './relief';

export interface PaperStyle {
  color: string;
  pattern?: keyof typeof PATTERNS;
  /** How far the torn edge strays from the outline. */
  roughness?: number;
}

export const CORE_COLOR = '#fffdf6';
const PATTERN_COLOR = '#fff8ea';
const ELEVATION: Elevation = { height: 4.5, shadowColor: '#3a2814', shadowOpacity: 0.5 };
const PATTERNS = { dots: drawDots, stripes: drawStripes, grid: drawGrid };

function drawDots(random: Random, { x, y, width, height }: Box): Markup {
  return mapRange(Math.ceil(height / 30) + 1, (row) =>
    mapRange(Math.ceil(width / 32) + 1, (column) => {
      const dot = createBlob(random, {
        center: [
          x + column * 32 + (row % 2) * 16 + random.getJitter(3),
          y + row * 30 + random.getJitter(3),
        ],
        radius: random.getNumber(3.6, 5.4),
        irregularity: 0.15,
      });
      return fillPolygon(dot, PATTERN_COLOR, 0.85);
    }),
  );
}

export function drawStripes(random: Random, { x, y, width, height }: Box): Markup {
  return mapRange(Math.ceil((width + height / 4) / 26) + 1, (index) => {
    const spine = createSpine({
      origin: [x + index * 26, y - 40],
      angle: 192,
      length: height + 110,
    });
    const { outline } = createRibbon(spine, () => 4.2);
    return fillPolygon(
      distortPoints(random, outline, { amplitude: 2, cellSize: 28 }),
      PATTERN_COLOR,
      0.6,
    );
  });
}

function drawGrid(random: Random, box: Box): Markup {
  const tilt = random.getJitter(3);
  return [tilt, tilt + 90]
    .flatMap((angle) => createHatchLines(createRectangle(box), { angle, spacing: 22 }))
    .map((line) => strokeLine(line, { color: '#5b8fb0', width: 1, opacity: 0.45 }));
}

export function tearEdge(random: Random, edge: Polyline, amplitude: number): Polyline {
  const wavy = distortPoints(random, edge, { amplitude, cellSize: 40 });
  const ragged = distortPoints(random, wavy, { amplitude: amplitude * 0.36, cellSize: 8 });
  return distortPoints(random, ragged, { amplitude: 0.8, cellSize: 1.4 });
}

export function drawBrushwork(random: Random, box: Box, color: string): Markup {
  const angle = 90 + random.getJitter(40);
  const strokeCount = Math.round(Math.max(box.width, box.height) / 12) + 3;
  return mapRange(strokeCount, () => {
    const [x, y] = pickPoint(random, { ...box, x: box.x - 90, width: box.width + 90 });
    const strokeColor = shadeColor(color, random.pickItem([0.45, 0.25, -0.14]));
    const bend = random.getJitter(30);
    return mapRange(11, (bristleIndex) => {
      const origin: Point = [x + random.getJitter(16), y + bristleIndex * 3.2];
      return strokeLine(
        createSpine({ origin, angle, length: random.getNumber(110, 220), bend }, 6),
        {
          color: strokeColor,
          width: random.getNumber(1, 4.5),
          opacity: random.getNumber(0.08, 0.36),
        },
      );
    });
  });
}

/** Draws a white core and a separately torn painted face, so that the exposed core varies in width. */
export function tearPaper(
  context: PaintContext,
  outline: Polyline,
  { color, pattern, roughness = 5 }: PaperStyle,
): Markup {
  const { random } = context;
  const edge = tearEdge(random, resampleLine(closeLine(outline), 2.5), roughness * 0.6);
  const core = tearEdge(random, edge, roughness * 0.7);
  const face = tearEdge(random, edge, roughness * 0.6);
  const coreWidth = roughness * 1.2;
  const bounds = getBounds(face);
  const fibres = mapRange(Math.round(core.length * 0.4), () => {
    const root = random.pickItem(core);
    const tip = offsetPolar(root, random.getNumber(0, 360), coreWidth / 2 + random.getNumber(1, 3));
    return strokeLine([root, tip], { color: CORE_COLOR, width: 0.7 });
  });
  return [
    applyElevation(context, ELEVATION, fillAndStroke(core, { fill: CORE_COLOR, width: coreWidth })),
    fibres,
    fillPolygon(face, color),
    applyClip(context, face, [
      drawBrushwork(random, bounds, color),
      pattern ? PATTERNS[pattern](random, bounds) : [],
    ]),
  ];
}
