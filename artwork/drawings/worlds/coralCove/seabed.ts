import { createGround, createPebbles } from '@/artwork/drawings/scenery/ground';
import { createBubbles, createCoral, createKelp, STARFISH } from '@/artwork/drawings/scenery/reef';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange, type Transform } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import {
  COVE_ENVELOPES,
  createDistantShoal,
  createReefCluster,
  createScallopShell,
} from './scenery';

const { butter, coral, glass, lilac, navy, pink, rose, teal, white, yellow } = COLORS;

interface SeabedPalette {
  water: string[];
  beam: string;
  farReef: string;
  kelp: string;
  sand: string;
  corals: string[];
}

function createSeabed(palette: SeabedPalette): Drawing {
  return {
    water: createBackdrop(palette.water),
    sunbeams: {
      shape: [
        '150,-10! 250,-10! 90,1200! -120,1200!',
        '420,-10! 490,-10! 500,1200! 280,1200!',
        '680,-10! 790,-10! 980,1200! 720,1200!',
      ],
      fill: palette.beam,
      opacity: 0.2,
    },
    surface: {
      shape: { center: [0, 0], radius: [62, 46] },
      fill: palette.farReef,
      copies: mapRange(11, (index): Transform => ({ offset: [index * 100, 0] })),
    },
    foam: {
      shape: { center: [-50, -12], radius: [60, 36] },
      fill: glass,
      copies: mapRange(12, (index): Transform => ({ offset: [index * 100, 0] })),
    },
    shoals: createDistantShoal({
      color: palette.farReef,
      copies: [
        { offset: [290, 760], rotation: -10, scale: 0.8 },
        { offset: [740, 660], scale: 0.7, isFlipped: true },
      ],
    }),
    farKelp: {
      parts: createKelp(palette.farReef),
      copies: [
        { offset: [90, 1200], scale: 1.7 },
        { offset: [915, 1200], scale: 1.6, isFlipped: true },
        { offset: [330, 1220], scale: 0.7 },
        { offset: [690, 1220], scale: 0.8 },
      ],
    },
    farReef: createGround({
      ridge: '-40,1060! 140,1040 380,1140 640,1120 860,1030 1040,1070!',
      color: palette.farReef,
      highlightWidth: 0,
    }),
    nearKelp: {
      parts: createKelp(palette.kelp),
      copies: [
        { offset: [10, 1260], rotation: 1, scale: 2.4 },
        { offset: [990, 1260], rotation: -1, scale: 2.25, isFlipped: true },
      ],
    },
    reef: {
      parts: createReefCluster(palette.corals),
      copies: [
        { offset: [80, 1200], scale: 1.05 },
        { offset: [930, 1200], scale: 0.95, isFlipped: true },
      ],
    },
    sand: createGround({
      ridge: '-40,1196! 240,1186 560,1208 820,1184 1040,1196!',
      color: palette.sand,
    }),
    pebbles: createPebbles({
      seed: 'seabed',
      count: 36,
      area: { x: 0, y: 1226, width: 1000, height: 76 },
      color: getShadowColor(palette.sand, 0.7),
    }),
    bubbles: createBubbles(
      '84,130,20 124,190,11 70,222,8 900,120,12 930,180,22 880,246,9 130,590,12 868,560,14',
    ),
    nearCoral: [
      {
        parts: createCoral(getItem(palette.corals, 3)),
        offset: [50, 1420],
        rotation: 10,
        scale: 0.8,
      },
      {
        parts: createCoral(getItem(palette.corals, 1)),
        offset: [956, 1424],
        rotation: -10,
        scale: 0.8,
      },
    ],
    starfish: { parts: STARFISH, offset: [160, 1362], rotation: 14 },
    shell: {
      parts: createScallopShell({ color: pink, ribColor: rose }),
      offset: [852, 1388],
      rotation: -14,
      scale: 0.32,
    },
  };
}

const SAND_INKS = { titleColor: navy, bodyColor: navy };

export const COVE_SEABED: Setting = {
  id: 'cove-seabed',
  textAreas: [
    { box: { x: 160, y: 110, width: 680, height: 430 }, content: 'body' },
    { box: { x: 200, y: 1318, width: 600, height: 66 }, content: 'name' },
  ],
  backdrops: [
    {
      name: 'Lagoon',
      swatch: ['#c9eeea', '#f47c64'],
      colors: COVE_ENVELOPES.lagoon,
      inks: [{ titleColor: '#cf4444', bodyColor: navy }, SAND_INKS],
      drawing: createSeabed({
        water: ['#b4e5e4', '#e4f7f0', '#cdeeea', '#9adbd8', '#7fcfd0'],
        beam: white,
        farReef: '#6fc3c8',
        kelp: teal,
        sand: '#f8dfa9',
        corals: [rose, coral, yellow, lilac],
      }),
    },
    {
      name: 'Deep Sea',
      swatch: ['#1f2c66', '#7fe0d0'],
      colors: COVE_ENVELOPES.deep,
      inks: [{ titleColor: butter, bodyColor: glass }, SAND_INKS],
      drawing: createSeabed({
        water: ['#1a2458', '#1f3270', '#21588c', '#2a8aa0', '#35a5ac'],
        beam: '#4f7cc0',
        farReef: '#26699a',
        kelp: '#3fb5a4',
        sand: '#d5d3ee',
        corals: ['#a878d8', '#f78fb0', '#7fe0d0', yellow],
      }),
    },
  ],
};
