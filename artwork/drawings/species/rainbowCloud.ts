import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';

const { butter, lilac, rose, white, yellow } = COLORS;

export const RAINBOW_CLOUD: FreeformSpecies = {
  name: 'cloud',
  tags: ['rainbow', 'sky'],
  color: white,
  portraitSize: 380,
  createBody: ({ color, expression }) => ({
    rainbow: [rose, '#f9a66c', butter, '#84d0b4', '#8fb4ec', lilac].map((stroke, index) => {
      const radius = 168 - index * 20;
      return {
        line: `M${-radius} -150V-196A${radius} ${radius} 0 0 1 ${radius} -196V-150`,
        stroke,
        width: 22,
      };
    }),
    threads: {
      line: ['-110,-70 -110,-22', '-38,-60 -38,4', '40,-60 40,-12', '112,-70 112,-6'],
      stroke: lilac,
      width: 3,
    },
    charms: {
      shape: { center: [0, 0], radius: 17, tipCount: 5 },
      fill: yellow,
      outset: 3,
      copies: [
        { offset: [-110, -14] },
        { offset: [-38, 12] },
        { offset: [40, -4] },
        { offset: [112, 2] },
      ],
    },
    cloud: {
      shape: [
        {
          dots: '-152,-122,52 -84,-168,58 4,-182,68 90,-166,58 154,-120,52 -84,-98,50 0,-96,54 86,-98,50',
        },
        { center: [0, -130], radius: [140, 50] },
      ],
      fill: color,
      shadowWidth: 16,
    },
    face: {
      parts: createFace({ expression, eyeDistance: 62, mouth: { offset: [0, 15] } }),
      offset: [4, -146],
      scale: 1.6,
    },
  }),
};
