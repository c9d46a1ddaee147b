import { createPartyHat } from '@/artwork/drawings/accessories/hats';
import { createGround, createGroundShadow } from '@/artwork/drawings/scenery/ground';
import { createSprig } from '@/artwork/drawings/scenery/plants';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import { createBiped } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { createFreeform } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { mapRange, type Transform } from '@/artwork/engine/core/geometry';
import { AURELIO, DIBBS, DOLLOP, DRIFTY, EMIKO } from './characters';
import { SNOW_IGLOO } from './props';
import { createSnowfall, createSnowflakes, createSnowPeak, createSnowyFir } from './snowScenery';

const { navy, teal, white } = COLORS;

export const SKATING_PARTY_DRAWING: Drawing = {
  sky: createBackdrop(['#1d2c66', '#2c4c8e', '#6fb0d8', '#a8dcec']),
  peaks: {
    parts: createSnowPeak('#4f78b8'),
    copies: [
      { offset: [520, 960], scale: 0.85 },
      { offset: [120, 960], scale: 1.15 },
      { offset: [900, 960], scale: 1.1 },
    ],
  },
  snowfall: createSnowfall({
    seed: 'wonderland',
    count: 150,
    area: { x: 0, y: 0, width: 1000, height: 940 },
    excludedArea: { x: 150, y: 100, width: 700, height: 540 },
  }),
  snowflakes: createSnowflakes('80,200,44 920,190,38 70,420,26 930,430,40 130,560,18 860,570,20'),
  icicles: {
    shape: '-24,-10! 24,-10! 10,30 0,76! -10,30',
    fill: '#dff0fb',
    outset: 2,
    copies: mapRange(26, (index): Transform => ({
      offset: [index * 40, 0],
      scale: 0.6 + (index % 3) * 0.2 + (Math.abs(index - 12.5) / 16) ** 3,
    })),
  },
  snow: createGround({ ridge: '-40,930! 300,950 700,944 1040,926!', color: '#e6f1fb' }),
  firs: {
    parts: createSnowyFir('#2a7a78'),
    copies: [{ offset: [24, 1010], scale: 1.1 }, { offset: [980, 1010] }],
  },
  igloo: { parts: SNOW_IGLOO.drawing, offset: [850, 984], scale: 0.55 },
  pond: { shape: { center: [500, 1170], radius: [560, 160] }, fill: '#96d0ea', highlightWidth: 16 },
  skateTracks: {
    line: ['40,1200 200,1250 400,1236 330,1200 300,1240 520,1256', '560,1090 760,1070 940,1120'],
    stroke: white,
    width: 4,
  },
  shadows: [
    createGroundShadow({ center: [210, 1160], radius: 120, color: navy }),
    createGroundShadow({ center: [500, 1250], radius: 90, color: navy }),
    createGroundShadow({ center: [820, 1284], radius: 90, color: navy }),
  ],
  snowman: { parts: createFreeform(DRIFTY), offset: [664, 996], scale: 0.66, isFlipped: true },
  polarBear: {
    parts: createBiped({ ...AURELIO, pose: 'skip', hat: createPartyHat(teal) }),
    offset: [210, 1158],
    scale: 1.05,
  },
  skater: { parts: createBiped(EMIKO), offset: [480, 1250], scale: 1.12 },
  penguin: {
    parts: createFreeform(DIBBS),
    offset: [820, 1284],
    scale: 0.76,
    rotation: 6,
    isFlipped: true,
  },
  seal: {
    parts: createFreeform(DOLLOP),
    offset: [230, 1302],
    scale: 0.54,
  },
  snowbank: createGround({
    ridge: '-40,1296! 180,1312 500,1306 820,1312 1040,1290!',
    color: '#f8fbff',
    highlightWidth: 0,
  }),
  winterberries: {
    parts: createSprig({ color: '#2a7a78', hasBerries: true }),
    copies: [
      { offset: [0, 1410], rotation: 40, scale: 0.65 },
      { offset: [1000, 1410], rotation: -40, scale: 0.65, isFlipped: true },
    ],
  },
};
