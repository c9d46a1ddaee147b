import { createSparkles } from '@/artwork/drawings/scenery/sky';
import { parseScaledCopies } from '@/artwork/drawings/scenery/storybook';
import { COLORS } from '@/artwork/engine/characters/palette';
import { createStaggeredGrid } from '@/artwork/engine/characters/placement';
import type { Prop } from '@/artwork/engine/characters/sprite';
import { SWIRL_LOLLIPOP, TREAT_PAIL, WITCH_HAT } from './costumes';
import { CANDY_CORN_KERNEL, createPatchPumpkin } from './scenery';

const { brown, butter, cream, ink, orange, pink, slate, tan, white, yellow } = COLORS;

export const BUBBLING_CAULDRON: Prop = {
  id: 'hollow-cauldron',
  drawing: {
    feet: { line: ['-70,-40 -86,-8', '70,-40 86,-8'], stroke: ink, width: 22 },
    spoon: { line: '30,-190 84,-290', stroke: tan, width: 13 },
    pot: {
      shape: '-104,-180! 104,-180! 130,-100 84,-26 0,-14 -84,-26 -130,-100',
      fill: slate,
      shadowWidth: 16,
      markings: {
        stars: createSparkles({ points: '0,-92,30 -64,-100,16 64,-100,14', color: yellow }),
      },
    },
    foam: {
      shape: { dots: '-76,-196,28 -30,-208,36 22,-202,30 72,-198,30' },
      fill: '#b4e05c',
      highlightWidth: 8,
    },
    rim: { shape: { tube: '-112,-178,28 112,-178,28' }, fill: '#5d6084', shadowWidth: 6 },
    drip: {
      shape: [{ tube: '-56,-190,30 -56,-150,18' }, { tube: '-34,-190,24 -32,-168,16' }],
      fill: '#b4e05c',
    },
    bubbles: {
      shape: { center: [0, 0], radius: 18 },
      fill: '#c9ec7c',
      markings: { glint: { shape: { dots: '6,-6,5' }, fill: white } },
      copies: parseScaledCopies('-50,-274,1 4,-310,0.7 -30,-350,0.5'),
    },
  },
};

export const GRINNING_PUMPKINS: Prop = {
  id: 'hollow-grinning-pumpkins',
  drawing: {
    large: { parts: createPatchPumpkin({ color: orange, isCarved: true }), scale: 1.7 },
    small: {
      parts: createPatchPumpkin({ color: '#f9a93f', isCarved: true }),
      offset: [4, -170],
      rotation: 8,
      scale: 1.1,
    },
    hat: { parts: WITCH_HAT, offset: [20, -284], rotation: 10, scale: 0.7 },
  },
};

export const CANDY_HAUL: Prop = {
  id: 'hollow-candy-haul',
  drawing: {
    lollipop: { parts: SWIRL_LOLLIPOP, offset: [20, -120], rotation: 14 },
    pail: { parts: TREAT_PAIL, offset: [0, -236], scale: 2.2 },
    candy: {
      parts: CANDY_CORN_KERNEL,
      copies: [
        { offset: [-110, -22], rotation: -20 },
        { offset: [112, -20], rotation: 70 },
        { offset: [-50, -160], rotation: -24 },
      ],
    },
  },
};

export const HARVEST_BALE: Prop = {
  id: 'hollow-harvest-bale',
  drawing: {
    bale: {
      shape: { x: -136, y: -124, width: 272, height: 124, cornerRadius: 18 },
      fill: '#eec45c',
      shadowWidth: 12,
      markings: {
        straw: {
          line: '0,0 28,-2',
          stroke: '#c9963a',
          width: 3,
          copies: createStaggeredGrid({
            origin: [-140, -106],
            spacing: [52, 22],
            columnCount: 6,
            rowCount: 5,
          }),
        },
        twine: { line: ['-70,-124 -70,0', '70,-124 70,0'], stroke: brown, width: 7 },
      },
    },
  },
};

export const BOO_LETTERING: Prop = {
  id: 'hollow-boo',
  drawing: {},
  headlines: [
    {
      text: 'BOO!',
      fontId: 'Chewy_400Regular',
      fontSize: 210,
      x: 0,
      y: 0,
      tilt: 7,
      trackingEm: 0.06,
      fill: ['#fba445', cream, '#cfe672', pink],
      shadowColor: ink,
    },
  ],
};

export const TRICK_OR_TREAT_LETTERING: Prop = {
  id: 'hollow-trick-or-treat',
  drawing: {},
  headlines: [
    {
      text: 'Trick or Treat!',
      fontId: 'Chewy_400Regular',
      fontSize: 116,
      x: 0,
      y: 0,
      tilt: 3,
      arcRadius: 1400,
      trackingEm: 0.02,
      fill: butter,
      shadowColor: ink,
    },
  ],
};

export const MONSTER_BASH_LETTERING: Prop = {
  id: 'hollow-monster-bash',
  drawing: {},
  headlines: [
    {
      text: 'MONSTER BASH',
      fontId: 'LilitaOne_400Regular',
      fontSize: 100,
      x: 0,
      y: 0,
      tilt: 5,
      trackingEm: 0.03,
      fill: ['#cfe672', '#fba445', pink, cream],
      shadowColor: ink,
    },
  ],
};
