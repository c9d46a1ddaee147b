import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { pink, rose, white } = COLORS;

export const BAT: FreeformSpecies = {
  name: 'bat',
  tags: ['wings', 'night'],
  color: '#67549e',
  portraitSize: 300,
  neckwearAnchor: { offset: [0, -118], scale: 0.8 },
  createBody: ({ color, expression }) => ({
    wings: {
      parts: {
        membrane: {
          shape:
            '-36,-116! -96,-150 -140,-216! -206,-186 -244,-108! -204,-114 -178,-70! -140,-88 -108,-50! -76,-68 -40,-50!',
          fill: '#ee7a3c',
          shadowWidth: 10,
        },
        fingers: {
          line: ['-140,-212 -172,-146 -178,-74', '-140,-212 -124,-130 -108,-54'],
          stroke: color,
          width: 4.5,
        },
        arm: { line: '-36,-116 -96,-150 -140,-216! -206,-186 -244,-108', stroke: color, width: 12 },
      },
      copies: [{}, { isFlipped: true }],
    },
    feet: { line: ['-22,-30 -26,-4', '22,-30 26,-4'], stroke: getShadowColor(color), width: 17 },
    body: {
      shape: { center: [0, -78], radius: [54, 60] },
      fill: color,
      shadowWidth: 9,
      markings: {
        belly: {
          shape: { center: [1, -68], radius: [33, 40], lobeCount: 10, lobeDepth: 0.12 },
          fill: '#e5d2f2',
        },
      },
    },
    ears: {
      shape: '-76,-206! -98,-268 -84,-326! -40,-294 -18,-250!',
      fill: color,
      markings: {
        lining: { shape: '-66,-230! -80,-268 -76,-300! -50,-278 -38,-250!', fill: pink },
      },
      copies: [{}, { isFlipped: true }],
    },
    head: {
      shape: [
        { center: [0, -194], radius: [90, 72] },
        '-18,-260! -10,-286! 2,-270! 16,-284! 20,-260!',
      ],
      fill: color,
      shadowWidth: 8,
      markings: { muzzle: { shape: { center: [1, -160], radius: [42, 30] }, fill: '#e5d2f2' } },
    },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 54,
        hasSclera: true,
        mouth: { offset: [0, 28], scale: 0.95 },
      }),
      offset: [2, -204],
      scale: 1.45,
    },
    nose: { shape: '-8,-184 10,-184 1,-173', fill: rose, outset: 2 },
    fangs: { shape: ['-16,-167! -11,-154! -5,-165!', '9,-165! 15,-154! 20,-168!'], fill: white },
  }),
};
