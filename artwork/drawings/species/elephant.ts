import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';

const { pink, slate } = COLORS;

export const ELEPHANT: FreeformSpecies = {
  name: 'elephant',
  color: '#9db7d8',
  portraitSize: 330,
  legs: { hipX: -104, shoulderX: 20, length: 96, thighWidth: 72, ankleWidth: 56 },
  hatAnchor: { offset: [70, -290], rotation: 8 },
  heldItemAnchor: { offset: [204, -276], rotation: -10, scale: 0.8 },
  createBody: ({ color, expression, nearLegs }) => ({
    tail: { line: '-146,-170 -172,-146 -178,-112', stroke: color, width: 8 },
    tuft: { shape: '-178,-122! -168,-100 -182,-84! -190,-104', fill: slate },
    body: {
      shape: ['-152,-140 -110,-222 -20,-236 56,-190 60,-100 -30,-58 -124,-76', ...nearLegs],
      fill: color,
      shadowWidth: 18,
      markings: {
        freckles: {
          shape: { dots: '-108,-186,7 -124,-160,5 -98,-160,4' },
          fill: getHighlightColor(color, 0.4),
        },
      },
    },
    head: {
      shape: [
        { center: [62, -212], radius: [88, 84] },
        { tube: '110,-196,70 166,-182,46 204,-218,34 204,-272,30' },
      ],
      fill: color,
      shadowWidth: 12,
      markings: {
        wrinkles: {
          line: ['170,-204 176,-190', '186,-220 198,-212', '190,-240 204,-238'],
          stroke: getShadowColor(color),
          width: 3,
        },
      },
    },
    ear: {
      shape: '20,-264! -34,-304 -88,-260 -72,-180 -16,-140 20,-184!',
      fill: getHighlightColor(color, 0.14),
      shadowWidth: 7,
      markings: {
        lining: {
          shape: '10,-248 -32,-280 -66,-250 -52,-192 -14,-166 8,-196',
          fill: pink,
          edgeBlur: 3,
        },
      },
    },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 60,
        mouth: { offset: [0, 50], rotation: 14 },
        browColor: slate,
      }),
      offset: [84, -226],
    },
  }),
};
