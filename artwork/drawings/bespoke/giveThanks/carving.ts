import { BLACK, fillAndStroke, WHITE, type Markup } from '@/artwork/engine/bespoke/markup';
import { distortPoints } from '@/artwork/engine/bespoke/organicShapes';
import type { Separation } from '@/artwork/engine/bespoke/techniques/printing';
import { createTaperedStroke, type Polyline } from '@/artwork/engine/core/geometry';
import type { Random } from '@/artwork/engine/core/random';
import { fillPolygon } from '@/artwork/engine/core/svg';

/** `key` is the dark block that prints last, over the two colours. */
export type InkName = 'ochre' | 'rust' | 'key';
export type Cut = Separation<InkName>;
export type Fill = 'ochre' | 'rust' | 'paper';

function createGouge(random: Random, line: Polyline, width: number): Polyline {
  return distortPoints(random, createTaperedStroke(line, width), { amplitude: 0.9, cellSize: 9 });
}

/** Removes a tapered stroke from the key block, which uncovers the colour or the paper. */
export function carveLightLine(random: Random, line: Polyline, width: number): Cut {
  return { key: fillPolygon(createGouge(random, line, width), WHITE) };
}

/** Leaves a tapered ridge on the key block. */
export function carveDarkLine(random: Random, line: Polyline, width: number): Cut {
  return { key: fillPolygon(createGouge(random, line, width), BLACK) };
}

/** Prints `fill` under `outline`, and clears the other colour there. */
export function carveUnderprint(outline: Polyline, fill: Fill): Cut {
  const drawBlock = (inkName: InkName): Markup =>
    fillAndStroke(outline, { fill: inkName === fill ? BLACK : WHITE, width: 3 });
  return { ochre: drawBlock('ochre'), rust: drawBlock('rust') };
}

/** Clears `outline` from the key block, leaves a dark border around it and prints `fill` in it. */
export function carveShape(
  random: Random,
  outline: Polyline,
  { fill, borderWidth }: { fill: Fill; borderWidth: number },
): Cut {
  const border = distortPoints(random, outline, { amplitude: 1.6, cellSize: 18 });
  return {
    ...carveUnderprint(outline, fill),
    key: [
      fillAndStroke(border, { fill: BLACK, width: borderWidth * 2 }),
      fillPolygon(outline, WHITE),
    ],
  };
}
