import { createCake } from '@/artwork/drawings/scenery/party';
import { createPlanet } from '@/artwork/drawings/scenery/planets';
import { createSparkles } from '@/artwork/drawings/scenery/sky';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Prop } from '@/artwork/engine/characters/sprite';

const { butter, coral, cream, green, lilac, mint, pink, rose, silver, sky, teal, white, yellow } =
  COLORS;

export const HOME_PLANET: Prop = {
  id: 'moon-home-planet',
  drawing: {
    globe: {
      shape: { center: [0, 0], radius: 110 },
      fill: '#5fb0e6',
      shadowWidth: 18,
      markings: {
        continents: {
          shape: [
            '-96,-62 -44,-92 -10,-66 -34,-36 -44,-8 -6,12 -4,50 -36,92 -50,44 -68,2 -100,-20',
            '36,-84 90,-70 116,-10 88,18 72,66 48,40 44,4 20,-18 44,-44',
          ],
          fill: green,
        },
        clouds: {
          line: ['-6,-44 26,-44', '-96,34 -64,34', '14,74 44,74'],
          stroke: white,
          width: 11,
        },
      },
    },
  },
};

export const RAINBOW_COMET: Prop = {
  id: 'moon-rainbow-comet',
  drawing: {
    tail: [rose, butter, mint].map((fill, index) => ({
      shape: {
        tube: `0,${index * 22 - 22},24 -120,${index * 24 - 44},20 ${index % 2 ? -270 : -230},${index * 26 - 30},4`,
      },
      fill,
    })),
    star: {
      shape: { center: [10, 0], radius: 56, tipCount: 5, innerRatio: 0.55 },
      fill: yellow,
      outset: 6,
    },
  },
};

export const STAR_TELESCOPE: Prop = {
  id: 'moon-telescope',
  drawing: {
    tripod: {
      line: ['0,-150 -64,-4', '0,-150 64,-4', '0,-150 4,-4'],
      stroke: '#c98450',
      width: 12,
    },
    scope: {
      offset: [0, -176],
      rotation: -30,
      parts: {
        eyepiece: { line: '-124,0 -70,0', stroke: silver, width: 22 },
        barrel: { shape: '-84,-22! 100,-34! 100,34! -84,22!', fill: teal, shadowWidth: 9 },
        hood: {
          shape: { x: 86, y: -42, width: 36, height: 84, cornerRadius: 10 },
          fill: yellow,
          shadowWidth: 6,
        },
        stars: createSparkles({ points: '-40,0,13 4,-4,13 48,2,16', color: cream }),
      },
    },
    mount: { shape: { center: [0, -148], radius: 16 }, fill: coral },
  },
};

export const PLANET_CAKE: Prop = {
  id: 'moon-planet-cake',
  drawing: {
    pick: { line: '0,-160 0,-220', stroke: cream, width: 6 },
    cake: { parts: createCake({ color: '#7f86dc', candleCount: 0 }), scale: 1.5 },
    stars: createSparkles({
      points: '-76,-30,13 -26,-28,13 26,-30,13 76,-28,13 -40,-108,11 0,-104,10 40,-108,11',
      color: butter,
    }),
    topper: {
      parts: createPlanet({ color: coral, ringColor: butter }),
      offset: [0, -236],
      rotation: -16,
      scale: 0.56,
    },
  },
};

export const MOON_CRYSTALS: Prop = {
  id: 'moon-crystals',
  drawing: {
    crystals: [
      { fill: mint, rotation: -32, scale: 0.72 },
      { fill: pink, rotation: 30, scale: 0.8 },
      { fill: sky, rotation: -3, scale: 1.1 },
    ].map(({ fill, ...transform }) => ({
      shape: '-18,-8! -30,-110! 0,-150! 30,-110! 18,-8!',
      fill,
      markings: {
        facet: { shape: '0,-150! -30,-110! -18,0! 2,0! 4,-104!', fill: getShadowColor(fill, 0.7) },
      },
      ...transform,
    })),
    rock: { shape: '-70,0! -44,-28 0,-24 40,-30 72,0!', fill: lilac, shadowWidth: 7 },
  },
};

const HEADLINE_STYLE = {
  fontId: 'LilitaOne_400Regular',
  x: 0,
  y: 0,
  trackingEm: 0.03,
  tilt: 2.4,
  shadowColor: '#27235c',
} as const;

export const LIFTOFF_HEADLINE: Prop = {
  id: 'moon-liftoff-headline',
  drawing: {},
  headlines: [
    { ...HEADLINE_STYLE, text: 'LIFTOFF!', fontSize: 160, arcRadius: 1600, fill: yellow },
  ],
};

export const FAR_OUT_HEADLINE: Prop = {
  id: 'moon-far-out-headline',
  drawing: {},
  headlines: [
    {
      ...HEADLINE_STYLE,
      text: 'FAR OUT!',
      fontSize: 156,
      arcRadius: 1600,
      fill: [butter, pink, mint],
    },
  ],
};

export const OVER_THE_MOON_HEADLINE: Prop = {
  id: 'moon-over-the-moon-headline',
  drawing: {},
  headlines: [
    {
      text: 'Over the Moon',
      fontId: 'Pacifico_400Regular',
      fontSize: 108,
      x: 0,
      y: 0,
      fill: cream,
      shadowColor: HEADLINE_STYLE.shadowColor,
    },
  ],
};
