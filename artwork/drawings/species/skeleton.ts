import { TORSO } from '@/artwork/drawings/accessories/outfits';
import { createBlush, createEye } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';

const { cream, ink, orange, white } = COLORS;

const SUIT_COLOR = '#453c5e';

export const SKELETON: FreeformSpecies = {
  name: 'skeleton',
  tags: ['bones', 'skull'],
  color: white,
  hatAnchor: { offset: [-22, -350], rotation: -14 },
  neckwearAnchor: { offset: [2, -188], scale: 0.9 },
  createBody: ({ color, expression }) => ({
    silhouette: {
      shape: [
        TORSO,
        { tube: '-40,-168,36 -96,-150,34 -126,-104,32' },
        { tube: '40,-168,36 98,-172,34 130,-220,32' },
        { tube: '-26,-84,46 -34,-16,36' },
        { tube: '26,-80,46 76,-68,38 92,-24,34' },
      ],
      fill: SUIT_COLOR,
      outset: 2,
    },
    limbBones: {
      shape: [{ tube: '-16,0,9 16,0,9' }, { dots: '-18,-4,6 -18,4,6 18,-4,6 18,4,6' }],
      fill: color,
      copies: [
        { offset: [-70, -161], rotation: -16 },
        { offset: [-112, -128], rotation: -56, scale: 0.9 },
        { offset: [72, -168], rotation: -2 },
        { offset: [116, -194], rotation: -56, scale: 0.9 },
        { offset: [-32, -42], rotation: 96 },
        { offset: [58, -74], rotation: 14, scale: 0.8 },
        { offset: [86, -44], rotation: 72, scale: 0.8 },
      ],
    },
    ribs: {
      line: [
        '0,-186 0,-92',
        '-32,-166 0,-160 32,-166',
        '-38,-146 0,-139 38,-146',
        '-32,-124 0,-118 32,-124',
      ],
      stroke: color,
      width: 10,
    },
    pelvis: { shape: '0,-94! 26,-104 34,-86 0,-66! -34,-86 -26,-104', fill: color },
    hands: {
      shape: [
        { center: [0, 0], radius: 15 },
        { tube: '-8,-4,10 -22,-16,9' },
        { tube: '-3,-8,10 -6,-28,9' },
        { tube: '5,-8,10 9,-28,9' },
        { tube: '9,-2,10 22,-19,9' },
      ],
      fill: color,
      shadowWidth: 3,
      copies: [
        { offset: [136, -230], rotation: 24 },
        { offset: [-132, -94], rotation: 204 },
      ],
    },
    sneakers: {
      shape: '-20,-14! 12,-14! 40,0 40,16! -20,16!',
      fill: orange,
      markings: { sole: { line: '-22,14 44,14', stroke: cream, width: 10 } },
      copies: [
        { offset: [-36, -12], isFlipped: true },
        { offset: [96, -16], rotation: -16 },
      ],
    },
    skull: {
      shape: [
        { center: [2, -286], radius: [92, 76] },
        { x: -48, y: -250, width: 102, height: 52, cornerRadius: 24 },
      ],
      fill: color,
      shadowWidth: 9,
    },
    face: {
      offset: [4, -280],
      parts: {
        sockets: {
          parts: createEye({ expression }),
          copies: [
            { offset: [-36, 0], scale: 2.3 },
            { offset: [36, 0], scale: 2.3 },
          ],
        },
        cheeks: [createBlush({ center: [-62, 30] }), createBlush({ center: [62, 30] })],
        nose: { shape: '0,18! 9,33 0,32! -9,33', fill: ink },
        grin: {
          line: ['-32,48 0,60 32,48', '-17,50 -19,64', '0,53 0,68', '17,50 19,64'],
          stroke: ink,
          width: 3.4,
        },
      },
    },
  }),
};
