import { createGround, createPebbles } from '@/artwork/drawings/scenery/ground';
import { createBubbles, createKelp, STARFISH } from '@/artwork/drawings/scenery/reef';
import { CLOUD, createBackdrop, createBrushStreaks } from '@/artwork/drawings/scenery/sky';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';
import {
  COVE_ENVELOPES,
  createDistantShoal,
  createReefCluster,
  createScallopShell,
} from './scenery';

const { butter, coral, lilac, mint, navy, pink, red, rose, teal, white, yellow } = COLORS;

interface ShallowsPalette {
  air: string;
  sun: string;
  water: string[];
  farReef: string;
  kelp: string;
  sand: string;
  corals: string[];
}

const WATERLINE = `M-20 180${'q26 30 65 16q26 -8 39 -16'.repeat(10)}V940H-20Z`;

function createShallows(palette: ShallowsPalette): Drawing {
  return {
    air: createBackdrop([palette.air, palette.air]),
    sun: { shape: { center: [830, 130], radius: 84 }, fill: palette.sun },
    clouds: {
      shape: CLOUD,
      fill: white,
      copies: [
        { offset: [420, 96], scale: 0.7 },
        { offset: [940, 156], scale: 0.8 },
        { offset: [20, 90], scale: 0.6 },
      ],
    },
    sailboat: {
      offset: [180, 196],
      rotation: -4,
      parts: {
        mainsail: { shape: '4,-160! 46,-104 70,-46! 4,-46!', fill: white, shadowWidth: 6 },
        jib: { shape: '-6,-140! -6,-46! -60,-46!', fill: yellow },
        hull: { shape: '-76,-36! 84,-36! 54,10! -54,10!', fill: red, shadowWidth: 6 },
      },
    },
    water: { shape: WATERLINE, fill: { gradient: palette.water } },
    foam: { line: WATERLINE, stroke: white, width: 9 },
    currents: createBrushStreaks({
      seed: 'shallows',
      count: 9,
      top: 260,
      bottom: 700,
      color: white,
      opacity: 0.22,
    }),
    shoals: createDistantShoal({
      color: palette.farReef,
      copies: [
        { offset: [190, 330], rotation: -8, scale: 0.8 },
        { offset: [810, 390], scale: 0.7, isFlipped: true },
      ],
    }),
    farReef: createGround({
      ridge: '-40,720! 160,700 420,790 680,770 880,690 1040,720!',
      color: palette.farReef,
      highlightWidth: 0,
    }),
    kelp: {
      parts: createKelp(palette.kelp),
      copies: [
        { offset: [24, 860], scale: 1.15 },
        { offset: [974, 860], scale: 1.25, isFlipped: true },
        { offset: [190, 860], rotation: 6, scale: 0.6 },
        { offset: [820, 860], rotation: -6, scale: 0.55 },
      ],
    },
    reef: {
      parts: createReefCluster(palette.corals),
      copies: [
        { offset: [70, 836], scale: 0.85 },
        { offset: [936, 836], scale: 0.9, isFlipped: true },
      ],
    },
    bubbles: createBubbles('90,430,13 116,474,8 900,270,16 868,304,8'),
    sand: createGround({
      ridge: '-40,826! 240,828 520,846 800,826 1040,824!',
      color: palette.sand,
    }),
    pebbles: createPebbles({
      seed: 'shallows',
      count: 34,
      area: { x: 0, y: 860, width: 1000, height: 60 },
      color: getShadowColor(palette.sand, 0.7),
    }),
    shells: {
      parts: createScallopShell({ color: pink, ribColor: rose }),
      copies: [
        { offset: [60, 1366], rotation: 22, scale: 0.56 },
        { offset: [942, 1100], rotation: -20, scale: 0.34 },
      ],
    },
    cockles: {
      parts: createScallopShell({ color: mint, ribColor: teal }),
      copies: [
        { offset: [54, 1050], rotation: 16, scale: 0.3 },
        { offset: [944, 1236], rotation: 10, scale: 0.24 },
      ],
    },
    starfish: {
      parts: STARFISH,
      copies: [
        { offset: [920, 1328], rotation: 14, scale: 1.9 },
        { offset: [70, 1164], rotation: -20, scale: 1.1 },
      ],
    },
  };
}

export const COVE_SHALLOWS: Setting = {
  id: 'cove-shallows',
  textAreas: [{ box: { x: 150, y: 940, width: 700, height: 420 } }],
  backdrops: [
    {
      name: 'Noon',
      swatch: ['#7fd3d8', '#fcebc4'],
      colors: COVE_ENVELOPES.lagoon,
      inks: [{ titleColor: '#17707e', bodyColor: navy }],
      drawing: createShallows({
        air: '#fdf0cf',
        sun: yellow,
        water: ['#63c6d4', '#b0e6e2', '#8fd8d6'],
        farReef: '#58b6c4',
        kelp: teal,
        sand: '#fcebc4',
        corals: [lilac, coral, yellow, rose],
      }),
    },
    {
      name: 'Sunset',
      swatch: ['#9d8ad6', '#fde3dc'],
      colors: COVE_ENVELOPES.orchid,
      inks: [{ titleColor: '#b83a72', bodyColor: '#4a3270' }],
      drawing: createShallows({
        air: '#fbc0ae',
        sun: butter,
        water: ['#54489c', '#6a5cb2', '#8d7ccb'],
        farReef: '#9887d4',
        kelp: '#6fd0c0',
        sand: '#fde6de',
        corals: [pink, yellow, mint, coral],
      }),
    },
  ],
};
