import { mapRange } from '@/artwork/engine/core/geometry';
import { createRandom } from '@/artwork/engine/core/random';
import type { PaletteRole } from '@/artwork/engine/techniques/palette';
import { repeatAround, type Part, type Subject } from '@/artwork/engine/techniques/subject';

const BALL_RADIUS = 90;
const TILE_ROW_COUNT = 11;
const TILE_COLUMN_COUNT = 11;
/** The fraction of a cell that is left as grout on each side of a tile. */
const TILE_INSET = 0.05;
const TILE_ROLES: PaletteRole[] = [
  'secondary',
  'secondary',
  'secondary',
  'contrast',
  'contrast',
  'blush',
  'primary',
  'cream',
];

/** Projects fractional `column` and `row` indices onto the visible hemisphere. */
function formatTileCorner(column: number, row: number): string {
  const longitude = (column / TILE_COLUMN_COUNT - 0.5) * Math.PI;
  const latitude = (row / TILE_ROW_COUNT - 0.5) * Math.PI;
  const x = BALL_RADIUS * Math.cos(latitude) * Math.sin(longitude);
  const sag = 9 * Math.cos(latitude) * Math.cos(longitude);
  return `${x.toFixed(1)} ${(BALL_RADIUS * Math.sin(latitude) + sag).toFixed(1)}`;
}

/** Returns tiles whose tone falls from the upper left to the lower right. */
function createMirrorTiles(): Part[] {
  const random = createRandom('mirror tiles');
  return mapRange(TILE_ROW_COUNT, (row, rowFraction) =>
    mapRange(TILE_COLUMN_COUNT, (column, columnFraction): Part => {
      const [left, right] = [column + TILE_INSET, column + 1 - TILE_INSET];
      const [top, bottom] = [row + TILE_INSET, row + 1 - TILE_INSET];
      const corners = [
        formatTileCorner(left, top),
        formatTileCorner(right, top),
        formatTileCorner(right, bottom),
        formatTileCorner(left, bottom),
      ];
      return {
        name: 'mirror tile',
        kind: 'detail',
        role: random.pickItem(TILE_ROLES),
        tone: 0.8 - (rowFraction + columnFraction) * 0.45 + random.getJitter(0.15),
        shape: { outline: `M${corners.join(' L')} Z` },
      };
    }),
  ).flat();
}

export const mirrorBall: Subject = {
  id: 'mirrorBall',
  pixelSize: 760,
  maxTilt: 14,
  parts: [
    {
      name: 'cap',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M-7 -99 L7 -99 Q10 -99 10 -96 L10 -88 Q10 -85 7 -85 L-7 -85 Q-10 -85 -10 -88 L-10 -96 Q-10 -99 -7 -99 Z',
      },
    },
    { name: 'sphere', kind: 'body', role: 'secondary', tone: -0.35, shape: { radius: 91 } },
    ...createMirrorTiles(),
    {
      name: 'glint',
      kind: 'highlight',
      role: 'cream',
      shape: { starPointCount: 4, outerRadius: 28, innerRadius: 5 },
      copies: [{ offset: [-36, -34] }, { offset: [44, 36], scale: 0.55 }],
    },
    {
      name: 'outer glint',
      kind: 'detail',
      role: 'accent',
      shape: { starPointCount: 4, outerRadius: 20, innerRadius: 4.5 },
      copies: [{ offset: [76, -66] }, { offset: [-78, 64], scale: 0.8 }],
    },
  ],
};

export const discoGlint: Subject = {
  id: 'discoGlint',
  pixelSize: 140,
  maxTilt: 10,
  parts: [
    {
      name: 'glint',
      kind: 'detail',
      role: 'accent',
      shape: { outline: 'M0 -100 Q10 -10 80 0 Q10 10 0 100 Q-10 10 -80 0 Q-10 -10 0 -100 Z' },
    },
  ],
};

export const groovyDaisy: Subject = {
  id: 'groovyDaisy',
  pixelSize: 150,
  maxTilt: 180,
  parts: [
    {
      name: 'petal',
      kind: 'dot',
      role: 'primary',
      tone: 0.3,
      shape: { radius: 34 },
      copies: repeatAround({ count: 6, radius: 58 }),
    },
    { name: 'centre', kind: 'dot', role: 'accent', shape: { radius: 34 } },
  ],
};
