import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { brown, cocoa, tan } = COLORS;

export const BEAR: BipedSpecies = {
  name: 'bear',
  color: brown,
  proportions: { width: 1.55, height: 1.2, limbWidth: 1.35 },
  hatAnchor: { offset: [0, -70], rotation: 4 },
  createHead: ({ color, expression }) => ({
    ears: { shape: { dots: '-62,-60,28 54,-66,25' }, fill: color, shadowWidth: 5 },
    earLinings: { shape: { dots: '-62,-60,15 55,-67,13' }, fill: tan },
    head: {
      shape:
        '-4,-74 54,-58 80,-12 104,14 104,52 60,80 -10,88 -72,74 -100,48! -92,42! -102,28! -92,22! -72,-40',
      fill: color,
      shadowWidth: 12,
    },
    fur: {
      line: ['-16,-58 -12,-46', '-2,-62 0,-48', '12,-58 12,-48'],
      stroke: getShadowColor(color),
      width: 3,
    },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 76,
        mouth: null,
        browColor: cocoa,
        blushColor: '#ee8370',
      }),
      offset: [10, -6],
    },
    snout: {
      shape: '30,-2 74,6 88,40 58,68 10,66 -8,32',
      fill: '#f3d3a6',
      shadowWidth: 5,
      offset: [0, 6],
    },
    muzzle: { parts: createMuzzle(expression), offset: [42, 24], rotation: -3, scale: 1.3 },
  }),
};
