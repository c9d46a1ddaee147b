import { FLOWER_GARLAND } from '@/artwork/drawings/accessories/neckwear';
import { createBlush, createEye } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { createFeatheredWing } from './featheredWing';

const { coral, glass, pink, slate, white } = COLORS;

export const CROWNED_SWAN: FreeformSpecies = {
  name: 'swan',
  tags: ['bird', 'lake'],
  color: white,
  portraitSize: 240,
  hatAnchor: { offset: [80, -356], rotation: -8, scale: 0.7 },
  createBody: ({ color, expression }) => ({
    farWing: {
      parts: createFeatheredWing({ color: pink, featherColors: ['#fbd3dc'] }),
      offset: [0, -84],
      rotation: -4,
    },
    body: {
      shape: [
        '146,-70 110,-8 0,2 -110,-14 -170,-70 -196,-136! -120,-108 0,-118 90,-120',
        { tube: '92,-66,108 100,-140,64 62,-220,46 52,-290,48 84,-318,60' },
        { center: [90, -312], radius: [54, 47] },
      ],
      fill: color,
      shadowWidth: 12,
    },
    nearWing: {
      parts: createFeatheredWing({ color, featherColors: ['#fde6ee', color] }),
      offset: [34, -56],
      rotation: -20,
      scale: 1.1,
    },
    beak: {
      shape: '134,-316! 164,-296 190,-270! 156,-272 124,-282!',
      fill: coral,
      shadowWidth: 4,
      outset: 2,
    },
    beakBase: { line: '137,-318 128,-300 124,-280', stroke: slate, width: 8 },
    cheek: createBlush({ center: [82, -290], radius: 14 }),
    face: {
      parts: createEye({ expression, hasLashes: true }),
      offset: [98, -318],
      rotation: 10,
      scale: 1.1,
    },
    garland: { parts: FLOWER_GARLAND, offset: [88, -172], rotation: -22, scale: 0.66 },
    ripples: {
      line: ['-170,-2 -110,6 -50,0 10,8 70,0 150,4', '-90,24 -20,26', '30,26 100,22'],
      stroke: glass,
      width: 7,
    },
  }),
};
