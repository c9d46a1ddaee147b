import { createGround } from '@/artwork/drawings/scenery/ground';
import { CLOUD, createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import { parseSpline } from '@/artwork/engine/characters/splines';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange, type Transform } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import { createJungleBlooms, createJungleFoliage, JUNGLE_ENVELOPES } from './scenery';

const { cocoa, coral, white } = COLORS;

interface RopeBridgePalette {
  air: string[];
  farPeaks: string;
  nearPeaks: string;
  cane: string;
  leaves: string[];
  river: string;
}

const HANDRAIL = '40,770 260,846 500,866 740,846 960,770';
const WALKWAY = '-10,978 260,1000 500,1004 740,1000 1010,978';

function createRopeBridge(palette: RopeBridgePalette): Drawing {
  return {
    air: createBackdrop(palette.air),
    farPeaks: createGround({
      ridge:
        '-40,640! 90,470 200,500 280,660! 400,560 500,680! 620,600 700,640! 790,440 900,450 1040,660!',
      color: palette.farPeaks,
      highlightWidth: 0,
    }),
    mist: {
      shape: CLOUD,
      fill: white,
      opacity: 0.75,
      copies: [
        { offset: [220, 620], scale: 1.1 },
        { offset: [800, 580], isFlipped: true },
      ],
    },
    treetops: {
      shape: parseSpline('40,900,220 330,990,190 660,990,190 960,900,220').map(
        ({ point, size }) => ({ center: point, radius: size, lobeCount: 16, lobeDepth: 0.08 }),
      ),
      fill: palette.nearPeaks,
    },
    river: createGround({
      ridge: '-40,1090! 240,1078 520,1092 800,1078 1040,1090!',
      color: palette.river,
      highlightWidth: 12,
    }),
    hangers: {
      line: distributeAlong(HANDRAIL, 11).map(({ offset: [x, y] }) => `${x},${y} ${x},996`),
      stroke: '#ecd29c',
      width: 6,
    },
    handrail: { line: HANDRAIL, stroke: '#ecd29c', width: 11 },
    stringer: { line: WALKWAY, stroke: cocoa, width: 12, offset: [0, 22] },
    slats: {
      shape: { x: -25, y: -18, width: 50, height: 42, cornerRadius: 8 },
      fill: '#c98f56',
      markings: { edge: { line: '-30,20 30,20', stroke: '#96623e', width: 18 } },
      copies: distributeAlong(WALKWAY, 19),
    },
    bamboo: {
      offset: [500, 0],
      copies: [{}, { isFlipped: true }],
      parts: {
        farCane: { line: '436,1420 428,-20', stroke: getShadowColor(palette.cane, 0.6), width: 20 },
        nearCane: { line: '468,1420 478,-20', stroke: palette.cane, width: 38 },
        nodes: {
          line: mapRange(
            9,
            (index) => `${458 - index},${70 + index * 160} ${497 - index},${70 + index * 160}`,
          ),
          stroke: getHighlightColor(palette.cane, 0.55),
          width: 8,
        },
        shoots: {
          shape: '0,0! -13,-50 0,-116! 13,-50',
          fill: getItem(palette.leaves, 0),
          copies: [20, 400, 640].flatMap((y) =>
            [-70, -106, -146].map((rotation): Transform => ({ offset: [462, y], rotation })),
          ),
        },
      },
    },
    leftThicket: createJungleFoliage({
      spline: '-60,1040 -50,1300 20,1460',
      count: 7,
      colors: palette.leaves,
      scale: 0.6,
    }),
    rightThicket: createJungleFoliage({
      spline: '980,1460 1050,1300 1060,1040',
      count: 7,
      colors: palette.leaves,
      scale: 0.6,
    }),
    blooms: createJungleBlooms({ points: '60,1090,40 944,1340,44', color: coral }),
  };
}

export const JUNGLE_ROPE_BRIDGE: Setting = {
  id: 'jungle-rope-bridge',
  textAreas: [
    { box: { x: 140, y: 80, width: 720, height: 250 }, content: 'heading' },
    { box: { x: 170, y: 1136, width: 660, height: 216 }, content: 'details' },
  ],
  backdrops: [
    {
      name: 'Jade',
      swatch: ['#d5efdc', '#17605f'],
      colors: JUNGLE_ENVELOPES.leaf,
      inks: [
        { titleColor: '#17605f', bodyColor: '#1f503f' },
        { titleColor: white, bodyColor: white },
      ],
      drawing: createRopeBridge({
        air: ['#f3f9e2', '#d5efdc', '#bfe6d8'],
        farPeaks: '#a5d6c0',
        nearPeaks: '#62ac8a',
        cane: '#93c25a',
        leaves: ['#3f9462', '#8fc862', '#2f8058', '#5cb074'],
        river: '#17605f',
      }),
    },
    {
      name: 'Papaya',
      swatch: ['#fbc79c', '#3a3a78'],
      colors: JUNGLE_ENVELOPES.guava,
      inks: [
        { titleColor: '#ad3550', bodyColor: '#4a2f4c' },
        { titleColor: white, bodyColor: white },
      ],
      drawing: createRopeBridge({
        air: ['#fff0cf', '#fcd0a0', '#f7a590', '#f7a590'],
        farPeaks: '#f0a79c',
        nearPeaks: '#b0709a',
        cane: '#dbb058',
        leaves: ['#2f8a7c', '#6cc49a', '#27707a', '#4aae94'],
        river: '#3a3a78',
      }),
    },
  ],
};
