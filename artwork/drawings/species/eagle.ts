import { createMaskedEyes } from '@/artwork/drawings/accessories/heroMask';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getHighlightColor } from '@/artwork/engine/characters/palette';

const { white, yellow } = COLORS;

export function createEagle({
  maskColor,
  cape,
  emblem,
}: {
  maskColor: string;
  cape: Drawing;
  emblem: Drawing;
}): FreeformSpecies {
  return {
    name: 'eagle',
    tags: ['bird'],
    color: '#8a5a3c',
    createBody: ({ color, expression }) => ({
      cape: { parts: cape, scale: 1.05 },
      wings: {
        shape:
          '40,-190! 110,-222 170,-280 216,-306! 208,-262 190,-246! 222,-250! 204,-214 178,-204! 204,-196! 176,-168 148,-168! 164,-150! 128,-136 108,-142! 112,-122! 50,-118!',
        fill: color,
        shadowWidth: 10,
        outset: 2,
        markings: {
          feathers: {
            line: ['110,-196 170,-240', '106,-178 160,-200', '96,-162 134,-168'],
            stroke: getHighlightColor(color),
            width: 4,
          },
        },
        copies: [{}, { isFlipped: true }],
      },
      legs: {
        line: ['28,-50 30,-10', '8,-5 30,-14 54,-5', '30,-14 32,-3'],
        stroke: yellow,
        width: 13,
        copies: [{}, { isFlipped: true }],
      },
      body: {
        shape: '0,-214 54,-190 70,-120 52,-56 30,-36! 0,-52! -30,-36! -52,-56 -70,-120 -54,-190',
        fill: color,
        shadowWidth: 12,
        markings: { belt: { line: '-70,-84 0,-74 70,-84', stroke: maskColor, width: 14 } },
      },
      emblem: { parts: emblem, offset: [4, -122] },
      head: {
        shape:
          '0,-340 58,-322 82,-268 76,-206 66,-176! 44,-188! 30,-162! 6,-180! -16,-160! -34,-186! -62,-172! -76,-214 -82,-276 -72,-308! -92,-326! -58,-328! -66,-350!',
        fill: white,
        shadowWidth: 9,
      },
      face: { parts: createMaskedEyes(expression, maskColor), offset: [2, -276], scale: 0.95 },
      lowerBeak: { shape: '-6,-232! 48,-228! 30,-204 8,-210', fill: COLORS.orange },
      beak: {
        shape: '-14,-236! 8,-262 50,-260 78,-234 70,-200! 54,-224 20,-226',
        fill: yellow,
        shadowWidth: 5,
      },
      nostril: { shape: { center: [26, -249], radius: [4, 2.5] }, fill: color },
    }),
  };
}
