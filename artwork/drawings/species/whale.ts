import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { navy, sky, white } = COLORS;

export const WHALE: FreeformSpecies = {
  name: 'whale',
  color: '#5b9ad8',
  portraitSize: 'fullFigure',
  hatAnchor: { offset: [120, -248], rotation: 22, scale: 0.9 },
  createBody: ({ color, expression }) => ({
    spout: {
      shape: [
        { tube: '50,-262,5 42,-316,14 14,-338,20 -6,-320,14' },
        { tube: '54,-262,5 60,-330,14 84,-358,20 106,-346,14' },
        { dots: '-22,-298,6 42,-368,7 124,-366,5' },
      ],
      fill: white,
    },
    body: {
      shape:
        '200,-140 164,-232 60,-262 -36,-220 -96,-170 -130,-180 -136,-222! -96,-246 -84,-300! -132,-290 -158,-260! -186,-286 -234,-286! -218,-238 -178,-218! -172,-140 -110,-60 10,-24 144,-50',
      fill: color,
      shadowWidth: 22,
      markings: {
        belly: {
          shape: '210,-140! 150,-112 80,-106 10,-84 -50,-30! 30,-18 160,-44',
          fill: '#e3f3f2',
          shadowWidth: 10,
          markings: {
            grooves: {
              line: [
                '180,-118 140,-68 80,-30',
                '140,-108 100,-66 40,-28',
                '96,-104 56,-66 4,-32',
                '50,-96 -20,-40',
              ],
              stroke: sky,
              width: 3,
            },
          },
        },
        spots: {
          shape: { dots: '20,-226,8 -6,-206,5 44,-238,5 22,-202,4 -34,-192,6 -58,-174,4' },
          fill: sky,
        },
      },
    },
    flipper: {
      shape: '14,-100 -14,-48 -84,-20! -62,-76 -20,-118',
      fill: getShadowColor(color, 0.5),
      shadowWidth: 7,
    },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 84,
        mouth: { offset: [4, 18], scale: 1.15 },
        browColor: navy,
        blushColor: '#f79aa8',
      }),
      offset: [116, -166],
      rotation: -4,
      scale: 1.1,
    },
  }),
};
