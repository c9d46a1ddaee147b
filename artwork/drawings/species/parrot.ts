import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { createBlush, createEye } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getHighlightColor } from '@/artwork/engine/characters/palette';
import { createStaggeredGrid } from '@/artwork/engine/characters/placement';

const { slate, white, yellow } = COLORS;

function createWing(color: string): Drawing {
  const createFeathers = (fill: string, scale: number): Part => ({
    shape: '0,0! -24,-96 0,-164 24,-96',
    fill,
    shadowWidth: 6,
    scale,
    copies: [-30, -10, 10, 30].map((rotation) => ({ rotation })),
  });
  return {
    primaries: createFeathers('#3d86cf', 1),
    secondaries: createFeathers(yellow, 0.72),
    coverts: createFeathers(color, 0.46),
  };
}

export const PARROT: FreeformSpecies = {
  name: 'parrot',
  tags: ['bird', 'macaw'],
  color: '#ea5444',
  hatAnchor: { offset: [22, -338], rotation: -10, scale: 0.8 },
  createBody: ({ color, expression }) => ({
    tail: [
      { shape: { tube: '-40,-110,40 -116,-72,32 -186,-56,8' }, fill: yellow, shadowWidth: 5 },
      { shape: { tube: '-36,-100,40 -100,-50,34 -168,-18,8' }, fill: '#3d86cf', shadowWidth: 5 },
      { shape: { tube: '-24,-94,40 -66,-42,30 -116,-8,8' }, fill: color, shadowWidth: 5 },
    ],
    farWing: { parts: createWing(color), offset: [52, -176], rotation: 112, scale: 0.8 },
    feet: {
      line: ['0,-50 0,-10', '-16,-2 0,-12! 20,-2', '0,-12 3,0'],
      stroke: '#e9a23b',
      width: 10,
      copies: [{ offset: [-10, -3] }, { offset: [38, -3] }],
    },
    body: {
      shape:
        '30,-352 90,-322 100,-252 84,-200 88,-130 52,-56 -8,-42 -60,-84 -68,-170 -52,-240 -40,-316',
      fill: color,
      shadowWidth: 13,
      markings: {
        mask: { shape: { center: [56, -274], radius: [48, 42] }, fill: white },
        feathers: {
          line: '-8,0 0,8 8,0',
          stroke: getHighlightColor(color, 0.45),
          width: 3.5,
          copies: createStaggeredGrid({
            origin: [8, -170],
            spacing: [28, 28],
            columnCount: 3,
            rowCount: 4,
          }),
        },
      },
    },
    nearWing: { parts: createWing(color), offset: [-22, -178], rotation: -66 },
    lowerBeak: { shape: '86,-258! 128,-248! 114,-220 84,-222!', fill: slate },
    upperBeak: {
      shape: '88,-310! 132,-308 162,-266 146,-212! 126,-244 84,-254!',
      fill: '#fbd671',
      shadowWidth: 6,
    },
    cheek: createBlush({ center: [38, -254], radius: 13 }),
    face: { parts: createEye({ expression }), offset: [56, -282], scale: 1.4 },
  }),
};
