import { formatPanel } from '@/artwork/drawings/scenery/cardShapes';
import { createCake, createGift } from '@/artwork/drawings/scenery/party';
import { createWheelRow } from '@/artwork/drawings/species/vehicleParts';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { createStaggeredGrid } from '@/artwork/engine/characters/placement';
import type { Prop } from '@/artwork/engine/characters/sprite';

const { coral, cream, green, ink, orange, red, rose, silver, slate, teal, white, yellow } = COLORS;

export const TRAFFIC_LIGHT: Prop = {
  id: 'beeptown-traffic-light',
  drawing: {
    pole: { line: ['0,-6 0,-220', '-24,-6 24,-6'], stroke: slate, width: 15 },
    housing: {
      shape: { x: -44, y: -400, width: 88, height: 204, cornerRadius: 28 },
      fill: yellow,
      shadowWidth: 8,
    },
    sockets: { shape: { dots: '0,-358,28 0,-298,28 0,-238,28' }, fill: slate },
    lamps: [red, orange, green].map((fill, index) => ({
      shape: { center: [0, index * 60 - 358], radius: 22 },
      fill,
      highlightWidth: 6,
    })),
  },
};

export const HELMET_HYDRANT: Prop = {
  id: 'beeptown-helmet-hydrant',
  drawing: {
    outlets: { line: '-46,-82 46,-82', stroke: silver, width: 32 },
    barrel: { shape: 'M-34,-6V-130C-34,-176 34,-176 34,-130V-6Z', fill: yellow, shadowWidth: 9 },
    flanges: { line: ['-42,-7 42,-7', '-40,-122 40,-122'], stroke: orange, width: 14 },
    cap: {
      shape: { center: [0, -80], radius: 20 },
      fill: silver,
      markings: { nut: { shape: { center: [0, -80], radius: 8 }, fill: slate } },
    },
    helmet: {
      offset: [0, -150],
      rotation: -8,
      parts: {
        dome: { shape: 'M-52,0C-56,-80 56,-80 52,0Z', fill: red, shadowWidth: 8 },
        brim: {
          shape: { tube: '-78,12,10 -40,0,16 30,0,16 68,4,10' },
          fill: getShadowColor(red, 0.7),
        },
        shield: { shape: '8,-66! 30,-54! 26,-22 8,-12! -10,-22 -14,-54!', fill: cream },
        flame: { shape: '8,-54! 18,-34 8,-25 -2,-34', fill: orange },
      },
    },
  },
};

export const CHECKERED_FLAG: Prop = {
  id: 'beeptown-checkered-flag',
  drawing: {
    pole: { line: ['0,-4 0,-440', '-22,-4 22,-4'], stroke: coral, width: 12 },
    cloth: {
      shape: 'M6,-430Q50,-450 96,-430T186,-430V-310Q140,-290 96,-310T6,-310Z',
      fill: white,
      markings: {
        checks: {
          shape: formatPanel([0, 0], [30, 30]),
          fill: ink,
          copies: createStaggeredGrid({
            origin: [6, -446],
            spacing: [60, 30],
            columnCount: 3,
            rowCount: 5,
          }),
        },
      },
    },
    finial: { shape: { center: [0, -448], radius: 14 }, fill: yellow },
  },
};

export const CAKE_WAGON: Prop = {
  id: 'beeptown-cake-wagon',
  drawing: {
    coupling: { line: '100,-62 160,-62', stroke: slate, width: 10 },
    cake: { parts: createCake({ color: rose, candleCount: 3 }), offset: [0, -108], scale: 1.25 },
    bed: {
      shape: { x: -118, y: -108, width: 236, height: 64, cornerRadius: 12 },
      fill: yellow,
      shadowWidth: 8,
      markings: { stripe: { line: '-120,-86 120,-86', stroke: teal, width: 11 } },
    },
    wheels: createWheelRow({ radius: 34, hubColor: red, axleXs: [-66, 66] }),
  },
};

export const RECYCLING_BINS: Prop = {
  id: 'beeptown-recycling-bins',
  drawing: {
    bins: ['#4f94d4', coral].map((fill, index) => ({
      offset: [index * 100 - 50, 0],
      scale: 1 - index * 0.12,
      parts: {
        tub: { shape: '-44,-124! 44,-124! 34,-4! -34,-4!', fill, shadowWidth: 8, outset: 3 },
        lid: {
          line: ['-50,-128 50,-128', '-14,-140 14,-140'],
          stroke: getShadowColor(fill),
          width: 14,
        },
        leaf: { shape: '-16,-48! -14,-78 18,-92! 14,-58', fill: cream },
        wheel: { shape: { center: [-32, -13], radius: 14 }, fill: slate },
      },
    })),
  },
};

export const PARACHUTE_GIFT: Prop = {
  id: 'beeptown-parachute-gift',
  drawing: {
    cords: {
      line: ['-84,-170 -20,-70', '-28,-170 -6,-70', '28,-170 6,-70', '84,-170 20,-70'],
      stroke: getShadowColor(silver),
      width: 3.5,
    },
    canopy: {
      shape:
        'M-88,-164C-88,-280 88,-280 88,-164Q58,-186 30,-164Q0,-186 -30,-164Q-58,-186 -88,-164Z',
      fill: coral,
      shadowWidth: 7,
      markings: { panel: { shape: '0,-256! 26,-210 30,-160! -30,-160! -26,-210', fill: cream } },
    },
    gift: { parts: createGift(teal) },
  },
};

const HEADLINE_STYLE = {
  fontId: 'LilitaOne_400Regular',
  x: 0,
  y: 0,
  trackingEm: 0.03,
  tilt: 3,
  arcRadius: 1800,
  shadowColor: white,
} as const;
const HEADLINE_COLORS = ['#d8402f', '#24508f', '#17868a'];

export const ALL_ABOARD_HEADLINE: Prop = {
  id: 'beeptown-all-aboard-headline',
  drawing: {},
  headlines: [{ ...HEADLINE_STYLE, text: 'ALL ABOARD!', fontSize: 124, fill: HEADLINE_COLORS }],
};

export const OFF_WE_GO_HEADLINE: Prop = {
  id: 'beeptown-off-we-go-headline',
  drawing: {},
  headlines: [{ ...HEADLINE_STYLE, text: 'OFF WE GO!', fontSize: 134, fill: HEADLINE_COLORS }],
};
