import { createGround } from '@/artwork/drawings/scenery/ground';
import {
  createBlossom,
  createFern,
  createMushroom,
  createSprig,
} from '@/artwork/drawings/scenery/plants';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import { FIR_TREE } from '@/artwork/drawings/scenery/trees';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange, offsetPolar, type Point, type Transform } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';

const { brown, butter, cocoa, coral, cream, forest, orange, pink, red } = COLORS;

interface WreathPalette {
  paper: string;
  sky: string[];
  trees: string;
  lawn: string;
  leaves: string[];
  blossoms: [string, string];
}

const WREATH_CENTER: Point = [500, 730];

const WREATH_RADIUS = 350;

function createFernWreath(palette: WreathPalette): Drawing {
  return {
    paper: createBackdrop([palette.paper, palette.paper]),
    border: {
      line: { x: 28, y: 28, width: 944, height: 1344, cornerRadius: 30 },
      stroke: getItem(palette.leaves, 1),
      width: 4,
      dashArray: '14 12',
    },
    sides: {
      copies: [{}, { offset: [1000, 0], isFlipped: true }],
      parts: {
        ferns: {
          parts: createFern(getItem(palette.leaves, 0)),
          copies: [
            { offset: [250, 1020], rotation: -84, scale: 0.8 },
            { offset: [190, 900], rotation: -50, scale: 0.85 },
            { offset: [170, 680], rotation: -32, scale: 0.8 },
            { offset: [10, 1410], rotation: -4, scale: 0.8 },
          ],
        },
        cornerSprigs: {
          parts: createSprig({ color: getItem(palette.leaves, 2), hasBerries: true }),
          copies: [
            { offset: [0, 10], rotation: 84, scale: 0.7 },
            { offset: [40, -10], rotation: 160, scale: 0.9 },
          ],
        },
        mushrooms: [
          { parts: createMushroom(red), offset: [84, 1390] },
          { parts: createMushroom(orange), offset: [146, 1394], rotation: 10, scale: 0.55 },
        ],
      },
    },
    clearing: {
      shape: { center: WREATH_CENTER, radius: WREATH_RADIUS },
      fill: { gradient: palette.sky },
      markings: {
        trees: {
          shape: FIR_TREE,
          fill: palette.trees,
          copies: mapRange(7, (index): Transform => ({
            offset: [170 + index * 110, 950],
            scale: 0.7 + Math.abs(index - 3) * 0.16,
          })),
        },
        lawn: createGround({ ridge: '-40,950! 500,924 1040,950!', color: palette.lawn }),
      },
    },
    vine: { line: { center: WREATH_CENTER, radius: WREATH_RADIUS }, stroke: brown, width: 12 },
    sprigs: mapRange(24, (index): Part => ({
      parts: {
        sprig: {
          parts: createSprig({
            color: getItem(palette.leaves, index),
            hasBerries: index % 3 === 0,
          }),
          offset: [-40, -WREATH_RADIUS],
          rotation: 80,
          scale: 0.66,
        },
      },
      offset: WREATH_CENTER,
      rotation: index * 15,
    })),
    blossoms: mapRange(12, (index) =>
      createBlossom({
        center: offsetPolar(WREATH_CENTER, index * 30 + 15, WREATH_RADIUS + 6),
        radius: index % 2 ? 22 : 30,
        color: getItem(palette.blossoms, index),
      }),
    ),
  };
}

const CREAM_INKS = { titleColor: forest, bodyColor: cocoa };

const MIDNIGHT_INKS = { titleColor: butter, bodyColor: cream };

export const FERN_WREATH: Setting = {
  id: 'bramble-fern-wreath',
  textAreas: [
    { box: { x: 150, y: 76, width: 700, height: 246 }, content: 'heading' },
    { box: { x: 190, y: 1146, width: 620, height: 204 }, content: 'details' },
  ],
  backdrops: [
    {
      name: 'Cream',
      swatch: ['#fdf4e0', '#6f9f68'],
      colors: { envelope: '#3f6b4c', liner: '#fdf4e0', accent: '#e2765c', tint: '#f6f4e6' },
      inks: [CREAM_INKS, CREAM_INKS],
      drawing: createFernWreath({
        paper: '#fdf4e0',
        sky: ['#c4e5df', '#eef6de'],
        trees: '#abd2b8',
        lawn: '#bcd588',
        leaves: ['#4c8a62', '#9dbb6e', '#6f9f68'],
        blossoms: [coral, pink],
      }),
    },
    {
      name: 'Midnight',
      swatch: ['#22344f', '#e9b04e'],
      colors: { envelope: '#22344f', liner: '#fbeed6', accent: '#e0a53f', tint: '#ebeff5' },
      inks: [MIDNIGHT_INKS, MIDNIGHT_INKS],
      drawing: createFernWreath({
        paper: '#22344f',
        sky: ['#fff4d8', '#fde3b8'],
        trees: '#ecd3a0',
        lawn: '#b9c47a',
        leaves: ['#5a9a80', '#e9b04e', '#d9773f'],
        blossoms: [cream, coral],
      }),
    },
  ],
};
