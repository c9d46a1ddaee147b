import { createCardBand, parseCopies } from '@/artwork/drawings/scenery/cardShapes';
import { createPlanet } from '@/artwork/drawings/scenery/planets';
import { createBackdrop, createSparkles, createStarField } from '@/artwork/drawings/scenery/sky';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';

const { butter, coral, cream, lilac, mint, navy, rose, silver, sky, teal, white, yellow } = COLORS;

interface DeckPalette {
  wall: string;
  frame: string;
  space: string[];
  console: string;
  screen: string;
}

const WINDOW = { x: 80, y: 76, width: 840, height: 680, cornerRadius: 250 };
const BUTTON_COLORS = [coral, yellow, teal, rose, sky];

const GAUGE: Drawing = {
  bezel: { shape: { center: [0, 0], radius: 44 }, fill: navy },
  dial: { shape: { center: [0, 0], radius: 35 }, fill: white },
  scale: { line: 'M-23,8A24,24 0 1 1 23,8', stroke: teal, width: 6, dashArray: '2 11' },
  needle: { line: '0,4 14,-16', stroke: coral, width: 7 },
};

function createDeck(palette: DeckPalette): Drawing {
  return {
    wall: createBackdrop([palette.wall, getShadowColor(palette.wall, 0.5)]),
    pipes: {
      line: 'M-10,150H20Q40,150 40,130V60Q40,40 60,40H150Q170,40 170,20V-10M-10,660H16Q36,660 36,680V800',
      stroke: cream,
      width: 18,
      copies: [{}, { offset: [1000, 0], isFlipped: true }],
    },
    view: {
      shape: WINDOW,
      fill: { gradient: palette.space },
      markings: {
        stars: createStarField({
          seed: 'deck',
          count: 170,
          area: WINDOW,
          excludedArea: { x: 400, y: 400, width: 200, height: 200 },
        }),
        sparkles: createSparkles({
          points: '330,150,16 560,140,20 150,430,16 850,450,22 220,600,13 680,250,14',
          color: butter,
        }),
        planets: [
          {
            parts: createPlanet({ color: rose, ringColor: butter }),
            offset: [770, 240],
            rotation: 22,
            scale: 0.62,
          },
          { parts: createPlanet({ color: mint }), offset: [210, 260], scale: 0.46 },
        ],
        horizon: { shape: { center: [560, 1150], radius: [700, 490] }, fill: lilac, opacity: 0.45 },
      },
    },
    frame: { line: WINDOW, stroke: palette.frame, width: 46 },
    rivets: { line: WINDOW, stroke: cream, width: 13, dashArray: '0.1 70' },
    desk: { shape: '60,752! 940,752! 1030,850! -30,850!', fill: cream },
    console: createCardBand({ top: 846, bottom: 1420, color: palette.console }),
    consoleEdge: createCardBand({ top: 846, bottom: 866, color: getShadowColor(palette.console) }),
    screenBezel: {
      shape: { x: 124, y: 886, width: 752, height: 484, cornerRadius: 50 },
      fill: silver,
      shadowWidth: 6,
    },
    screen: {
      shape: { x: 140, y: 902, width: 720, height: 452, cornerRadius: 38 },
      fill: palette.screen,
    },
    gauges: { parts: GAUGE, copies: parseCopies('62,950,1 938,950,1 938,1310,0.86') },
    buttons: mapRange(8, (index) => ({
      shape: { center: [40 + (index % 2) * 44, 1050 + Math.floor(index / 2) * 50], radius: 16 },
      fill: getItem(BUTTON_COLORS, index),
      shadowWidth: 4,
    })),
    speaker: {
      line: mapRange(4, (index) => `32,${1274 + index * 22} 92,${1274 + index * 22}`),
      stroke: navy,
      width: 8,
    },
    sliderTracks: { line: ['916,1040 916,1230', '960,1040 960,1230'], stroke: navy, width: 8 },
    sliderKnobs: { line: ['906,1090 926,1090', '950,1180 970,1180'], stroke: yellow, width: 20 },
  };
}

export const FLIGHT_DECK: Setting = {
  id: 'moon-flight-deck',
  textAreas: [{ box: { x: 170, y: 920, width: 660, height: 416 } }],
  backdrops: [
    {
      name: 'Mint',
      swatch: ['#a6dec6', '#243262'],
      colors: { envelope: '#1d5a62', liner: '#e2f5ec', accent: '#ee7a5f', tint: '#e6f4f0' },
      inks: [{ titleColor: butter, bodyColor: '#d7f3e6' }],
      drawing: createDeck({
        wall: mint,
        frame: coral,
        space: ['#1a2350', '#3f4488'],
        console: '#7cc7b8',
        screen: '#1d2a55',
      }),
    },
    {
      name: 'Lilac',
      swatch: ['#cdb9ec', '#f9c13f'],
      colors: { envelope: '#50357e', liner: '#fcefc8', accent: '#ea7295', tint: '#f1eafa' },
      inks: [{ titleColor: '#6a3fa8', bodyColor: navy }],
      drawing: createDeck({
        wall: '#d8c6f2',
        frame: yellow,
        space: ['#33205c', '#7a4590'],
        console: '#a78fd8',
        screen: '#fff8e8',
      }),
    },
  ],
};
