import type { Part } from '@/artwork/engine/characters/drawing';
import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getHighlightColor } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';

const { coral, teal, yellow } = COLORS;

const PLATE = '-20,16! -36,-30 0,-86! 36,-30 20,16!';

function createPlates(count: number, fill: string, maximumScale: number): Part {
  return {
    shape: PLATE,
    fill,
    shadowWidth: 7,
    markings: { rib: { line: '0,0 0,-52', stroke: getHighlightColor(fill, 0.4), width: 4 } },
    copies: distributeAlong('-166,-116 -104,-168 -20,-200 60,-184 110,-150', count).map(
      ({ offset, rotation, fraction }) => ({
        offset,
        rotation,
        scale: maximumScale * (0.45 + 0.55 * Math.sin(fraction * Math.PI)),
      }),
    ),
  };
}

export const STEGOSAURUS: FreeformSpecies = {
  name: 'stegosaurus',
  color: '#b39ae0',
  portraitSize: 'fullFigure',
  legs: { hipX: -76, shoulderX: 56, length: 76, thighWidth: 62, ankleWidth: 44 },
  hatAnchor: { offset: [166, -226], rotation: 10, scale: 0.75 },
  createBody: ({ color, expression, nearLegs }) => ({
    farPlates: createPlates(4, teal, 1.35),
    nearPlates: createPlates(5, yellow, 1.1),
    tailSpikes: {
      shape: [
        { tube: '-202,-134,16 -198,-184,3' },
        { tube: '-210,-140,15 -232,-186,3' },
        { tube: '-204,-128,15 -250,-132,3' },
      ],
      fill: coral,
    },
    body: {
      shape: [
        '-222,-152! -166,-120 -104,-170 -20,-204 60,-188 130,-170 124,-90 50,-46 -60,-46 -164,-74',
        ...nearLegs,
      ],
      fill: color,
      shadowWidth: 16,
      markings: {
        spots: {
          shape: {
            dots: '-70,-146,13 -30,-168,10 -30,-130,8 12,-152,15 50,-156,8 -106,-124,8 40,-120,6 -140,-104,5',
          },
          fill: getHighlightColor(color, 0.5),
        },
      },
    },
    head: {
      shape: '88,-170 118,-222 180,-226 226,-190 232,-142 186,-112 116,-120',
      fill: color,
      shadowWidth: 8,
    },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 58,
        mouth: { offset: [6, 28], scale: 1.1 },
        hasSclera: true,
      }),
      offset: [166, -176],
      scale: 0.92,
    },
  }),
};
