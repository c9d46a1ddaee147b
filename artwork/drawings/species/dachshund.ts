import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { cocoa, coral, cream, ink, tan, teal, yellow } = COLORS;

export const DACHSHUND: FreeformSpecies = {
  name: 'dachshund',
  tags: ['wiener dog', 'sausage dog'],
  color: '#b9693c',
  portraitSize: 300,
  hatAnchor: { offset: [108, -296], rotation: -14, scale: 0.85 },
  createBody: ({ color, expression }) => ({
    tail: { shape: { tube: '-150,-112,26 -190,-146,18 -196,-200,7' }, fill: color, shadowWidth: 4 },
    farLegs: {
      shape: [
        { tube: '-100,-70,44 -96,-14,26' },
        { center: [-86, -11], radius: [23, 12] },
        { tube: '96,-84,40 138,-70,28 148,-44,28' },
      ],
      fill: getShadowColor(color),
    },
    body: {
      shape: [
        { tube: '-120,-96,92 -20,-88,90 66,-98,108' },
        { tube: '76,-110,84 104,-200,66' },
        { tube: '-128,-84,66 -144,-42,34 -140,-14,28' },
        { center: [-131, -10], radius: [25, 13] },
        { tube: '66,-80,52 62,-14,29' },
        { center: [72, -10], radius: [25, 13] },
      ],
      fill: color,
      shadowWidth: 9,
      markings: {
        chest: { shape: { center: [132, -130], radius: [26, 60] }, fill: tan, edgeBlur: 4 },
      },
    },
    sweater: {
      shape:
        '-88,-144! -20,-138 40,-148 60,-176! 134,-156! 122,-84 96,-54! 64,-66 36,-42! -30,-39 -88,-44! -78,-94',
      fill: teal,
      shadowWidth: 10,
      markings: {
        zigzag: {
          line: 'M-70 -92l20 -18l20 18l20 -18l20 18l20 -18l20 18l20 -18l20 18l20 -18l20 18',
          stroke: cream,
          width: 7,
        },
        spots: {
          shape: { dots: '-50,-74,6 -10,-74,6 30,-74,6 -30,-122,5 10,-122,5 50,-122,5 90,-122,5' },
          fill: yellow,
        },
        ribbing: {
          line: ['-84,-146 -74,-94 -84,-40', '56,-168 136,-148'],
          stroke: coral,
          width: 18,
        },
      },
    },
    head: {
      offset: [116, -232],
      rotation: -8,
      parts: {
        farEar: { shape: '20,-58! 62,-48 84,-4 40,0', fill: cocoa },
        tongue: { shape: { tube: '72,44,24 74,70,27' }, fill: COLORS.tongue, shadowWidth: 4 },
        skull: {
          shape: '-62,-10 -44,-56 10,-68 54,-40 84,-10 130,0 134,34 80,54 10,60 -44,38',
          fill: color,
          shadowWidth: 6,
          highlightWidth: 8,
          markings: {
            snout: { shape: { center: [90, 42], radius: [74, 32] }, fill: tan, edgeBlur: 4 },
          },
        },
        face: {
          parts: createFace({
            expression,
            eyeDistance: 46,
            mouth: null,
            browColor: tan,
            hasSclera: true,
            blushColor: '#ee8370',
          }),
          offset: [16, -16],
        },
        smile: { line: '34,26 62,42 104,38', stroke: ink, width: 3.4 },
        nose: { shape: { center: [131, 8], radius: [16, 13] }, fill: ink },
        nearEar: {
          shape: '-28,-54! -72,-34 -98,40 -76,90 -40,62 -30,0',
          fill: '#7a432e',
          shadowWidth: 7,
        },
      },
    },
  }),
};
