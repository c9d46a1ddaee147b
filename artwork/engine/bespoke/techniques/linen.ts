import { createSpine } from '@/artwork/engine/bespoke/curves';
import {
  applyDashes,
  BLEED_BOX,
  fillCanvas,
  WHITE,
  type Markup,
} from '@/artwork/engine/bespoke/markup';
import { distortPoints } from '@/artwork/engine/bespoke/organicShapes';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import { shadeColor } from '@/artwork/engine/core/color';
import { mapRange, sliceLine, type Polyline } from '@/artwork/engine/core/geometry';
import { strokeLine } from '@/artwork/engine/core/svg';

const YARN_SPACING = 4;
const YARN_COLORS = [WHITE, '#fffaf0', '#8c785a'];
const WEAVE_TILE = [
  '<path d="M.5 3.5h3M4.5 7.5h3M7.5 .5v3M3.5 4.5v3" stroke="#6b5838" stroke-opacity=".2" stroke-linecap="round"/>',
  '<path d="M.5 1.5h3M4.5 5.5h3M5.5 .5v3M1.5 4.5v3" stroke="#fff" stroke-opacity=".45" stroke-linecap="round"/>',
];

/** Draws one yarn. A randomly dashed second stroke makes its slubs. */
function drawYarn({ random }: PaintContext, line: Polyline): Markup {
  const wavyLine = distortPoints(random, sliceLine(line, 0, 1), { amplitude: 0.9, cellSize: 55 });
  const dashes = mapRange(4, () => [random.getNumber(8, 60), random.getNumber(40, 240)]).flat();
  const slubs = strokeLine(sliceLine(line, random.getNumber(0, 0.15), 1), {
    color: random.pickItem(YARN_COLORS),
    width: random.getNumber(1.6, 3),
    opacity: random.getNumber(0.1, 0.26),
  });
  return [
    strokeLine(wavyLine, {
      color: random.pickItem(YARN_COLORS),
      width: random.getNumber(1.2, 2.4),
      opacity: random.getNumber(0.07, 0.2),
    }),
    applyDashes(dashes, slubs),
  ];
}

/** Covers the canvas with plain-woven linen. */
export function drawLinen(context: PaintContext, color: string): Markup {
  const { x, y, width, height } = BLEED_BOX;
  const patternId = context.createId();
  const weft = mapRange(height / YARN_SPACING, (index) =>
    drawYarn(
      context,
      createSpine({ origin: [x, y + index * YARN_SPACING], angle: 90, length: width }),
    ),
  );
  const warp = mapRange(width / YARN_SPACING, (index) =>
    drawYarn(
      context,
      createSpine({ origin: [x + index * YARN_SPACING, y], angle: 180, length: height }),
    ),
  );
  return [
    [
      `<pattern id="${patternId}" width="8" height="8" patternUnits="userSpaceOnUse">`,
      WEAVE_TILE,
      '</pattern>',
    ],
    fillCanvas(color),
    fillCanvas(`url(#${patternId})`),
    weft,
    warp,
    fillCanvas(shadeColor(color, 0.55), 0.3),
  ];
}
