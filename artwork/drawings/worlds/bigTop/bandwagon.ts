import { createGround, createGroundShadow } from '@/artwork/drawings/scenery/ground';
import { createCloudGroup, createShrubRow } from '@/artwork/drawings/scenery/parkland';
import { createConfetti } from '@/artwork/drawings/scenery/party';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Shape } from '@/artwork/engine/characters/shapes';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange } from '@/artwork/engine/core/geometry';

const { butter, cream, navy, orange, white, yellow } = COLORS;

interface WagonPalette {
  skyGradient: string[];
  cloud: string;
  shrubs: string;
  road: string;
  body: string;
  panel: string;
  wheel: string;
}

function createWagonWheel(color: string): Drawing {
  return {
    tire: { shape: { center: [0, 0], radius: 112 }, fill: color, shadowWidth: 8 },
    web: { shape: { center: [0, 0], radius: 90 }, fill: cream },
    spokes: { shape: { center: [0, 0], radius: 92, tipCount: 12, innerRatio: 0.4 }, fill: orange },
    hub: { shape: { center: [0, 0], radius: 28 }, fill: color },
    cap: { shape: { center: [0, 0], radius: 17, tipCount: 5 }, fill: butter },
  };
}

function createBandwagon(palette: WagonPalette): Drawing {
  return {
    backdrop: createBackdrop(palette.skyGradient),
    clouds: createCloudGroup({
      points: '100,250,260 920,170,230 930,520,170',
      color: palette.cloud,
    }),
    confetti: createConfetti({
      seed: 'bandwagon',
      count: 60,
      area: { x: 10, y: 10, width: 980, height: 560 },
    }),
    shrubs: createShrubRow({ y: 1210, color: palette.shrubs }),
    road: createGround({ ridge: '-40,1262! 500,1254 1040,1262!', color: palette.road }),
    shadow: createGroundShadow({ center: [500, 1366], radius: 420 }),
    body: {
      shape: { x: 76, y: 660, width: 848, height: 560, cornerRadius: 20 },
      fill: palette.body,
      shadowWidth: 14,
    },
    panelFrame: {
      shape: { x: 136, y: 712, width: 728, height: 456, cornerRadius: 64 },
      fill: yellow,
      shadowWidth: 5,
    },
    panel: {
      shape: { x: 150, y: 726, width: 700, height: 428, cornerRadius: 52 },
      fill: palette.panel,
    },
    bulbs: {
      line: ['106,750 106,1180', '894,750 894,1180', '362,1194 650,1194'],
      stroke: butter,
      width: 19,
      dashArray: '0.1 46',
    },
    fringe: {
      shape: mapRange(20, (index): Shape => ({ center: [82 + index * 44, 678], radius: 22 })),
      fill: cream,
    },
    roof: {
      shape: { x: 44, y: 636, width: 912, height: 42, cornerRadius: 16 },
      fill: yellow,
      shadowWidth: 8,
    },
    scrolls: {
      line: ['64,684 34,720 46,756 66,740 54,728', '76,1206 36,1190 34,1150 58,1148 56,1166'],
      stroke: yellow,
      width: 11,
      copies: [{}, { offset: [1000, 0], isFlipped: true }],
    },
    wheels: {
      parts: createWagonWheel(palette.wheel),
      copies: [
        { offset: [226, 1268], scale: 0.95 },
        { offset: [774, 1268], scale: 0.95 },
      ],
    },
  };
}

export const BANDWAGON: Setting = {
  id: 'big-top-bandwagon',
  textAreas: [{ box: { x: 170, y: 738, width: 660, height: 404 } }],
  backdrops: [
    {
      name: 'Scarlet',
      swatch: ['#d6453a', '#a6dcd6'],
      colors: { envelope: '#b3342e', liner: '#dcf2ee', accent: '#e0a020', tint: '#eaf6f3' },
      inks: [{ titleColor: '#c5392f', bodyColor: navy }],
      drawing: createBandwagon({
        skyGradient: ['#7fcbcb', '#c9ece2', '#eef8e2'],
        cloud: '#e6f7f0',
        shrubs: '#5ba87c',
        road: '#ecc98f',
        body: '#d6453a',
        panel: '#fff6e0',
        wheel: '#2f5ca8',
      }),
    },
    {
      name: 'Royal',
      swatch: ['#2f4c9a', '#f9c4b4'],
      colors: { envelope: '#243262', liner: '#fde3d2', accent: '#e0a020', tint: '#fdefe8' },
      inks: [{ titleColor: '#fdd668', bodyColor: white }],
      drawing: createBandwagon({
        skyGradient: ['#f5a9ae', '#fcd6b8', '#fdeec8'],
        cloud: '#fde4d8',
        shrubs: '#b58ac0',
        road: '#f3d9b4',
        body: '#3a5cb0',
        panel: '#222f62',
        wheel: '#d6453a',
      }),
    },
  ],
};
