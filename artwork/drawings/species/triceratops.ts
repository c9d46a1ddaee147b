import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { mapRange } from '@/artwork/engine/core/geometry';

const { butter, coral, cream } = COLORS;

export const TRICERATOPS: FreeformSpecies = {
  name: 'triceratops',
  color: '#f6a844',
  legs: { hipX: -84, shoulderX: 36, length: 76, thighWidth: 62, ankleWidth: 46 },
  hatAnchor: { offset: [52, -290], rotation: -10, scale: 0.8 },
  createBody: ({ color, expression, nearLegs }) => ({
    body: {
      shape: [
        '-206,-124! -150,-116 -100,-166 -20,-180 60,-140 60,-66 -20,-42 -110,-54 -170,-80',
        ...nearLegs,
      ],
      fill: color,
      shadowWidth: 16,
      markings: {
        stripes: {
          shape: '-12,-6! 12,-6! 8,26 0,48! -8,26',
          fill: coral,
          copies: [
            { offset: [-122, -146], rotation: -34 },
            { offset: [-88, -172], rotation: -18 },
            { offset: [-50, -182], rotation: -6 },
          ],
        },
      },
    },
    frill: {
      shape: { center: [66, -194], radius: [108, 104], lobeCount: 11, lobeDepth: 0.11 },
      fill: coral,
      shadowWidth: 12,
    },
    frillSpots: {
      shape: { center: [0, -86], radius: 7 },
      fill: butter,
      offset: [66, -194],
      copies: mapRange(11, (index) => ({ rotation: (index * 360) / 11 })),
    },
    head: {
      shape: '10,-180 44,-232 108,-234 148,-190 184,-152 172,-104 104,-86 34,-110',
      fill: color,
      shadowWidth: 10,
    },
    horns: {
      shape: [
        '46,-216! 42,-250 54,-282! 66,-250 74,-220! 60,-213',
        '104,-222! 114,-254 134,-280! 134,-244 130,-212! 116,-213',
        '144,-166! 160,-186 178,-200! 178,-174 172,-152! 156,-155',
      ],
      fill: cream,
      shadowWidth: 3,
    },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 60,
        mouth: { offset: [24, 44], rotation: -6, scale: 1.25 },
        hasSclera: true,
        blushColor: '#f4705f',
      }),
      offset: [92, -172],
      scale: 0.95,
    },
  }),
};
