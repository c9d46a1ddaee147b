import { createBlush, createEye } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { cream, orange, pink, yellow } = COLORS;

export const PTERANODON: FreeformSpecies = {
  name: 'pteranodon',
  tags: ['pterodactyl'],
  color: '#b592d8',
  portraitSize: 'fullFigure',
  hatAnchor: { offset: [52, -276], rotation: 6, scale: 0.6 },
  createBody: ({ color, expression }) => ({
    wings: {
      parts: {
        membrane: {
          shape:
            '-10,-20! -90,-96! -160,-84 -220,-30! -166,-28 -136,0! -96,-2 -70,26! -40,22 -10,44!',
          fill: pink,
          shadowWidth: 10,
        },
        arm: { shape: { tube: '-10,-16,22 -86,-90,16 -160,-82,11 -220,-30,4' }, fill: color },
      },
      offset: [0, -150],
      copies: [{}, { rotation: 26, isFlipped: true }],
    },
    legs: {
      line: ['-24,-90 -44,-56 -58,-52', '0,-86 -10,-50 -24,-44'],
      stroke: getShadowColor(color),
      width: 11,
    },
    body: {
      shape: { tube: '-10,-116,70 8,-160,66 34,-210,40' },
      fill: color,
      shadowWidth: 10,
      markings: {
        belly: { shape: { center: [12, -128], radius: [22, 38] }, fill: cream, edgeBlur: 3 },
      },
    },
    beak: { shape: '70,-252! 130,-236 182,-204! 120,-196 66,-196!', fill: yellow, shadowWidth: 5 },
    beakLine: { line: '84,-218 120,-210 168,-207', stroke: getShadowColor(orange), width: 3 },
    head: {
      shape: '-56,-300! 10,-286 66,-276 92,-234 64,-190 14,-194 -6,-244',
      fill: color,
      shadowWidth: 7,
    },
    cheek: createBlush({ center: [38, -212], radius: 14 }),
    face: { parts: createEye({ expression, hasSclera: true }), offset: [56, -240], scale: 1.25 },
  }),
};
