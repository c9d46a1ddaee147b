import { createBlossom } from '@/artwork/drawings/scenery/plants';
import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { parseSpline } from '@/artwork/engine/characters/splines';
import { createSnackLimbs } from './snackLimbs';

const { brown, butter, coral, forest, green, pink, tan, white, yellow } = COLORS;

export const STRAWBERRY_SPECIES: FreeformSpecies = {
  name: 'strawberry',
  tags: ['berry', 'fruit'],
  color: '#f0565c',
  portraitSize: 350,
  createBody: ({ color, expression }) => ({
    limbs: createSnackLimbs({
      color: '#4c9457',
      shoeColor: yellow,
      arms: ['-104,-180 -150,-196 -170,-238', '104,-180 150,-170 178,-138'],
      legs: ['-20,-90 -26,-16', '20,-90 34,-16'],
    }),
    berry: {
      shape: '0,-304 84,-300 126,-226 92,-126 30,-62 -30,-62 -92,-126 -126,-226 -84,-300',
      fill: color,
      shadowWidth: 15,
      highlightWidth: 8,
    },
    seeds: {
      shape: '0,-8! 5,2 0,7 -5,2',
      fill: butter,
      copies: parseSpline(
        '-92,-240 -56,-254 60,-254 96,-238 -98,-196 102,-196 -62,-128 -24,-116 22,-116 64,-128 0,-86 0,-244',
      ).map(({ point }) => ({ offset: point })),
    },
    stalk: { line: '0,-310 4,-346 20,-366', stroke: '#4c9457', width: 15 },
    calyx: {
      shape:
        '0,-330 44,-342! 40,-324! 102,-300! 56,-292! 58,-266! 20,-286! 0,-260! -20,-286! -58,-266! -56,-292! -102,-300! -40,-324! -44,-342!',
      fill: green,
      shadowWidth: 5,
      outset: 4,
    },
    blossom: createBlossom({ center: [-62, -312], radius: 29, color: white }),
    face: {
      parts: createFace({
        expression,
        eyeDistance: 54,
        hasLashes: true,
        blushColor: pink,
        mouth: { offset: [0, 18] },
      }),
      offset: [2, -202],
      scale: 1.45,
    },
  }),
};

const AVOCADO_OUTLINE =
  '0,-170 54,-146 80,-70 116,30 88,122 0,154 -88,122 -116,30 -80,-70 -54,-146';

export const AVOCADO_SPECIES: FreeformSpecies = {
  name: 'avocado',
  tags: ['guacamole', 'fruit'],
  color: '#c5de7c',
  hatAnchor: { offset: [16, -370], rotation: 12, scale: 0.85 },
  createBody: ({ color, expression }) => ({
    limbs: createSnackLimbs({
      color: forest,
      shoeColor: coral,
      arms: ['-96,-210 -152,-180 -122,-140', '92,-216 142,-236 162,-280'],
    }),
    skin: { shape: AVOCADO_OUTLINE, fill: '#3f7d4a', shadowWidth: 10, offset: [0, -210] },
    flesh: {
      shape: AVOCADO_OUTLINE,
      fill: color,
      offset: [5, -211],
      scale: 0.89,
      markings: { center: { shape: AVOCADO_OUTLINE, fill: '#f0f2b0', scale: 0.82, edgeBlur: 5 } },
    },
    pit: {
      shape: { center: [6, -156], radius: [52, 55] },
      fill: brown,
      shadowWidth: 11,
      markings: { glint: { line: '18,-192 34,-182 42,-166', stroke: tan, width: 7 } },
    },
    face: {
      parts: createFace({ expression, eyeDistance: 46, mouth: { offset: [0, 17], scale: 0.9 } }),
      offset: [6, -280],
      scale: 1.3,
    },
  }),
};
