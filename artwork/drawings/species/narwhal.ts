import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { butter } = COLORS;

export const NARWHAL: FreeformSpecies = {
  name: 'narwhal',
  color: '#9a9fe6',
  portraitSize: 'fullFigure',
  createBody: ({ color, expression }) => ({
    tusk: {
      shape: '78,-212! 176,-384! 112,-196!',
      fill: butter,
      outset: 2,
      shadowWidth: 4,
      markings: {
        spiral: {
          line: ['84,-236 130,-228', '100,-268 142,-260', '118,-300 156,-292', '136,-330 166,-324'],
          stroke: '#e8a53c',
          width: 5,
        },
      },
    },
    flukes: {
      shape: [
        '-160,-186! -206,-196 -230,-244! -174,-236',
        '-166,-190! -154,-242 -106,-262! -116,-208',
      ],
      fill: color,
      outset: 3,
      shadowWidth: 6,
    },
    body: {
      shape:
        '-174,-206! -150,-206! -122,-152 -64,-176 20,-226 116,-204 164,-124 134,-38 30,-4 -86,-28 -164,-110',
      fill: color,
      shadowWidth: 16,
      markings: {
        belly: { shape: '-110,-30! -10,-58 90,-62 170,-86! 150,10! -60,10!', fill: '#eeeefc' },
        spots: {
          shape: {
            dots: '-40,-160,9 -8,-186,7 -10,-150,5 24,-200,8 -74,-140,6 -116,-116,7 -140,-140,4 -54,-124,4',
          },
          fill: '#d9dbfa',
        },
      },
    },
    flipper: {
      shape: '-30,-84 8,-74 -8,-24 -62,2! -56,-48',
      fill: getShadowColor(color, 0.5),
      shadowWidth: 5,
    },
    face: {
      parts: createFace({ expression, eyeDistance: 68, hasLashes: true, blushColor: '#f78fae' }),
      offset: [78, -134],
      scale: 1.2,
    },
  }),
};
