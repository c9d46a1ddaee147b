import { getStemNodes, joinEdges, sampleSpline, type Axis } from '@/artwork/engine/bespoke/curves';
import type { Markup } from '@/artwork/engine/bespoke/markup';
import { createLeaf, distortPoints } from '@/artwork/engine/bespoke/organicShapes';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import { brushDot, brushLine, brushShape } from '@/artwork/engine/bespoke/techniques/gouache';
import { shadeColor } from '@/artwork/engine/core/color';
import {
  getPointAt,
  interpolatePoint,
  mapRange,
  offsetPolar,
} from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import { fillPolygon, strokeLine } from '@/artwork/engine/core/svg';
import { CREAM, FERN, PINE, RED, SAGE } from './palette';

export interface Vine {
  /** The control points of the stem, from base to tip. */
  stem: string;
  color: string;
  nodeCount: number;
  /** The length of each leaf or berry stalk. */
  reach: number;
  /** When set, the vine carries berries instead of leaves. */
  berryColor?: string;
}

const MIN_VEINED_LENGTH = 62;

export function paintFolkLeaf(context: PaintContext, axis: Axis, color: string): Markup {
  const { random } = context;
  const { outline, spine, left, right } = createLeaf(random, {
    ...axis,
    width: axis.length * 0.42,
    bend: random.getJitter(34),
  });
  const blade = brushShape(context, outline, { color });
  if (axis.length < MIN_VEINED_LENGTH) return blade;

  const veinColor = [FERN, SAGE].includes(color) ? PINE : shadeColor(color, 0.5);
  const sideVeins = mapRange(10, (index, fraction) => {
    const tipPosition = 0.27 + fraction * 0.54;
    const edge = getItem([right, left], index);
    const tip = interpolatePoint(
      getPointAt(spine, tipPosition),
      getPointAt(edge, tipPosition),
      0.8,
    );
    return brushLine(context, [getPointAt(spine, 0.12 + fraction * 0.56), tip], {
      color: veinColor,
      width: 2.6,
    });
  });
  return [
    blade,
    fillPolygon(joinEdges(left, spine), '#0d2f30', 0.2),
    brushLine(context, spine.slice(0, -2), { color: veinColor, width: 3.4 }),
    sideVeins,
  ];
}

export function paintVine(
  context: PaintContext,
  { stem, color, nodeCount, reach, berryColor }: Vine,
): Markup {
  const { random } = context;
  const line = distortPoints(random, sampleSpline(stem), { amplitude: 3, cellSize: 55 });
  const shoots = getStemNodes(line, { count: nodeCount, start: 0.2, spread: 48 }).map(
    ({ origin, angle, fraction }) => {
      if (!berryColor)
        return paintFolkLeaf(
          context,
          { origin, angle, length: reach * (1 - fraction * 0.25) },
          color,
        );
      const center = offsetPolar(origin, angle, reach);
      return [
        strokeLine([origin, center], { color, width: 2.6 }),
        brushDot(context, { center, radius: random.getNumber(8, 11) }, berryColor),
        brushDot(
          context,
          { center: offsetPolar(center, angle, 4), radius: 2.2 },
          berryColor === CREAM ? RED : CREAM,
        ),
      ];
    },
  );
  return [strokeLine(line, { color, width: 4.2 }), shoots];
}
