import { createBlush, createEye } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';

const { butter, coral, cream, mouth, tongue, white } = COLORS;

const SPINE = '-190,-164 -140,-150 -78,-168 -40,-230 -24,-310 4,-366';
const CLAW = '-7,0! 0,-13 8,0!';

export const TYRANNOSAURUS: FreeformSpecies = {
  name: 'tyrannosaurus',
  tags: ['t-rex'],
  portraitSize: 300,
  color: '#58b08a',
  hatAnchor: { offset: [44, -386], rotation: -16 },
  neckwearAnchor: { offset: [62, -204], scale: 0.95 },
  heldItemAnchor: { offset: [146, -184], rotation: 20 },
  createBody: ({ color, expression }) => ({
    plates: distributeAlong(SPINE, 9).map(({ offset, rotation, fraction }) => ({
      shape: '-18,10! -17,-12 0,-34! 17,-12 18,10!',
      fill: coral,
      shadowWidth: 5,
      offset,
      rotation,
      scale: 0.55 + 0.55 * Math.sin(fraction * Math.PI),
    })),
    farArm: { shape: { tube: '76,-176,24 116,-166,20 142,-184,18' }, fill: getShadowColor(color) },
    farLeg: {
      shape: [{ tube: '30,-100,70 66,-70,52 88,-36,44' }, { tube: '88,-36,44 126,-54,32' }],
      fill: getShadowColor(color),
    },
    farClaws: { shape: CLAW, fill: cream, copies: distributeAlong('106,-25 145,-50', 3) },
    mouth: {
      shape: '66,-304! 168,-300! 152,-272 152,-238! 84,-232!',
      fill: mouth,
      markings: { tongue: { shape: { center: [122, -246], radius: [32, 17] }, fill: tongue } },
    },
    teeth: {
      shape: '-7,0! 0,12! 7,0!',
      fill: white,
      outset: 2,
      copies: [{ offset: [104, -292] }, { offset: [128, -290] }, { offset: [152, -292] }],
    },
    body: {
      shape:
        '6,-368 66,-396 130,-382 182,-362 196,-316 156,-291 72,-298! 100,-256 146,-248 162,-236 140,-214 88,-208! 94,-150 72,-80 10,-54 -70,-62 -154,-98 -208,-180! -140,-150 -78,-168 -40,-230 -24,-310',
      fill: color,
      shadowWidth: 18,
      markings: {
        belly: {
          shape: '96,-216! 44,-190 24,-120 36,-50! 120,-60!',
          fill: butter,
          markings: {
            ridges: {
              line: [
                '20,-172 60,-166 100,-172',
                '10,-144 56,-136 100,-144',
                '10,-116 50,-108 100,-114',
                '10,-88 50,-80 90,-86',
              ],
              stroke: '#eebd5e',
              width: 3,
            },
          },
        },
        stripes: {
          line: [
            '-138,-152 -140,-130',
            '-108,-156 -104,-128',
            '-78,-170 -66,-146',
            '-54,-200 -34,-186',
            '-40,-236 -18,-228',
          ],
          stroke: getShadowColor(color, 1.3),
          width: 9,
        },
      },
    },
    nearLeg: {
      shape: [
        { center: [-22, -96], radius: [50, 52] },
        { tube: '-26,-80,62 -34,-22,44' },
        '-58,0! -52,-30 -10,-32 18,0!',
      ],
      fill: color,
      shadowWidth: 10,
    },
    nearClaws: { shape: CLAW, fill: cream, copies: distributeAlong('-31,0 17,0', 3) },
    nearArm: {
      shape: [
        { tube: '22,-182,28 46,-156,22 72,-160,19' },
        { tube: '72,-160,12 84,-172,9' },
        { tube: '72,-158,12 88,-153,9' },
      ],
      fill: color,
      shadowWidth: 5,
    },
    cheek: createBlush({ center: [36, -298], radius: 20 }),
    dimple: { line: '64,-292 70,-302 80,-306', stroke: getShadowColor(color, 2), width: 3 },
    nostrils: { shape: { dots: '156,-346,4.5 176,-342,4' }, fill: getShadowColor(color, 2) },
    freckles: {
      shape: { dots: '8,-336,5 0,-318,3.5 16,-352,3' },
      fill: getHighlightColor(color, 0.5),
    },
    face: {
      offset: [86, -330],
      parts: {
        leftEye: {
          parts: createEye({ expression, hasSclera: true }),
          offset: [-26, -10],
          scale: 1.45,
        },
        rightEye: {
          parts: createEye({ expression, side: 'right', hasSclera: true }),
          offset: [26, -19],
          scale: 1.25,
        },
      },
    },
  }),
};
