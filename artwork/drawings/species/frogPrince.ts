import { createBlush, createEye, createMouth } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { forest, ink, white, yellow } = COLORS;

export const FROG_PRINCE: FreeformSpecies = {
  name: 'frog',
  tags: ['prince', 'toad'],
  color: '#7fc063',
  portraitSize: 340,
  hatAnchor: { offset: [2, -290], rotation: 5, scale: 0.95 },
  createBody: ({ color, expression }) => ({
    cape: {
      shape: '-70,-176! 70,-176! 130,-110 172,-16! 0,-10 -172,-16! -130,-110',
      fill: '#c93f68',
      shadowWidth: 14,
      markings: { trim: { line: '-176,-18 0,-12 176,-18', stroke: yellow, width: 16 } },
    },
    hindLegs: {
      parts: {
        thigh: {
          shape: '-50,-20 -70,-84 -118,-104 -136,-62 -104,-12',
          fill: getShadowColor(color, 0.4),
          shadowWidth: 8,
        },
        foot: {
          line: ['-90,-10 -154,-18', '-90,-8 -156,0', '-90,-6 -126,8'],
          stroke: color,
          width: 16,
        },
      },
      copies: [{}, { isFlipped: true }],
    },
    body: {
      shape: '0,-190 68,-156 86,-70 54,-10 0,-4 -54,-10 -86,-70 -68,-156',
      fill: color,
      shadowWidth: 12,
      markings: {
        belly: { shape: { center: [2, -66], radius: [52, 66] }, fill: '#f3f2bd', shadowWidth: 7 },
      },
    },
    forelegs: {
      shape: [
        { tube: '-62,-128,28 -60,-70,24 -42,-12,20' },
        { tube: '-42,-10,16 -66,4,16' },
        { tube: '-42,-10,16 -42,8,16' },
        { tube: '-42,-10,16 -20,4,16' },
      ],
      fill: color,
      shadowWidth: 5,
      copies: [{}, { isFlipped: true }],
    },
    collar: {
      shape: { tube: '-78,-160,32 0,-138,32 78,-160,32' },
      fill: white,
      shadowWidth: 5,
      markings: {
        spots: { shape: { dots: '-66,-150,3 -36,-138,3 36,-138,3 66,-150,3' }, fill: ink },
      },
    },
    clasp: { shape: { center: [0, -130], radius: 13 }, fill: yellow, shadowWidth: 3 },
    head: {
      shape: [{ center: [0, -218], radius: [122, 72] }, { dots: '-70,-278,40 72,-278,40' }],
      fill: color,
      shadowWidth: 9,
      markings: { freckles: { shape: { dots: '-10,-244,3 12,-244,3' }, fill: forest } },
    },
    sclerae: { shape: { dots: '-70,-280,27 72,-280,27' }, fill: white },
    face: {
      offset: [1, -250],
      parts: {
        eyes: {
          parts: createEye({ expression }),
          copies: [
            { offset: [-67, -29], scale: 1.7 },
            { offset: [67, -29], scale: 1.7 },
          ],
        },
        cheeks: [
          createBlush({ center: [-84, 34], radius: 19 }),
          createBlush({ center: [84, 34], radius: 19 }),
        ],
        mouth: { parts: createMouth(expression), offset: [0, 36], stretch: [3, 1.9] },
      },
    },
  }),
};
