import { createGround } from '@/artwork/drawings/scenery/ground';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Shape } from '@/artwork/engine/characters/shapes';
import { mapRange, offsetPolar } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';

const { brown, coral, cream, lilac, rose, teal, yellow } = COLORS;

/** A tent 520 units wide and 470 tall. The origin is the centre of its base. */
export function createStripedTent(color: string): Drawing {
  return {
    flagpole: { line: '0,-380 0,-466', stroke: brown, width: 6 },
    flag: { shape: '2,-468! 72,-448! 2,-426!', fill: yellow },
    wall: {
      shape: '-226,-200! 226,-200! 244,0! -244,0!',
      fill: cream,
      markings: {
        stripes: {
          line: mapRange(7, (index) => `${index * 70 - 210},-200 ${index * 76 - 228},0`),
          stroke: color,
          width: 35,
        },
        entrance: { shape: '0,-180! 30,-80 84,0! -84,0! -30,-80', fill: '#4a3566' },
      },
    },
    valance: {
      shape: mapRange(13, (index): Shape => ({ center: [index * 40 - 240, -198], radius: 21 })),
      fill: yellow,
    },
    roof: {
      shape: '0,-396! 110,-284 262,-200! -262,-200! -110,-284',
      fill: cream,
      markings: {
        stripes: {
          shape: mapRange(
            5,
            (index) => `0,-400! ${index * 124 - 279},-196! ${index * 124 - 217},-196!`,
          ),
          fill: color,
        },
      },
    },
  };
}

/** The origin is the hub, 300 units above the ground. */
export function createFerrisWheel(frameColor: string): Drawing {
  return {
    frame: {
      line: [
        { center: [0, 0], radius: 200 },
        { center: [0, 0], radius: 130 },
        ...mapRange(10, (index) => `0,0 ${offsetPolar([0, 0], index * 36, 200).join(',')}`),
      ],
      stroke: frameColor,
      width: 6,
    },
    supports: { line: '-100,300 0,0! 100,300', stroke: frameColor, width: 13 },
    hub: { shape: { center: [0, 0], radius: 30, tipCount: 5 }, fill: yellow, outset: 3 },
    gondolas: mapRange(10, (index): Part => ({
      shape: ['M-26 6a26 18 0 0 1 52 0Z', 'M-28 24a28 26 0 0 0 56 0Z', 'M-2 0h4v30h-4Z'],
      fill: getItem([coral, yellow, teal, rose, lilac], index),
      offset: offsetPolar([0, 0], index * 36, 200),
    })),
  };
}

export function createStageCurtains(color: string): Part {
  return {
    copies: [{}, { offset: [1000, 0], isFlipped: true }],
    parts: {
      drape: {
        shape: '-20,-20! 190,-20! 150,380 50,720! 96,920 110,1150! -20,1160!',
        fill: color,
        shadowWidth: 12,
        markings: {
          folds: {
            line: ['136,0 106,380 30,720! 62,930 70,1160', '70,0 56,380 12,720! 24,930 24,1160'],
            stroke: getShadowColor(color),
            width: 11,
          },
          trim: { line: '190,-20 150,380 50,720! 96,920 110,1150', stroke: yellow, width: 16 },
        },
      },
      tieback: { line: ['-10,730 30,732 58,716', '50,724 60,780'], stroke: yellow, width: 13 },
      tassel: { shape: '60,770! 78,826! 42,826!', fill: yellow, outset: 3 },
    },
  };
}

export function createStripedValance(color: string): Part[] {
  return mapRange(11, (index): Part => ({
    shape: 'M-48 -20V56a48 44 0 0 0 96 0V-20Z',
    fill: index % 2 ? cream : color,
    shadowWidth: 6,
    offset: [20 + index * 96, 0],
  }));
}

/** The near wall of the ring, which fills the card below y = 1296. */
export function createRingWall(color: string): Part {
  return {
    parts: {
      wall: createGround({ ridge: '-40,1270! 500,1312 1040,1270!', color, highlightWidth: 0 }),
      rail: { line: '-40,1266 500,1308 1040,1266', stroke: yellow, width: 18 },
      stars: {
        shape: [
          { center: [80, 1346], radius: 32, tipCount: 5 },
          { center: [920, 1346], radius: 32, tipCount: 5 },
        ],
        fill: yellow,
        outset: 2,
      },
    },
  };
}
