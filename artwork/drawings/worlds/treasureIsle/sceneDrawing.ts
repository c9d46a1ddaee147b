import { createGround } from '@/artwork/drawings/scenery/ground';
import { CLOUD, createBackdrop, createBrushStreaks } from '@/artwork/drawings/scenery/sky';
import { createPalm } from '@/artwork/drawings/scenery/trees';
import { createBiped } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { createFreeform } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { LANYARD, MAKOA, MUDLARK, NARI, NATTER, NIPKIN, OODLES } from './characters';
import { createSwell, GALLEON_HULL, JOLLY_FLAG } from './scenery';

const { brown, butter, red, white } = COLORS;

export const ALL_ABOARD_DRAWING: Drawing = {
  air: createBackdrop(['#62b9dd', '#a5dbea', '#fdf0cf', '#fdd9a8']),
  streaks: createBrushStreaks({
    seed: 'trade wind',
    count: 14,
    top: 20,
    bottom: 900,
    color: white,
    opacity: 0.3,
  }),
  sun: { shape: { center: [930, 70], radius: 110 }, fill: butter },
  clouds: {
    shape: CLOUD,
    fill: white,
    copies: [
      { offset: [60, 420], scale: 1.2 },
      { offset: [950, 560], scale: 1.1 },
      { offset: [300, 90], scale: 0.7 },
    ],
  },
  palm: {
    parts: createPalm({ color: '#3f9a68', trunkColor: brown }),
    offset: [980, 1010],
    scale: 0.62,
    isFlipped: true,
  },
  island: { shape: '820,1040! 920,990 1030,986! 1030,1040!', fill: '#f3cd88' },
  farSea: createGround({ ridge: '-40,1030! 1040,1030!', color: '#5cc2c8', highlightWidth: 8 }),
  stays: { line: ['130,720 70,1010', '870,720 900,1020'], stroke: brown, width: 5 },
  mast: { shape: '488,20! 512,20! 522,1160! 478,1160!', fill: '#a5633e', shadowWidth: 9 },
  flag: { parts: JOLLY_FLAG, offset: [512, 30], scale: 1.1 },
  sail: {
    shape: '150,176! 850,176! 892,440 872,724! 500,690 128,724! 108,440',
    fill: '#fff6e0',
    shadowWidth: 14,
    markings: {
      stripes: {
        line: ['146,170 106,440 126,730', '854,170 894,440 874,730'],
        stroke: red,
        width: 64,
      },
    },
  },
  yard: { shape: { tube: '60,176,18 500,172,28 940,176,18' }, fill: '#8f5538', shadowWidth: 6 },
  parrot: { parts: createFreeform(NATTER), offset: [116, 168], scale: 0.38 },
  otter: { parts: createBiped(LANYARD), offset: [146, 1046], scale: 0.72 },
  crocodile: { parts: createBiped(MUDLARK), offset: [790, 1122], scale: 0.84 },
  captain: {
    parts: createBiped({ ...NARI, heldItem: undefined }),
    offset: [356, 1140],
    scale: 0.95,
  },
  navigator: {
    parts: createBiped({ ...MAKOA, pose: 'wave', heldItem: undefined }),
    offset: [598, 1140],
    scale: 0.95,
    isFlipped: true,
  },
  hull: { parts: GALLEON_HULL, offset: [490, 1226], scale: 1.08 },
  farSwell: createSwell({ top: 1206, color: '#3aa7bd' }),
  squid: {
    parts: createFreeform(OODLES),
    offset: [872, 1340],
    rotation: 8,
    scale: 0.58,
    isFlipped: true,
  },
  lobster: { parts: createFreeform(NIPKIN), offset: [116, 1322], rotation: -8, scale: 0.52 },
  middleSwell: createSwell({ top: 1262, color: '#2585a3', phase: 62 }),
  nearSwell: createSwell({ top: 1290, color: '#14587a', phase: 20 }),
};
