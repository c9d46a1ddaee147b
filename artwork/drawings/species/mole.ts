import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createFace } from '@/artwork/engine/characters/face';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { cream, pink, rose, white } = COLORS;

export const MOLE: BipedSpecies = {
  name: 'mole',
  color: '#857a94',
  pawColor: pink,
  proportions: { width: 1.3, height: 0.92, limbWidth: 1.25 },
  hatAnchor: { offset: [-4, -66], rotation: -6 },
  createHead: ({ color, expression }) => ({
    head: {
      shape: '-4,-72 52,-54 82,-10 132,8 128,34 76,62 0,82 -68,62 -88,6 -64,-52',
      fill: color,
      shadowWidth: 11,
      markings: {
        snout: { shape: { center: [112, 34], radius: [66, 36] }, fill: '#e3c3c4', edgeBlur: 5 },
      },
    },
    lenses: { shape: { dots: '-24,-10,25 40,-12,25' }, fill: cream },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 74,
        mouth: { offset: [26, 56], rotation: -8, scale: 1.3 },
      }),
      offset: [8, -11],
      rotation: -2,
      scale: 0.86,
    },
    spectacles: {
      line: [{ dots: '-24,-10,26 40,-12,26' }, '2,-14 8,-17 14,-15', '-50,-14 -80,-22'],
      stroke: '#c9553a',
      width: 5,
    },
    whiskers: {
      line: ['104,32 122,62', '94,34 100,68', '108,6 116,-22'],
      stroke: getShadowColor(color, 1.6),
      width: 2.4,
    },
    nose: { shape: { center: [134, 16], radius: [19, 17] }, fill: rose, shadowWidth: 4 },
    glint: { shape: { center: [139, 9], radius: [6, 3] }, fill: white, opacity: 0.7 },
  }),
};
