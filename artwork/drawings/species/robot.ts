import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';

const { coral, cream, navy, red, silver, yellow } = COLORS;

const HOSES = [
  '-60,-176 -106,-156 -118,-116',
  '60,-176 112,-182 134,-226',
  '-30,-80 -34,-24',
  '30,-80 36,-24',
  '0,-226 0,-196',
];

export const ROBOT: FreeformSpecies = {
  name: 'robot',
  color: '#6cc3c0',
  hatAnchor: { offset: [-40, -344], rotation: -14, scale: 0.8 },
  neckwearAnchor: { offset: [0, -206], scale: 0.8 },
  heldItemAnchor: { offset: [138, -244] },
  createBody: ({ color, expression }) => ({
    hoses: { line: HOSES, stroke: silver, width: 19 },
    hoseRibs: {
      line: '0,-8 0,8',
      stroke: getShadowColor(silver),
      width: 2.4,
      copies: HOSES.flatMap((hose) => distributeAlong(hose, 6)),
    },
    pincers: {
      line: [
        '-136,-86 -136,-108 -118,-116 -102,-106 -102,-86',
        '120,-254 120,-234 136,-226 152,-238 152,-258',
      ],
      stroke: coral,
      width: 11,
    },
    feet: { shape: ['-70,0! -40,-32 -8,0!', '10,0! 42,-32 74,0!'], fill: coral, shadowWidth: 7 },
    torso: {
      shape:
        'M-48,-204H48Q64,-204 66,-186L74,-92Q74,-70 52,-70H-52Q-74,-70 -74,-92L-66,-186Q-64,-204 -48,-204Z',
      fill: color,
      shadowWidth: 14,
    },
    chestPanel: {
      shape: { x: -36, y: -182, width: 78, height: 62, cornerRadius: 14 },
      fill: cream,
    },
    heart: { shape: '3,-160! 16,-172 25,-156 3,-132! -19,-156 -10,-172', fill: red },
    buttons: [yellow, navy, coral].map((fill, index) => ({
      shape: { center: [-24 + index * 27, -96], radius: 8 },
      fill,
    })),
    head: {
      offset: [0, -280],
      rotation: -7,
      parts: {
        antenna: { line: '14,-60 6,-74! 22,-82! 16,-98', stroke: silver, width: 5 },
        antennaTip: { shape: { center: [16, -108], radius: 13 }, fill: yellow },
        ears: { shape: { x: -104, y: -22, width: 208, height: 48, cornerRadius: 14 }, fill: coral },
        casing: {
          shape: { x: -88, y: -64, width: 176, height: 126, cornerRadius: 36 },
          fill: color,
          shadowWidth: 12,
        },
        screen: {
          shape: { x: -66, y: -44, width: 138, height: 88, cornerRadius: 26 },
          fill: cream,
          shadowWidth: 3,
        },
        face: {
          parts: createFace({ expression, eyeDistance: 64, mouth: { offset: [0, 18] } }),
          offset: [4, -8],
        },
      },
    },
  }),
};
