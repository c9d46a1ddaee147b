import type { Part } from '@/artwork/engine/characters/drawing';
import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import type { Spline } from '@/artwork/engine/characters/splines';

const { cream, pink, plum } = COLORS;

function createCoil(
  tube: Spline,
  { color, bandCount }: { color: string; bandCount: number },
): Part {
  const copies = distributeAlong(tube, bandCount);
  return {
    shape: { tube },
    fill: color,
    shadowWidth: 11,
    markings: {
      bands: { line: '0,-40 5,0 0,40', stroke: cream, width: 22, copies },
      bandCenters: { line: '0,-40 5,0 0,40', stroke: plum, width: 10, copies },
    },
  };
}

export const SNAKE: FreeformSpecies = {
  name: 'snake',
  tags: ['reptile'],
  color: '#f2705c',
  hatAnchor: { offset: [42, -362], rotation: -8, scale: 0.8 },
  createBody: ({ color, expression }) => ({
    tail: createCoil('-90,-30,50 -156,-44,36 -178,-94,22 -164,-134,7', { color, bandCount: 2 }),
    neck: createCoil('10,-110,58 50,-170,54 4,-236,50 30,-300,50', { color, bandCount: 3 }),
    lowerCoil: createCoil('-96,-40,62 0,-30,64 104,-40,62', { color, bandCount: 3 }),
    upperCoil: createCoil('-66,-98,58 0,-86,60 74,-98,58', { color, bandCount: 2 }),
    tongue: {
      line: ['104,-284 140,-274 160,-280! 176,-294', '160,-280 180,-274'],
      stroke: '#c9305a',
      width: 5,
    },
    head: {
      shape: '44,-368 102,-350 130,-304 100,-264 36,-256 -18,-282 -14,-340',
      fill: color,
      shadowWidth: 8,
      highlightWidth: 6,
    },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 54,
        hasSclera: true,
        blushColor: pink,
        mouth: { offset: [4, 26], scale: 1.1 },
      }),
      offset: [58, -320],
      scale: 1.15,
      rotation: -4,
    },
  }),
};
