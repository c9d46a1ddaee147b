import { createMaskedEyes } from '@/artwork/drawings/accessories/heroMask';
import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createMouth } from '@/artwork/engine/characters/face';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { cream, pink } = COLORS;

export function createRhinoceros(maskColor: string): BipedSpecies {
  return {
    name: 'rhino',
    color: '#a3abc4',
    portraitSize: 310,
    proportions: { width: 1.45, height: 1.08, limbWidth: 1.3 },
    createHead: ({ color, expression }) => ({
      ears: {
        shape: '0,0! -20,-30 -6,-62! 18,-32',
        fill: color,
        outset: 2,
        markings: { lining: { shape: '0,-8! -10,-30 -4,-48! 8,-30', fill: pink } },
        copies: [
          { offset: [-58, -52], rotation: -28 },
          { offset: [30, -62], rotation: 16 },
        ],
      },
      head: {
        shape: '-14,-78 44,-62 74,-14 128,4 144,48 108,82 10,86 -66,66 -92,4 -72,-54',
        fill: color,
        shadowWidth: 12,
      },
      face: { parts: createMaskedEyes(expression, maskColor), offset: [-10, -18], scale: 0.92 },
      horns: {
        shape: ['92,12! 116,-30 132,-82! 146,-26 138,22! 114,24', '64,4! 78,-34! 94,4! 80,10'],
        fill: cream,
        shadowWidth: 6,
        outset: 1,
      },
      nostril: { shape: { center: [120, 42], radius: [5, 7] }, fill: getShadowColor(color, 2) },
      mouth: { parts: createMouth(expression), offset: [56, 48], rotation: 5, scale: 1.5 },
    }),
  };
}
