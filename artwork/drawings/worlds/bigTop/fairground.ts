import { createGround } from '@/artwork/drawings/scenery/ground';
import { createCloudGroup, createPennantString } from '@/artwork/drawings/scenery/parkland';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Shape } from '@/artwork/engine/characters/shapes';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange, type Point } from '@/artwork/engine/core/geometry';
import { createFerrisWheel, createStripedTent } from './structures';

const { butter, coral, ink, navy, pink, plum, red, rose, teal, white, yellow } = COLORS;

interface FairPalette {
  skyGradient: string[];
  wheel: string;
  tent: string;
  hill: string;
  ground: string;
  band: string;
  ticket: string;
  ticketTrim: string;
  isNight?: boolean;
}

const TICKET_OUTLINE =
  'M110 884H890a50 50 0 0 0 50 50V1076a48 48 0 0 0 0 96V1314a50 50 0 0 0 -50 50H110a50 50 0 0 0 -50 -50V1172a48 48 0 0 0 0 -96V934a50 50 0 0 0 50 -50Z';

function createFirework(center: Point, color: string): Part {
  return {
    line: ['0,-22 0,-52', '0,-68 0,-69'],
    stroke: color,
    width: 6,
    offset: center,
    copies: mapRange(12, (index) => ({ rotation: index * 30 })),
  };
}

function createFairground(palette: FairPalette): Drawing {
  return {
    backdrop: createBackdrop(palette.skyGradient),
    clouds:
      !palette.isNight && createCloudGroup({ points: '130,200,220 600,170,150', color: white }),
    fireworks: palette.isNight && [
      createFirework([110, 190], butter),
      createFirework([560, 170], pink),
    ],
    wheel: { parts: createFerrisWheel(palette.wheel), offset: [850, 400], scale: 1.02 },
    hill: createGround({ ridge: '-40,660! 400,630 1040,680!', color: palette.hill }),
    tent: { parts: createStripedTent(palette.tent), offset: [110, 700], scale: 0.86 },
    ground: createGround({ ridge: '-40,696! 500,706 1040,692!', color: palette.ground }),
    pennants: [
      createPennantString({
        wire: '-10,10 250,56 500,0',
        count: 8,
        colors: [red, yellow, teal, white],
      }),
      createPennantString({
        wire: '500,0 750,56 1010,10',
        count: 8,
        colors: [red, yellow, teal, white],
      }),
    ],
    booth: {
      shape: '-40,848! 1040,848! 1040,1440! -40,1440!',
      fill: palette.band,
      markings: {
        stripes: {
          line: mapRange(9, (index) => `M${index * 125} 840V1420`),
          stroke: getShadowColor(palette.band, 0.8),
          width: 62,
        },
      },
    },
    counter: { line: '-10,848 1010,848', stroke: yellow, width: 18 },
    ticket: { shape: TICKET_OUTLINE, fill: palette.ticket, shadowWidth: 6 },
    ticketRule: {
      line: { x: 136, y: 906, width: 728, height: 436, cornerRadius: 20 },
      stroke: palette.ticketTrim,
      width: 5,
    },
    ticketStars: {
      shape: [990, 1258].map((y): Shape => ({ center: [98, y], radius: 21, tipCount: 5 })),
      fill: palette.ticketTrim,
      copies: [{}, { offset: [804, 0] }],
    },
  };
}

export const FAIRGROUND: Setting = {
  id: 'big-top-fairground',
  textAreas: [{ box: { x: 160, y: 920, width: 680, height: 408 } }],
  backdrops: [
    {
      name: 'Daytime',
      swatch: ['#9fd8ee', '#d6453a'],
      colors: { envelope: '#b3342e', liner: '#fff3dc', accent: '#2a9d9a', tint: '#fdf2e4' },
      inks: [{ titleColor: '#c5392f', bodyColor: navy }],
      drawing: createFairground({
        skyGradient: ['#84cbea', '#d9f2f2', '#d9f2f2'],
        wheel: white,
        tent: coral,
        hill: '#b5dca4',
        ground: '#8cc67a',
        band: '#d6453a',
        ticket: '#fff4d8',
        ticketTrim: red,
      }),
    },
    {
      name: 'Dusk',
      swatch: ['#5a4494', '#fdd668'],
      colors: { envelope: '#4a3566', liner: '#fdeec0', accent: '#ea7295', tint: '#f2edf8' },
      inks: [{ titleColor: '#63307e', bodyColor: ink }],
      drawing: createFairground({
        skyGradient: ['#3f3580', '#a56cb0', '#fbb9a0', '#fbb9a0', '#fbb9a0'],
        wheel: '#fbe2c4',
        tent: rose,
        hill: '#8d79b8',
        ground: '#6fa8a8',
        band: '#4f3c88',
        ticket: '#fde08e',
        ticketTrim: plum,
        isNight: true,
      }),
    },
  ],
};
