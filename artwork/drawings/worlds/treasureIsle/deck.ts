import { createGround } from '@/artwork/drawings/scenery/ground';
import { CLOUD, createBackdrop, createSparkles } from '@/artwork/drawings/scenery/sky';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange } from '@/artwork/engine/core/geometry';
import { createSeaRipples, ISLE_ENVELOPES, JOLLY_FLAG } from './scenery';

const { butter, cream, navy, red, tan, teal, white } = COLORS;

interface DeckPalette {
  air: string[];
  cloud: string;
  sea: string;
  sail: string;
  trim: string;
  planks: string;
  hasStars?: boolean;
}

function createDeck(palette: DeckPalette): Drawing {
  return {
    air: createBackdrop(palette.air),
    stars:
      palette.hasStars &&
      createSparkles({
        points:
          '60,50,12 200,40,14 340,60,8 780,44,16 930,60,11 250,740,14 700,720,9 800,790,14 380,800,7',
        color: butter,
      }),
    clouds: {
      shape: CLOUD,
      fill: palette.cloud,
      copies: [
        { offset: [170, 930], scale: 1.7 },
        { offset: [830, 930], scale: 1.3, isFlipped: true },
        { offset: [960, 330] },
        { offset: [20, 480] },
      ],
    },
    island: {
      shape: '660,934! 740,884 810,896 860,872 960,934!',
      fill: getShadowColor(palette.sea, 0.6),
    },
    sea: createGround({ ridge: '-40,926! 1040,926!', color: palette.sea, highlightWidth: 10 }),
    ripples: createSeaRipples({
      points: '140,970 330,1000 620,966 820,1004',
      color: getHighlightColor(palette.sea, 0.55),
    }),
    shrouds: {
      offset: [500, 0],
      copies: [{}, { isFlipped: true }],
      stroke: '#b98a5c',
      width: 5,
      line: [
        '440,130 400,1060',
        '452,130 456,1060',
        '464,130 512,1060',
        ...mapRange(
          14,
          (index) =>
            `${434 - index * 2.5},${260 + index * 58} ${471 + index * 3},${260 + index * 58}`,
        ),
      ],
    },
    bulwark: {
      shape: '-20,1030! 500,1060 1020,1030! 1020,1200! -20,1200!',
      fill: '#8f5538',
      markings: {
        posts: {
          line: mapRange(11, (index) => `${index * 100},1020 ${index * 100},1200`),
          stroke: '#74422e',
          width: 5,
        },
      },
    },
    rail: { line: '-20,1030 500,1060 1020,1030', stroke: '#f0b548', width: 20 },
    planks: {
      shape: '-20,1160! 500,1176 1020,1160! 1020,1420! -20,1420!',
      fill: palette.planks,
      markings: {
        seams: {
          line: mapRange(13, (index) => `${index * 84 - 4},1150 ${index * 124 - 244},1400`),
          stroke: getShadowColor(palette.planks, 0.8),
          width: 4,
        },
      },
    },
    mast: {
      shape: '486,-20! 514,-20! 524,1190! 476,1190!',
      fill: '#a5633e',
      shadowWidth: 9,
      markings: {
        lashing: {
          line: mapRange(4, (index) => `470,${700 + index * 13} 530,${694 + index * 13}`),
          stroke: tan,
          width: 8,
        },
      },
    },
    flag: { parts: JOLLY_FLAG, offset: [514, 18], scale: 0.9 },
    sail: {
      shape: '130,126! 870,126! 904,380 884,660! 500,618 116,660! 96,380',
      fill: palette.sail,
      shadowWidth: 14,
      markings: {
        stripes: {
          line: ['132,120 100,380 120,670', '868,120 900,380 880,670'],
          stroke: palette.trim,
          width: 70,
        },
        stitches: { line: '160,630 500,594 840,630', stroke: tan, width: 4, dashArray: '12 12' },
      },
    },
    yard: { shape: { tube: '50,126,18 500,122,30 950,126,18' }, fill: '#8f5538', shadowWidth: 6 },
    ties: {
      line: mapRange(8, (index) => `${171 + index * 94},108 ${171 + index * 94},146`),
      stroke: tan,
      width: 8,
    },
    gunwale: createGround({
      ridge: '-40,1304! 500,1312 1040,1304!',
      color: '#4f3028',
      highlightWidth: 0,
    }),
    rope: { line: '-20,1300 500,1308 1020,1300', stroke: tan, width: 13, dashArray: '14 14' },
  };
}

const GUNWALE_INKS = { titleColor: cream, bodyColor: cream };

export const ISLE_DECK: Setting = {
  id: 'isle-deck',
  textAreas: [
    { box: { x: 180, y: 164, width: 640, height: 416 }, content: 'body' },
    { box: { x: 150, y: 1326, width: 700, height: 64 }, content: 'name' },
  ],
  backdrops: [
    {
      name: 'Fair Winds',
      swatch: ['#8fd0e6', '#e2503f'],
      colors: ISLE_ENVELOPES.sea,
      inks: [{ titleColor: '#c23b32', bodyColor: navy }, GUNWALE_INKS],
      drawing: createDeck({
        air: ['#6fbfe0', '#a5dbea', '#dff3ee', '#dff3ee'],
        cloud: white,
        sea: '#3aa7bd',
        sail: '#fff6e0',
        trim: red,
        planks: '#e8bb80',
      }),
    },
    {
      name: 'Starlight',
      swatch: ['#27306b', '#2a9d9a'],
      colors: ISLE_ENVELOPES.night,
      inks: [{ titleColor: '#17707a', bodyColor: navy }, GUNWALE_INKS],
      drawing: createDeck({
        air: ['#39448c', '#27306b', '#6a5ca8', '#f0a79c', '#f0a79c'],
        cloud: '#9d86c0',
        sea: '#3d66a8',
        sail: '#fdf0d2',
        trim: teal,
        planks: '#d9a878',
        hasStars: true,
      }),
    },
  ],
};
