import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createFace } from '@/artwork/engine/characters/face';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { cocoa, cream, ink, pink, rose } = COLORS;

export const ANTEATER: BipedSpecies = {
  name: 'anteater',
  color: '#ab9080',
  pawColor: '#54424a',
  portraitSize: 350,
  proportions: { width: 1.1, height: 1.05, limbWidth: 1 },
  hatAnchor: { offset: [-4, -52], rotation: -8, scale: 0.8 },
  createTail: () => ({
    tail: {
      shape:
        '-40,-66! -110,-36! -108,-52! -164,-46! -154,-66! -204,-82! -184,-98! -222,-136! -196,-140! -216,-196! -192,-188! -186,-250! -128,-196 -92,-140 -40,-116!',
      fill: '#76605c',
      outset: 2,
      shadowWidth: 10,
      markings: {
        hair: {
          line: [
            '-70,-92 -130,-120 -176,-196',
            '-90,-80 -146,-100 -186,-130',
            '-110,-142 -140,-178 -166,-216',
          ],
          stroke: '#c5ad9b',
          width: 3.5,
        },
      },
    },
  }),
  createHead: ({ color, expression }) => ({
    ears: {
      shape: { dots: '-54,-44,19 40,-54,16' },
      fill: getShadowColor(color),
      markings: { linings: { shape: { dots: '-56,-46,9 42,-57,7' }, fill: pink } },
    },
    tongue: { line: '184,40 206,54 226,42 218,26 208,34', stroke: rose, width: 6 },
    head: {
      shape: '-68,10 -48,-44 8,-58 66,-32 126,-4 184,14 186,42 120,42 56,58 -10,74 -52,56',
      fill: color,
      shadowWidth: 7,
      highlightWidth: 8,
      markings: {
        snout: { shape: { center: [170, 26], radius: [70, 40] }, fill: '#dcc7b3', edgeBlur: 7 },
        stripeEdge: { line: '-76,26 -30,62 40,72', stroke: cream, width: 26 },
        stripe: { line: '-80,32 -32,68 40,78', stroke: '#54424a', width: 22 },
      },
    },
    nose: { shape: { center: [188, 22], radius: [11, 12] }, fill: ink },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 50,
        mouth: null,
        hasSclera: true,
        browColor: cocoa,
      }),
      offset: [10, -8],
    },
    smile: { line: '74,26 96,34 124,32', stroke: ink, width: 3 },
  }),
};
