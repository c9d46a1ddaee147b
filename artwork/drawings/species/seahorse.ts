import { createBlush, createEye } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import { mapRange } from '@/artwork/engine/core/geometry';

const { cocoa, coral, cream, orange, pink, rose, tan } = COLORS;

export const SEAHORSE: FreeformSpecies = {
  name: 'seahorse',
  color: '#f9b942',
  portraitSize: 'fullFigure',
  createBody: ({ color, expression }) => ({
    dorsalFin: {
      shape: '-40,-190! -104,-226! -122,-198 -114,-182! -128,-160 -112,-146! -108,-116! -40,-140!',
      fill: pink,
      shadowWidth: 6,
      markings: {
        rays: {
          line: ['-50,-174 -108,-198', '-50,-164 -114,-164', '-50,-152 -102,-134'],
          stroke: rose,
          width: 3,
        },
      },
    },
    crest: {
      shape: '-16,6! 0,-26! 16,6!',
      fill: coral,
      outset: 4,
      copies: distributeAlong('-50,-220 -50,-280 -52,-340 -10,-380 46,-370', 7),
    },
    body: {
      shape: [
        {
          tube: '-8,-290,70 -12,-232,84 8,-170,122 -4,-112,80 -26,-60,44 -8,-16,31 38,-12,25 58,-44,19 38,-66,14 20,-48,9',
        },
        { center: [10, -168], radius: [62, 64] },
      ],
      fill: color,
      shadowWidth: 10,
      markings: {
        belly: {
          shape: { center: [56, -170], radius: [48, 80] },
          fill: cream,
          markings: {
            ridges: {
              line: mapRange(
                6,
                (index) => `0,${index * 22 - 226} 40,${index * 22 - 218} 84,${index * 22 - 224}`,
              ),
              stroke: tan,
              width: 3.5,
            },
          },
        },
        spots: {
          shape: { dots: '-26,-206,6 -18,-176,4 -32,-152,6 -18,-122,4 -28,-84,5 -26,-48,4' },
          fill: orange,
        },
      },
    },
    head: {
      shape: [
        { center: [10, -320], radius: [68, 62] },
        { tube: '46,-298,50 96,-290,28 126,-292,36' },
      ],
      fill: color,
      shadowWidth: 8,
    },
    lips: { line: '112,-288 126,-284 138,-292', stroke: cocoa, width: 3.4 },
    cheek: createBlush({ center: [10, -294], radius: 17 }),
    face: { parts: createEye({ expression, hasLashes: true }), offset: [32, -326], scale: 1.4 },
  }),
};
