import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import { COLORS } from '@/artwork/engine/characters/palette';

const { pink, silver, white } = COLORS;

export const POLAR_BEAR: BipedSpecies = {
  name: 'polar bear',
  color: white,
  proportions: { width: 1.6, height: 1.25, limbWidth: 1.4 },
  hatAnchor: { offset: [0, -66], rotation: 4 },
  createHead: ({ color, expression }) => ({
    ears: { shape: { dots: '-62,-54,23 64,-56,22' }, fill: color, shadowWidth: 5 },
    earLinings: { shape: { dots: '-63,-55,12 65,-57,11' }, fill: pink },
    head: {
      shape:
        '0,-72 56,-56 84,-4 100,34! 90,38! 94,52! 56,80 2,88 -54,80 -92,52! -88,38! -98,34! -82,-4 -54,-56',
      fill: color,
      shadowWidth: 12,
    },
    fur: { line: ['-8,-56 -6,-46', '6,-60 6,-46', '20,-56 18,-46'], stroke: silver, width: 3 },
    face: {
      parts: createFace({ expression, eyeDistance: 78, mouth: null, browColor: silver }),
      offset: [6, -2],
    },
    snout: { shape: { center: [8, 36], radius: [37, 35] }, fill: '#f3e8dc' },
    muzzle: { parts: createMuzzle(expression), offset: [8, 18], scale: 1.4 },
  }),
};
