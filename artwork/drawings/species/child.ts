import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { createFace } from '@/artwork/engine/characters/face';
import { getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Shape } from '@/artwork/engine/characters/shapes';
import type { Spline } from '@/artwork/engine/characters/splines';
import { mixColors } from '@/artwork/engine/core/color';

export interface HairStyle {
  /** Behind the head. */
  back: Shape[];
  /** Over the forehead. */
  fringe: Spline;
  /** Behind the body. */
  trailing?: { outline: Spline; strands: Spline[] };
}

export const HAIR_STYLES = {
  puffs: {
    back: [
      { center: [-74, -62], radius: 44, lobeCount: 10, lobeDepth: 0.1 },
      { center: [74, -64], radius: 44, lobeCount: 10, lobeDepth: 0.1 },
      { center: [0, -16], radius: [84, 70] },
    ],
    fringe: '-80,0! -66,-54 0,-82 66,-54 80,0! 50,-32 6,-50! -44,-32',
  },
  tousled: {
    back: [{ center: [0, -14], radius: [86, 72] }],
    fringe:
      '-82,8! -80,-48 -30,-86 10,-88! 24,-104! 32,-86! 70,-62 82,4! 62,-32! 30,-24! 36,-42! -10,-22! -6,-40! -44,-22 -62,-24!',
  },
  long: {
    back: [{ center: [0, -12], radius: [88, 76] }],
    fringe: '-84,22! -72,-52 0,-86 70,-54 84,16! 54,-16 32,-50! -18,-20',
    trailing: {
      outline:
        '0,-90 74,-58 94,10 92,70 50,112 0,110 -70,134 -130,116 -150,84 -186,44! -138,46 -106,4 -78,-58',
      strands: ['-92,20 -114,58 -150,64', '-78,56 -96,92 -124,98'],
    },
  },
} satisfies Record<string, HairStyle>;

interface ChildOptions {
  skinColor: string;
  hairColor: string;
  hairStyle: HairStyle;
  hasLashes?: boolean;
  /** Drawn over the head: glasses, freckles, a hearing aid or a head covering. */
  features?: Drawing;
}

export function createChild(options: ChildOptions): BipedSpecies {
  const { skinColor, hairColor, hairStyle, hasLashes, features } = options;
  const { back, fringe, trailing } = hairStyle;
  const strandColor = getHighlightColor(hairColor, 0.22);
  return {
    name: 'child',
    color: skinColor,
    proportions: { width: 0.86, height: 1, limbWidth: 0.76 },
    hatAnchor: { offset: [0, -76] },
    trailingHair: trailing && {
      hair: { shape: trailing.outline, fill: hairColor, shadowWidth: 12 },
      strands: { line: trailing.strands, stroke: strandColor, width: 3 },
    },
    createHead: ({ color, expression }) => ({
      backHair: { shape: back, fill: hairColor },
      ears: { shape: { dots: '-78,16,15 80,14,14' }, fill: getShadowColor(color, 0.3) },
      head: {
        shape: '0,-70 60,-48 78,12 58,58 4,74 -54,58 -76,12 -60,-48',
        fill: color,
        shadowWidth: 5,
      },
      fringe: {
        shape: fringe,
        fill: hairColor,
        markings: {
          strands: {
            line: ['-60,-42 -42,-60 -18,-68', '-44,-42 -28,-54 -12,-58', '42,-62 56,-50 64,-38'],
            stroke: strandColor,
            width: 3,
          },
        },
      },
      face: {
        parts: createFace({
          expression,
          eyeDistance: 66,
          mouth: { offset: [1, 30], scale: 0.95 },
          hasLashes,
          browColor: hairColor,
          blushColor: mixColors(color, '#fa6070', 0.55),
        }),
        offset: [6, 10],
        scale: 0.95,
      },
      nose: { line: '1,24 7,27 13,24', stroke: getShadowColor(color, 1.8), width: 3 },
      features: features && { parts: features },
    }),
  };
}
