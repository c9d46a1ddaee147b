import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';

const { cream, orange, rose, white } = COLORS;

const GOOSE_NECK = '#433d52';

export const GOOSE: FreeformSpecies = {
  name: 'goose',
  tags: ['bird'],
  color: '#b39a82',
  portraitSize: 230,
  hatAnchor: { offset: [44, -356], rotation: -8, scale: 0.6 },
  heldItemAnchor: { offset: [158, -170] },
  createBody: ({ color, expression }) => ({
    legs: {
      parts: {
        shank: { line: '0,-64 0,-12', stroke: orange, width: 11 },
        sock: { line: '0,-32 0,-16', stroke: white, width: 17 },
        shoe: { shape: '-12,-18! 10,-18! 38,-6 36,3! -13,3!', fill: rose, outset: 2 },
      },
      copies: [{ offset: [-42, 0] }, { offset: [20, 0] }],
    },
    farWing: {
      shape: '70,-160! 120,-160 166,-190! 170,-158 154,-146! 154,-128 132,-122! 124,-104 70,-96!',
      fill: color,
      shadowWidth: 6,
    },
    body: {
      shape: '50,-190 92,-130 60,-66 -20,-50 -104,-84 -156,-176! -90,-166 -20,-180',
      fill: cream,
      shadowWidth: 11,
      markings: { tailTip: { shape: { center: [-156, -170], radius: 34 }, fill: GOOSE_NECK } },
    },
    wing: {
      shape: '30,-150 14,-96 -44,-84 -84,-102! -74,-112! -108,-130! -94,-138! -120,-168! -40,-176',
      fill: color,
      shadowWidth: 8,
      markings: {
        feathers: {
          line: ['-74,-112 -36,-108 -6,-120', '-94,-138 -50,-132 -14,-142'],
          stroke: cream,
          width: 3.5,
        },
      },
    },
    bill: {
      shape: [
        '88,-340! 124,-330 152,-320! 124,-310 88,-308!',
        '88,-312! 136,-298! 112,-292 84,-296!',
      ],
      fill: orange,
      outset: 2,
    },
    neck: {
      shape: [
        '18,-300! 66,-300! 66,-226 88,-164! 46,-148 -4,-178! 20,-224',
        { center: [48, -324], radius: [54, 47] },
      ],
      fill: GOOSE_NECK,
      markings: { cheek: { shape: { center: [58, -312], radius: [48, 34] }, fill: white } },
    },
    face: {
      parts: createFace({ expression, eyeDistance: 44, mouth: null, hasLashes: true }),
      offset: [60, -322],
      scale: 0.78,
    },
  }),
};
