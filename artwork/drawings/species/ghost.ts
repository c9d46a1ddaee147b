import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { white } = COLORS;

export const GHOST: FreeformSpecies = {
  name: 'ghost',
  tags: ['boo'],
  color: white,
  portraitSize: 310,
  hatAnchor: { offset: [34, -330], rotation: 16 },
  neckwearAnchor: { offset: [12, -156] },
  heldItemAnchor: { offset: [158, -206] },
  createBody: ({ color, expression }) => ({
    sheet: {
      shape: [
        '8,-340 84,-306 108,-210 108,-110 92,-32 62,-24 44,-44! 14,-10 -20,-36! -56,-8 -84,-36! -126,-28 -164,-70! -112,-96 -96,-200 -72,-302',
        { tube: '84,-170,56 130,-186,42 156,-214,30' },
        { tube: '-76,-176,56 -122,-186,42 -146,-212,30' },
      ],
      fill: color,
      shadowWidth: 16,
      markings: {
        folds: {
          line: ['44,-46 50,-76 50,-100', '-20,-38 -12,-66 -10,-90'],
          stroke: getShadowColor(color),
          width: 4,
        },
      },
    },
    face: {
      parts: createFace({ expression, eyeDistance: 50, mouth: { offset: [0, 18], scale: 0.9 } }),
      offset: [12, -246],
      scale: 1.55,
    },
  }),
};
