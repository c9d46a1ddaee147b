import { CROWN } from '@/artwork/drawings/accessories/hats';
import { createBackdrop, createSparkles } from '@/artwork/drawings/scenery/sky';
import { createCheckeredFloor, parseScaledCopies } from '@/artwork/drawings/scenery/storybook';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';
import { BERRY_COLORS, createGardenRose, LAGOON_COLORS } from './scenery';

const { butter, cream, pink, white } = COLORS;

interface BallroomPalette {
  wall: string;
  curtain: string;
  view: string[];
  floor: [string, string];
}

const GOLD = '#eab84e';
const WINDOW = 'M-84 1090V820A84 84 0 0 1 84 820V1090Z';

function createBallroom({ wall, curtain, view, floor }: BallroomPalette): Drawing {
  return {
    wall: createBackdrop([wall, wall, floor[1]]),
    windows: {
      parts: {
        pane: { shape: WINDOW, fill: { gradient: view } },
        stars: createSparkles({ points: '-40,800,11 42,880,14 -44,980,9 36,790,9', color: cream }),
        frame: {
          line: [WINDOW, '0,738 0,1090', '-84,836 84,836', '-84,940 84,940'],
          stroke: GOLD,
          width: 7,
        },
      },
      copies: parseScaledCopies('260,0,1 500,0,1 740,0,1'),
    },
    floor: createCheckeredFloor({ top: 1136, colors: floor }),
    baseboard: { line: '-20,1132 1020,1132', stroke: GOLD, width: 12 },
    curtains: {
      parts: {
        drape: {
          shape: '-20,-20! 176,-20! 150,400 56,790! 104,980 124,1190! 50,1204 -20,1196!',
          fill: curtain,
          shadowWidth: 14,
          markings: {
            folds: {
              line: [
                '40,60 40,440 14,790',
                '104,60 92,440 34,790',
                '20,820 30,1200',
                '42,820 72,1000 80,1200',
              ],
              stroke: getShadowColor(curtain),
              width: 7,
            },
          },
        },
        trim: { line: '176,-20 150,400 56,790! 104,980 124,1190', stroke: GOLD, width: 9 },
        tieback: { parts: createGardenRose(pink), offset: [40, 796], scale: 1.05 },
      },
      copies: [{}, { offset: [1000, 0], isFlipped: true }],
    },
    swags: {
      parts: {
        fabric: {
          shape: '-180,-20! 180,-20! 170,40! 0,126 -170,40!',
          fill: curtain,
          shadowWidth: 12,
        },
        folds: {
          line: ['-150,10 0,80 150,10', '-110,-6 0,36 110,-6'],
          stroke: getShadowColor(curtain),
          width: 6,
        },
        trim: { line: '-170,42 0,128 170,42', stroke: GOLD, width: 15, dashArray: '1 15' },
      },
      copies: parseScaledCopies('166,0,1 834,0,1 500,0,1'),
    },
    roses: { parts: createGardenRose(pink), copies: parseScaledCopies('333,50,1 667,50,1') },
    crown: { parts: CROWN, offset: [500, 214], scale: 0.9 },
    flourishes: {
      line: '60,0 110,-12 160,2 190,-8 180,-22 170,-12',
      stroke: GOLD,
      width: 4,
      offset: [500, 206],
      copies: [{}, { isFlipped: true }],
    },
  };
}

export const PALACE_BALLROOM: Setting = {
  id: 'rainbow-ballroom',
  textAreas: [{ box: { x: 195, y: 245, width: 610, height: 430 } }],
  backdrops: [
    {
      name: 'Rose',
      swatch: ['#e97fa2', '#fff3ea'],
      colors: BERRY_COLORS,
      inks: [{ titleColor: '#bf3870', bodyColor: '#63386f' }],
      drawing: createBallroom({
        wall: '#fff1ea',
        curtain: '#e97fa2',
        view: ['#8b7ad0', '#c6b0ea'],
        floor: ['#fbe9ee', '#e6bfe0'],
      }),
    },
    {
      name: 'Midnight',
      swatch: ['#2e2c66', '#45aaa8'],
      colors: LAGOON_COLORS,
      inks: [{ titleColor: butter, bodyColor: white }],
      drawing: createBallroom({
        wall: '#2e2c66',
        curtain: '#45aaa8',
        view: ['#8f86dc', '#f6c2d4'],
        floor: ['#cfc2ee', '#9d8ad4'],
      }),
    },
  ],
};
