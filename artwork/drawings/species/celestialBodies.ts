import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { cream, white, yellow } = COLORS;

export const SMILING_STAR: FreeformSpecies = {
  name: 'star',
  tags: ['twinkle'],
  color: yellow,
  portraitSize: 330,
  neckwearAnchor: { offset: [0, -86] },
  createBody: ({ color, expression }) => ({
    body: {
      shape:
        'M-20,-330Q0,-362 20,-330L62,-252L152,-238Q190,-230 164,-200L102,-134L114,-36Q116,2 82,-14L0,-56L-82,-14Q-116,2 -114,-36L-102,-134L-164,-200Q-190,-230 -152,-238L-62,-252Z',
      fill: color,
      shadowWidth: 16,
      highlightWidth: 10,
      markings: {
        freckles: {
          shape: {
            dots: '0,-300,6 -14,-276,4 12,-268,5 128,-214,5 -128,-214,5 -108,-202,3 84,-50,5',
          },
          fill: cream,
        },
      },
    },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 60,
        hasLashes: true,
        browColor: getShadowColor(color, 2),
      }),
      offset: [2, -186],
      scale: 1.4,
    },
  }),
};

export const SLEEPY_CRESCENT: FreeformSpecies = {
  name: 'moon',
  tags: ['crescent'],
  color: '#fbdf8f',
  portraitSize: 'fullFigure',
  createBody: ({ color, expression }) => ({
    body: {
      shape:
        'M10,-340C-200,-330 -220,-20 0,-2C70,2 136,-36 164,-104C60,-54 -4,-120 -6,-190C-8,-250 4,-290 40,-330Z',
      fill: color,
      shadowWidth: 18,
      outset: 2,
      markings: {
        craters: {
          shape: { dots: '-40,-52,15 10,-36,9 60,-52,11 -112,-238,9 -82,-76,7' },
          fill: getShadowColor(color, 0.6),
        },
      },
    },
    face: {
      parts: createFace({ expression, eyeDistance: 56, hasLashes: true }),
      offset: [-76, -172],
      rotation: -8,
      scale: 1.2,
    },
    nightcap: {
      shape: '-102,-300! -50,-372 40,-392 116,-350 136,-286! 84,-326 36,-310! 10,-272!',
      fill: '#6f8fe0',
      shadowWidth: 9,
      markings: {
        stripes: {
          line: ['-70,-360 40,-306', '-10,-400 60,-320', '80,-390 84,-316', '140,-340 100,-310'],
          stroke: cream,
          width: 13,
        },
      },
    },
    cuff: { shape: { tube: '-102,-296,28 -44,-292,30 14,-268,28' }, fill: white, shadowWidth: 6 },
    pompom: {
      shape: { center: [138, -274], radius: 23, lobeCount: 9, lobeDepth: 0.16 },
      fill: white,
      shadowWidth: 5,
    },
  }),
};
