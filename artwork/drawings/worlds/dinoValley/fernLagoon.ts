import { createGround, createHedge, createPebbles } from '@/artwork/drawings/scenery/ground';
import { createBlossom, createFern } from '@/artwork/drawings/scenery/plants';
import { CLOUD, createBackdrop, createSparkles } from '@/artwork/drawings/scenery/sky';
import { createPalm } from '@/artwork/drawings/scenery/trees';
import { createVolcano } from '@/artwork/drawings/scenery/volcano';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';

const { brown, butter, coral, cream, pink, white } = COLORS;

interface LagoonPalette {
  sky: string[];
  clouds: string;
  stars: string;
  ridge: string;
  volcano: string;
  water: string;
  shore: string;
  foliage: string;
  hedge: string;
}

function createFernLagoon(palette: LagoonPalette): Drawing {
  return {
    sky: createBackdrop(palette.sky),
    stars: createSparkles({
      points:
        '300,56,11 420,40,12 560,62,9 700,48,14 70,420,12 930,400,16 250,620,9 760,600,14 520,590,8',
      color: palette.stars,
    }),
    clouds: {
      shape: CLOUD,
      fill: palette.clouds,
      copies: [
        { offset: [250, 770], scale: 1.2 },
        { offset: [950, 540], scale: 0.7 },
        { offset: [40, 540], scale: 0.7 },
      ],
    },
    ridge: {
      shape: '-20,1040! -20,860! 110,790! 250,900! 380,840! 560,950! 900,820! 1020,880! 1020,1040!',
      fill: palette.ridge,
      outset: 10,
    },
    volcano: {
      parts: createVolcano({ color: palette.volcano, lavaColor: coral }),
      offset: [660, 740],
      scale: 1.2,
    },
    water: createGround({ ridge: '-40,1006! 1040,1006!', color: palette.water }),
    ripples: {
      line: [
        '120,1040 230,1040',
        '420,1060 560,1060',
        '640,1034 760,1034',
        '760,1080 860,1080',
        '220,1090 320,1090',
      ],
      stroke: white,
      width: 5,
      opacity: 0.6,
    },
    palms: {
      parts: createPalm({ color: palette.foliage, trunkColor: brown }),
      copies: [
        { offset: [14, 1130], scale: 1.1 },
        { offset: [996, 1130], isFlipped: true },
      ],
    },
    shore: createGround({
      ridge: '-40,1080! 200,1122 520,1140 820,1120 1040,1076!',
      color: palette.shore,
    }),
    pebbles: createPebbles({
      seed: 'lagoon',
      count: 40,
      area: { x: 0, y: 1160, width: 1000, height: 130 },
      color: getShadowColor(palette.shore),
    }),
    canopy: {
      parts: {
        back: {
          parts: createFern(getShadowColor(palette.foliage)),
          copies: [
            { offset: [-30, -20], rotation: 86 },
            { offset: [0, 30], rotation: 158 },
          ],
        },
        front: {
          parts: createFern(palette.foliage),
          offset: [-30, -30],
          rotation: 118,
          scale: 0.85,
        },
      },
      copies: [{}, { offset: [1000, 0], isFlipped: true }],
    },
    hedge: createHedge({
      ridge: '-40,1318! 500,1312 1040,1318!',
      color: palette.hedge,
      backColor: palette.foliage,
      leafScale: 0.5,
    }),
    ferns: {
      parts: createFern(palette.foliage),
      copies: [
        { offset: [20, 1420], scale: 0.6 },
        { offset: [980, 1420], scale: 0.6, isFlipped: true },
      ],
    },
    blossoms: [
      createBlossom({ center: [104, 1362], radius: 26, color: coral }),
      createBlossom({ center: [896, 1364], radius: 24, color: pink }),
      createBlossom({ center: [54, 56], radius: 38, color: coral }),
      createBlossom({ center: [946, 56], radius: 38, color: coral }),
    ],
  };
}

const HEDGE_INKS = { titleColor: cream, bodyColor: cream };

export const FERN_LAGOON: Setting = {
  id: 'dino-fern-lagoon',
  textAreas: [
    { box: { x: 175, y: 140, width: 650, height: 396 }, content: 'body' },
    { box: { x: 170, y: 1324, width: 660, height: 64 }, content: 'name' },
  ],
  backdrops: [
    {
      name: 'Morning',
      swatch: ['#d8f1ee', '#3c9a70'],
      colors: { envelope: '#1f6650', liner: '#eaf7ee', accent: '#f47c64', tint: '#e9f6f1' },
      inks: [{ titleColor: '#c9412f', bodyColor: '#1f5446' }, HEDGE_INKS],
      drawing: createFernLagoon({
        sky: ['#cdeeee', '#eff9ea', '#fff0c8', '#fff0c8'],
        clouds: white,
        stars: white,
        ridge: '#c3e0c4',
        volcano: '#c5a5c0',
        water: '#93d8d6',
        shore: '#f7dfa6',
        foliage: '#3c9a70',
        hedge: '#1d5443',
      }),
    },
    {
      name: 'Starlight',
      swatch: ['#33306e', '#f3a58e'],
      colors: { envelope: '#33306e', liner: '#fde8d4', accent: '#f0853a', tint: '#efecf8' },
      inks: [{ titleColor: butter, bodyColor: cream }, HEDGE_INKS],
      drawing: createFernLagoon({
        sky: ['#24265c', '#33306e', '#59458a', '#e497a0', '#fcd0a0', '#fcd0a0'],
        clouds: '#9a6fa6',
        stars: butter,
        ridge: '#a9739f',
        volcano: '#6a4c8c',
        water: '#7b86c4',
        shore: '#ebc9b0',
        foliage: '#35a094',
        hedge: '#1e2850',
      }),
    },
  ],
};
