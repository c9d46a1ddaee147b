import { createBlush, createEye, createMouth } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';

const { butter, cocoa, cream, pink, teal, yellow } = COLORS;

export const DONKEY: FreeformSpecies = {
  name: 'donkey',
  tags: ['steed', 'joust'],
  color: '#b39a8a',
  portraitSize: 330,
  legs: { hipX: -78, shoulderX: 52, length: 108, thighWidth: 60, ankleWidth: 34, hoofColor: cocoa },
  createBody: ({ color, expression, nearLegs }) => ({
    tail: { line: '-112,-150 -150,-140 -162,-100', stroke: color, width: 11 },
    tailTuft: { shape: '-160,-112! -182,-84 -170,-50! -148,-82', fill: cocoa },
    mane: {
      shape: { center: [42, -262], radius: [44, 84], lobeCount: 14, lobeDepth: 0.16 },
      fill: cocoa,
    },
    body: {
      shape: [
        '-120,-134 -78,-180 -4,-178 24,-210 44,-270 104,-256 100,-190 94,-120 50,-76 -20,-68 -94,-84',
        ...nearLegs,
      ],
      fill: color,
      shadowWidth: 13,
    },
    caparison: {
      shape:
        '-86,-180! -34,-184 14,-188! 22,-92! 0,-72! -18,-92! -36,-70! -54,-92! -74,-72! -92,-94!',
      fill: teal,
      shadowWidth: 7,
      markings: {
        trim: { line: '-96,-102 26,-102', stroke: yellow, width: 7 },
        emblem: { shape: { center: [-35, -144], radius: 22, tipCount: 5 }, fill: butter },
      },
    },
    ears: {
      shape: '-12,0! -26,-64 0,-128! 24,-64 12,0!',
      fill: color,
      markings: {
        lining: { shape: '0,-10! -12,-58 0,-98! 11,-58', fill: pink },
        tip: { shape: { center: [0, -130], radius: 24 }, fill: cocoa },
      },
      copies: [
        { offset: [70, -318], rotation: -26 },
        { offset: [116, -324], rotation: 16 },
      ],
    },
    head: {
      shape: '36,-284 70,-336 130,-334 162,-292 192,-246 176,-200 122,-192 62,-226',
      fill: color,
      shadowWidth: 7,
      markings: {
        muzzle: { shape: { center: [154, -218], radius: [60, 48] }, fill: cream, shadowWidth: 6 },
        eyeRings: { shape: { dots: '88,-284,19 140,-290,16' }, fill: '#e6d8c8' },
      },
    },
    forelock: {
      shape: '72,-334! 84,-358! 96,-344! 112,-360! 126,-330! 110,-312! 100,-322! 88,-310!',
      fill: cocoa,
      outset: 2,
    },
    cheek: createBlush({ center: [76, -252], radius: 16 }),
    face: {
      parts: createEye({ expression }),
      offset: [114, -286],
      copies: [
        { offset: [-24, 2], scale: 1.2 },
        { offset: [26, -4], scale: 1.1 },
      ],
    },
    nostrils: { shape: { dots: '148,-246,4.5 174,-250,4' }, fill: cocoa },
    mouth: {
      parts: createMouth(expression),
      offset: [148, -224],
      rotation: -8,
      stretch: [1.5, 1.1],
    },
  }),
};
