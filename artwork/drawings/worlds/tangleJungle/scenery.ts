import { createFern, createLeaf } from '@/artwork/drawings/scenery/plants';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import { parseSpline, type Spline } from '@/artwork/engine/characters/splines';
import { mapRange } from '@/artwork/engine/core/geometry';
import { createRandom, getItem } from '@/artwork/engine/core/random';

const { brown, butter, cocoa, cream, green, red, teal, yellow } = COLORS;

export const JUNGLE_ENVELOPES = {
  leaf: { envelope: '#1f5f47', liner: '#f8f2d4', accent: '#f0853a', tint: '#e8f3e6' },
  night: { envelope: '#1c3f58', liner: '#e6f4e6', accent: '#ea7295', tint: '#e6f0f3' },
  guava: { envelope: '#9a3550', liner: '#fdecd8', accent: '#2a9d9a', tint: '#fcece8' },
};

// A leaf's origin is the base of its stalk. Each is about 290 units long.

function createMonsteraLeaf(color: string): Drawing {
  return {
    stalk: { line: '0,0 0,-100', stroke: color, width: 8 },
    halves: {
      shape:
        '-1,-84! 40,-56 88,-76! 44,-108 100,-96! 112,-136! 46,-146 110,-158! 98,-198! 38,-184 86,-218! 58,-250! 24,-222 42,-264! -1,-292!',
      fill: color,
      outset: 2,
      copies: [{}, { isFlipped: true }],
    },
    veins: {
      line: [
        '0,-70 0,-270',
        '0,-104 30,-84 62,-76',
        '0,-122 44,-128 92,-120',
        '0,-152 40,-166 88,-178',
        '0,-186 28,-204 60,-228',
      ],
      stroke: getHighlightColor(color, 0.28),
      width: 3,
      copies: [{}, { isFlipped: true }],
    },
  };
}

function createBananaLeaf(color: string): Drawing {
  return {
    blade: {
      shape:
        '0,-30! -40,-80 -50,-140! -18,-138! -50,-158! -36,-240 16,-310! 54,-240 58,-204! 28,-184! 58,-186! 44,-90',
      fill: color,
      markings: {
        shadedHalf: {
          shape: '0,-20! 2,-170 16,-312! -70,-312! -70,-20!',
          fill: getShadowColor(color, 0.4),
        },
      },
    },
    midrib: { line: '0,0 2,-170 14,-290', stroke: getHighlightColor(color, 0.3), width: 5 },
  };
}

const LEAF_FACTORIES = [createMonsteraLeaf, createBananaLeaf, createFern];

interface FoliageOptions {
  spline: Spline;
  count: number;
  colors: string[];
  scale: number;
}

/** Mixed leaves that grow from the left side of `spline`, as seen along its direction. */
export function createJungleFoliage({ spline, count, colors, scale }: FoliageOptions): Part[] {
  const random = createRandom(spline);
  return distributeAlong(spline, count).map(({ offset, rotation }, index) => ({
    parts: getItem(LEAF_FACTORIES, index)(getItem(colors, index)),
    offset,
    rotation: rotation + random.getJitter(32),
    scale: scale * random.getNumber(0.85, 1.1),
  }));
}

/** Draws one flower per `x,y,radius` point. */
export function createJungleBlooms({ points, color }: { points: string; color: string }): Part {
  return {
    parts: {
      petals: {
        shape: '0,0! -24,-28 -16,-48 16,-48 24,-28',
        fill: color,
        copies: mapRange(5, (index) => ({ rotation: index * 72 })),
      },
      throat: {
        shape: { center: [0, 0], radius: 25, tipCount: 5, innerRatio: 0.4 },
        fill: getShadowColor(color, 1.8),
      },
      style: { line: '0,0 10,-12 24,-20', stroke: cream, width: 4 },
      anthers: { shape: { dots: '26,-22,5 18,-26,3 30,-13,3' }, fill: butter },
    },
    copies: parseSpline(points).map(({ point, size }, index) => ({
      offset: point,
      scale: size / 50,
      rotation: index * 50,
    })),
  };
}

export function createLiana({
  spline,
  color,
  leafCount,
}: {
  spline: Spline;
  color: string;
  leafCount: number;
}): Part {
  return {
    parts: {
      stem: { line: spline, stroke: getShadowColor(color, 0.5), width: 6 },
      leaves: {
        parts: createLeaf(color),
        copies: distributeAlong(spline, leafCount).map(({ offset, rotation }, index) => ({
          offset,
          rotation: rotation + (index % 2 ? 140 : 40),
          scale: 0.62,
        })),
      },
    },
  };
}

/** A bough that spans the card. The origin is on its axis, 22 units below its upper edge. */
export const JUNGLE_BOUGH: Drawing = {
  limb: {
    shape: [
      { tube: '-540,14,64 -260,2,48 0,0,44 260,0,42 540,-16,34' },
      { tube: '350,-4,22 410,-50,15 440,-100,8' },
    ],
    fill: '#8f5f40',
    shadowWidth: 10,
    markings: {
      bark: {
        line: ['-440,4 -330,-2', '-200,6 -90,6', '30,-6 150,-6', '240,6 330,2'],
        stroke: cocoa,
        width: 3.5,
      },
    },
  },
  leaves: {
    parts: createLeaf(green),
    copies: [
      { offset: [438, -96], rotation: 14 },
      { offset: [414, -54], rotation: 80 },
      { offset: [410, -54], rotation: -40, scale: 0.9 },
      { offset: [-390, -16], rotation: -30 },
      { offset: [-384, -16], rotation: 30, scale: 0.8 },
    ],
  },
};

export const BONGO_DRAWING: Drawing = {
  drums: [red, teal].map((color, index): Part => ({
    offset: [index * 124 - 60, 0],
    scale: 1 - index * 0.18,
    parts: {
      shell: {
        shape: '-66,-180! 66,-180! 62,-100 40,0! -40,0! -62,-100',
        fill: color,
        shadowWidth: 12,
        markings: {
          lacing: {
            line: '-66,-150! -44,-100! -22,-146! 0,-96! 22,-146! 44,-100! 66,-150!',
            stroke: cream,
            width: 5,
          },
          band: { line: '-60,-56 0,-48 60,-56', stroke: yellow, width: 16 },
        },
      },
      collar: { line: '-64,-172 0,-160 64,-172', stroke: brown, width: 16 },
      drumhead: { shape: { center: [0, -182], radius: [68, 17] }, fill: cream },
    },
  })),
};
