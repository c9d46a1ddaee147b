import { createCake, createGift } from '@/artwork/drawings/scenery/party';
import type { Part } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import { parseSpline } from '@/artwork/engine/characters/splines';
import type { Prop } from '@/artwork/engine/characters/sprite';
import { getItem } from '@/artwork/engine/core/random';
import { DOG_BONE, PAW_PRINT } from './motifs';

const { brown, coral, cream, glass, ink, orange, red, rose, sky, slate, tan, teal, white, yellow } =
  COLORS;

function createPawBalloon(color: string, rotation: number): Part {
  return {
    rotation,
    scale: 1.14 - Math.abs(rotation) / 70,
    parts: {
      string: { line: '0,0 -8,-130 0,-270', stroke: brown, width: 2.5 },
      balloon: {
        shape: ['-9,-258! 0,-276! 9,-258!', '0,-270! -54,-340 -40,-408 40,-408 54,-340'],
        fill: color,
        shadowWidth: 10,
      },
      print: { shape: PAW_PRINT, fill: white, offset: [2, -358], scale: 0.9 },
    },
  };
}

export const PAW_BALLOONS: Prop = {
  id: 'waggle-paw-balloons',
  drawing: {
    balloons: [
      createPawBalloon(rose, -13),
      createPawBalloon(yellow, 13),
      createPawBalloon('#4a8fd0', 0),
    ],
    gift: { parts: createGift(coral), scale: 1.2 },
  },
};

export const BISCUIT_CAKE: Prop = {
  id: 'waggle-biscuit-cake',
  drawing: {
    cake: { parts: createCake({ color: '#5aa9d6', candleCount: 0 }), offset: [0, -46], scale: 1.3 },
    candle: { line: '0,-190 0,-262', stroke: red, width: 10 },
    flame: { shape: '0,-304! 10,-280 0,-270 -10,-280', fill: orange },
    topper: {
      shape: DOG_BONE,
      fill: tan,
      shadowWidth: 4,
      offset: [0, -214],
      rotation: -8,
      scale: 1.25,
    },
    prints: {
      shape: PAW_PRINT,
      fill: cream,
      copies: [
        { offset: [-50, -76], scale: 0.45 },
        { offset: [0, -76], scale: 0.45 },
        { offset: [50, -76], scale: 0.45 },
      ],
    },
    bowl: { shape: '-108,-52! 108,-52! 126,-2! -126,-2!', fill: red, outset: 4, shadowWidth: 9 },
    emblem: { shape: DOG_BONE, fill: cream, offset: [0, -26], scale: 0.7 },
  },
};

export const YARN_BALLS: Prop = {
  id: 'waggle-yarn-balls',
  drawing: {
    thread: { line: '-20,-8 -90,-2 -120,-22 -100,-34 -104,-8 -160,-2', stroke: rose, width: 5 },
    balls: [yellow, rose].map((color, index): Part => ({
      shape: { center: [0, -56], radius: 56 },
      fill: color,
      shadowWidth: 9,
      offset: [index ? 0 : 76, 0],
      scale: index ? 1 : 0.72,
      markings: {
        strands: {
          line: [
            '-56,-76 -10,-66 34,-10',
            '-56,-56 -20,-48 14,-2',
            '-50,-34 -26,-28 -8,0',
            '-24,-74 0,-100 20,-110',
            '-4,-62 20,-88 40,-96',
            '12,-48 34,-70 54,-76',
            '24,-30 42,-48 58,-54',
          ],
          stroke: getHighlightColor(color, 0.55),
          width: 4,
        },
      },
    })),
  },
};

/** Passengers stand at y = -96, behind the wagon. */
export const PET_WAGON: Prop = {
  id: 'waggle-pet-wagon',
  drawing: {
    handle: {
      line: ['190,-70 286,-150', { center: [298, -160], radius: 14 }],
      stroke: slate,
      width: 8,
    },
    bed: {
      shape: '-210,-122! 210,-122! 194,-46! -194,-46!',
      fill: red,
      outset: 3,
      shadowWidth: 11,
    },
    rim: { line: '-214,-122 214,-122', stroke: coral, width: 14 },
    emblem: { shape: DOG_BONE, fill: cream, offset: [0, -80], scale: 0.9 },
    wheels: {
      parts: {
        tire: { shape: { center: [0, 0], radius: 42 }, fill: slate },
        disc: { shape: { center: [0, 0], radius: 27 }, fill: cream },
        hub: { shape: PAW_PRINT, fill: teal, scale: 0.5 },
      },
      copies: [{ offset: [-128, -42] }, { offset: [128, -42] }],
    },
  },
};

export const BUBBLE_TUB: Prop = {
  id: 'waggle-bubble-tub',
  drawing: {
    handles: {
      line: '-216,-130 -252,-116 -208,-84',
      stroke: '#7f93b0',
      width: 10,
      copies: [{}, { isFlipped: true }],
    },
    tub: {
      shape: '-226,-160! 226,-160! 192,-4! 0,4 -192,-4!',
      fill: '#9fbcd6',
      shadowWidth: 16,
      markings: {
        ribs: {
          line: ['-220,-110 0,-102 220,-110', '-210,-32 0,-24 210,-32'],
          stroke: '#7f9cbd',
          width: 6,
        },
        emblem: { shape: PAW_PRINT, fill: white, offset: [0, -60], scale: 0.95 },
      },
    },
    foam: {
      shape: distributeAlong('-244,-170 0,-164 244,-170', 11).map(({ offset }, index) => ({
        center: offset,
        radius: getItem([36, 28, 40, 30], index),
      })),
      fill: '#f4fcff',
      shadowWidth: 8,
    },
    bubbles: {
      parts: {
        film: { shape: { center: [0, 0], radius: 24 }, fill: glass, opacity: 0.6 },
        outline: {
          line: [{ center: [0, 0], radius: 24 }, '2,-15 11,-11 15,-2'],
          stroke: sky,
          width: 3,
        },
      },
      copies: parseSpline(
        '-236,-256,1 -272,-330,0.7 -226,-400,1.2 246,-262,0.8 280,-336,1.2 250,-420,0.6',
      ).map(({ point, size }) => ({ offset: point, scale: size })),
    },
  },
};

export const PAWTY_HEADLINE: Prop = {
  id: 'waggle-pawty-headline',
  drawing: {
    bone: {
      shape: [
        { x: -250, y: -52, width: 500, height: 104, cornerRadius: 0 },
        { dots: '-256,-34,44 -256,34,44 256,-34,44 256,34,44' },
      ],
      fill: red,
      shadowWidth: 8,
    },
  },
  headlines: [
    {
      text: 'Let’s Paw-ty!',
      fontId: 'Chewy_400Regular',
      fontSize: 80,
      x: 0,
      y: 24,
      trackingEm: 0.04,
      tilt: 2,
      fill: white,
    },
  ],
};

export const PURRFECT_HEADLINE: Prop = {
  id: 'waggle-purrfect-headline',
  drawing: {
    fish: {
      shape: [
        '-230,0! -110,-58 150,-62 280,0! 150,62 -110,58',
        '-206,0! -296,-58! -280,0! -296,58!',
      ],
      fill: coral,
      outset: 4,
      shadowWidth: 8,
    },
    eye: { shape: { center: [228, -10], radius: 8 }, fill: ink },
    gill: { line: '200,-36 190,0 200,36', stroke: cream, width: 4 },
  },
  headlines: [
    {
      text: 'Purr-fect!',
      fontId: 'Chewy_400Regular',
      fontSize: 76,
      x: 6,
      y: 25,
      trackingEm: 0.03,
      tilt: 2,
      fill: white,
    },
  ],
};
