import type { Drawing } from '@/artwork/engine/characters/drawing';
import { createBlush, createEye, createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import { mapRange } from '@/artwork/engine/core/geometry';

const { butter, coral, cream, forest, lilac, orange, tan, teal, white } = COLORS;

/** The origin is the shoulder. The wing spreads upwards and to the left. */
function createMembraneWing(color: string, membraneColor: string): Drawing {
  return {
    membrane: {
      shape:
        '0,0! -14,-100 -50,-176! -140,-170 -214,-112! -172,-106 -158,-58! -116,-62 -92,-16! -50,-26',
      fill: membraneColor,
      shadowWidth: 10,
    },
    fingers: {
      line: ['-50,-174 -116,-128 -158,-60', '-50,-174 -80,-100 -92,-18'],
      stroke: color,
      width: 5,
    },
    arm: {
      shape: [
        { tube: '0,0,22 -14,-100,16 -50,-176,15' },
        { tube: '-50,-176,15 -140,-170,11 -214,-112,4' },
      ],
      fill: color,
    },
  };
}

export const DRAGON: FreeformSpecies = {
  name: 'dragon',
  tags: ['fire', 'wings'],
  color: '#e8604c',
  portraitSize: 330,
  createBody: ({ color, expression }) => ({
    farWing: {
      parts: createMembraneWing(getShadowColor(color), orange),
      offset: [50, -190],
      rotation: 26,
      scale: 0.72,
      isFlipped: true,
    },
    nearWing: {
      parts: createMembraneWing(getShadowColor(color), '#fbb255'),
      offset: [-44, -186],
      rotation: -4,
    },
    spikes: {
      shape: '-15,6! 0,-26! 15,6!',
      fill: teal,
      outset: 3,
      copies: [
        ...distributeAlong('-200,-72 -150,-66 -96,-110 -66,-180', 5),
        ...distributeAlong('-26,-250 -26,-310 -26,-370', 3),
      ],
    },
    tailTip: { shape: '-250,-176! -204,-126! -234,-122! -264,-106!', fill: teal, outset: 4 },
    farLeg: {
      shape: [{ tube: '50,-70,76 70,-20,56' }, { center: [90, -14], radius: [44, 18] }],
      fill: getShadowColor(color),
    },
    farArm: {
      shape: { tube: '70,-186,36 118,-172,30 146,-196,30' },
      fill: getShadowColor(color, 0.6),
    },
    body: {
      shape: [
        '-24,-330 60,-330 70,-240 106,-140 88,-44 0,-18 -84,-46 -92,-130 -36,-230',
        { tube: '-50,-70,96 -150,-40,58 -216,-66,34 -236,-120,16' },
      ],
      fill: color,
      shadowWidth: 14,
      markings: {
        belly: {
          shape: '40,-290 90,-280 124,-140 90,-30 24,-40 6,-130',
          fill: butter,
          shadowWidth: 8,
          markings: {
            plates: {
              line: mapRange(
                8,
                (index) =>
                  `0,${-254 + index * 29} 60,${-244 + index * 29} 120,${-256 + index * 29}`,
              ),
              stroke: '#e9b45c',
              width: 3.5,
            },
          },
        },
      },
    },
    nearLeg: {
      shape: [
        { center: [-36, -66], radius: [54, 54] },
        { center: [-14, -13], radius: [54, 19] },
      ],
      fill: color,
      shadowWidth: 9,
      highlightWidth: 6,
      markings: {
        scales: {
          line: ['-62,-84 -53,-76 -44,-84', '-36,-88 -27,-80 -18,-88', '-48,-64 -39,-56 -30,-64'],
          stroke: butter,
          width: 3,
        },
      },
    },
    claws: { shape: { dots: '6,-1,7 21,-3,7 34,-9,7 112,-3,6 126,-9,6' }, fill: cream },
    nearArm: { shape: { tube: '-10,-194,38 4,-150,32 42,-144,30' }, fill: color, shadowWidth: 7 },
    horns: {
      shape: [
        { tube: '6,-400,28 -16,-440,20 -46,-458,4' },
        { tube: '58,-410,26 52,-452,18 30,-476,4' },
      ],
      fill: cream,
      shadowWidth: 5,
    },
    ear: {
      shape: '-14,-350! -54,-362 -70,-398! -26,-394 -4,-376!',
      fill: '#fbb255',
      shadowWidth: 4,
    },
    head: {
      shape: [
        '-26,-350 4,-410 66,-418 112,-378 168,-364 192,-322 164,-278 80,-264 6,-286',
        { dots: '128,-370,16 166,-362,15' },
      ],
      fill: color,
      shadowWidth: 9,
      highlightWidth: 7,
    },
    nostrils: { shape: { dots: '132,-360,5 166,-354,5' }, fill: COLORS.mouth },
    mouth: {
      shape: '62,-322! 112,-312 166,-316! 140,-288 96,-284',
      fill: COLORS.mouth,
      markings: {
        tongue: { shape: { center: [110, -282], radius: [26, 14] }, fill: COLORS.tongue },
        teeth: {
          shape: ['84,-320! 92,-302! 102,-316!', '134,-316! 142,-300! 150,-318!'],
          fill: white,
        },
      },
    },
    cheek: createBlush({ center: [28, -322], radius: 19, color: '#ffa79a' }),
    face: {
      parts: createEye({ expression, hasSclera: true }),
      offset: [62, -364],
      copies: [
        { offset: [-20, 0], scale: 1.6 },
        { offset: [26, -8], scale: 1.4 },
      ],
    },
  }),
};

export const BABY_WYVERN: FreeformSpecies = {
  name: 'wyvern',
  tags: ['baby dragon', 'egg'],
  color: '#5cc2b0',
  portraitSize: 310,
  createBody: ({ color, expression }) => ({
    wings: {
      parts: createMembraneWing(teal, butter),
      copies: [
        { offset: [-40, -92], rotation: -26, scale: 0.66 },
        { offset: [40, -92], rotation: 26, scale: 0.66, isFlipped: true },
      ],
    },
    tail: { shape: { tube: '20,-40,44 96,-20,26 146,-30,12' }, fill: color, shadowWidth: 6 },
    tailTip: { shape: '134,-50! 180,-48! 152,-12!', fill: coral, outset: 4 },
    body: {
      shape: '0,-170 46,-140 68,-66 46,-16 0,-8 -46,-16 -68,-66 -46,-140',
      fill: color,
      shadowWidth: 10,
      markings: {
        belly: {
          shape: { center: [2, -66], radius: [40, 56] },
          fill: cream,
          markings: {
            plates: {
              line: ['-40,-96 2,-90 44,-96', '-40,-70 2,-64 44,-70', '-40,-44 2,-38 44,-44'],
              stroke: tan,
              width: 3,
            },
          },
        },
      },
    },
    feet: {
      parts: {
        sole: { shape: { center: [0, -12], radius: [29, 18] }, fill: color, shadowWidth: 5 },
        claws: { shape: { dots: '-15,0,5 0,3,5 15,0,5' }, fill: cream },
      },
      copies: [{ offset: [-42, 0] }, { offset: [42, 0] }],
    },
    frills: {
      shape: '-80,-244! -134,-266! -122,-236! -146,-216! -118,-204! -124,-180! -80,-190!',
      fill: coral,
      outset: 3,
      copies: [{}, { isFlipped: true }],
    },
    horns: {
      shape: { tube: '-56,-268,26 -74,-298,18 -72,-324,4' },
      fill: butter,
      shadowWidth: 4,
      copies: [{}, { isFlipped: true }],
    },
    head: {
      shape: '0,-292 70,-270 98,-204 70,-150 0,-134 -70,-150 -98,-204 -70,-270',
      fill: color,
      shadowWidth: 8,
      markings: { snout: { shape: { center: [2, -168], radius: [50, 32] }, fill: '#a5e3cf' } },
    },
    eggshell: {
      shape:
        '-54,-274! -40,-322 6,-342 48,-318 58,-270! 38,-284! 22,-262! 2,-282! -18,-262! -34,-284!',
      fill: white,
      shadowWidth: 6,
      markings: { spots: { shape: { dots: '-18,-312,8 22,-320,6 32,-298,5' }, fill: lilac } },
    },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 60,
        hasSclera: true,
        mouth: { offset: [0, 29], scale: 0.8 },
      }),
      offset: [3, -216],
      scale: 1.55,
    },
    nostrils: { shape: { dots: '-9,-187,3 15,-187,3' }, fill: forest },
    tooth: { shape: '8,-173! 13,-163! 18,-175!', fill: white },
  }),
};
