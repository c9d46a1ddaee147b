import { createGround, createPebbles } from '@/artwork/drawings/scenery/ground';
import { createFern } from '@/artwork/drawings/scenery/plants';
import { createCoral, createSmallFish, STARFISH } from '@/artwork/drawings/scenery/reef';
import { CLOUD, createBackdrop, createBrushStreaks } from '@/artwork/drawings/scenery/sky';
import { createPalm } from '@/artwork/drawings/scenery/trees';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';
import { getItem } from '@/artwork/engine/core/random';
import { createSeaRipples, createSwell, ISLE_ENVELOPES } from './scenery';

const { brown, butter, coral, slate, tan, white, yellow } = COLORS;

interface BeachPalette {
  air: string[];
  sun: string;
  cloud: string;
  farSea: string;
  sand: string;
  palm: string;
  swells: string[];
}

function createBeach(palette: BeachPalette): Drawing {
  return {
    air: createBackdrop(palette.air),
    streaks: createBrushStreaks({
      seed: 'beach',
      count: 8,
      top: 40,
      bottom: 520,
      color: white,
      opacity: 0.25,
    }),
    sun: { shape: { center: [500, 560], radius: 250 }, fill: palette.sun },
    clouds: {
      shape: CLOUD,
      fill: palette.cloud,
      copies: [
        { offset: [240, 540], scale: 1.1 },
        { offset: [770, 450], scale: 0.9, isFlipped: true },
      ],
    },
    gulls: {
      line: '-22,0 -10,-9 0,2! 10,-9 22,0',
      stroke: slate,
      width: 4,
      copies: [
        { offset: [400, 60] },
        { offset: [456, 38], scale: 0.7 },
        { offset: [640, 64], scale: 0.8 },
      ],
    },
    farSea: createGround({ ridge: '-40,646! 1040,646!', color: palette.farSea, highlightWidth: 8 }),
    ripples: createSeaRipples({ points: '150,690 380,680 640,690 860,700', color: white }),
    palms: {
      parts: createPalm({ color: palette.palm, trunkColor: brown }),
      copies: [
        { offset: [40, 820], rotation: -3, scale: 1.62 },
        { offset: [970, 820], rotation: 3, scale: 1.55, isFlipped: true },
      ],
    },
    ferns: {
      parts: createFern(palette.palm),
      copies: [
        { offset: [50, 820], rotation: 24, scale: 0.65 },
        { offset: [950, 820], rotation: -24, scale: 0.6, isFlipped: true },
      ],
    },
    sand: createGround({
      ridge: '-40,810! 200,760 500,738 800,760 1040,810!',
      color: palette.sand,
    }),
    pebbles: createPebbles({
      seed: 'beach',
      count: 30,
      area: { x: 60, y: 800, width: 880, height: 70 },
      color: tan,
    }),
    starfish: { parts: STARFISH, offset: [76, 850], rotation: 14, scale: 0.8 },
    swells: palette.swells.map((color, index) =>
      createSwell({ top: 878 + index * 34, color, phase: index * 62 }),
    ),
    nearRipples: createSeaRipples({
      points: '70,1030 930,1070 60,1190 940,1220',
      color: getItem(palette.swells, 0),
    }),
    coralHeads: {
      parts: createCoral(coral),
      copies: [
        { offset: [40, 1420], rotation: 10, scale: 0.8 },
        { offset: [962, 1420], rotation: -10, scale: 0.75, isFlipped: true },
      ],
    },
    fish: {
      parts: createSmallFish(yellow),
      copies: [
        { offset: [80, 1114], scale: 0.7 },
        { offset: [924, 1150], scale: 0.7, isFlipped: true },
      ],
    },
  };
}

export const ISLE_BEACH: Setting = {
  id: 'isle-beach',
  textAreas: [{ box: { x: 150, y: 962, width: 700, height: 410 } }],
  backdrops: [
    {
      name: 'Tropic',
      swatch: ['#bfe8ea', '#14607a'],
      colors: ISLE_ENVELOPES.sea,
      inks: [{ titleColor: butter, bodyColor: white }],
      drawing: createBeach({
        air: ['#8fd4e6', '#d9f2ec', '#d9f2ec'],
        sun: '#fdeeb4',
        cloud: white,
        farSea: '#5cc2c8',
        sand: '#f8dc9f',
        palm: '#3f9a68',
        swells: ['#3aa7bd', '#14607a'],
      }),
    },
    {
      name: 'Sunset',
      swatch: ['#f9a98a', '#3a3070'],
      colors: ISLE_ENVELOPES.night,
      inks: [{ titleColor: '#fdc9a0', bodyColor: white }],
      drawing: createBeach({
        air: ['#ee8c98', '#fbbd8e', '#fddc9c', '#fddc9c'],
        sun: '#fde7a6',
        cloud: '#fdd9c8',
        farSea: '#9a82c8',
        sand: '#f9d6a8',
        palm: '#2b6b63',
        swells: ['#7462b4', '#3a3070'],
      }),
    },
  ],
};
