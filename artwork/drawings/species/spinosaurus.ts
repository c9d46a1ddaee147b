import { createBlush, createEye } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';

const { cream, orange, red, white, yellow } = COLORS;

export const SPINOSAURUS: FreeformSpecies = {
  name: 'spinosaurus',
  color: '#48b1c4',
  portraitSize: 310,
  hatAnchor: { offset: [82, -354], rotation: -16, scale: 0.8 },
  neckwearAnchor: { offset: [92, -214], scale: 0.85 },
  createBody: ({ color, expression }) => ({
    sail: {
      shape:
        '-150,-120! -168,-200 -140,-222! -132,-274 -96,-276! -70,-318 -36,-302! 4,-316 20,-282! 54,-250 40,-160!',
      fill: orange,
      shadowWidth: 8,
      markings: {
        glow: { shape: { center: [-40, -170], radius: 92 }, fill: yellow, edgeBlur: 5 },
        spines: {
          line: ['-80,-150 -140,-222', '-56,-160 -96,-276', '-30,-170 -36,-302', '-4,-170 20,-282'],
          stroke: red,
          width: 5,
        },
      },
    },
    farLimbs: {
      shape: [
        { tube: '90,-170,24 132,-160,20 154,-178,17' },
        { tube: '36,-100,64 54,-24,40' },
        '32,0! 38,-28 78,-28 104,0!',
      ],
      fill: getShadowColor(color),
    },
    mouth: {
      shape: '96,-290! 212,-288! 190,-262 196,-238! 104,-240!',
      fill: COLORS.mouth,
      markings: {
        tongue: { shape: { center: [152, -246], radius: [36, 14] }, fill: COLORS.tongue },
      },
    },
    teeth: {
      shape: '-6,0! 0,12! 6,0!',
      fill: white,
      outset: 2,
      copies: distributeAlong('126,-282 222,-280', 4),
    },
    body: {
      shape:
        '44,-320 84,-358 136,-350 170,-328 224,-322 236,-292 206,-280 102,-284! 136,-256 198,-248 206,-230 170,-220 116,-224! 112,-150 80,-76 10,-54 -76,-60 -166,-84 -228,-150! -150,-132 -70,-176 10,-200 36,-250',
      fill: color,
      shadowWidth: 16,
      markings: {
        belly: { shape: { tube: '120,-200,34 100,-140,58 64,-76,60' }, fill: cream, edgeBlur: 3 },
        spots: {
          shape: {
            dots: '-140,-112,6 -108,-128,9 -76,-150,7 -36,-166,9 2,-176,6 56,-262,5 52,-240,4',
          },
          fill: getShadowColor(color, 1.2),
        },
      },
    },
    nearLeg: {
      shape: [
        { center: [-20, -92], radius: 48 },
        { tube: '-24,-80,58 -34,-22,42' },
        '-58,0! -52,-30 -10,-32 18,0!',
      ],
      fill: color,
      shadowWidth: 10,
    },
    claws: {
      shape: '-7,0! 0,-13 8,0!',
      fill: cream,
      copies: [...distributeAlong('-31,0 17,0', 3), ...distributeAlong('58,0 104,0', 3)],
    },
    nearArm: { shape: { tube: '46,-170,28 64,-140,22 94,-142,18' }, fill: color, shadowWidth: 5 },
    cheek: createBlush({ center: [76, -284], radius: 16 }),
    nostrils: { shape: { dots: '200,-308,3.5 217,-306,3.5' }, fill: getShadowColor(color, 2) },
    face: {
      offset: [112, -318],
      parts: {
        leftEye: {
          parts: createEye({ expression, hasSclera: true }),
          offset: [-18, 0],
          scale: 1.25,
        },
        rightEye: {
          parts: createEye({ expression, side: 'right', hasSclera: true }),
          offset: [22, -3],
          scale: 1.1,
        },
      },
    },
  }),
};
