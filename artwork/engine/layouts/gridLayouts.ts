// Layouts that place subjects on a regular grid.
import { containsPoint, insetBox, mapRange, type Point } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import type { PaletteRole } from '@/artwork/engine/techniques/palette';
import type { Box } from '@/domain/design';
import { BRIGHT_ROLES, createFills, createRuledLabel } from './backgrounds';
import { listCompanions, placeStandingRow, placeTrio, surroundMotifs } from './groups';
import type { Layout, MotifElement } from './layout';
import { createMask } from './mask';
import {
  formatBand,
  formatPolygon,
  formatRectangle,
  formatScallopedCircle,
  formatScallopedRectangle,
} from './outlines';
import { fitMotif } from './placement';

const TILE_ROLES: PaletteRole[] = [...BRIGHT_ROLES, 'paleFoliage'];

/** A quilt of 26 pastel tiles with one subject each, around a central text tile. */
export const arrangePatchwork: Layout = ({ theme }) => {
  const label = { x: 200, y: 400, width: 600, height: 600 };
  const subjects = [...new Set([...theme.focalSubjects, ...listCompanions(theme)])];
  // Each row starts two columns further right, so that adjacent tiles differ in colour.
  const tiles = mapRange(35, (index) => {
    const row = Math.floor(index / 5);
    return { x: ((index + row * 2) % 5) * 200, y: row * 200, width: 200, height: 200 };
  });
  // Coprime with the subject count, so that each column cycles through all subjects.
  const rowStep = subjects.length % 2 ? 2 : 1;
  const motifs = tiles
    .filter(({ x, y }) => !containsPoint(label, [x + 100, y + 100]))
    .map((tile) =>
      fitMotif(getItem(subjects, (tile.x + tile.y * rowStep) / 200), insetBox(tile, 19)),
    );
  return {
    elements: [
      ...createFills(tiles.map(formatRectangle), { roles: TILE_ROLES, isPale: true }),
      ...createRuledLabel(formatRectangle, label),
      ...motifs,
    ],
    textAreas: [{ box: insetBox(label, 42), surface: 'label' }],
  };
};

const COLOR_BLOCKS: Box[] = [
  { x: 0, y: 0, width: 334, height: 310 },
  { x: 0, y: 310, width: 334, height: 310 },
  { x: 334, y: 0, width: 666, height: 620 },
  { x: 667, y: 620, width: 333, height: 310 },
  { x: 0, y: 620, width: 334, height: 310 },
  { x: 334, y: 620, width: 333, height: 310 },
];

/** The primary subject on a large pastel block among five smaller ones, above a text band. */
export const arrangeColorBlocks: Layout = ({ theme }) => {
  const primaryBlock = getItem(COLOR_BLOCKS, 2);
  const motifs = COLOR_BLOCKS.filter((block) => block !== primaryBlock).map((block, index) =>
    fitMotif(getItem(listCompanions(theme), index), insetBox(block, 34)),
  );
  return {
    elements: [
      ...createFills(COLOR_BLOCKS.map(formatRectangle), { roles: TILE_ROLES, isPale: true }),
      { type: 'panel', path: formatScallopedCircle([667, 310], 270), surface: 'label' },
      { type: 'panel', path: formatBand(930, { count: 1, depth: 0 }), surface: 'band' },
      ...motifs,
      fitMotif(theme.primarySubject, insetBox(primaryBlock, 75)),
    ],
    textAreas: [{ box: { x: 80, y: 970, width: 840, height: 385 }, surface: 'band' }],
  };
};

/** A half-drop wallpaper of focal subjects in a diamond trellis, crossed by a text ribbon. */
export const arrangeWallpaper: Layout = ({ theme }) => {
  const ribbon = { x: -30, y: 490, width: 1060, height: 420 };
  const rows = [-20, 180, 380, 1020, 1220, 1420].map((y, row) =>
    row % 3 === 1
      ? mapRange(3, (column): Point => [167 + column * 333, y])
      : mapRange(4, (column): Point => [column * 333, y]),
  );
  const diamonds = rows
    .filter((_, row) => row % 3 === 1)
    .flat()
    .map(([x, y]) =>
      formatPolygon([
        [x, y - 200],
        [x + 167, y],
        [x, y + 200],
        [x - 167, y],
      ]),
    );
  const motifs = rows.flatMap((centers, row) =>
    centers.map((center, column): MotifElement => ({
      type: 'motif',
      subject: getItem(theme.focalSubjects, row * 2 - 2 + (column % 2)),
      center,
      size: row % 3 === 1 ? 245 : 185,
    })),
  );
  return {
    elements: [
      { type: 'tint', path: diamonds.join('') },
      ...motifs,
      { type: 'panel', path: formatScallopedRectangle(insetBox(ribbon, 4)), surface: 'band' },
      { type: 'rule', path: formatRectangle(insetBox(ribbon, 20)), surface: 'band' },
    ],
    textAreas: [{ box: { x: 80, y: 532, width: 840, height: 336 }, surface: 'band' }],
  };
};

/** Seven subjects on the shelves of an arched cabinet, above the text. Prefers `groundSubjects`. */
export const arrangeShelves: Layout = (context) => {
  const { theme } = context;
  const formatCabinet = ({ x, y, width, height }: Box): string =>
    `M${x} ${y + height}V${y + 190}q0 -190 ${width / 2} -190t${width / 2} 190V${y + height}Z`;
  const cabinet = { x: 90, y: 80, width: 820, height: 830 };
  const boards = [560, 890].map((y) => `M50 ${y}h900v26${'a30 26 0 0 1 -60 0'.repeat(15)}Z`);
  const motifs = [
    ...placeTrio(theme, { x: 105, y: 135, width: 790, height: 433 }),
    ...placeStandingRow(theme, {
      box: { x: 105, y: 655, width: 790, height: 241 },
      count: 4,
      firstIndex: 2,
    }),
  ];
  return {
    elements: [
      { type: 'panel', path: formatCabinet(insetBox(cabinet, -20)), surface: 'band' },
      { type: 'panel', path: formatCabinet(cabinet), surface: 'label' },
      { type: 'fill', path: boards.join(''), role: 'primary' },
      ...surroundMotifs(context, motifs, {
        area: { ...cabinet, height: 340 },
        mask: createMask(formatCabinet(cabinet), 20),
      }),
    ],
    textAreas: [{ box: { x: 90, y: 985, width: 820, height: 365 } }],
  };
};
