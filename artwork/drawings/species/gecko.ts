import { createMaskedEyes } from '@/artwork/drawings/accessories/heroMask';
import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createMouth } from '@/artwork/engine/characters/face';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { butter, orange } = COLORS;

export function createGecko(maskColor: string): BipedSpecies {
  return {
    name: 'gecko',
    tags: ['lizard'],
    color: '#5fc9c0',
    proportions: { width: 0.86, height: 1, limbWidth: 0.8 },
    createTail: ({ color }) => ({
      tail: {
        shape: { tube: '-24,-80,44 -96,-44,38 -166,-52,28 -194,-100,20 -166,-128,14 -148,-104,8' },
        fill: color,
        shadowWidth: 7,
        markings: {
          spots: {
            shape: { dots: '-74,-58,7 -104,-40,6 -134,-48,7 -166,-54,5 -190,-84,5 -184,-118,4' },
            fill: orange,
          },
        },
      },
    }),
    createHead: ({ color, expression }) => ({
      head: {
        shape: [
          '4,-48 70,-34 104,16 78,60 6,78 -66,60 -94,16 -62,-34',
          { dots: '-38,-34,42 46,-34,42' },
        ],
        fill: color,
        shadowWidth: 8,
        markings: {
          chin: { shape: '-90,44! 6,52 100,42! 6,96', fill: butter },
          spots: {
            shape: { dots: '-46,-66,6 -26,-68,4 38,-68,4 58,-64,6 -82,14,5 92,14,5' },
            fill: orange,
          },
        },
      },
      face: { parts: createMaskedEyes(expression, maskColor), offset: [4, -22], scale: 1.14 },
      nostrils: { shape: { dots: '-2,16,2.8 16,16,2.8' }, fill: getShadowColor(color, 2) },
      smile: { line: '-42,32 6,42 54,30', stroke: COLORS.ink, width: 3.4 },
      mouth: { parts: createMouth('joy'), offset: [7, 42], stretch: [1.7, 1.2] },
    }),
  };
}
