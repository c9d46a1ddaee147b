import { createMaskedEyes } from '@/artwork/drawings/accessories/heroMask';
import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createMouth } from '@/artwork/engine/characters/face';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { pink, slate, white } = COLORS;

export function createWolf(maskColor: string): BipedSpecies {
  return {
    name: 'wolf',
    color: '#8d99b3',
    proportions: { width: 1.05, height: 1.05, limbWidth: 1 },
    createTail: ({ color }) => ({
      tail: {
        shape: '-36,-70! -90,-36 -122,-42! -118,-32! -166,-58 -190,-112! -140,-98 -40,-106!',
        fill: color,
        shadowWidth: 9,
        markings: {
          tip: {
            shape: '-150,-30! -146,-62! -160,-70! -142,-82! -150,-120! -210,-120! -200,-40!',
            fill: white,
          },
        },
      },
    }),
    createHead: ({ color, expression }) => ({
      ears: {
        shape: '-80,-24! -84,-80 -66,-130! -32,-98 -14,-62!',
        fill: getShadowColor(color, 0.7),
        markings: { lining: { shape: '-66,-46! -64,-102! -36,-62!', fill: pink } },
        copies: [{}, { isFlipped: true }],
      },
      head: {
        shape:
          '-16,-72! -4,-88! 4,-74! 20,-84! 24,-70! 66,-50 88,-10 112,14! 96,20! 110,44! 86,46! 88,66! 10,80 -84,66! -82,46! -108,44! -94,20! -110,14! -86,-10 -62,-52',
        fill: color,
        shadowWidth: 7,
        markings: {
          ruff: { shape: '-120,30! -60,14 6,20 70,12 120,30! 90,90! -90,90!', fill: '#e8ebf3' },
        },
      },
      face: { parts: createMaskedEyes(expression, maskColor), offset: [4, -12] },
      mouth: { parts: createMouth(expression), offset: [34, 58], scale: 1.35 },
      snout: {
        shape: '6,4! 50,10 92,14 92,44 50,60 4,54 -10,30',
        fill: white,
        shadowWidth: 5,
        markings: { bridge: { shape: '-10,0! 100,0! 90,26! 40,26', fill: color } },
      },
      smile: { line: '-2,44 20,56 54,57 80,48', stroke: slate, width: 3.2 },
      nose: { shape: '72,12 92,6 106,16 96,34 80,30', fill: COLORS.ink },
    }),
  };
}
