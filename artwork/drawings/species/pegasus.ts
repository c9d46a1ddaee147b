import type { Part } from '@/artwork/engine/characters/drawing';
import { createBlush, createEye } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Shape } from '@/artwork/engine/characters/shapes';
import type { Spline } from '@/artwork/engine/characters/splines';
import { createFeatheredWing } from './featheredWing';

const { butter, cream, ink, lilac, rose, teal, white, yellow } = COLORS;

const createManeCurl = (tube: Spline, fill: string): Part => ({
  shape: { tube },
  fill,
  shadowWidth: 7,
});
const HOOF: Shape = '-16,-4! 16,-4! 19,18! -19,18!';

export const PEGASUS: FreeformSpecies = {
  name: 'pegasus',
  tags: ['pony', 'horse', 'wings'],
  color: '#ffdccb',
  portraitSize: 'fullFigure',
  createBody: ({ color, expression }) => ({
    farWing: {
      parts: createFeatheredWing({ color: cream, featherColors: [butter] }),
      offset: [-4, -176],
      rotation: 8,
      scale: 1.08,
    },
    tail: [
      createManeCurl('-108,-130,14 -160,-120,38 -196,-84,28 -244,-84,3', lilac),
      createManeCurl('-106,-138,14 -160,-164,42 -210,-134,34 -262,-150,3', '#8f6cc9'),
    ],
    farLegs: {
      shape: [
        { tube: '-60,-100,56 -72,-44,36 -110,-12,31', hasFlatEnd: true },
        { tube: '70,-140,48 140,-150,36 184,-128,31', hasFlatEnd: true },
      ],
      fill: getShadowColor(color, 0.7),
    },
    mane: [
      createManeCurl('70,-270,30 34,-232,42 14,-204,26 -14,-200,3', '#8f6cc9'),
      createManeCurl('80,-310,30 36,-288,44 16,-256,28 -14,-252,3', lilac),
      createManeCurl('116,-344,26 58,-342,46 26,-310,30 -8,-310,3', '#8f6cc9'),
    ],
    body: {
      shape: [
        '-118,-116 -80,-166 -4,-176 42,-208 66,-270 126,-260 120,-196 104,-126 54,-82 -20,-68 -90,-70',
        { tube: '-82,-104,68 -128,-62,40 -178,-46,32', hasFlatEnd: true },
        { tube: '62,-112,54 122,-92,37 130,-76,35 116,-40,31', hasFlatEnd: true },
      ],
      fill: color,
      shadowWidth: 11,
      markings: {
        dapples: { shape: { dots: '-88,-136,7 -66,-146,5 -68,-122,6 -94,-112,4' }, fill: white },
      },
    },
    hooves: {
      shape: HOOF,
      fill: yellow,
      outset: 2,
      copies: [
        { offset: [-178, -46], rotation: 74 },
        { offset: [-110, -12], rotation: 52 },
        { offset: [184, -128], rotation: -62 },
        { offset: [116, -40], rotation: 22 },
      ],
    },
    nearWing: {
      parts: createFeatheredWing({ color: white, featherColors: [white, cream] }),
      offset: [18, -150],
      rotation: -8,
      scale: 1.1,
    },
    head: {
      shape: [
        '58,-300 98,-348 156,-344 190,-312 224,-286 222,-244 180,-226 122,-230 72,-254',
        '78,-322! 64,-360 74,-394! 104,-372 114,-338!',
      ],
      fill: color,
      shadowWidth: 6,
      markings: {
        snout: { shape: { center: [222, -258], radius: [42, 50] }, fill: cream, edgeBlur: 3 },
        earLining: { shape: '88,-336! 78,-376! 100,-348', fill: rose },
      },
    },
    forelock: createManeCurl('112,-348,24 152,-348,32 178,-326,18 200,-326,3', lilac),
    cheek: createBlush({ center: [128, -258], radius: 18 }),
    face: { parts: createEye({ expression, hasLashes: true }), offset: [148, -290], scale: 1.4 },
    nostril: { shape: { center: [208, -274], radius: 4 }, fill: rose },
    lips: { line: '174,-254 188,-244 206,-247', stroke: ink, width: 3.2 },
    necklace: { line: '50,-212 82,-188 118,-190', stroke: teal, width: 13, dashArray: '0.5 14' },
  }),
};
