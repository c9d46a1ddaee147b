import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';

const { butter, orange, white } = COLORS;

export const HATCHLING: FreeformSpecies = {
  name: 'hatchling',
  tags: ['baby dinosaur', 'egg'],
  color: '#9ccf6a',
  createBody: ({ color, expression }) => ({
    tail: { shape: { tube: '-60,-110,44 -116,-134,28 -138,-184,6' }, fill: color, shadowWidth: 5 },
    plates: {
      shape: '-15,8! -12,-12 0,-26! 12,-12 15,8!',
      fill: orange,
      copies: distributeAlong('-46,-150 -70,-220 -52,-280', 4),
    },
    body: {
      shape: { tube: '0,-100,124 4,-190,84' },
      fill: color,
      shadowWidth: 10,
      markings: { belly: { shape: { center: [16, -120], radius: [32, 48] }, fill: butter } },
    },
    head: {
      shape: '-70,-230 -40,-290 30,-298 80,-264 108,-222 84,-176 10,-164 -48,-182',
      fill: color,
      shadowWidth: 10,
    },
    shell: {
      shape:
        '-98,-146! -66,-112! -38,-140! -6,-104! 26,-136! 58,-108! 98,-148! 98,-70 58,-10 0,2 -58,-10 -98,-70',
      fill: '#d9c6f2',
      shadowWidth: 14,
      markings: {
        spots: {
          shape: { dots: '-58,-70,15 -8,-40,11 42,-72,17 66,-30,9 -46,-22,7 -10,-80,6 86,-96,7' },
          fill: white,
        },
      },
    },
    arms: {
      shape: [{ tube: '-40,-156,26 -46,-120,23' }, { tube: '50,-154,25 96,-160,22 124,-186,20' }],
      fill: color,
      shadowWidth: 5,
    },
    shellCap: {
      shape: '-58,10! -40,-34 0,-50 40,-34 58,10! 36,-4! 20,14! 0,-4! -20,14! -36,-4!',
      fill: '#d9c6f2',
      shadowWidth: 6,
      markings: { spots: { shape: { dots: '-20,-24,9 20,-30,6 34,-14,4' }, fill: white } },
      offset: [-6, -290],
      rotation: -14,
    },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 60,
        mouth: { offset: [5, 25] },
        hasSclera: true,
      }),
      offset: [24, -234],
      scale: 1.1,
    },
  }),
};
