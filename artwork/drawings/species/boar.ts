import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getHighlightColor } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';

const { cocoa, ink, tan, white } = COLORS;

export const BOAR: FreeformSpecies = {
  name: 'boar',
  tags: ['pig', 'hog'],
  color: '#96664d',
  portraitSize: 310,
  hatAnchor: { offset: [84, -240], rotation: 6, scale: 0.95 },
  legs: { hipX: -92, shoulderX: 44, length: 70, thighWidth: 62, ankleWidth: 32, hoofColor: ink },
  createBody: ({ color, expression, nearLegs }) => ({
    tail: { line: '-146,-130 -178,-138 -180,-162 -164,-156 -192,-136', stroke: color, width: 8 },
    bristles: {
      shape: '-18,10! -12,-28! 18,10!',
      fill: cocoa,
      outset: 2,
      copies: distributeAlong('-140,-150 -90,-200 20,-218', 8),
    },
    body: {
      shape: ['-152,-116 -104,-194 0,-216 90,-180 100,-90 40,-44 -40,-40 -120,-56', ...nearLegs],
      fill: color,
      shadowWidth: 14,
      markings: {
        stripes: {
          line: [
            '-122,-150 -70,-178 -10,-182',
            '-126,-116 -70,-142 -20,-144',
            '-106,-88 -66,-106 -22,-106',
          ],
          stroke: tan,
          width: 8,
          dashArray: '44 16',
        },
      },
    },
    ears: {
      shape: '-30,-66! -70,-108 -98,-108! -96,-64 -68,-30!',
      fill: cocoa,
      markings: { lining: { shape: '-50,-60! -86,-94! -72,-52', fill: '#e9a09a' } },
      offset: [84, -158],
      copies: [{}, { isFlipped: true, scale: 0.94 }],
    },
    head: {
      shape:
        '84,-246 150,-220 180,-150 156,-90 90,-70 20,-88 -14,-116! -2,-128! -18,-146! -2,-158 20,-218',
      fill: getHighlightColor(color, 0.14),
      shadowWidth: 9,
    },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 66,
        browColor: cocoa,
        mouth: { offset: [3, 62], scale: 0.9 },
      }),
      offset: [94, -178],
      scale: 1.2,
    },
    tusks: {
      shape: [
        { tube: '64,-104,16 46,-116,13 42,-142,3' },
        { tube: '136,-104,16 156,-116,13 160,-142,3' },
      ],
      fill: white,
    },
    snout: {
      shape: { center: [100, -136], radius: [38, 27] },
      fill: '#eda59c',
      shadowWidth: 5,
      markings: {
        nostrils: {
          shape: [
            { center: [88, -136], radius: [5, 8] },
            { center: [114, -136], radius: [5, 8] },
          ],
          fill: cocoa,
        },
      },
    },
  }),
};
