import { createArchedRibbon } from '@/artwork/drawings/props/archedRibbon';
import { createConfetti } from '@/artwork/drawings/scenery/party';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Prop } from '@/artwork/engine/characters/sprite';
import { mapRange } from '@/artwork/engine/core/geometry';
import { createDoubloons, DISTANT_GALLEON, JOLLY_FLAG, OAK_CASK, OPEN_CHEST } from './scenery';

const { brown, butter, cocoa, cream, red, silver, slate, white, yellow } = COLORS;

export const AHOY_RIBBON = createArchedRibbon({
  id: 'isle-ahoy-ribbon',
  text: 'AHOY, MATEY!',
  fontId: 'LilitaOne_400Regular',
  fontSize: 74,
  ribbonColor: '#d2483c',
  textColor: cream,
});

export const TREASURE_RIBBON = createArchedRibbon({
  id: 'isle-treasure-ribbon',
  text: 'X Marks the Spot',
  fontId: 'Fraunces_900Black_Italic',
  fontSize: 60,
  ribbonColor: '#8a3f78',
  textColor: cream,
});

export const LOOT_CHEST: Prop = { id: 'isle-loot-chest', drawing: OPEN_CHEST };

export const DECK_BARREL: Prop = { id: 'isle-deck-barrel', drawing: OAK_CASK };

export const SHIP_HELM: Prop = {
  id: 'isle-ship-helm',
  drawing: {
    pedestal: {
      shape: [
        '-20,-230! 20,-230! 34,-16! -34,-16!',
        { x: -64, y: -24, width: 128, height: 26, cornerRadius: 8 },
      ],
      fill: cocoa,
    },
    wheel: {
      offset: [0, -240],
      rotation: 12,
      parts: {
        spokes: {
          shape: { tube: '0,0,12 0,-112,12 0,-140,21' },
          fill: '#dba05c',
          copies: mapRange(8, (index) => ({ rotation: index * 45 })),
        },
        rim: { line: { center: [0, 0], radius: 94 }, stroke: '#c27c42', width: 28 },
        inlay: { line: { center: [0, 0], radius: 94 }, stroke: butter, width: 4 },
        hub: { shape: { center: [0, 0], radius: 26 }, fill: yellow, shadowWidth: 6 },
      },
    },
  },
};

export const CONFETTI_CANNON: Prop = {
  id: 'isle-confetti-cannon',
  drawing: {
    smoke: {
      shape: { center: [140, -250], radius: [70, 56], lobeCount: 8, lobeDepth: 0.2 },
      fill: white,
      shadowWidth: 8,
    },
    confetti: {
      parts: {
        pieces: createConfetti({
          seed: 'cannon',
          count: 34,
          area: { x: -70, y: -170, width: 140, height: 170 },
        }),
      },
      offset: [130, -250],
      rotation: 8,
      scale: 1.5,
    },
    barrel: {
      shape: [
        { tube: '-50,-80,104 96,-206,70', hasFlatEnd: true },
        { center: [-96, -42], radius: 15 },
      ],
      fill: slate,
      shadowWidth: 10,
      highlightWidth: 7,
    },
    muzzle: { line: '70,-236 122,-176', stroke: yellow, width: 18 },
    carriage: { shape: '-110,0! -70,-56! 40,-96! 60,-20!', fill: red, shadowWidth: 8, outset: 3 },
    wheel: {
      line: [
        { center: [10, -56], radius: 50 },
        '-40,-56 60,-56',
        '-15,-99 35,-13',
        '35,-99 -15,-13',
      ],
      stroke: '#f0b548',
      width: 13,
    },
    hub: { shape: { center: [10, -56], radius: 14 }, fill: cocoa },
  },
};

export const PLANTED_FLAG: Prop = {
  id: 'isle-planted-flag',
  drawing: {
    pole: { line: '-30,-20 -44,-400', stroke: brown, width: 11 },
    flag: { parts: JOLLY_FLAG, offset: [-40, -390], rotation: -2, scale: 1.25 },
    spade: {
      offset: [50, -30],
      rotation: 16,
      parts: {
        shaft: {
          line: ['0,-50 0,-150', '0,-150! -18,-182! 18,-182! 0,-150!'],
          stroke: red,
          width: 10,
        },
        blade: { shape: '-28,-66! 28,-66! 26,-10 0,14 -26,-10', fill: silver, shadowWidth: 7 },
      },
    },
    mound: { shape: '-120,4! -60,-38 10,-48 80,-30 124,4!', fill: '#e6b672', highlightWidth: 8 },
    coins: createDoubloons('-60,-8 -10,-22 24,-4 84,-2'),
  },
};

export const HORIZON_SHIP: Prop = {
  id: 'isle-horizon-ship',
  drawing: { ship: { parts: DISTANT_GALLEON, scale: 0.26, isFlipped: true } },
};
