import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import { createFaceWindow, createWheelRow } from './vehicleParts';

const { butter, coral, cream, lilac, navy, rose, silver, sky, slate, teal, white, yellow } = COLORS;

const DOME = 'M-124,-130C-150,-400 150,-400 124,-130Z';

export const SAUCER_ALIEN: FreeformSpecies = {
  name: 'alien',
  tags: ['ufo', 'flying saucer'],
  color: '#9fd265',
  portraitSize: 300,
  createBody: ({ color, expression }) => ({
    legs: { line: ['-80,-60 -112,-8', '80,-60 112,-8'], stroke: silver, width: 11 },
    feet: { line: ['-130,-6 -96,-6', '96,-6 130,-6'], stroke: coral, width: 12 },
    dome: { shape: DOME, fill: '#d3eef5', shadowWidth: 6 },
    alien: {
      shape: [
        '0,-268 62,-250 82,-204 50,-164 0,-156 -50,-164 -82,-204 -62,-250',
        { x: -38, y: -170, width: 76, height: 60, cornerRadius: 16 },
        { tube: '30,-140,20 76,-148,18 100,-174,22' },
        { tube: '-24,-260,9 -30,-282,7 -42,-292,7' },
        { tube: '24,-260,9 30,-282,7 42,-292,7' },
      ],
      fill: color,
      shadowWidth: 8,
      markings: {
        freckles: { shape: { dots: '-10,-252,5 8,-256,4 4,-243,3' }, fill: getShadowColor(color) },
      },
    },
    antennaTips: { shape: { dots: '-44,-293,10 44,-293,10' }, fill: rose },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 58,
        hasSclera: true,
        mouth: { offset: [0, 19], scale: 0.9 },
      }),
      offset: [2, -215],
      scale: 1.15,
    },
    domeRim: { line: DOME, stroke: white, width: 6 },
    glint: { line: '-106,-190 -102,-230 -86,-268', stroke: white, width: 7 },
    underside: { shape: { center: [0, -66], radius: [104, 36] }, fill: teal, shadowWidth: 8 },
    hull: {
      shape: '-214,-92! -130,-138 0,-128 130,-138 214,-92! 120,-58 0,-50 -120,-58',
      fill: lilac,
      shadowWidth: 12,
      highlightWidth: 6,
      outset: 3,
    },
    collar: { line: '-126,-138 0,-124 126,-138', stroke: coral, width: 14 },
    lights: {
      shape: { dots: '-152,-96,11 -82,-88,14 0,-84,15 82,-88,14 152,-96,11' },
      fill: butter,
    },
  }),
};

export const MOON_ROVER: FreeformSpecies = {
  name: 'moon rover',
  tags: ['buggy'],
  color: coral,
  portraitSize: 'fullFigure',
  createBody: ({ color, expression }) => ({
    masts: { line: ['-120,-150 -128,-216', '64,-270 64,-312'], stroke: silver, width: 10 },
    solarPanel: {
      shape: { x: -72, y: -34, width: 144, height: 68, cornerRadius: 8 },
      fill: '#4f7fd0',
      offset: [-132, -240],
      rotation: -20,
      markings: {
        cells: {
          line: [
            '-36,-40 -36,40',
            '0,-40 0,40',
            '36,-40 36,40',
            '-80,0 80,0',
            { x: -71, y: -33, width: 142, height: 66, cornerRadius: 8 },
          ],
          stroke: sky,
          width: 5,
        },
      },
    },
    dish: {
      offset: [68, -318],
      rotation: 26,
      parts: {
        feed: { line: '0,-14 0,-50', stroke: silver, width: 6 },
        bowl: { shape: 'M-52,-22H52C40,20 -40,20 -52,-22Z', fill: white, shadowWidth: 8 },
        tip: { shape: { center: [0, -54], radius: 10 }, fill: yellow },
      },
    },
    cabin: {
      shape: 'M-24,-130V-226Q-24,-280 32,-280H84Q150,-280 160,-200L166,-130Z',
      fill: color,
      shadowWidth: 12,
    },
    window: createFaceWindow({
      shape: { x: -4, y: -262, width: 142, height: 106, cornerRadius: 40 },
      faceOffset: [68, -215],
      expression,
    }),
    suspension: {
      line: ['-130,-46! -70,-104! 0,-46!', '70,-104 130,-46'],
      stroke: silver,
      width: 13,
    },
    deck: {
      shape: { x: -180, y: -152, width: 364, height: 58, cornerRadius: 24 },
      fill: cream,
      shadowWidth: 9,
      markings: { stripe: { line: '-30,-124 190,-124', stroke: teal, width: 12 } },
    },
    buttons: [yellow, navy, rose].map((fill, index) => ({
      shape: { center: [-140 + index * 32, -124], radius: 9 },
      fill,
    })),
    headlight: { shape: { center: [184, -124], radius: [11, 15] }, fill: yellow },
    tyreRims: {
      shape: { dots: '-130,-46,49 0,-46,49 130,-46,49' },
      fill: getHighlightColor(slate),
    },
    wheels: createWheelRow({ radius: 46, hubColor: color, axleXs: [-130, 0, 130] }),
  }),
};
