import { createBlush, createEye } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';

const { ink, lilac, orange, red } = COLORS;

export const TOUCAN: FreeformSpecies = {
  name: 'toucan',
  tags: ['bird', 'tropical'],
  color: '#3a3450',
  portraitSize: 440,
  hatAnchor: { offset: [-8, -330], rotation: -14, scale: 0.8 },
  createBody: ({ color, expression }) => ({
    tail: {
      shape: [{ tube: '-50,-100,40 -136,-44,36' }, { tube: '-40,-86,40 -106,-24,32' }],
      fill: color,
      highlightWidth: 5,
    },
    undertail: {
      shape: { center: [-44, -58], radius: [30, 22], lobeCount: 7, lobeDepth: 0.2 },
      fill: red,
    },
    feet: {
      line: ['0,-50 0,-10', '-16,-2 0,-12! 20,-2', '0,-12 3,0'],
      stroke: '#5b9ad8',
      width: 10,
      copies: [{ offset: [-12, -3] }, { offset: [34, -3] }],
    },
    body: {
      shape: '4,-338 62,-310 74,-240 84,-150 52,-62 -10,-44 -72,-86 -84,-170 -68,-250 -52,-314',
      fill: color,
      highlightWidth: 7,
      markings: {
        bibEdge: { shape: { center: [48, -206], radius: [62, 68] }, fill: red },
        bib: {
          shape: '20,-314 80,-300 100,-200 52,-152 -6,-190 -22,-266',
          fill: '#fde27a',
          shadowWidth: 6,
        },
      },
    },
    wing: {
      shape: '-30,-200 -6,-140 -36,-88 -110,-74! -98,-150 -70,-198',
      fill: '#565078',
      shadowWidth: 7,
      markings: {
        quills: {
          line: ['-40,-150 -56,-112 -84,-92', '-64,-158 -76,-128 -90,-112'],
          stroke: lilac,
          width: 3,
        },
      },
    },
    bill: {
      shape: '58,-318! 140,-330 210,-298 236,-236! 196,-244 130,-234 62,-244!',
      fill: '#a9d152',
      shadowWidth: 6,
      markings: {
        flash: { shape: '60,-292! 130,-296 196,-266! 60,-266!', fill: orange },
        lowerBill: { shape: '60,-268! 150,-270 220,-250! 130,-226 60,-236!', fill: '#45b7b0' },
        tip: { shape: { center: [238, -266], radius: [44, 64] }, fill: red },
        gape: { line: '62,-274 76,-267 160,-270 230,-244', stroke: ink, width: 3 },
      },
    },
    eyeRing: { shape: { center: [26, -280], radius: 21 }, fill: '#8fd8d0' },
    cheek: createBlush({ center: [20, -242] }),
    face: { parts: createEye({ expression }), offset: [27, -280], scale: 1.3 },
  }),
};
