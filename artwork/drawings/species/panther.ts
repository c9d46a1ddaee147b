import { createMaskedEyes } from '@/artwork/drawings/accessories/heroMask';
import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createMuzzle } from '@/artwork/engine/characters/face';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { lilac, pink } = COLORS;

export function createPanther(maskColor: string): BipedSpecies {
  return {
    name: 'panther',
    color: '#4d4468',
    proportions: { width: 0.98, height: 1.05, limbWidth: 0.98 },
    createTail: ({ color }) => ({
      tail: {
        shape: { tube: '-36,-80,20 -110,-86,20 -170,-112,20 -186,-170,21 -156,-200,22' },
        fill: color,
        highlightWidth: 5,
      },
    }),
    createHead: ({ color, expression }) => ({
      ears: {
        shape: '-80,-26! -90,-72 -66,-94 -28,-64!',
        fill: color,
        markings: { lining: { shape: { center: [-64, -62], radius: [13, 18] }, fill: lilac } },
        copies: [{}, { isFlipped: true }],
      },
      head: {
        shape: '0,-72 60,-58 88,-8 88,34 50,68 4,82 -46,68 -86,34 -88,-8 -60,-58',
        fill: color,
        highlightWidth: 10,
        markings: {
          rosettes: {
            shape: { dots: '-14,-50,5 6,-56,5 24,-48,5 4,-38,4' },
            fill: getShadowColor(color),
          },
        },
      },
      face: { parts: createMaskedEyes(expression, maskColor), offset: [3, -6] },
      snout: { shape: [{ dots: '-13,42,23 23,42,23 5,58,19' }], fill: '#b4a9cc' },
      whiskers: {
        line: ['-36,40 -104,34', '-36,48 -98,60', '46,40 110,34', '46,48 104,60'],
        stroke: lilac,
        width: 2.4,
      },
      muzzle: { parts: createMuzzle(expression, pink), offset: [5, 27], scale: 1.2 },
    }),
  };
}
