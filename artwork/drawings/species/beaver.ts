import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createFace, createMouth } from '@/artwork/engine/characters/face';
import { COLORS } from '@/artwork/engine/characters/palette';
import { mapRange } from '@/artwork/engine/core/geometry';

const { cocoa, ink, tan, white } = COLORS;

export const BEAVER: BipedSpecies = {
  name: 'beaver',
  color: '#a5643f',
  pawColor: cocoa,
  proportions: { width: 1.2, height: 1, limbWidth: 1 },
  hatAnchor: { offset: [0, -68], rotation: -3, scale: 0.92 },
  createTail: () => ({
    paddle: {
      shape: '-40,-64! -110,-46 -182,-72 -206,-136 -160,-162 -100,-126 -44,-96!',
      fill: '#6f4636',
      shadowWidth: 8,
      markings: {
        scales: {
          line: mapRange(7, (index) => [
            `${-250 + index * 26},-170 ${-190 + index * 26},-30`,
            `-220,${-170 + index * 26} -60,${-210 + index * 26}`,
          ]).flat(),
          stroke: '#9a6a4c',
          width: 3,
        },
      },
    },
  }),
  createHead: ({ color, expression }) => ({
    ears: { shape: { dots: '-76,-38,19 78,-38,19' }, fill: cocoa },
    head: {
      shape: '0,-72 58,-54 84,-4 98,36 62,72 0,80 -62,72 -96,36 -82,-4 -58,-54',
      fill: color,
      shadowWidth: 10,
    },
    face: {
      parts: createFace({ expression, eyeDistance: 80, mouth: null, hasSclera: true }),
      offset: [6, -10],
    },
    mouth: { parts: createMouth('joy'), offset: [8, 46], scale: 1.5 },
    teeth: {
      shape: { x: -7, y: 38, width: 14, height: 32, cornerRadius: 4 },
      fill: white,
      copies: [{}, { offset: [16, 0] }],
    },
    muzzle: {
      shape: [
        { center: [-13, 30], radius: [27, 20] },
        { center: [29, 30], radius: [27, 20] },
      ],
      fill: tan,
      shadowWidth: 3,
    },
    whiskerSpots: {
      shape: { dots: '-24,28,2 -14,36,2 -28,37,2 40,28,2 30,36,2 44,37,2' },
      fill: cocoa,
    },
    nose: { shape: '-10,8 8,3 26,8 18,23 8,26 -2,23', fill: ink },
  }),
};
