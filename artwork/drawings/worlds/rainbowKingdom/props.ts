import { CROWN } from '@/artwork/drawings/accessories/hats';
import { createTeacup, POURING_TEAPOT } from '@/artwork/drawings/accessories/heldItems';
import { createBlossom } from '@/artwork/drawings/scenery/plants';
import { createStitchedRibbon, parseScaledCopies } from '@/artwork/drawings/scenery/storybook';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Prop } from '@/artwork/engine/characters/sprite';
import { mapRange } from '@/artwork/engine/core/geometry';
import { createGardenRose, WATER_LILY_BLOOM } from './scenery';

const { butter, cream, glass, lilac, mint, plum, rose, sky, white, yellow } = COLORS;

export const LILY_PAD_THRONE: Prop = {
  id: 'rainbow-lily-pad',
  drawing: {
    ripple: {
      line: { center: [0, 8], radius: [250, 48] },
      stroke: glass,
      width: 4,
      dashArray: '120 30',
    },
    pad: {
      shape: '0,-42 170,-28 224,4 150,36 90,42! 60,14! 40,44! -150,36 -224,4 -170,-28',
      fill: '#3d9474',
      shadowWidth: 8,
    },
    lily: { parts: WATER_LILY_BLOOM, offset: [-214, 4], scale: 0.9 },
  },
};

export const FLOATING_LILY: Prop = {
  id: 'rainbow-water-lily',
  drawing: { lily: { parts: WATER_LILY_BLOOM, scale: 1.2 } },
};

export const ROYAL_CARRIAGE: Prop = {
  id: 'rainbow-carriage',
  drawing: {
    chassis: {
      line: '-196,-150 -216,-170 -226,-136 -150,-100 0,-84 150,-100 226,-136 216,-170 196,-150',
      stroke: yellow,
      width: 11,
    },
    crown: { parts: CROWN, offset: [0, -372] },
    cabin: {
      shape: '-160,-326! 160,-326! 166,-200 104,-104 0,-90 -104,-104 -166,-200',
      fill: '#f7a6c0',
      shadowWidth: 16,
    },
    roof: {
      shape: '-180,-322! -90,-356 0,-376 90,-356 180,-322! 0,-314',
      fill: '#9a78c2',
      outset: 5,
      shadowWidth: 6,
    },
    windows: {
      shape: [
        'M-40 -204V-256A40 40 0 0 1 40 -256V-204Z',
        'M-136 -214V-262A27 27 0 0 1 -82 -262V-214Z',
        'M82 -214V-262A27 27 0 0 1 136 -262V-214Z',
      ],
      fill: cream,
    },
    door: { line: 'M-56 -116V-256A56 52 0 0 1 56 -256V-116Z', stroke: yellow, width: 6 },
    emblem: { parts: createGardenRose(rose), offset: [0, -160], scale: 0.6 },
    wheels: {
      parts: {
        spokes: {
          line: '-60,0 60,0',
          stroke: cream,
          width: 5,
          copies: mapRange(4, (index) => ({ rotation: index * 45 })),
        },
        rim: { line: { center: [0, 0], radius: 62 }, stroke: yellow, width: 13 },
        hub: createBlossom({ center: [0, 0], radius: 20, color: rose }),
      },
      copies: parseScaledCopies('-134,-68,1 134,-68,1'),
    },
  },
};

export const ROYAL_TEA_TABLE: Prop = {
  id: 'rainbow-tea-table',
  drawing: {
    legs: {
      line: '10,-110 20,-40 62,-4 76,-20',
      stroke: yellow,
      width: 11,
      copies: [{}, { isFlipped: true }],
    },
    frill: { line: '-130,-96 0,-84 130,-96', stroke: white, width: 26, dashArray: '0.5 23' },
    cloth: {
      shape: '-120,-176! 120,-176! 138,-100! 0,-88 -138,-100!',
      fill: lilac,
      shadowWidth: 9,
    },
    garland: {
      line: '-122,-160 -62,-126 0,-156! 62,-126 122,-160',
      stroke: white,
      width: 8,
      dashArray: '0.5 12',
    },
    teapot: { parts: POURING_TEAPOT, offset: [-122, -212], rotation: -20, scale: 1.25 },
    cup: { parts: createTeacup(white), offset: [56, -176], scale: 1.2 },
  },
};

export const ROYAL_CUSHION: Prop = {
  id: 'rainbow-cushion',
  drawing: {
    cushion: {
      shape: '-190,-76! 0,-86 190,-76! 184,-40 204,-4! 0,6 -204,-4! -184,-40',
      fill: '#9a6cc9',
      shadowWidth: 14,
      highlightWidth: 8,
    },
    piping: { line: '-186,-38 0,-24 186,-38', stroke: yellow, width: 9, dashArray: '1 12' },
    tassels: {
      shape: [{ dots: '-196,-38,11' }, '-196,-38! -226,6! -196,12!'],
      fill: yellow,
      copies: [{}, { isFlipped: true }],
    },
  },
};

export const RAINBOW_LAYER_CAKE: Prop = {
  id: 'rainbow-layer-cake',
  drawing: {
    stand: {
      shape: [{ tube: '-116,-46,14 116,-46,14' }, '-14,-44! 14,-44! 22,-14 56,0! -56,0! -22,-14'],
      fill: yellow,
      shadowWidth: 4,
    },
    layers: {
      shape: { x: -96, y: -206, width: 192, height: 154, cornerRadius: 16 },
      fill: rose,
      markings: {
        bands: ['#f9ad80', butter, mint, sky, lilac].map((stroke, index) => ({
          line: `-100,${-152 + index * 22} 100,${-152 + index * 22}`,
          stroke,
          width: 23,
        })),
      },
    },
    icing: {
      shape: { dots: '-80,-204,22 -40,-204,25 0,-204,23 40,-204,25 80,-204,22' },
      fill: white,
      shadowWidth: 6,
    },
    sticks: {
      line: ['0,-226 0,-290', '-44,-226 -54,-266', '44,-226 54,-266'],
      stroke: rose,
      width: 5,
    },
    stars: {
      shape: { center: [0, 0], radius: 24, tipCount: 5 },
      fill: yellow,
      outset: 3,
      copies: parseScaledCopies('0,-300,1 -56,-274,0.7 56,-274,0.7'),
    },
  },
};

export const MAGICAL_DAY_RIBBON: Prop = {
  id: 'rainbow-magical-day',
  drawing: createStitchedRibbon('#dc5688'),
  headlines: [
    {
      text: 'A Magical Day',
      fontId: 'Fraunces_900Black_Italic',
      fontSize: 68,
      x: 0,
      y: -4,
      arcRadius: 1100,
      fill: white,
    },
  ],
};

export const DREAM_BIG_LETTERING: Prop = {
  id: 'rainbow-dream-big',
  drawing: {},
  headlines: [
    {
      text: 'Dream Big',
      fontId: 'Pacifico_400Regular',
      fontSize: 124,
      x: 0,
      y: 0,
      fill: white,
      shadowColor: plum,
    },
  ],
};

export const SPARKLE_LETTERING: Prop = {
  id: 'rainbow-sparkle',
  drawing: {},
  headlines: [
    {
      text: 'Time to Sparkle!',
      fontId: 'Chewy_400Regular',
      fontSize: 104,
      x: 0,
      y: 0,
      arcRadius: 760,
      trackingEm: 0.02,
      fill: white,
      shadowColor: plum,
    },
  ],
};
