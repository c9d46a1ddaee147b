import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';

const { lilac, plum, white } = COLORS;

const SKIN_COLOR = '#fbd9c8';

export const YETI: FreeformSpecies = {
  name: 'yeti',
  color: '#dcd6f7',
  portraitSize: 300,
  hatAnchor: { offset: [30, -346], rotation: 16, scale: 0.9 },
  createBody: ({ color, expression }) => ({
    limbs: {
      copies: [{}, { isFlipped: true }],
      parts: {
        hand: {
          shape: { dots: '-166,-268,23 -188,-282,9 -174,-294,9 -157,-293,9 -143,-274,9' },
          fill: SKIN_COLOR,
        },
        arm: {
          shape:
            '-80,-222! -124,-226 -142,-260! -158,-246! -172,-254! -190,-244! -180,-212! -190,-204! -162,-180! -166,-168! -130,-156! -90,-130!',
          fill: color,
          outset: 2,
          shadowWidth: 7,
        },
        foot: {
          shape: [
            { center: [-60, -14], radius: [46, 18] },
            { dots: '-102,-8,10 -86,-4,10 -68,-2,9' },
          ],
          fill: SKIN_COLOR,
          shadowWidth: 4,
        },
      },
    },
    body: {
      shape:
        '-20,-352! -22,-380! 2,-358! 16,-378! 24,-352! 72,-328 102,-272! 92,-270! 116,-210! 104,-210! 126,-138! 112,-140! 116,-76! 102,-82! 92,-22! 72,-32! 56,-18! 42,-32! 22,-22! 0,-62! -22,-22! -42,-32! -56,-18! -72,-32! -92,-22! -102,-82! -116,-76! -112,-140! -126,-138! -104,-210! -116,-210! -92,-270! -102,-272! -72,-328',
      fill: color,
      outset: 2,
      shadowWidth: 12,
      markings: {
        belly: {
          shape: { center: [4, -130], radius: [66, 56], lobeCount: 12, lobeDepth: 0.12 },
          fill: white,
        },
      },
    },
    fur: {
      line: '-9,0! 0,11! 9,0!',
      stroke: lilac,
      width: 3.5,
      copies: [
        { offset: [-18, -148] },
        { offset: [26, -146] },
        { offset: [4, -116] },
        { offset: [-84, -180] },
        { offset: [88, -176] },
        { offset: [66, -66] },
      ],
    },
    mask: {
      shape:
        '-56,-302! -34,-296! -24,-310! -6,-298! 10,-312! 24,-298! 40,-308! 62,-300! 74,-250 50,-212 4,-204 -44,-212 -68,-250',
      fill: SKIN_COLOR,
      shadowWidth: 4,
    },
    face: {
      parts: createFace({ expression, eyeDistance: 62, mouth: { offset: [0, 26], scale: 1.5 } }),
      offset: [4, -270],
      scale: 1.05,
    },
    teeth: {
      shape: ['-14,-245! -4,-244! -9,-234!', '12,-245! 22,-246! 17,-235!'],
      fill: white,
      outset: 1,
    },
    nose: { shape: { center: [4, -259], radius: [8, 5] }, fill: plum },
  }),
};
