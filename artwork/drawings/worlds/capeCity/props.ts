import { createCake, createGift } from '@/artwork/drawings/scenery/party';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Shape } from '@/artwork/engine/characters/shapes';
import type { Prop } from '@/artwork/engine/characters/sprite';
import { createHeroBadge, HERO_EMBLEMS } from './costumes';

const { brown, coral, cream, ink, red, silver, slate, tan, teal, white, yellow } = COLORS;

function createSoundEffect({
  id,
  text,
  color,
  textColor,
}: {
  id: string;
  text: string;
  color: string;
  textColor: string;
}): Prop {
  const burst: Shape = { center: [0, 0], radius: 170, tipCount: 12, innerRatio: 0.72 };
  return {
    id,
    drawing: {
      burst: {
        stretch: [1, 0.74],
        parts: {
          outline: { shape: burst, fill: ink, outset: 7 },
          flash: { shape: burst, fill: color },
        },
      },
    },
    headlines: [
      {
        text,
        fontId: 'LilitaOne_400Regular',
        fontSize: 88,
        x: 0,
        y: 30,
        tilt: 4,
        fill: textColor,
        shadowColor: ink,
      },
    ],
  };
}

export const POW_BURST = createSoundEffect({
  id: 'cape-pow-burst',
  text: 'POW!',
  color: yellow,
  textColor: red,
});

export const ZAP_BURST = createSoundEffect({
  id: 'cape-zap-burst',
  text: 'ZAP!',
  color: red,
  textColor: white,
});

export const HI_YAH_HEADLINE: Prop = {
  id: 'cape-hi-yah-headline',
  drawing: {},
  headlines: [
    {
      text: 'HI-YAH!',
      fontId: 'LilitaOne_400Regular',
      fontSize: 140,
      x: 0,
      y: 0,
      trackingEm: 0.04,
      tilt: 4,
      arcRadius: 900,
      fill: '#f2604a',
      shadowColor: ink,
    },
  ],
};

export const CAPED_CAKE: Prop = {
  id: 'cape-caped-cake',
  drawing: {
    cape: {
      shape: '50,-160! 120,-150 176,-116! 146,-84 140,-40! 80,-50!',
      fill: red,
      shadowWidth: 9,
    },
    cake: { parts: createCake({ color: teal, candleCount: 4 }), scale: 1.5 },
    badge: { parts: createHeroBadge(HERO_EMBLEMS.sparkle, red), offset: [0, -42], scale: 1.15 },
  },
};

export const GIFT_BARBELL: Prop = {
  id: 'cape-gift-barbell',
  drawing: {
    bar: { line: '-150,-44 150,-44', stroke: getShadowColor(silver), width: 14 },
    gifts: [
      { parts: createGift(coral), offset: [-88, 0], scale: 1.2 },
      { parts: createGift(yellow), offset: [88, 0], scale: 1.2 },
    ],
  },
};

export const WATER_TOWER: Prop = {
  id: 'cape-water-tower',
  drawing: {
    legs: {
      line: ['-56,-150 -72,-4', '56,-150 72,-4', '-58,-130 68,-30', '58,-130 -68,-30'],
      stroke: slate,
      width: 10,
    },
    tank: {
      shape: { x: -80, y: -300, width: 160, height: 156, cornerRadius: 12 },
      fill: tan,
      shadowWidth: 12,
      markings: {
        staves: {
          line: 'M-48,-300V-140M-16,-300V-140M16,-300V-140M48,-300V-140',
          stroke: brown,
          width: 3,
        },
        hoops: { line: 'M-80,-270H80M-80,-172H80', stroke: slate, width: 7 },
      },
    },
    roof: { shape: '-96,-298! 0,-366! 96,-298!', fill: coral, shadowWidth: 8, outset: 3 },
    badge: { parts: createHeroBadge(HERO_EMBLEMS.heart, red), offset: [0, -221], scale: 1.4 },
  },
};

export const DOJO_GONG: Prop = {
  id: 'cape-dojo-gong',
  drawing: {
    cords: { line: ['-30,-220 -24,-180', '30,-220 24,-180'], stroke: cream, width: 5 },
    frame: {
      line: [
        '-92,-6 -86,-222',
        '92,-6 86,-222',
        '-120,-238 -70,-224 70,-224 120,-238',
        '-112,-6 -72,-6',
        '72,-6 112,-6',
      ],
      stroke: red,
      width: 16,
    },
    gong: { shape: { center: [0, -122], radius: 68 }, fill: yellow, shadowWidth: 11 },
    rings: { line: { dots: '0,-122,48 0,-122,18' }, stroke: getShadowColor(yellow), width: 5 },
  },
};
