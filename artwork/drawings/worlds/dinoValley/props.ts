import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Prop } from '@/artwork/engine/characters/sprite';
import { createFossilSkull, FOSSIL_BONE } from './fossils';

const { brown, butter, coral, cream, orange, plum, red, rose, slate, tan, teal, white, yellow } =
  COLORS;

function createSpottedEgg(color: string): Drawing {
  return {
    egg: {
      shape: '0,-124 38,-90 48,-36 0,0 -48,-36 -38,-90',
      fill: color,
      shadowWidth: 10,
      markings: {
        spots: {
          shape: { dots: '-14,-94,9 20,-72,12 -24,-54,11 10,-36,7 18,-106,5' },
          fill: white,
          opacity: 0.75,
        },
      },
    },
  };
}

function createDinoHeadline(id: string, text: string, fontSize: number): Prop {
  return {
    id,
    drawing: {},
    headlines: [
      {
        text,
        fontId: 'Chewy_400Regular',
        fontSize,
        x: 0,
        y: 0,
        trackingEm: 0.04,
        tilt: 3,
        arcRadius: 2200,
        fill: [red, '#1d8482', '#e2711f', plum],
        shadowColor: white,
      },
    ],
  };
}

export const DINO_MITE_HEADLINE = createDinoHeadline('dino-mite-headline', 'DINO-MITE!', 164);

export const BIG_DIG_HEADLINE = createDinoHeadline('big-dig-headline', 'THE BIG DIG', 150);

export const STOMP_HEADLINE = createDinoHeadline('stomp-headline', 'LET’S STOMP!', 140);

export const DINO_NEST: Prop = {
  id: 'dino-nest',
  drawing: {
    eggs: [
      { parts: createSpottedEgg(yellow), offset: [0, -40], scale: 1.1 },
      { parts: createSpottedEgg(rose), offset: [-52, -22], rotation: -18 },
      { parts: createSpottedEgg('#62bfc0'), offset: [54, -20], rotation: 16 },
    ],
    nest: {
      shape: '-128,-62! 0,-44 128,-62! 96,-10 0,4 -96,-10',
      fill: brown,
      outset: 4,
      shadowWidth: 8,
    },
    twigs: {
      line: [
        '-138,-56 -60,-36 10,-38',
        '-20,-26 60,-30 138,-60',
        '-112,-30 -50,-14 20,-14',
        '40,-10 80,-18 122,-32',
      ],
      stroke: tan,
      width: 5,
    },
  },
};

export const VOLCANO_CAKE: Prop = {
  id: 'volcano-cake',
  drawing: {
    slab: { shape: '-124,0! -116,-36 0,-44 116,-36 124,0!', fill: '#b3a3bd', shadowWidth: 10 },
    sponge: {
      shape: '-100,-40! -42,-190! 42,-190! 100,-40!',
      fill: '#8a5440',
      outset: 4,
      shadowWidth: 12,
      markings: {
        filling: {
          line: ['-100,-72 0,-66 100,-72', '-100,-106 0,-100 100,-106'],
          stroke: cream,
          width: 9,
        },
      },
    },
    icing: {
      shape: '-46,-198! 46,-198! 64,-142 44,-150 32,-112 12,-152 -10,-130 -28,-156 -62,-136',
      fill: coral,
      shadowWidth: 5,
    },
    candles: {
      parts: {
        wax: { line: '0,0 0,-40', stroke: teal, width: 10 },
        flame: { shape: '0,-80! 10,-58 0,-49 -10,-58', fill: orange },
      },
      copies: [
        { offset: [-26, -200], rotation: -14 },
        { offset: [0, -202] },
        { offset: [26, -200], rotation: 14 },
      ],
    },
    candies: {
      shape: { dots: '-88,-44,11 -44,-42,11 0,-42,11 44,-42,11 88,-44,11' },
      fill: yellow,
    },
  },
};

export const FOSSIL_BOULDER: Prop = {
  id: 'fossil-boulder',
  drawing: {
    rock: {
      shape: '-150,0! -156,-110! -104,-214! 30,-238! 132,-186! 160,-70! 146,0!',
      fill: '#9c7f96',
      outset: 6,
      shadowWidth: 18,
    },
    skull: { parts: createFossilSkull('#80647f'), offset: [-4, -132], rotation: -8, scale: 1.3 },
    bone: { shape: FOSSIL_BONE, fill: cream, offset: [-64, -26], rotation: 8, scale: 0.7 },
    pailHandle: { line: '84,-62 124,-108 164,-62', stroke: slate, width: 5 },
    pail: {
      shape: '82,-66! 166,-66! 156,12! 92,12!',
      fill: teal,
      shadowWidth: 8,
      markings: { band: { line: '80,-46 170,-46', stroke: butter, width: 9 } },
    },
  },
};

export const LOG_DRUM: Prop = {
  id: 'dino-log-drum',
  drawing: {
    barrel: {
      shape: '-76,-130! 76,-130! 80,-60 62,0! -62,0! -80,-60',
      fill: orange,
      shadowWidth: 12,
      markings: {
        lacing: {
          line: '-78,-100! -52,-36! -26,-96! 0,-34! 26,-96! 52,-36! 78,-100!',
          stroke: cream,
          width: 6,
        },
        band: { line: '-80,-18 80,-18', stroke: teal, width: 16 },
      },
    },
    skin: { shape: { center: [0, -130], radius: [80, 22] }, fill: cream, shadowWidth: 5 },
    beater: { shape: FOSSIL_BONE, fill: white, offset: [34, -176], rotation: -40 },
    notes: {
      shape: [
        { center: [0, 0], radius: [15, 12] },
        { tube: '12,0,6 12,-54,6' },
        { tube: '12,-52,10 36,-38,6' },
      ],
      fill: plum,
      copies: [
        { offset: [-44, -220], rotation: -12 },
        { offset: [24, -276], rotation: 10, scale: 1.15 },
      ],
    },
  },
};
