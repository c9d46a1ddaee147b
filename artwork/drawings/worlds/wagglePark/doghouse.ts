import { createGround } from '@/artwork/drawings/scenery/ground';
import {
  createCloudGroup,
  createFlowerBed,
  createPicketFence,
  createShrubRow,
} from '@/artwork/drawings/scenery/parkland';
import { createGrass } from '@/artwork/drawings/scenery/plants';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { distributeAlong, scatterItems } from '@/artwork/engine/characters/placement';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange } from '@/artwork/engine/core/geometry';
import { DOG_BONE, PAW_PRINT } from './motifs';

const { butter, cocoa, coral, cream, forest, red, rose, tan, white, yellow } = COLORS;

interface DoghousePalette {
  skyGradient: string[];
  wall: string;
  roof: string;
  door: string;
  fence: string;
  shrubs: string;
  ground: string;
  band: string;
  hasSnow?: boolean;
}

const ROOF_LINE = '56,396 500,70! 944,396';

function createDoghouse(palette: DoghousePalette): Drawing {
  const { hasSnow } = palette;
  return {
    backdrop: createBackdrop(palette.skyGradient),
    sun: {
      shape: { center: [880, 116], radius: 66 },
      fill: hasSnow ? cream : yellow,
      highlightWidth: 10,
    },
    clouds: !hasSnow && createCloudGroup({ points: '130,150,230 950,200,190', color: white }),
    snowflakes: hasSnow && {
      shape: scatterItems(
        { seed: 'doghouse snow', count: 150, area: { x: 0, y: 0, width: 1000, height: 900 } },
        ({ offset, random }) => ({ center: offset, radius: random.getNumber(3, 7) }),
      ),
      fill: white,
    },
    shrubs: createShrubRow({ y: 930, color: palette.shrubs }),
    shrubBase: createGround({
      ridge: '-40,960! 1040,960!',
      color: palette.shrubs,
      highlightWidth: 0,
    }),
    fence: createPicketFence({ baseY: 1140, color: palette.fence }),
    wall: {
      shape: '128,1170! 128,350! 500,80! 872,350! 872,1170!',
      fill: palette.wall,
      markings: {
        planks: {
          line: mapRange(7, (index) => `M120 ${724 + index * 66}H880`),
          stroke: getShadowColor(palette.wall, 0.45),
          width: 4,
        },
        eaveShadow: { line: ROOF_LINE, stroke: getShadowColor(palette.wall, 0.5), width: 96 },
        cornerBoards: {
          line: ['138,340 138,1170', '862,340 862,1170'],
          stroke: getShadowColor(palette.wall, 0.5),
          width: 24,
        },
      },
    },
    doorFrame: { shape: 'M256 1170V970a244 234 0 0 1 488 0V1170Z', fill: palette.roof },
    doorway: {
      shape: 'M282 1170V970a218 208 0 0 1 436 0V1170Z',
      fill: palette.door,
      shadowWidth: 22,
    },
    shingles: {
      shape: { center: [0, 24], radius: 25 },
      fill: getShadowColor(palette.roof),
      copies: distributeAlong(ROOF_LINE, 24),
    },
    roof: { line: ROOF_LINE, stroke: palette.roof, width: 56 },
    roofSnow: hasSnow && { line: ROOF_LINE, stroke: white, width: 36, offset: [0, -30] },
    nameplate: {
      shape: DOG_BONE,
      fill: tan,
      shadowWidth: 3,
      offset: [500, 226],
      rotation: -6,
      scale: 1.6,
    },
    prints: {
      shape: PAW_PRINT,
      fill: palette.roof,
      opacity: 0.75,
      copies: [
        { offset: [204, 790], rotation: -18 },
        { offset: [796, 790], rotation: 18 },
      ],
    },
    ground: createGround({
      ridge: '-40,1130! 300,1146 700,1146 1040,1130!',
      color: palette.ground,
    }),
    grass:
      !hasSnow &&
      createGrass({
        color: getShadowColor(palette.ground),
        offsets: [
          [80, 1250],
          [250, 1196],
          [760, 1200],
          [930, 1260],
        ],
      }),
    flowers:
      !hasSnow &&
      createFlowerBed({
        points: '44,1176,170 112,1184,130 890,1184,130 958,1176,170',
        colors: [coral, yellow, rose, yellow],
        stemColor: forest,
      }),
    band: createGround({
      ridge: '-40,1316! 500,1310 1040,1316!',
      color: palette.band,
      highlightWidth: 0,
    }),
    bandBones: {
      shape: DOG_BONE,
      fill: cream,
      copies: [
        { offset: [84, 1358], rotation: -14, scale: 0.8 },
        { offset: [916, 1358], rotation: 14, scale: 0.8 },
      ],
    },
  };
}

const BAND_INKS = { titleColor: cream, bodyColor: cream };

export const DOGHOUSE: Setting = {
  id: 'waggle-doghouse',
  textAreas: [
    { box: { x: 200, y: 336, width: 600, height: 376 }, content: 'body' },
    { box: { x: 170, y: 1324, width: 660, height: 66 }, content: 'name' },
  ],
  backdrops: [
    {
      name: 'Sunny',
      swatch: ['#e2503f', '#9fd8ee'],
      colors: { envelope: '#c2402f', liner: '#fff3dc', accent: '#2a9d9a', tint: '#fdf3e2' },
      inks: [{ titleColor: '#cc4131', bodyColor: cocoa }, BAND_INKS],
      drawing: createDoghouse({
        skyGradient: ['#84cbea', '#d5f0f4'],
        wall: cream,
        roof: red,
        door: '#5fb3b3',
        fence: white,
        shrubs: '#5ba87c',
        ground: '#8fc56c',
        band: '#245c4b',
      }),
    },
    {
      name: 'Snowy',
      swatch: ['#243262', '#2f7468'],
      colors: { envelope: '#243262', liner: '#e4eefa', accent: '#c2402f', tint: '#e9eff8' },
      inks: [{ titleColor: butter, bodyColor: white }, BAND_INKS],
      drawing: createDoghouse({
        skyGradient: ['#1f2b5a', '#5f7fbd'],
        wall: '#256560',
        roof: '#d9503f',
        door: '#8fb8e0',
        fence: '#dfe8f6',
        shrubs: '#2c4a70',
        ground: '#bfd4ee',
        band: '#a5362f',
        hasSnow: true,
      }),
    },
  ],
};
