import { createMaskedEyes } from '@/artwork/drawings/accessories/heroMask';
import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createMuzzle } from '@/artwork/engine/characters/face';
import { COLORS } from '@/artwork/engine/characters/palette';

const { cocoa, cream, white } = COLORS;

export function createRedPanda(maskColor: string): BipedSpecies {
  return {
    name: 'red panda',
    color: '#d9642f',
    pawColor: cocoa,
    proportions: { width: 1.05, height: 1, limbWidth: 1 },
    createTail: ({ color }) => ({
      tail: {
        shape: { tube: '-40,-76,36 -110,-56,62 -166,-84,66 -186,-132,48' },
        fill: color,
        shadowWidth: 9,
        markings: {
          rings: {
            line: ['-78,-104 -84,-20', '-116,-96 -140,-20', '-136,-104 -206,-62'],
            stroke: '#f8d3a0',
            width: 16,
          },
          tip: { shape: { center: [-190, -146], radius: [44, 30] }, fill: cocoa },
        },
      },
    }),
    createHead: ({ color, expression }) => ({
      ears: {
        shape: '-88,-16! -106,-66 -92,-106 -50,-92 -24,-60!',
        fill: cream,
        shadowWidth: 4,
        markings: { lining: { shape: '-76,-34! -88,-66 -82,-86 -58,-76 -44,-56!', fill: cocoa } },
        copies: [{}, { isFlipped: true }],
      },
      head: {
        shape:
          '0,-74 62,-56 92,-10 112,22! 98,28! 102,44! 60,70 0,80 -60,70 -102,44! -98,28! -112,22! -92,-10 -62,-56',
        fill: color,
        highlightWidth: 9,
        markings: {
          cheeks: {
            shape: '-116,6! -72,14 -52,44 -60,76! -116,60!',
            fill: cream,
            copies: [{}, { isFlipped: true }],
          },
          brows: {
            shape: [
              { center: [-26, -46], radius: [13, 8] },
              { center: [34, -46], radius: [13, 8] },
            ],
            fill: cream,
          },
        },
      },
      face: { parts: createMaskedEyes(expression, maskColor), offset: [4, -4] },
      snout: { shape: '4,14 32,26 40,54 4,74 -32,54 -24,26', fill: white },
      muzzle: { parts: createMuzzle(expression), offset: [4, 31] },
    }),
  };
}
