import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { createStaggeredGrid } from '@/artwork/engine/characters/placement';

const { navy, orange, slate } = COLORS;

export const BUDGIE: FreeformSpecies = {
  name: 'budgie',
  tags: ['parakeet', 'bird'],
  color: '#7cc45a',
  portraitSize: 240,
  hatAnchor: { offset: [26, -300], rotation: 10, scale: 0.8 },
  createBody: ({ color, expression }) => ({
    tail: {
      shape: [
        '-30,-90! -100,-40 -168,-12! -90,-18 -10,-50!',
        '-36,-104! -110,-66 -176,-48! -100,-42 -20,-66!',
      ],
      fill: '#3b86bd',
      shadowWidth: 5,
    },
    legs: {
      line: ['0,-40 0,-6', '-14,-2 0,-8! 18,-2'],
      stroke: '#e58f8f',
      width: 8,
      copies: [{ offset: [-8, 0] }, { offset: [36, 0] }],
    },
    raisedWing: {
      shape: '60,-170! 120,-186 172,-232! 170,-190 154,-176! 158,-158 136,-144! 132,-124 70,-104!',
      fill: '#e6df72',
      shadowWidth: 6,
      markings: {
        bars: {
          line: [
            '104,-184 112,-156 102,-116',
            '130,-198 138,-170 126,-130',
            '154,-220 158,-196 150,-172',
          ],
          stroke: slate,
          width: 5,
        },
      },
    },
    body: {
      shape: '16,-230 78,-190 88,-110 52,-42 -10,-34 -58,-90 -52,-180',
      fill: color,
      shadowWidth: 12,
    },
    wing: {
      shape: '-26,-180 0,-136 -26,-78 -94,-52! -82,-130 -60,-174',
      fill: '#e6df72',
      shadowWidth: 6,
      markings: {
        scallops: {
          line: '-11,0 0,9 11,0',
          stroke: slate,
          width: 5,
          copies: createStaggeredGrid({
            origin: [-92, -166],
            spacing: [25, 22],
            columnCount: 4,
            rowCount: 5,
          }),
        },
      },
    },
    head: {
      shape: '20,-304 76,-280 90,-226 68,-174 22,-162 -28,-176 -52,-226 -36,-280',
      fill: '#fde45f',
      shadowWidth: 6,
      markings: {
        bars: {
          line: [
            '-56,-246 -36,-250 -22,-262',
            '-50,-268 -28,-270 -10,-282',
            '-34,-288 -14,-288 4,-298',
            '-58,-224 -42,-228 -30,-238',
          ],
          stroke: slate,
          width: 4,
        },
        throatSpots: { shape: { dots: '-10,-184,5 12,-176,5 42,-176,5 62,-186,5' }, fill: navy },
      },
    },
    face: {
      parts: createFace({ expression, eyeDistance: 62, mouth: null, blushColor: '#8b8fe0' }),
      offset: [30, -240],
      scale: 0.92,
    },
    beak: { shape: '18,-224! 46,-224! 42,-204 32,-192! 22,-204', fill: orange, shadowWidth: 3 },
    cere: { shape: { center: [32, -226], radius: [15, 7] }, fill: '#5c94dd' },
  }),
};
