import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';

const { coral, cream, tan } = COLORS;

export const PUFFERFISH: FreeformSpecies = {
  name: 'pufferfish',
  tags: ['fish'],
  color: '#f9a84f',
  portraitSize: 320,
  hatAnchor: { offset: [34, -270], rotation: 14, scale: 0.9 },
  createBody: ({ color, expression }) => ({
    tail: {
      shape: '-104,-150! -186,-206! -200,-174 -188,-152! -198,-128 -182,-98!',
      fill: coral,
      shadowWidth: 6,
      markings: {
        rays: { line: ['-130,-156 -182,-180', '-130,-146 -180,-124'], stroke: cream, width: 3 },
      },
    },
    spines: {
      shape: { center: [0, -150], radius: 150, tipCount: 20, innerRatio: 0.76 },
      fill: getShadowColor(color, 0.8),
      outset: 2,
    },
    body: {
      shape: { center: [0, -150], radius: [126, 122] },
      fill: color,
      shadowWidth: 14,
      highlightWidth: 10,
      markings: {
        belly: {
          shape: '-130,-124! -50,-112 30,-134 130,-128! 90,-40 0,-22 -90,-40',
          fill: cream,
          shadowWidth: 14,
        },
        spots: {
          shape: { dots: '-60,-222,9 -28,-244,6 -86,-190,6 -54,-192,4 4,-232,5' },
          fill: '#d9763a',
        },
        prickles: {
          line: '-6,0 0,10 6,0',
          stroke: tan,
          width: 3.5,
          copies: distributeAlong('-76,-92 0,-58 84,-86', 5),
        },
      },
    },
    fin: {
      shape: '-46,-140! -96,-166! -108,-136 -92,-104!',
      fill: coral,
      outset: 3,
      shadowWidth: 5,
    },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 56,
        hasSclera: true,
        mouth: { offset: [0, 26], scale: 0.8 },
        blushColor: '#f4706c',
      }),
      offset: [38, -178],
      scale: 1.45,
    },
  }),
};
