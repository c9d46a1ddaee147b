import { SIDES } from '@/artwork/engine/bespoke/curves';
import {
  applyTransform,
  createFadeStops,
  WHITE,
  type Markup,
} from '@/artwork/engine/bespoke/markup';
import type { PaintContext } from '@/artwork/engine/bespoke/paintContext';
import { shadeColor } from '@/artwork/engine/core/color';
import {
  createArc,
  createRectangle,
  type Point,
  type Polyline,
} from '@/artwork/engine/core/geometry';
import { fillPolygon, fillRadial, strokeLine, type Size } from '@/artwork/engine/core/svg';

interface Building {
  /** The point midway between the eaves. */
  eavesCenter: Point;
  width: number;
  color: string;
}

/** Long enough for every wall to end behind the snow in front of it. */
const WALL_HEIGHT = 175;

function cutWindow({ createId }: PaintContext, center: Point): Markup {
  const [x, y] = center;
  const glow = fillRadial(createArc(center, 24), {
    id: createId(),
    center,
    radius: 22,
    stops: createFadeStops('#ffc95c', [0.7, 0]),
  });
  const frame = createRectangle({ x: x - 9, y: y - 11.5, width: 18, height: 23 });
  const panes = [x - 7.3, x + 0.7].flatMap((left) =>
    [y - 9.7, y + 0.7].map((top) => createRectangle({ x: left, y: top, width: 6.6, height: 9 })),
  );
  return [glow, fillPolygon(frame, '#70401c'), panes.map((pane) => fillPolygon(pane, '#ffe08a'))];
}

function cutWalls({ width, color }: Building): Markup {
  return fillPolygon(createRectangle({ x: -width / 2, y: 0, width, height: WALL_HEIGHT }), color);
}

function createRoof({ width, height }: Size): Polyline {
  return [
    [-width / 2 - 6, 5],
    [0, -height],
    [width / 2 + 6, 5],
  ];
}

export function cutHouse(context: PaintContext, house: Building): Markup {
  const { eavesCenter, width, color } = house;
  const roofHeight = width * 0.58;
  const roof = createRoof({ width, height: roofHeight });
  const chimney = createRectangle({ x: width * 0.2, y: 4 - roofHeight, width: 12, height: 40 });
  return applyTransform({ offset: eavesCenter }, [
    fillPolygon(chimney, shadeColor(color, -0.3)),
    cutWalls(house),
    fillPolygon(roof, color),
    strokeLine(roof, { color: WHITE, width: 11 }),
    cutWindow(context, [0, -14]),
    SIDES.map((side) => cutWindow(context, [side * width * 0.22, 22])),
  ]);
}

export function cutTower(context: PaintContext, tower: Building): Markup {
  return applyTransform({ offset: tower.eavesCenter }, [
    cutWalls(tower),
    fillPolygon(createRoof({ width: tower.width, height: tower.width * 2 }), '#b23a35'),
    cutWindow(context, [0, 28]),
    cutWindow(context, [0, 76]),
  ]);
}
