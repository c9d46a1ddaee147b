import { createArchedRibbon } from '@/artwork/drawings/props/archedRibbon';
import { createCake, createGift } from '@/artwork/drawings/scenery/party';
import { createBubbles, createSmallFish, STARFISH } from '@/artwork/drawings/scenery/reef';
import { createSparkles } from '@/artwork/drawings/scenery/sky';
import { COLORS } from '@/artwork/engine/characters/palette';
import { parseSpline } from '@/artwork/engine/characters/splines';
import type { Prop } from '@/artwork/engine/characters/sprite';
import { getItem } from '@/artwork/engine/core/random';
import { createScallopShell } from './scenery';

const { brown, butter, coral, orange, pink, red, rose, white, yellow } = COLORS;

export const SPLASH_RIBBON = createArchedRibbon({
  id: 'cove-splash-ribbon',
  text: 'Make a Splash!',
  fontId: 'Chewy_400Regular',
  fontSize: 78,
  ribbonColor: '#e8604f',
  textColor: white,
});

export const SHELLEBRATE_RIBBON = createArchedRibbon({
  id: 'cove-shellebrate-ribbon',
  text: 'Let’s shellebrate',
  fontId: 'Pacifico_400Regular',
  fontSize: 66,
  ribbonColor: '#d95c8c',
  textColor: white,
});

export const PEARL_CLAM: Prop = {
  id: 'cove-pearl-clam',
  drawing: {
    lid: {
      parts: createScallopShell({ color: '#d9c0f0', ribColor: '#a57fd0' }),
      offset: [0, -36],
      scale: 1.2,
    },
    cushion: { shape: { center: [0, -56], radius: [112, 24] }, fill: rose },
    pearl: { shape: { center: [0, -92], radius: 44 }, fill: white, shadowWidth: 10 },
    base: {
      shape:
        '-126,-60! -96,-44 -72,-50! -46,-34 -22,-42! 0,-32 22,-42! 46,-34 72,-50! 96,-44 126,-60! 84,-8 0,4 -84,-8',
      fill: '#b691de',
      shadowWidth: 8,
    },
    sparkles: createSparkles({ points: '-58,-150,10 52,-140,20', color: white }),
  },
};

export const SAND_PALACE: Prop = {
  id: 'cove-sand-palace',
  drawing: {
    poles: {
      line: ['0,-330 0,-396', '-108,-230 -108,-280', '108,-230 108,-280'],
      stroke: brown,
      width: 5,
    },
    pennants: {
      shape: '0,0! 48,14! 0,30!',
      fill: red,
      copies: [
        { offset: [2, -398] },
        { offset: [-106, -284], scale: 0.8 },
        { offset: [110, -284], scale: 0.8 },
      ],
    },
    keep: { shape: '-50,-250! 50,-250! 60,0! -60,0!', fill: '#f0c57e', shadowWidth: 12 },
    wall: {
      shape: 'M-100 0V-130h28v20h24v-20h32v20h32v-20h32v20h24v-20h28V0Z',
      fill: '#e6b068',
      shadowWidth: 6,
    },
    towers: {
      shape: '74,-170! 142,-170! 152,0! 66,0!',
      fill: '#f0c57e',
      shadowWidth: 10,
      markings: {
        slit: { line: '108,-126 108,-104', stroke: brown, width: 18 },
        pearls: { line: '80,-50 142,-50', stroke: white, width: 11, dashArray: '0 19' },
      },
      copies: [{}, { isFlipped: true }],
    },
    roofs: {
      shape: '-62,0! 0,-96! 62,0! 0,8',
      fill: rose,
      shadowWidth: 8,
      markings: { whorls: { line: ['-50,-8 50,-34', '-40,-40 40,-62'], stroke: pink, width: 9 } },
      copies: [
        { offset: [0, -248] },
        { offset: [-108, -168], scale: 0.72 },
        { offset: [108, -168], scale: 0.72 },
      ],
    },
    gate: { shape: 'M-30 0V-48A30 30 0 0 1 30 -48V0Z', fill: brown },
    starfish: { parts: STARFISH, offset: [2, -186], scale: 0.85 },
  },
};

export const BRIGHT_SHOAL: Prop = {
  id: 'cove-bright-shoal',
  drawing: {
    fish: parseSpline('70,0,1 -20,-48,0.85 -34,44,0.9 -110,-4,0.7').map(
      ({ point, size }, index) => ({
        parts: createSmallFish(getItem([yellow, rose, orange, butter], index)),
        offset: point,
        scale: size,
      }),
    ),
  },
};

export const SEASHELL_CAKE: Prop = {
  id: 'cove-seashell-cake',
  drawing: {
    rock: {
      shape: '-140,4! -124,-44 0,-56 122,-46 142,4!',
      fill: '#8c7cc0',
      shadowWidth: 10,
      highlightWidth: 6,
    },
    cake: { parts: createCake({ color: coral, candleCount: 0 }), offset: [0, -52], scale: 1.45 },
    topper: {
      parts: createScallopShell({ color: butter, ribColor: orange }),
      offset: [0, -212],
      scale: 0.52,
    },
    starfish: { parts: STARFISH, offset: [-86, -18], rotation: 12, scale: 0.75 },
  },
};

export const SUNKEN_GIFTS: Prop = {
  id: 'cove-sunken-gifts',
  drawing: {
    large: { parts: createGift('#9a70cc'), rotation: -4, scale: 1.8 },
    small: { parts: createGift(rose), offset: [96, 10], rotation: 6, scale: 1.1 },
    starfish: { parts: STARFISH, offset: [-44, -30], rotation: -14, scale: 1.1 },
    bubbles: createBubbles('70,-190,16 98,-236,10 76,-272,7'),
  },
};
