import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import { createTruckCab, createWheelRow } from './vehicleParts';

const { coral, cream, red, slate, teal, yellow } = COLORS;

export const DUMP_TRUCK: FreeformSpecies = {
  name: 'dump truck',
  color: red,
  portraitSize: 'fullFigure',
  hatAnchor: { offset: [108, -268], rotation: 4, scale: 0.95 },
  heldItemAnchor: { offset: [-99, -202], rotation: -7, scale: 1.1 },
  createBody: ({ color, expression }) => ({
    bed: {
      offset: [-170, -92],
      rotation: -7,
      parts: {
        side: { shape: '-34,-108! 196,-108! 190,4! 0,4!', fill: yellow, shadowWidth: 14 },
        ribs: {
          line: ['26,-80 36,-20', '72,-80 76,-20', '116,-80 116,-20', '160,-80 156,-20'],
          stroke: getShadowColor(yellow),
          width: 9,
        },
        rim: { line: '-36,-108 200,-108', stroke: getHighlightColor(yellow), width: 16 },
      },
    },
    cab: { parts: createTruckCab({ color, expression }) },
    wheels: createWheelRow({ radius: 52, hubColor: color, axleXs: [-112, 112] }),
  }),
};

export const MIXER_TRUCK: FreeformSpecies = {
  name: 'mixer truck',
  tags: ['cement mixer'],
  color: teal,
  portraitSize: 'fullFigure',
  hatAnchor: { offset: [108, -256], rotation: 8, scale: 0.9 },
  createBody: ({ color, expression }) => ({
    struts: { line: ['-140,-84 -134,-150', '0,-84 -4,-130'], stroke: slate, width: 16 },
    mixer: {
      offset: [-76, -182],
      rotation: 18,
      parts: {
        drum: {
          shape: '-116,-38! -30,-82 60,-74 104,0 60,74 -30,82 -116,38!',
          fill: cream,
          shadowWidth: 16,
          markings: {
            stripes: {
              line: ['-90,-80 -56,0 -70,90', '-26,-90 8,0 -6,90', '38,-90 72,0 58,90'],
              stroke: coral,
              width: 24,
            },
          },
        },
        rim: { line: '-118,-40 -118,40', stroke: color, width: 18 },
      },
    },
    cab: { parts: createTruckCab({ color, expression }) },
    wheels: createWheelRow({ radius: 42, hubColor: color, axleXs: [-136, -48, 118] }),
  }),
};
