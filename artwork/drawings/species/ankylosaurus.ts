import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { createStaggeredGrid, distributeAlong } from '@/artwork/engine/characters/placement';

const { coral, orange, teal } = COLORS;

const ARMOR_EDGE = '-130,-92! -104,-168 -20,-206 64,-182 108,-110!';

export const ANKYLOSAURUS: FreeformSpecies = {
  name: 'ankylosaurus',
  color: '#f3c257',
  portraitSize: 'fullFigure',
  legs: { hipX: -74, shoulderX: 56, length: 66, thighWidth: 60, ankleWidth: 46 },
  hatAnchor: { offset: [150, -196], rotation: 8, scale: 0.72 },
  createBody: ({ color, expression, nearLegs }) => ({
    body: {
      shape: [
        { center: [-6, -100], radius: [128, 62] },
        { tube: '-100,-92,66 -172,-106,38 -200,-176,20' },
        ...nearLegs,
      ],
      fill: color,
      shadowWidth: 12,
    },
    clubSpikes: {
      shape: { center: [-202, -196], radius: 50, tipCount: 7, innerRatio: 0.55 },
      fill: coral,
      shadowWidth: 3,
    },
    club: { shape: { center: [-202, -196], radius: 33 }, fill: teal, shadowWidth: 7 },
    spikes: {
      shape: '-18,10! -10,-18 0,-38! 10,-18 18,10!',
      fill: coral,
      shadowWidth: 5,
      copies: distributeAlong(ARMOR_EDGE, 8),
    },
    armor: {
      shape: `${ARMOR_EDGE} -10,-84`,
      fill: teal,
      shadowWidth: 12,
      markings: {
        scutes: {
          shape: { x: -16, y: -12, width: 32, height: 24, cornerRadius: 10 },
          fill: '#6cc5b5',
          copies: createStaggeredGrid({
            origin: [-106, -186],
            spacing: [42, 32],
            columnCount: 6,
            rowCount: 3,
          }),
        },
      },
    },
    studs: {
      shape: { center: [0, 0], radius: 13 },
      fill: coral,
      copies: distributeAlong('-134,-94 -10,-86 108,-108', 9),
    },
    horns: {
      shape: [{ tube: '106,-176,28 78,-214,4' }, { tube: '192,-178,26 220,-210,4' }],
      fill: coral,
      shadowWidth: 3,
    },
    head: {
      shape: '74,-136 102,-190 170,-196 216,-160 226,-112 176,-78 102,-86',
      fill: color,
      shadowWidth: 8,
      markings: { spots: { shape: { dots: '130,-180,6 152,-174,8 174,-182,5' }, fill: orange } },
    },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 62,
        mouth: { offset: [4, 26], scale: 1.15 },
        hasSclera: true,
      }),
      offset: [156, -140],
      scale: 0.92,
    },
  }),
};
