import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getHighlightColor } from '@/artwork/engine/characters/palette';

const { cocoa, orange, white } = COLORS;

const SKIN_COLOR = '#f4b5a6';

export const OSTRICH: FreeformSpecies = {
  name: 'ostrich',
  tags: ['bird'],
  color: '#4d4360',
  portraitSize: 210,
  hatAnchor: { offset: [66, -446], rotation: -8, scale: 0.62 },
  neckwearAnchor: { offset: [66, -312], scale: 0.85 },
  createBody: ({ color, expression }) => ({
    legs: {
      shape: [
        { tube: '-36,-150,28 -48,-84,13 -40,-8,11' },
        { tube: '-42,-6,13 -8,-4,9' },
        { tube: '6,-150,28 26,-86,13 30,-8,11' },
        { tube: '28,-6,13 64,-4,9' },
        { dots: '-48,-84,10 26,-86,10' },
      ],
      fill: '#e8978a',
      shadowWidth: 3,
    },
    plumes: {
      shape: { center: [0, -52], radius: [26, 54], lobeCount: 9, lobeDepth: 0.16 },
      fill: white,
      shadowWidth: 7,
      offset: [-82, -208],
      copies: [{ rotation: -96 }, { rotation: -62 }, { rotation: -28 }],
    },
    neck: {
      shape: [
        { tube: '46,-220,38 68,-300,27 64,-390,28' },
        { center: [72, -406], radius: [52, 46] },
      ],
      fill: SKIN_COLOR,
      shadowWidth: 6,
    },
    body: {
      shape: { center: [-14, -192], radius: [102, 72], lobeCount: 14, lobeDepth: 0.09 },
      fill: color,
      shadowWidth: 10,
      highlightWidth: 6,
    },
    wing: {
      shape: '26,-200 -14,-222 -92,-204! -74,-190! -84,-174! -58,-170! -58,-154! -4,-160',
      fill: getHighlightColor(color, 0.2),
      markings: { tips: { shape: { center: [-92, -170], radius: [44, 50] }, fill: white } },
    },
    ruff: {
      shape: { center: [54, -244], radius: [38, 21], lobeCount: 8, lobeDepth: 0.24 },
      fill: white,
      shadowWidth: 4,
    },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 40,
        hasSclera: true,
        hasLashes: true,
        mouth: null,
      }),
      offset: [78, -414],
      scale: 0.98,
    },
    beak: {
      shape: '68,-390 92,-400 138,-388! 102,-372 76,-374',
      fill: orange,
      shadowWidth: 3,
      markings: { gape: { line: '72,-388 94,-383 134,-388', stroke: cocoa, width: 2.5 } },
    },
  }),
};
