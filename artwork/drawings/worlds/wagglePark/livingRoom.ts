import { createGround } from '@/artwork/drawings/scenery/ground';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import { createStaggeredGrid } from '@/artwork/engine/characters/placement';
import type { Shape } from '@/artwork/engine/characters/shapes';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange } from '@/artwork/engine/core/geometry';
import { DOG_BONE, FETCH_BALL, FISH_TREAT, PAW_PRINT } from './motifs';

const { brown, butter, cocoa, coral, cream, tan, teal, white, yellow } = COLORS;

interface RoomPalette {
  wall: string;
  wallPattern: string;
  sofa: string;
  floor: string;
  rug: string;
  rugBorder: string;
}

function createWallPicture(motif: Shape[], color: string): Drawing {
  return {
    cord: { line: '-30,-56 0,-86! 30,-56', stroke: brown, width: 3 },
    frame: {
      shape: { x: -62, y: -60, width: 124, height: 130, cornerRadius: 8 },
      fill: yellow,
      shadowWidth: 6,
    },
    mat: { shape: { x: -48, y: -46, width: 96, height: 102, cornerRadius: 3 }, fill: white },
    motif: { shape: motif, fill: color, offset: [0, 6], rotation: -24, scale: 0.85 },
  };
}

function createSofa(color: string): Drawing {
  return {
    legs: { line: ['130,790 116,846', '870,790 884,846'], stroke: cocoa, width: 24 },
    back: {
      shape: '110,700! 110,470 190,410 500,380 810,410 890,470 890,700!',
      fill: color,
      highlightWidth: 14,
      markings: {
        channels: {
          line: mapRange(6, (index) => `M${220 + index * 112} 380V700`),
          stroke: getShadowColor(color, 0.6),
          width: 5,
        },
      },
    },
    base: {
      shape: { x: 90, y: 720, width: 820, height: 82, cornerRadius: 22 },
      fill: getShadowColor(color, 0.7),
    },
    seat: {
      shape: { x: 110, y: 646, width: 780, height: 104, cornerRadius: 36 },
      fill: getHighlightColor(color, 0.16),
      shadowWidth: 14,
    },
    arms: {
      shape: [
        { center: [86, 590], radius: 56 },
        { x: 48, y: 590, width: 86, height: 212, cornerRadius: 22 },
      ],
      fill: getShadowColor(color, 0.35),
      highlightWidth: 12,
      copies: [{}, { offset: [1000, 0], isFlipped: true }],
    },
  };
}

function createLivingRoom(palette: RoomPalette): Drawing {
  return {
    wall: createBackdrop([palette.wall, palette.wall]),
    wallStripes: {
      line: mapRange(9, (index) => `M${index * 125} -10V780`),
      stroke: palette.wallPattern,
      width: 44,
    },
    wallPrints: {
      shape: PAW_PRINT,
      fill: palette.wallPattern,
      copies: createStaggeredGrid({
        origin: [62, 50],
        spacing: [250, 90],
        columnCount: 4,
        rowCount: 6,
      }).map((copy) => ({ ...copy, scale: 0.7 })),
    },
    pictures: [
      { parts: createWallPicture(DOG_BONE, coral), offset: [104, 250], rotation: -4 },
      { parts: createWallPicture(FISH_TREAT, teal), offset: [896, 250], rotation: 4 },
    ],
    baseboard: { line: '-10,764 1010,764', stroke: white, width: 36 },
    floor: createGround({ ridge: '-40,780! 1040,780!', color: palette.floor, highlightWidth: 0 }),
    floorboards: {
      line: mapRange(9, (index) => `M-10 ${830 + index * 68}H1010`),
      stroke: getShadowColor(palette.floor, 0.6),
      width: 3,
    },
    sofa: { parts: createSofa(palette.sofa) },
    rugFringe: {
      line: mapRange(23, (index) => `M34 ${898 + index * 20.5}H966`),
      stroke: cream,
      width: 6,
    },
    rugBorder: {
      shape: { x: 62, y: 878, width: 876, height: 492, cornerRadius: 22 },
      fill: palette.rugBorder,
      shadowWidth: 6,
    },
    rugStitches: {
      line: { x: 80, y: 894, width: 840, height: 460, cornerRadius: 16 },
      stroke: cream,
      width: 5,
      dashArray: '14 14',
    },
    rug: { shape: { x: 98, y: 910, width: 804, height: 428, cornerRadius: 12 }, fill: palette.rug },
    ball: { parts: FETCH_BALL, offset: [904, 1330], rotation: 30, scale: 1.7 },
    bone: {
      shape: DOG_BONE,
      fill: tan,
      shadowWidth: 4,
      offset: [96, 1326],
      rotation: 38,
      scale: 1.4,
    },
  };
}

export const LIVING_ROOM: Setting = {
  id: 'waggle-living-room',
  textAreas: [{ box: { x: 160, y: 922, width: 680, height: 404 } }],
  backdrops: [
    {
      name: 'Peach',
      swatch: ['#fbd3c0', '#3f73b0'],
      colors: { envelope: '#2f5c94', liner: '#fde6da', accent: '#f47c64', tint: '#fdeee6' },
      inks: [{ titleColor: '#2f5c94', bodyColor: cocoa }],
      drawing: createLivingRoom({
        wall: '#fde2d2',
        wallPattern: '#facdb9',
        sofa: '#3f73b0',
        floor: '#dcaa78',
        rug: '#fff6e6',
        rugBorder: coral,
      }),
    },
    {
      name: 'Mint',
      swatch: ['#c4e8d6', '#74498c'],
      colors: { envelope: '#5d3a75', liner: '#dcf2e6', accent: '#2a9d9a', tint: '#eaf6ef' },
      inks: [{ titleColor: butter, bodyColor: white }],
      drawing: createLivingRoom({
        wall: '#c9ead9',
        wallPattern: '#aedcc7',
        sofa: '#8a58a0',
        floor: '#e6c294',
        rug: '#1f5f63',
        rugBorder: teal,
      }),
    },
  ],
};
