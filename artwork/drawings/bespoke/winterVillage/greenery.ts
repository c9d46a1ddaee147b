import {
  createRibbon,
  createSpine,
  getStemNodes,
  joinEdges,
  parsePoints,
  type Axis,
} from '@/artwork/engine/bespoke/curves';
import { applyTransform, fillCircle, type Markup } from '@/artwork/engine/bespoke/markup';
import { createLeaf } from '@/artwork/engine/bespoke/organicShapes';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import { applyElevation } from '@/artwork/engine/bespoke/techniques/relief';
import { fillPolygon, strokeLine } from '@/artwork/engine/core/svg';
import { LOW_ELEVATION } from './elevations';

const BACK_HOLLY: Axis[] = [
  { origin: [90, -5], angle: 72, length: 120 },
  { origin: [70, 0], angle: 102, length: 100 },
];
const FRONT_HOLLY: Axis[] = [
  { origin: [5, -2], angle: 65, length: 112 },
  { origin: [5, 0], angle: 115, length: 96 },
];
const BERRY_CENTERS = parsePoints('-14,-10 14,-8 -1,14');

export function cutSprig(
  { random }: PaintContext,
  axis: Axis,
  { color, leafCount, leafWidth }: { color: string; leafCount: number; leafWidth: number },
): Markup {
  const stem = createSpine(axis);
  const leaves = getStemNodes(stem, { count: leafCount, start: 0.15, spread: 42 }).map(
    ({ origin, angle, fraction }) =>
      createLeaf(random, { origin, angle, length: 42 - fraction * 12, width: leafWidth }),
  );
  return [
    strokeLine(stem, { color, width: 3.4 }),
    leaves.map(({ outline }) => fillPolygon(outline, color)),
  ];
}

function cutHollyLeaf({ random }: PaintContext, axis: Axis, color: string): Markup {
  const spine = createSpine({ ...axis, bend: random.getJitter(25) }, 61);
  const { outline, left } = createRibbon(spine, (fraction) => {
    const notchDepth = 0.4 * Math.abs(Math.sin(fraction * Math.PI * 5));
    return axis.length * 0.3 * Math.sin(Math.PI * fraction) ** 0.7 * (1 - notchDepth);
  });
  return [fillPolygon(outline, color), fillPolygon(joinEdges(left, spine), '#04201c', 0.25)];
}

/** Cuts a symmetric swag of fir, holly and berries, centred on the origin. */
export function cutHollySwag(context: PaintContext): Markup {
  const cutBothSides = (cutRightSide: () => Markup): Markup => [
    cutRightSide(),
    applyTransform({ isFlipped: true }, cutRightSide()),
  ];
  const sheets = [
    cutBothSides(() => [
      cutSprig(
        context,
        { origin: [0, 0], angle: 88, length: 285, bend: -42 },
        { color: '#1f5c50', leafCount: 45, leafWidth: 7 },
      ),
      cutSprig(
        context,
        { origin: [0, 0], angle: 104, length: 235, bend: -22 },
        { color: '#e9cf94', leafCount: 13, leafWidth: 14 },
      ),
    ]),
    cutBothSides(() => BACK_HOLLY.map((axis) => cutHollyLeaf(context, axis, '#74a385'))),
    cutBothSides(() => FRONT_HOLLY.map((axis) => cutHollyLeaf(context, axis, '#276a58'))),
    ...BERRY_CENTERS.map((center) => fillCircle({ center, radius: 16 }, '#e2483a')),
  ];
  return sheets.map((sheet) => applyElevation(context, LOW_ELEVATION, sheet));
}
