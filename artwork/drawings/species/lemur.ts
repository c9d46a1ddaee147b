import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import { COLORS } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';

const { pink, slate, white } = COLORS;

const LEMUR_TAIL = '-36,-84,26 -116,-92,36 -150,-170,38 -150,-262,38 -190,-300,34 -214,-268,26';

export const LEMUR: BipedSpecies = {
  name: 'lemur',
  color: '#a7a6b8',
  pawColor: slate,
  proportions: { width: 0.8, height: 1, limbWidth: 0.74 },
  hatAnchor: { offset: [0, -64], scale: 0.75 },
  createTail: () => ({
    tail: {
      shape: { tube: LEMUR_TAIL },
      fill: white,
      shadowWidth: 6,
      markings: {
        rings: {
          line: '0,-17 0,17',
          stroke: '#43364d',
          width: 20,
          copies: distributeAlong(LEMUR_TAIL, 9),
        },
      },
    },
  }),
  createHead: ({ color, expression }) => ({
    ears: {
      shape: '-70,-10! -104,-46 -104,-90! -62,-82 -34,-54!',
      fill: white,
      shadowWidth: 4,
      markings: { lining: { shape: '-68,-32! -88,-72! -50,-54!', fill: color, outset: 3 } },
      copies: [{}, { isFlipped: true }],
    },
    head: {
      shape:
        '0,-68 58,-52 82,-8 100,18! 82,24! 86,40! 44,60 0,74 -44,60 -86,40! -82,24! -100,18! -82,-8 -58,-52',
      fill: white,
      shadowWidth: 6,
      markings: {
        cap: { shape: '-80,-40! -40,-80 40,-80 80,-40! 30,-42 0,-22! -30,-42', fill: color },
      },
    },
    eyePatches: {
      shape: '-12,12! -20,-18 -46,-26 -62,0 -44,22',
      fill: slate,
      copies: [{}, { isFlipped: true }],
    },
    irises: { shape: { dots: '-37,-2,15 37,-2,15' }, fill: '#f9b13f' },
    face: {
      parts: createFace({ expression, eyeDistance: 74, mouth: null, blushColor: pink }),
      offset: [0, -2],
    },
    snout: { shape: { center: [0, 40], radius: [25, 28] }, fill: '#b9b8c8' },
    muzzle: { parts: createMuzzle(expression), offset: [0, 28] },
  }),
};
