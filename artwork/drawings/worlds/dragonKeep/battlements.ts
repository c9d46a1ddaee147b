import { createSprig } from '@/artwork/drawings/scenery/plants';
import { CLOUD, createBackdrop, createSparkles } from '@/artwork/drawings/scenery/sky';
import { parseScaledCopies } from '@/artwork/drawings/scenery/storybook';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import { createStaggeredGrid } from '@/artwork/engine/characters/placement';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange } from '@/artwork/engine/core/geometry';
import { createKeepTower, KEEP_MOUNTAIN, MOSS_COLORS, ROYAL_BLUE_COLORS } from './scenery';

const { butter, cream, white, yellow } = COLORS;

interface BattlementPalette {
  sky: string[];
  disc: string;
  cloud: string;
  mountains: string;
  stone: string;
  banner: string;
}

function createBattlements(palette: BattlementPalette): Drawing {
  const { stone, banner } = palette;
  return {
    sky: createBackdrop(palette.sky),
    halo: { shape: { center: [500, 510], radius: 330 }, fill: palette.disc, opacity: 0.25 },
    disc: { shape: { center: [500, 510], radius: 270 }, fill: palette.disc },
    sparkles: createSparkles({
      points: '60,60,16 150,130,14 940,70,18 856,150,14 190,290,10 820,280,12',
      color: cream,
    }),
    clouds: {
      shape: CLOUD,
      fill: palette.cloud,
      copies: parseScaledCopies('190,470,1 830,400,0.9'),
    },
    mountains: {
      shape: KEEP_MOUNTAIN,
      fill: palette.mountains,
      copies: parseScaledCopies('220,790,0.8 520,800,0.55 800,790,0.85'),
    },
    parapet: {
      shape: [
        'M-20 760H1020V830H-20Z',
        ...mapRange(8, (index) => ({
          x: 42 + index * 120,
          y: 706,
          width: 76,
          height: 70,
          cornerRadius: 5,
        })),
      ],
      fill: getShadowColor(stone, 0.7),
      highlightWidth: 8,
    },
    towers: {
      parts: createKeepTower({ height: 300, stoneColor: stone, roofColor: banner }),
      copies: parseScaledCopies('36,820,1.2 964,820,1.2'),
    },
    wall: { shape: 'M-20 820H1020V1420H-20Z', fill: getShadowColor(stone, 0.5) },
    blocks: {
      shape: { x: 0, y: 0, width: 112, height: 58, cornerRadius: 10 },
      fill: stone,
      copies: createStaggeredGrid({
        origin: [-90, 862],
        spacing: [120, 66],
        columnCount: 10,
        rowCount: 9,
      }),
    },
    ledge: { shape: 'M-20 800H1020V856H-20Z', fill: getHighlightColor(stone, 0.4), shadowWidth: 9 },
    banner: { shape: 'M130 880H870V1320L500 1386L130 1320Z', fill: banner, shadowWidth: 10 },
    bannerTrim: { line: 'M152 890V1302L500 1364L848 1302V890', stroke: yellow, width: 6 },
    rod: {
      shape: [{ tube: '110,882,16 890,882,16' }, { dots: '104,882,17 896,882,17' }],
      fill: yellow,
      shadowWidth: 4,
    },
    ivy: {
      parts: createSprig({ color: '#5d9a6a' }),
      copies: [
        { offset: [30, 1420] },
        { offset: [20, 1250], rotation: -4, scale: 0.9 },
        { offset: [70, 1430], rotation: 30, scale: 0.6 },
        { offset: [970, 1420], isFlipped: true },
        { offset: [950, 860], rotation: 176, scale: 0.9 },
      ],
    },
  };
}

export const BATTLEMENTS: Setting = {
  id: 'keep-battlements',
  textAreas: [{ box: { x: 185, y: 910, width: 630, height: 390 } }],
  backdrops: [
    {
      name: 'Sunrise',
      swatch: ['#fbd09a', '#1f6468'],
      colors: MOSS_COLORS,
      inks: [{ titleColor: butter, bodyColor: white }],
      drawing: createBattlements({
        sky: ['#f8b68c', '#fde0ac', '#fde0ac'],
        disc: '#fff6da',
        cloud: '#fbc9a8',
        mountains: '#dfa08e',
        stone: '#cdb9a8',
        banner: '#1f6468',
      }),
    },
    {
      name: 'Moonlit',
      swatch: ['#27397a', '#9c2f3e'],
      colors: ROYAL_BLUE_COLORS,
      inks: [{ titleColor: butter, bodyColor: white }],
      drawing: createBattlements({
        sky: ['#1d2a5e', '#4a66b0', '#4a66b0'],
        disc: '#e6eefa',
        cloud: '#8ba0d8',
        mountains: '#394c92',
        stone: '#9aa3c4',
        banner: '#922b3e',
      }),
    },
  ],
};
