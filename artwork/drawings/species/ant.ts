import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { getHighlightColor } from '@/artwork/engine/characters/palette';

const ANT_LIMB = '#7c3a30';

export const ANT: FreeformSpecies = {
  name: 'ant',
  color: '#c9623f',
  heldItemAnchor: { offset: [148, -208] },
  neckwearAnchor: { offset: [14, -182], scale: 0.7 },
  createBody: ({ color, expression }) => ({
    limbs: {
      line: [
        '-6,-104 -24,-56! -20,-8! -42,-6',
        '14,-104 46,-60! 40,-8! 64,-6',
        '24,-160 96,-160! 146,-204',
        '24,-132 74,-114! 104,-128',
        '-4,-160 -58,-172! -92,-208',
        '0,-134 -44,-146! -70,-150',
      ],
      stroke: ANT_LIMB,
      width: 12,
    },
    hands: { shape: { dots: '148,-206,13 106,-129,11 -94,-210,12' }, fill: ANT_LIMB },
    gaster: {
      shape: '-8,-100 -54,-136 -124,-116 -160,-52! -92,-36 -30,-54',
      fill: color,
      shadowWidth: 11,
      highlightWidth: 8,
      markings: {
        bands: {
          line: ['-70,-140 -74,-90 -48,-40', '-110,-130 -112,-80 -88,-32'],
          stroke: ANT_LIMB,
          width: 4,
        },
      },
    },
    thorax: { shape: { dots: '12,-158,33 6,-114,27' }, fill: color, shadowWidth: 7 },
    head: {
      offset: [14, -254],
      rotation: -6,
      parts: {
        antennae: {
          line: ['-22,-60 -30,-116! -72,-124', '22,-60 30,-116! 72,-124'],
          stroke: ANT_LIMB,
          width: 7,
        },
        skull: {
          shape: '0,-70 62,-48 76,8 44,56 0,68 -44,56 -76,8 -62,-48',
          fill: getHighlightColor(color, 0.18),
          shadowWidth: 8,
        },
        face: {
          parts: createFace({ expression, eyeDistance: 58, hasSclera: true, browColor: ANT_LIMB }),
          offset: [4, -2],
          scale: 1.1,
        },
      },
    },
  }),
};
