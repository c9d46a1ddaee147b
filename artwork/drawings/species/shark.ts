import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';

const { navy, white } = COLORS;

export const SHARK: FreeformSpecies = {
  name: 'shark',
  tags: ['fish'],
  color: '#7f9cc0',
  portraitSize: 300,
  hatAnchor: { offset: [128, -248], rotation: 16, scale: 0.85 },
  createBody: ({ color, expression }) => ({
    farFins: {
      shape: [
        '60,-250! 20,-316 -50,-352! -36,-290 -50,-220!',
        '90,-80! 130,-30 176,-16! 160,-90!',
        '-70,-100! -116,-66! -110,-120!',
      ],
      fill: getShadowColor(color, 0.5),
      shadowWidth: 7,
    },
    body: {
      shape:
        '226,-180 170,-238 60,-262 -50,-232 -126,-184 -160,-180! -190,-240 -240,-276! -226,-200 -208,-160! -222,-116 -226,-76! -182,-100 -152,-134! -80,-84 30,-52 140,-72 198,-122',
      fill: color,
      shadowWidth: 16,
      highlightWidth: 10,
      markings: {
        belly: {
          shape: '236,-166! 160,-158 90,-158 30,-134 -60,-120 -150,-136! -100,-40! 220,-40!',
          fill: '#f1f6f6',
        },
        spots: {
          shape: { dots: '-50,-204,6 -74,-188,4 -28,-218,4' },
          fill: getHighlightColor(color),
        },
      },
    },
    gills: {
      line: '0,-198 -7,-178 0,-158',
      stroke: getShadowColor(color, 1.2),
      width: 4.5,
      copies: [{ offset: [22, 0] }, { offset: [4, 2] }, { offset: [-14, 4] }],
    },
    nearFin: { shape: '30,-112 0,-50 -70,-12! -52,-74 -20,-122', fill: color, shadowWidth: 9 },
    grin: {
      shape: '70,-142! 130,-134 190,-146! 166,-104 120,-88 84,-104',
      fill: COLORS.mouth,
      markings: {
        tongue: { shape: { center: [122, -88], radius: [30, 17] }, fill: COLORS.tongue },
        teeth: {
          shape: '-10,-5! 10,-5! 0,14!',
          fill: white,
          outset: 1.5,
          copies: distributeAlong('76,-141 130,-134 184,-145', 5),
        },
      },
    },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 68,
        mouth: null,
        browColor: navy,
        blushColor: '#f79aa8',
      }),
      offset: [126, -192],
      scale: 1.15,
    },
  }),
};
