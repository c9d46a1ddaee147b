import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createFace } from '@/artwork/engine/characters/face';
import { COLORS } from '@/artwork/engine/characters/palette';

const { cocoa } = COLORS;

const SKIN_COLOR = '#f8d6b0';

export const MONKEY: BipedSpecies = {
  name: 'monkey',
  color: '#b5693a',
  pawColor: SKIN_COLOR,
  proportions: { width: 0.86, height: 1, limbWidth: 0.8 },
  createTail: ({ color }) => ({
    tail: {
      shape: {
        tube: '-30,-80,18 -110,-76,17 -170,-110,16 -186,-160,15 -156,-178,14 -140,-150,13 -158,-140,11',
      },
      fill: color,
      shadowWidth: 4,
    },
  }),
  createHead: ({ color, expression }) => ({
    ears: {
      shape: { dots: '-88,2,31 92,0,30' },
      fill: color,
      markings: { lining: { shape: { dots: '-92,2,18 96,0,17' }, fill: '#f5b79c' } },
    },
    head: {
      shape: [
        { center: [2, 0], radius: [82, 74] },
        '-22,-66! -20,-98! -2,-82! 12,-106! 20,-80! 38,-88! 30,-62!',
      ],
      fill: color,
      shadowWidth: 8,
    },
    mask: {
      shape: [
        { center: [-22, -10], radius: [34, 38] },
        { center: [34, -10], radius: [34, 38] },
        { center: [6, 32], radius: [62, 37] },
      ],
      fill: SKIN_COLOR,
      shadowWidth: 4,
    },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 54,
        browColor: cocoa,
        mouth: { offset: [0, 38], scale: 1.25 },
      }),
      offset: [6, -4],
    },
    nostrils: { shape: { dots: '0,17,3.2 12,17,3.2' }, fill: cocoa },
  }),
};
