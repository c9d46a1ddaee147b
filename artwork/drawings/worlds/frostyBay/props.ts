import { createCake, createGift } from '@/artwork/drawings/scenery/party';
import { COLORS, getHighlightColor } from '@/artwork/engine/characters/palette';
import type { Prop } from '@/artwork/engine/characters/sprite';
import { createSnowflakes } from './snowScenery';

const { brown, butter, coral, orange, pink, red, rose, sky, teal, white, yellow } = COLORS;

function createFrostyHeadline(id: string, text: string, fontSize: number): Prop {
  return {
    id,
    drawing: {},
    headlines: [
      {
        text,
        fontId: 'Pacifico_400Regular',
        fontSize,
        x: 0,
        y: 0,
        fill: '#2b4a94',
        shadowColor: white,
      },
    ],
  };
}

export const SNOW_FUN_HEADLINE = createFrostyHeadline(
  'snow-much-fun-headline',
  'Snow much fun!',
  112,
);

export const CHILL_HEADLINE = createFrostyHeadline(
  'come-and-chill-headline',
  'Come and chill!',
  116,
);

export const SNOW_IGLOO: Prop = {
  id: 'frosty-igloo',
  drawing: {
    pole: { line: '0,-220 0,-300', stroke: brown, width: 6 },
    pennant: { shape: '2,-300! 66,-280! 2,-258!', fill: coral },
    dome: {
      shape: 'M-190 0C-190 -300 190 -300 190 0Z',
      fill: '#f2f8fd',
      shadowWidth: 20,
      markings: {
        joints: {
          line: [
            '-190,-62 0,-50 190,-62',
            '-170,-122 0,-110 170,-122',
            '-120,-180 0,-168 120,-180',
            '130,-56 134,0',
            '60,-52 62,0',
            '96,-114 104,-56',
            '20,-110 20,-52',
            '52,-170 62,-112',
            '-36,-168 -44,-112',
            '-104,-176 -126,-118',
            '6,-222 6,-170',
            '-146,-58 -150,0',
          ],
          stroke: '#a9c6e4',
          width: 4,
        },
      },
    },
    porch: { shape: 'M-136 6V-56A76 76 0 0 1 16 -56V6Z', fill: '#cfe3f5' },
    doorway: { shape: 'M-110 6V-54A50 50 0 0 1 -10 -54V6Z', fill: { gradient: [orange, butter] } },
  },
};

export const GIFT_SLED: Prop = {
  id: 'frosty-gift-sled',
  drawing: {
    gifts: [
      { parts: createGift(teal), offset: [-56, -58], scale: 1.5 },
      { parts: createGift(rose), offset: [54, -58], scale: 1.15 },
      { parts: createGift(yellow), offset: [-46, -164], rotation: 6 },
    ],
    runners: {
      line: ['-150,-4 110,-4 160,-24 160,-64 136,-68', '-90,-4 -80,-46', '80,-4 70,-46'],
      stroke: '#c98f35',
      width: 10,
    },
    deck: {
      shape: { x: -140, y: -62, width: 264, height: 24, cornerRadius: 10 },
      fill: red,
      shadowWidth: 5,
    },
  },
};

export const COCOA_MUG: Prop = {
  id: 'frosty-cocoa-mug',
  drawing: {
    cane: { line: '34,-130 54,-216 78,-234 96,-210', stroke: white, width: 15 },
    caneStripes: {
      line: '34,-130 54,-216 78,-234 96,-210',
      stroke: red,
      width: 14,
      dashArray: '2 24',
    },
    topping: {
      shape: [
        { center: [0, -146], radius: [72, 26], lobeCount: 8, lobeDepth: 0.14 },
        '-46,-156! -30,-186 4,-210! 16,-188 42,-156!',
      ],
      fill: '#fdebd0',
      shadowWidth: 7,
    },
    sprinkles: {
      shape: { dots: '-30,-160,4 0,-180,4 20,-156,4 -52,-148,3 48,-150,3' },
      fill: brown,
    },
    handle: { line: '70,-110 116,-100 112,-50 64,-36', stroke: red, width: 18 },
    mug: { shape: '-78,-136! 78,-136! 72,-30 46,0! -46,0! -72,-30', fill: red, shadowWidth: 10 },
    motif: createSnowflakes('2,-68,40'),
  },
};

export const FISHING_HOLE: Prop = {
  id: 'frosty-ice-hole',
  drawing: {
    rim: {
      shape: { center: [0, 0], radius: [220, 40], lobeCount: 12, lobeDepth: 0.06 },
      fill: '#b4dcf0',
    },
    water: { shape: { center: [0, 3], radius: [190, 28] }, fill: '#3783bd' },
    ripples: { line: ['-130,2 -60,14 0,14', '50,12 100,8 136,0'], stroke: sky, width: 4 },
    splashes: {
      shape: '0,0! -13,-46 0,-64 13,-46',
      fill: '#5fb4e2',
      copies: [
        { offset: [-150, -20], rotation: -24, scale: 1.2 },
        { offset: [-190, -20], rotation: -56, scale: 0.8 },
        { offset: [160, -20], rotation: 28, scale: 1.2 },
        { offset: [196, -16], rotation: 60, scale: 0.8 },
      ],
    },
  },
};

export const TRIMMED_FIR: Prop = {
  id: 'frosty-trimmed-fir',
  drawing: {
    trunk: { shape: { x: -18, y: -40, width: 36, height: 40, cornerRadius: 4 }, fill: brown },
    tiers: [1, 0.78, 0.54].map((scale, index) => ({
      shape:
        '0,-210! 70,-90 150,-14! 96,-2 74,-14! 36,4 0,-10! -36,4 -74,-14! -96,-2 -150,-14! -70,-90',
      fill: getHighlightColor('#2f8a62', index * 0.08),
      shadowWidth: 12,
      offset: [0, -30 - index * 116],
      scale,
    })),
    garlands: {
      line: ['-96,-110 0,-80 108,-96', '-70,-206 0,-186 76,-204', '-40,-304 0,-290 44,-298'],
      stroke: butter,
      width: 9,
      dashArray: '0.1 15',
    },
    redBaubles: {
      shape: { dots: '-84,-62,14 44,-122,13 -30,-166,12 20,-268,11 96,-58,12' },
      fill: '#f0604c',
    },
    paleBaubles: {
      shape: { dots: '6,-56,13 -46,-118,11 66,-170,11 -34,-270,9 10,-222,11' },
      fill: pink,
    },
    star: { shape: { center: [0, -384], radius: 34, tipCount: 5 }, fill: yellow, outset: 3 },
  },
};

export const ICE_CAKE: Prop = {
  id: 'frosty-ice-cake',
  drawing: {
    block: {
      shape: { x: -118, y: -84, width: 236, height: 84, cornerRadius: 14 },
      fill: '#9ed6ee',
      shadowWidth: 8,
      markings: {
        glints: {
          line: ['-80,-20 -46,-64', '-54,-20 -34,-46', '64,-24 90,-58'],
          stroke: white,
          width: 6,
        },
      },
    },
    cake: {
      parts: createCake({ color: '#a888dc', candleCount: 4 }),
      offset: [0, -86],
      scale: 1.25,
    },
  },
};
