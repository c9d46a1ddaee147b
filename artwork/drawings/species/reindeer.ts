import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';

const { cream, pink, red, slate, white, yellow } = COLORS;

export const REINDEER: FreeformSpecies = {
  name: 'reindeer',
  color: '#a9785a',
  portraitSize: 300,
  legs: { hipX: -84, shoulderX: 46, length: 122, thighWidth: 58, ankleWidth: 28, hoofColor: slate },
  createBody: ({ color, expression, nearLegs }) => ({
    tail: {
      shape: '-108,-156! -140,-170 -148,-208! -116,-198 -96,-176!',
      fill: cream,
      shadowWidth: 4,
    },
    body: {
      shape: [
        '-124,-146 -84,-192 -6,-190 24,-250 92,-250 92,-136 48,-92 -24,-86 -98,-98',
        ...nearLegs,
      ],
      fill: color,
      shadowWidth: 12,
      markings: {
        blanket: {
          shape: { center: [-44, -186], radius: [52, 72] },
          fill: red,
          markings: {
            trim: { line: { center: [-44, -186], radius: [46, 66] }, stroke: yellow, width: 7 },
            star: { shape: { center: [-44, -158], radius: 19, tipCount: 6 }, fill: white },
          },
        },
      },
    },
    ruff: {
      shape:
        '14,-240! 104,-240! 108,-184! 96,-190! 88,-152! 74,-166! 58,-138! 46,-170! 28,-160! 24,-190! 8,-186!',
      fill: cream,
      outset: 2,
      shadowWidth: 6,
    },
    earsAndAntlers: {
      offset: [68, -290],
      copies: [{}, { isFlipped: true }],
      parts: {
        antler: {
          line: [
            '-26,-52 -46,-100 -88,-132 -98,-164',
            '-44,-96 -28,-122 -30,-144',
            '-66,-118 -62,-152',
            '-56,-108 -90,-98 -112,-110',
          ],
          stroke: '#e2bd88',
          width: 14,
        },
        ear: {
          shape: '-50,-14! -96,-20 -122,-54! -78,-58 -46,-40!',
          fill: color,
          markings: { lining: { shape: '-62,-26! -90,-30 -104,-47! -76,-46', fill: pink } },
        },
      },
    },
    head: {
      shape: '68,-352 122,-334 142,-280 122,-230 72,-212 18,-230 -4,-280 14,-334',
      fill: color,
      shadowWidth: 7,
      markings: {
        snout: { shape: { center: [74, -238], radius: [50, 36] }, fill: '#f3dcbc' },
        forelock: { shape: '44,-356! 96,-356! 86,-326! 74,-336! 62,-320!', fill: cream },
      },
    },
    face: {
      parts: createFace({ expression, eyeDistance: 68, mouth: null, hasSclera: true }),
      offset: [73, -292],
    },
    muzzle: { parts: createMuzzle(expression), offset: [74, -260], scale: 1.2 },
  }),
};
