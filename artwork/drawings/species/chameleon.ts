import type { Part } from '@/artwork/engine/characters/drawing';
import { createBlush, createEye } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';

const { butter, forest, lime, orange, rose, yellow } = COLORS;

export const CHAMELEON: FreeformSpecies = {
  name: 'chameleon',
  tags: ['lizard', 'reptile'],
  color: '#3fbfae',
  hatAnchor: { offset: [130, -236], rotation: 22, scale: 0.75 },
  createBody: ({ color, expression }) => ({
    crest: {
      shape: '-11,4! 0,-18! 11,4!',
      fill: orange,
      outset: 2,
      copies: distributeAlong('-112,-140 -70,-200 0,-218 56,-196', 8),
    },
    farLegs: {
      line: ['-30,-80 -14,-44! -26,-8! -6,-8', '56,-90 84,-52! 80,-8! 100,-8'],
      stroke: getShadowColor(color),
      width: 19,
    },
    body: {
      shape: [
        '-116,-124 -72,-198 0,-218 70,-186 76,-100 0,-66 -76,-76',
        {
          tube: '-84,-124,76 -150,-128,44 -204,-96,33 -206,-40,27 -160,-20,22 -132,-54,18 -156,-78,14 -174,-58,9',
        },
      ],
      fill: color,
      shadowWidth: 9,
      markings: {
        belly: { shape: { center: [0, -60], radius: [90, 30] }, fill: butter },
        bands: [yellow, rose, yellow].map((fill, index): Part => ({
          shape: { tube: '0,-226,28 -8,-166,22 2,-112,5' },
          fill,
          offset: [index * 42 - 66, 0],
        })),
        spots: {
          shape: { dots: '-130,-132,7 -164,-122,6 -196,-100,6 -210,-66,5 -194,-30,4' },
          fill: butter,
        },
      },
    },
    nearLegs: {
      shape: [
        { tube: '-60,-96,34 -48,-52,23 -70,-10,19' },
        { tube: '-88,-7,14 -50,-7,14' },
        { tube: '40,-100,32 22,-54,22 42,-10,19' },
        { tube: '24,-7,14 62,-7,14' },
      ],
      fill: color,
      shadowWidth: 5,
    },
    head: {
      shape: '56,-262! 126,-240 182,-192 198,-150 160,-112 90,-104 48,-146 44,-204',
      fill: getHighlightColor(color, 0.14),
      shadowWidth: 8,
      markings: { chin: { shape: '100,-142! 146,-132 204,-152! 170,-96 96,-96', fill: butter } },
    },
    lips: { line: '100,-144 144,-132 194,-150', stroke: forest, width: 4 },
    cheek: createBlush({ center: [80, -146] }),
    turret: { shape: { center: [118, -188], radius: 32 }, fill: lime, shadowWidth: 5 },
    face: { parts: createEye({ expression, hasSclera: true }), offset: [123, -188], scale: 1.6 },
  }),
};
