import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';

const { pink, rose, slate, white } = COLORS;

const TABBY_STRIPE = '#66647e';

export const TABBY_KITTEN: FreeformSpecies = {
  name: 'kitten',
  tags: ['tabby', 'kitty'],
  color: '#aaa9bd',
  portraitSize: 290,
  neckwearAnchor: { offset: [4, -148] },
  createBody: ({ color, expression }) => ({
    tail: {
      shape: { tube: '-50,-26,30 -122,-46,30 -130,-116,29 -150,-166,26' },
      fill: color,
      shadowWidth: 5,
      markings: {
        rings: {
          line: [
            '-96,-50 -104,-10',
            '-108,-66 -152,-58',
            '-108,-106 -152,-100',
            '-116,-152 -160,-132',
          ],
          stroke: TABBY_STRIPE,
          width: 12,
        },
      },
    },
    raisedLeg: {
      shape: { tube: '36,-120,40 88,-122,33 118,-156,33' },
      fill: color,
      shadowWidth: 5,
    },
    raisedPaw: {
      shape: { center: [122, -162], radius: 22 },
      fill: white,
      markings: {
        pads: { shape: { dots: '122,-156,8 110,-168,4 122,-174,4 134,-167,4' }, fill: rose },
      },
    },
    body: {
      shape: '0,-180 48,-146 64,-80 78,-36 54,-4! -54,-4! -80,-40 -62,-90 -46,-146',
      fill: color,
      shadowWidth: 10,
      markings: {
        bib: { shape: { center: [12, -100], radius: [32, 66] }, fill: white, edgeBlur: 4 },
        stripes: {
          shape: [
            '-70,-112! -34,-100! -72,-94!',
            '-84,-78! -40,-68! -86,-58!',
            '-90,-44! -48,-38! -86,-24!',
            '84,-70! 48,-58! 86,-50!',
          ],
          fill: TABBY_STRIPE,
        },
      },
    },
    foreleg: { shape: { tube: '-16,-96,34 -10,-16,30' }, fill: color, shadowWidth: 5 },
    paws: {
      shape: [
        { center: [-8, -10], radius: [22, 14] },
        { center: [-62, -8], radius: [25, 13] },
        { center: [58, -8], radius: [26, 13] },
      ],
      fill: white,
      shadowWidth: 4,
    },
    head: {
      offset: [0, -226],
      rotation: -8,
      parts: {
        ears: {
          shape: '-84,-16! -90,-70 -78,-114! -44,-94 -16,-60!',
          fill: color,
          markings: { lining: { shape: '-72,-40! -72,-92! -36,-62!', fill: pink, outset: 2 } },
          copies: [{}, { isFlipped: true }],
        },
        skull: {
          shape: '0,-72 66,-52 94,14 62,60 0,72 -62,60 -94,14 -66,-52',
          fill: color,
          shadowWidth: 7,
          markings: {
            stripes: {
              shape: [
                '-8,-76! 0,-30! 8,-76!',
                '-34,-72! -20,-36! -18,-74!',
                '34,-72! 20,-36! 18,-74!',
                '-98,-14! -66,-2! -98,2!',
                '98,-14! 66,-2! 98,2!',
              ],
              fill: TABBY_STRIPE,
            },
            chin: { shape: '0,2! 34,30 40,70 0,80 -40,70 -34,30', fill: white },
          },
        },
        face: {
          parts: createFace({ expression, eyeDistance: 66, mouth: null, hasLashes: true }),
          offset: [0, 2],
          scale: 1.18,
        },
        whiskers: {
          line: ['-70,26 -122,16', '-70,38 -120,44'],
          stroke: slate,
          width: 2.4,
          copies: [{}, { isFlipped: true }],
        },
        muzzle: { parts: createMuzzle(expression, rose), offset: [0, 26], scale: 0.95 },
      },
    },
  }),
};
