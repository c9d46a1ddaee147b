import type { Part } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor } from '@/artwork/engine/characters/palette';
import type { Shape } from '@/artwork/engine/characters/shapes';
import { parseSpline } from '@/artwork/engine/characters/splines';
import { mapRange } from '@/artwork/engine/core/geometry';
import { createRandom, getItem } from '@/artwork/engine/core/random';
import { createCardBand, formatPanel, parseCopies } from './cardShapes';

const { cocoa, cream } = COLORS;

interface TowerRowOptions {
  /** The `left,top,width` of each tower. */
  towers: string;
  bottom: number;
  /** The towers cycle through these colours. */
  colors: string[];
  windowColor?: string;
}

const WINDOW_SPACING = { x: 32, y: 48 };

function createTowerRoof(width: number, index: number): Shape[] {
  const center = width / 2;
  return getItem<Shape[]>(
    [
      [formatPanel([14, -26], [width - 14, 2]), formatPanel([center - 3, -74], [center + 3, 0])],
      [formatPanel([-6, -10], [width + 6, 2])],
      [`M0,1L${center},-50L${width},1Z`],
      [formatPanel([12, -20], [width - 12, 2]), formatPanel([28, -40], [width - 28, 0])],
      [{ center: [center, 0], radius: center - 12 }],
    ],
    index,
  );
}

export function createTowerRow({ towers, bottom, colors, windowColor }: TowerRowOptions): Part[] {
  const random = createRandom(towers);
  return parseSpline(towers).map(({ point, size: width }, index) => {
    const height = bottom - point[1];
    const columnCount = Math.floor((width - 14) / WINDOW_SPACING.x);
    const left = (width - columnCount * WINDOW_SPACING.x) / 2 + 8;
    const windows = mapRange(columnCount * Math.floor(height / WINDOW_SPACING.y), (cell) => ({
      x: left + (cell % columnCount) * WINDOW_SPACING.x,
      y: 20 + Math.floor(cell / columnCount) * WINDOW_SPACING.y,
      width: 16,
      height: 24,
      cornerRadius: 3,
    })).filter(() => random.getNumber(0, 1) > 0.3);
    return {
      offset: point,
      parts: {
        wall: {
          shape: [formatPanel([0, 0], [width, height]), ...createTowerRoof(width, index)],
          fill: getItem(colors, index),
        },
        windows: windowColor !== undefined && { shape: windows, fill: windowColor },
      },
    };
  });
}

/** Groups of five bricks, one for each `x,y,scale` point. */
export function createBrickPatches(points: string, color: string): Part {
  const bricks = parseSpline('-50,-26 4,-26 -24,0 30,0 4,26').map(({ point: [x, y] }) => ({
    x,
    y,
    width: 48,
    height: 20,
    cornerRadius: 4,
  }));
  return { shape: bricks, fill: color, copies: parseCopies(points) };
}

/** Round trees, one for each `x,y,scale` point. */
export function createStreetTrees(points: string, color: string): Part {
  return {
    copies: parseCopies(points),
    parts: {
      crown: {
        shape: { center: [0, -124], radius: [62, 72], lobeCount: 9, lobeDepth: 0.1 },
        fill: color,
        shadowWidth: 12,
      },
      trunk: { line: ['0,0 0,-122', '0,-76 22,-102', '0,-92 -18,-114'], stroke: cocoa, width: 8 },
    },
  };
}

/** A road from `top` to the bottom of the card, with a kerb and a dashed line at `markingY`. */
export function createRoadway({
  top,
  markingY,
  color,
}: {
  top: number;
  markingY: number;
  color: string;
}): Part {
  return {
    parts: {
      asphalt: createCardBand({ top, bottom: 1420, color }),
      kerb: createCardBand({ top: top - 22, bottom: top, color: getHighlightColor(color, 0.6) }),
      marking: {
        line: `-10,${markingY} 1010,${markingY}`,
        stroke: cream,
        width: 8,
        dashArray: '60 48',
      },
    },
  };
}
