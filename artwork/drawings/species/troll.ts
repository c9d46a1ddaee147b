import { createBlossom, createMushroom } from '@/artwork/drawings/scenery/plants';
import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createFace, createMouth } from '@/artwork/engine/characters/face';
import { COLORS } from '@/artwork/engine/characters/palette';

const { forest, green, red, white } = COLORS;

export const TROLL: BipedSpecies = {
  name: 'troll',
  tags: ['giant', 'bridge'],
  color: '#93a9c4',
  portraitSize: 320,
  proportions: { width: 1.5, height: 0.98, limbWidth: 1.4 },
  createTail: ({ color }) => ({
    tail: { shape: { tube: '-60,-80,14 -126,-52,12 -166,-70,10' }, fill: color },
    tuft: { shape: '-158,-64! -190,-70 -198,-108! -164,-96', fill: green },
  }),
  createHead: ({ color, expression }) => ({
    ears: {
      shape: '-80,-16! -128,-30 -160,-10! -140,30 -86,40!',
      fill: color,
      shadowWidth: 6,
      markings: { lining: { shape: '-96,2! -140,-6! -120,20', fill: '#d9a9bd' } },
      copies: [{}, { isFlipped: true }],
    },
    head: {
      shape: '0,-74 66,-54 98,16 84,70 0,92 -84,70 -98,16 -66,-54',
      fill: color,
      shadowWidth: 9,
    },
    mushroom: { parts: createMushroom(red), offset: [34, -70], rotation: 16, scale: 0.58 },
    moss: {
      shape: { center: [0, -62], radius: [78, 30], lobeCount: 11, lobeDepth: 0.24 },
      fill: green,
      shadowWidth: 7,
    },
    daisy: createBlossom({ center: [-40, -68], radius: 15, color: white }),
    face: {
      parts: createFace({ expression, eyeDistance: 70, mouth: null, browColor: forest }),
      offset: [3, 0],
      scale: 1.15,
    },
    mouth: { parts: createMouth(expression), offset: [3, 52], stretch: [2.3, 1.3] },
    tusks: { shape: ['-32,68! -30,44! -17,72!', '38,68! 36,44! 23,72!'], fill: white, outset: 2 },
    nose: { shape: '4,-6 20,8 30,30 4,42 -22,30 -12,8', fill: '#b79fc4', shadowWidth: 5 },
  }),
};
