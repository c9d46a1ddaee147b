import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createFace } from '@/artwork/engine/characters/face';
import { COLORS } from '@/artwork/engine/characters/palette';

const { ink, pink, white } = COLORS;

export const WOMBAT: BipedSpecies = {
  name: 'wombat',
  color: '#9c8372',
  pawColor: '#6b5550',
  portraitSize: 290,
  proportions: { width: 1.45, height: 0.9, limbWidth: 1.15 },
  hatAnchor: { offset: [0, -52], scale: 0.9 },
  createHead: ({ color, expression }) => ({
    ears: {
      shape: '-84,-26! -100,-60 -92,-92! -62,-80 -44,-56!',
      fill: color,
      markings: { lining: { shape: '-80,-46! -84,-76! -62,-60!', fill: pink, outset: 3 } },
      copies: [{}, { isFlipped: true }],
    },
    head: {
      shape: '0,-66 68,-52 102,16 76,64 0,78 -76,64 -102,16 -68,-52',
      fill: color,
      shadowWidth: 9,
      markings: {
        jowls: { shape: { center: [2, 48], radius: [54, 34] }, fill: '#cdb8a3', edgeBlur: 4 },
      },
    },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 96,
        mouth: { offset: [0, 48], scale: 1.15 },
        blushColor: '#e88b7d',
      }),
      offset: [2, -2],
    },
    teeth: { line: ['-3,47 -3,52', '6,47 6,52'], stroke: white, width: 7.5 },
    nose: {
      shape: '2,-2 28,4 30,26 2,36 -26,26 -24,4',
      fill: '#4a3a42',
      highlightWidth: 4,
      markings: { nostrils: { shape: { dots: '-11,21,5 15,21,5' }, fill: ink } },
    },
  }),
};
