import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';

const { brown, ink, orange, rose, teal, white, yellow } = COLORS;

export const SNOWMAN: FreeformSpecies = {
  name: 'snowman',
  color: white,
  hatAnchor: { offset: [-2, -316], rotation: -8 },
  neckwearAnchor: { offset: [2, -192], scale: 1.35 },
  createBody: ({ color, expression }) => ({
    arms: {
      line: ['-84,-130 -150,-104', '84,-140 152,-186', '122,-166 124,-192'],
      stroke: brown,
      width: 10,
    },
    mittens: {
      shape: [{ tube: '0,0,28 26,0,36' }, { tube: '8,-8,15 16,-26,14' }],
      fill: rose,
      shadowWidth: 4,
      copies: [
        { offset: [152, -186], rotation: -40 },
        { offset: [-148, -104], rotation: -24, isFlipped: true },
      ],
    },
    body: { shape: { center: [0, -100], radius: [110, 104] }, fill: color, shadowWidth: 20 },
    buttons: [teal, yellow, rose].map((fill, index) => ({
      shape: { center: [12, index * 38 - 138], radius: 11 },
      fill,
    })),
    head: { shape: { center: [2, -262], radius: [84, 76] }, fill: color, shadowWidth: 12 },
    face: { parts: createFace({ expression, eyeDistance: 66, mouth: null }), offset: [6, -272] },
    coalSmile: { shape: { dots: '-20,-230,4 -8,-221,4 6,-218,4 20,-221,4 32,-230,4' }, fill: ink },
    carrot: { shape: '2,-264 58,-252! 4,-240 -4,-252', fill: orange, shadowWidth: 3 },
  }),
};
