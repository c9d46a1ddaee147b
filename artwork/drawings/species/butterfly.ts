import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { createAntennae } from './insectParts';

const { butter, coral, cream, pink, plum, rose, yellow } = COLORS;

export const BUTTERFLY: FreeformSpecies = {
  name: 'butterfly',
  color: '#a583d9',
  portraitSize: 'fullFigure',
  createBody: ({ color, expression }) => ({
    wings: {
      copies: [{}, { isFlipped: true }],
      parts: {
        hindWing: {
          shape: '10,-146! 104,-150 160,-90 134,-20 66,-22 22,-84',
          fill: rose,
          shadowWidth: 9,
          markings: {
            panel: { shape: '26,-126! 96,-122 126,-80 102,-50 58,-66', fill: pink },
            eyespot: { shape: { center: [92, -86], radius: 16 }, fill: yellow },
            border: { shape: { dots: '144,-88,5 136,-56,6 114,-32,6 84,-30,5' }, fill: cream },
          },
        },
        forewing: {
          shape: '10,-160! 56,-272 150,-330 204,-290 186,-196 110,-144',
          fill: color,
          shadowWidth: 10,
          markings: {
            panel: {
              shape: '30,-170! 78,-254 144,-294 170,-262 150,-202 96,-170',
              fill: '#d6c1f2',
            },
            eyespot: { shape: { center: [128, -240], radius: 27 }, fill: coral },
            eyespotCenter: { shape: { center: [128, -240], radius: 13 }, fill: butter },
            border: {
              shape: { dots: '154,-312,6 182,-296,7 190,-264,6 182,-230,6 166,-198,5' },
              fill: cream,
            },
          },
        },
      },
    },
    body: {
      shape: { tube: '0,-170,54 0,-100,52 0,-22,22' },
      fill: plum,
      shadowWidth: 6,
      markings: {
        bands: {
          line: ['-30,-130 0,-122 30,-130', '-30,-98 0,-90 30,-98', '-30,-66 0,-58 30,-66'],
          stroke: butter,
          width: 7,
        },
      },
    },
    head: {
      offset: [0, -222],
      rotation: -6,
      scale: 0.85,
      parts: {
        antennae: createAntennae({ color: plum, tipColor: yellow }),
        skull: {
          shape: { center: [0, 0], radius: [76, 70] },
          fill: '#ffe3c6',
          shadowWidth: 6,
          markings: {
            cap: { shape: '-84,0! -60,-70 60,-70 84,0! 40,-26 0,-48! -40,-26', fill: plum },
          },
        },
        face: {
          parts: createFace({ expression, eyeDistance: 60, hasLashes: true }),
          offset: [0, 8],
          scale: 1.05,
        },
      },
    },
  }),
};
