import { createMaskedEyes } from '@/artwork/drawings/accessories/heroMask';
import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createMuzzle } from '@/artwork/engine/characters/face';
import { COLORS } from '@/artwork/engine/characters/palette';

const { pink, white } = COLORS;

export function createSkunk(maskColor: string): BipedSpecies {
  return {
    name: 'skunk',
    color: '#403a50',
    proportions: { width: 0.98, height: 0.95, limbWidth: 0.9 },
    createTail: ({ color }) => ({
      tail: {
        shape:
          '-36,-62! -130,-66 -190,-140 -186,-226 -214,-246 -240,-232! -232,-304 -166,-334 -102,-290 -88,-200 -78,-136 -36,-108!',
        fill: color,
        highlightWidth: 6,
        markings: {
          stripe: {
            shape: {
              tube: '-50,-84,14 -118,-116,34 -138,-200,42 -160,-280,42 -206,-286,28 -236,-240,8',
            },
            fill: white,
            shadowWidth: 5,
          },
        },
      },
    }),
    createHead: ({ color, expression }) => ({
      ears: { shape: { dots: '-62,-56,22 64,-56,22' }, fill: color },
      earLinings: { shape: { dots: '-64,-58,12 66,-58,12' }, fill: pink },
      head: {
        shape: '0,-70 58,-52 84,-4 100,30! 58,64 4,78 -54,64 -98,30! -82,-4 -58,-52',
        fill: color,
        highlightWidth: 7,
      },
      blaze: {
        shape: '4,20! -8,-36 -30,-70 -14,-98 22,-108! 16,-92! 42,-90! 34,-66 16,-36',
        fill: white,
        shadowWidth: 4,
      },
      face: { parts: createMaskedEyes(expression, maskColor), offset: [3, -2], scale: 0.96 },
      snout: { shape: '4,16 28,30 36,56 4,76 -28,56 -20,30', fill: white },
      muzzle: { parts: createMuzzle(expression, COLORS.rose), offset: [4, 33] },
    }),
  };
}
