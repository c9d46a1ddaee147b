import { createGround } from '@/artwork/drawings/scenery/ground';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { createStaggeredGrid } from '@/artwork/engine/characters/placement';
import type { Shape } from '@/artwork/engine/characters/shapes';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange } from '@/artwork/engine/core/geometry';

const { brown, navy, orange, red, rose, slate, white, yellow } = COLORS;

interface GymPalette {
  wall: string;
  padding: string;
  floor: string;
  courtPaint: string;
  banner: string;
  bannerTrim: string;
  band: string;
}

const BASKETBALL_HOOP: Drawing = {
  brackets: {
    line: ['-70,-150 -70,-420', '70,-150 70,-420', '-70,-200 70,-300', '70,-200 -70,-300'],
    stroke: '#8a94ac',
    width: 8,
  },
  backboard: {
    shape: { x: -124, y: -160, width: 248, height: 186, cornerRadius: 22 },
    fill: white,
    shadowWidth: 7,
  },
  target: {
    line: [
      { x: -46, y: -76, width: 92, height: 72, cornerRadius: 3 },
      { x: -110, y: -146, width: 220, height: 158, cornerRadius: 14 },
    ],
    stroke: red,
    width: 6,
  },
  net: {
    line: [
      'M-54 4L-32 112L28 4L40 66L10 112L-42 52L-28 4L32 112L54 4',
      'M-40 66L-10 112L42 52',
      'M-42 52L0 4L42 52',
    ],
    stroke: slate,
    width: 3.5,
  },
  rim: { line: '-60,2 60,2', stroke: orange, width: 13 },
};

function createGymnasium(palette: GymPalette): Drawing {
  return {
    wall: createBackdrop([palette.wall, palette.wall]),
    bricks: {
      shape: { x: 0, y: 0, width: 112, height: 48, cornerRadius: 5 },
      fill: getShadowColor(palette.wall, 0.2),
      copies: createStaggeredGrid({
        origin: [-60, 0],
        spacing: [122, 58],
        columnCount: 9,
        rowCount: 16,
      }),
    },
    padding: {
      shape: mapRange(8, (index): Shape => ({
        x: index * 126 - 2,
        y: 920,
        width: 122,
        height: 190,
        cornerRadius: 14,
      })),
      fill: palette.padding,
      highlightWidth: 8,
    },
    wallBars: {
      line: [
        'M20 760V1110',
        'M130 760V1110',
        ...mapRange(7, (index) => `M20 ${786 + index * 46}h110`),
      ],
      stroke: '#c88f58',
      width: 12,
    },
    hoop: { parts: BASKETBALL_HOOP, offset: [846, 370] },
    floor: createGround({ ridge: '-40,1100! 1040,1100!', color: palette.floor }),
    floorboards: {
      line: mapRange(15, (index) => `${index * 72 - 4},1102 ${index * 104 - 228},1320`),
      stroke: getShadowColor(palette.floor, 0.4),
      width: 3,
    },
    courtCircle: {
      line: { center: [500, 1220], radius: [410, 70] },
      stroke: palette.courtPaint,
      width: 10,
    },
    cords: { line: ['110,-10 110,60', '630,-10 630,60'], stroke: '#8a94ac', width: 6 },
    banner: {
      shape: '50,60! 690,60! 690,560! 370,660! 50,560!',
      fill: palette.banner,
      shadowWidth: 8,
      markings: {
        border: { line: 'M70 60V546L370 638L670 546V60', stroke: palette.bannerTrim, width: 9 },
        stars: {
          shape: [
            { center: [370, 580], radius: 30, tipCount: 5 },
            { center: [300, 566], radius: 18, tipCount: 5 },
            { center: [440, 566], radius: 18, tipCount: 5 },
          ],
          fill: palette.bannerTrim,
        },
      },
    },
    rod: { line: '34,60 706,60', stroke: brown, width: 20 },
    band: createGround({ ridge: '-40,1318! 1040,1318!', color: palette.band, highlightWidth: 0 }),
  };
}

const BAND_INKS = { titleColor: white, bodyColor: white };

export const GYMNASIUM: Setting = {
  id: 'champion-gymnasium',
  textAreas: [
    { box: { x: 92, y: 96, width: 556, height: 436 }, content: 'body' },
    { box: { x: 150, y: 1326, width: 700, height: 64 }, content: 'name' },
  ],
  backdrops: [
    {
      name: 'Home',
      swatch: ['#2c3d74', '#fdeccb'],
      colors: { envelope: '#243262', liner: '#fdeccb', accent: '#f0853a', tint: '#fdf4e2' },
      inks: [{ titleColor: '#fdd668', bodyColor: white }, BAND_INKS],
      drawing: createGymnasium({
        wall: '#fde8b4',
        padding: '#8fc0e2',
        floor: '#eec48a',
        courtPaint: red,
        banner: '#2c3d74',
        bannerTrim: yellow,
        band: '#2c3d74',
      }),
    },
    {
      name: 'Away',
      swatch: ['#a6dcd2', '#c23a5e'],
      colors: { envelope: '#a83256', liner: '#dcf2ee', accent: '#2a9d9a', tint: '#eaf6f3' },
      inks: [{ titleColor: '#c23a5e', bodyColor: navy }, BAND_INKS],
      drawing: createGymnasium({
        wall: '#b4e4da',
        padding: '#fbdc8a',
        floor: '#e6b07c',
        courtPaint: white,
        banner: white,
        bannerTrim: rose,
        band: '#a83256',
      }),
    },
  ],
};
