import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createBlush, createEye } from '@/artwork/engine/characters/face';
import { COLORS, getHighlightColor } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';

const { forest, green, lime, white } = COLORS;

export const CROCODILE: BipedSpecies = {
  name: 'crocodile',
  tags: ['alligator'],
  color: green,
  portraitSize: 350,
  proportions: { width: 1.08, height: 1.08, limbWidth: 1 },
  hatAnchor: { offset: [-16, -80], rotation: -14, scale: 0.85 },
  createTail: ({ color }) => ({
    scutes: {
      shape: '-11,4! 0,-16! 11,4!',
      fill: forest,
      outset: 3,
      copies: distributeAlong('-176,-92 -116,-88 -50,-130', 5),
    },
    tail: { shape: '-40,-140! -116,-90 -186,-98! -130,-42 -30,-66!', fill: color, shadowWidth: 10 },
  }),
  createHead: ({ color, expression }) => ({
    head: {
      shape: [
        '-66,-10 -30,-46 40,-30 90,-18 128,-32 164,-22 174,18 140,52 60,68 -10,80 -60,54',
        { center: [-18, -48], radius: [29, 34] },
        { center: [34, -48], radius: [26, 32] },
      ],
      fill: color,
      shadowWidth: 10,
      markings: {
        jaw: {
          shape: '-10,24! 60,38 176,18! 170,90! -30,90!',
          fill: getHighlightColor(lime, 0.35),
        },
        scales: {
          shape: { dots: '66,-4,4 84,4,3 98,-4,4 -48,40,4 -36,54,3' },
          fill: forest,
          opacity: 0.4,
        },
      },
    },
    teeth: {
      shape: '-7,1! 0,13! 7,1!',
      fill: white,
      outset: 1.5,
      copies: distributeAlong('20,32 70,37 160,22', 5),
    },
    lips: { line: ['-16,14 14,31 70,37 170,19', '-22,19 -11,9'], stroke: forest, width: 3.6 },
    nostrils: { shape: { dots: '134,-14,4 154,-11,4' }, fill: forest },
    cheek: createBlush({ center: [-38, 10], radius: 17 }),
    face: {
      parts: createEye({ expression, hasSclera: true }),
      offset: [12, -50],
      scale: 1.2,
      copies: [{ offset: [-21, 0] }, { offset: [21, 0] }],
    },
  }),
};
