import { FLOWER_CROWN } from '@/artwork/drawings/accessories/hats';
import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { createFeatheredWing } from './featheredWing';

const { cocoa, lilac, mint, rose, sky, tan, white, yellow } = COLORS;

export const WINGED_KITTEN: FreeformSpecies = {
  name: 'caticorn',
  tags: ['kitten', 'cat', 'kitty'],
  color: '#f8c48c',
  portraitSize: 330,
  createBody: ({ color, expression }) => ({
    wings: {
      parts: createFeatheredWing({ color: white, featherColors: [lilac, sky, mint] }),
      copies: [
        { offset: [-56, -104], rotation: -24, scale: 0.76 },
        { offset: [56, -104], rotation: 24, scale: 0.76, isFlipped: true },
      ],
    },
    tail: {
      shape: { tube: '40,-22,28 112,-18,30 152,-42,32 160,-72,28' },
      fill: color,
      shadowWidth: 6,
      markings: { tip: { shape: { center: [162, -76], radius: 28 }, fill: white } },
    },
    body: {
      shape: [
        '0,-170 52,-140 66,-70 50,-6 0,-2 -50,-6 -66,-70 -52,-140',
        { dots: '-52,-40,38 52,-40,38' },
      ],
      fill: color,
      shadowWidth: 10,
      markings: {
        bib: {
          shape: { center: [0, -116], radius: [36, 50], lobeCount: 9, lobeDepth: 0.14 },
          fill: white,
        },
        legs: {
          line: ['-42,-70 -40,-14', '0,-56 0,-10', '42,-70 40,-14'],
          stroke: getShadowColor(color),
          width: 4,
        },
      },
    },
    paws: {
      shape: { center: [0, -8], radius: [22, 15] },
      fill: white,
      shadowWidth: 3,
      markings: { toes: { line: ['-7,-4 -7,8', '7,-4 7,8'], stroke: tan, width: 2.5 } },
      copies: [
        { offset: [-68, -2] },
        { offset: [68, -2] },
        { offset: [-21, 0] },
        { offset: [22, 0] },
      ],
    },
    collar: { line: '-44,-146 0,-132 44,-146', stroke: rose, width: 12 },
    bell: { shape: { center: [0, -120], radius: 13, tipCount: 5 }, fill: yellow, outset: 2 },
    ears: {
      shape: '-94,-240! -102,-296 -90,-336! -54,-318 -26,-286!',
      fill: color,
      markings: { lining: { shape: '-84,-266! -84,-316! -46,-286!', fill: '#f79fae' } },
      copies: [{}, { isFlipped: true }],
    },
    head: {
      shape:
        '0,-298 72,-280 102,-226 116,-200! 102,-194! 106,-178! 62,-150 0,-142 -62,-150 -106,-178! -102,-194! -116,-200! -102,-226 -72,-280',
      fill: color,
      shadowWidth: 7,
      markings: {
        blaze: { shape: '2,-250! 22,-206 56,-172 2,-136 -52,-172 -18,-206', fill: white },
        stripes: {
          line: ['-106,-236 -82,-230', '-110,-218 -88,-216'],
          stroke: '#e2904f',
          width: 6,
          copies: [{}, { isFlipped: true }],
        },
      },
    },
    horn: {
      shape: '-18,-288! 2,-388! 20,-288!',
      fill: lilac,
      shadowWidth: 4,
      markings: {
        spiral: {
          line: ['-20,-304 24,-318', '-20,-328 24,-342', '-20,-350 24,-364'],
          stroke: white,
          width: 5,
        },
      },
    },
    flowers: { parts: FLOWER_CROWN, offset: [1, -288], scale: 0.72 },
    face: {
      parts: createFace({ expression, eyeDistance: 64, mouth: null, hasLashes: true }),
      offset: [2, -220],
      scale: 1.4,
    },
    whiskers: {
      line: ['86,-190 136,-194', '84,-178 130,-166'],
      stroke: cocoa,
      width: 2,
      copies: [{}, { isFlipped: true }],
    },
    muzzle: { parts: createMuzzle(expression, rose), offset: [2, -196] },
  }),
};
