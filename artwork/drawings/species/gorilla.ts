import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { ink } = COLORS;

const SKIN_COLOR = '#bdb3c4';

export const GORILLA: FreeformSpecies = {
  name: 'gorilla',
  tags: ['ape'],
  color: '#5b5872',
  hatAnchor: { offset: [4, -366], rotation: 4, scale: 0.95 },
  createBody: ({ color, expression }) => ({
    legs: {
      shape: { tube: '42,-90,70 52,-28,54' },
      fill: getShadowColor(color, 0.6),
      copies: [{}, { isFlipped: true }],
    },
    feet: {
      shape: [
        { center: [-52, -11], radius: [34, 14] },
        { center: [52, -11], radius: [34, 14] },
      ],
      fill: getShadowColor(SKIN_COLOR, 0.5),
    },
    body: {
      shape: [
        '0,-280 96,-250 100,-160 76,-70 0,-48 -76,-70 -100,-160 -96,-250',
        { tube: '-84,-220,88 -138,-140,70 -130,-46,66' },
        { tube: '84,-220,86 156,-214,66 180,-286,56' },
      ],
      fill: color,
      shadowWidth: 13,
      highlightWidth: 7,
    },
    chest: {
      shape: [
        { center: [-28, -180], radius: [36, 30] },
        { center: [32, -180], radius: [36, 30] },
        { center: [2, -122], radius: [50, 52] },
      ],
      fill: '#9891a8',
      shadowWidth: 6,
      markings: {
        pectorals: { line: '-52,-160 -24,-152 2,-166! 28,-152 56,-160', stroke: color, width: 3.5 },
      },
    },
    fist: {
      shape: { x: -166, y: -40, width: 72, height: 42, cornerRadius: 18 },
      fill: SKIN_COLOR,
      shadowWidth: 5,
      markings: {
        fingers: {
          line: ['-146,-16 -146,2', '-130,-16 -130,2', '-114,-16 -114,2'],
          stroke: color,
          width: 3,
        },
      },
    },
    hand: {
      shape: [
        { center: [182, -314], radius: [29, 27] },
        ...[
          '166,-324,16 160,-350,14',
          '182,-328,16 181,-358,14',
          '197,-324,16 202,-350,14',
          '162,-306,16 142,-318,14',
        ].map((tube) => ({ tube })),
      ],
      fill: SKIN_COLOR,
      shadowWidth: 4,
    },
    head: {
      offset: [4, -282],
      rotation: 4,
      parts: {
        ears: { shape: { dots: '-76,0,15 76,0,15' }, fill: SKIN_COLOR },
        skull: {
          shape: '0,-104 46,-76 74,-14 68,46 0,76 -68,46 -74,-14 -46,-76',
          fill: color,
          shadowWidth: 7,
          highlightWidth: 7,
        },
        mask: {
          shape: [
            { center: [-22, -12], radius: [32, 30] },
            { center: [24, -12], radius: [32, 30] },
            { center: [1, 32], radius: [56, 38] },
          ],
          fill: SKIN_COLOR,
          shadowWidth: 4,
        },
        face: {
          parts: createFace({
            expression,
            eyeDistance: 50,
            mouth: { offset: [0, 48], scale: 1.3 },
          }),
          offset: [1, -12],
        },
        nose: {
          shape: '-20,16 -10,2 12,2 22,16 1,22',
          fill: '#857d96',
          markings: { nostrils: { shape: { dots: '-8,13,4.5 10,13,4.5' }, fill: ink } },
        },
      },
    },
  }),
};
