import { createGround } from '@/artwork/drawings/scenery/ground';
import { createBubbles, createKelp } from '@/artwork/drawings/scenery/reef';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange, type Point } from '@/artwork/engine/core/geometry';
import { COVE_ENVELOPES, createDistantShoal, createReefCluster } from './scenery';

const { butter, coral, cream, lilac, mint, navy, pink, red, rose, slate, teal, white, yellow } =
  COLORS;

interface PortholePalette {
  hull: string;
  trim: string;
  rim: string;
  water: string[];
  farReef: string;
  corals: string[];
}

const WINDOW_CENTER: Point = [500, 716];

const GAUGE: Drawing = {
  bezel: { shape: { center: [0, 0], radius: 48 }, fill: yellow, shadowWidth: 6 },
  dial: { shape: { center: [0, 0], radius: 37 }, fill: white },
  ticks: {
    line: '0,-31 0,-25',
    stroke: slate,
    width: 3,
    copies: mapRange(7, (index) => ({ rotation: index * 40 - 120 })),
  },
  needle: { line: '0,2 16,-18', stroke: red, width: 5 },
};

const VALVE: Drawing = {
  wheel: {
    line: [{ center: [0, 0], radius: 40 }, '-28,-28 28,28', '28,-28 -28,28'],
    stroke: red,
    width: 11,
  },
  hub: { shape: { center: [0, 0], radius: 11 }, fill: cream },
};

function createPorthole(palette: PortholePalette): Drawing {
  return {
    hull: createBackdrop([palette.hull, palette.hull]),
    rivets: {
      line: ['90,26 920,26', '90,1374 920,1374'],
      stroke: palette.trim,
      width: 12,
      dashArray: '0 41',
    },
    pipes: {
      offset: [500, 0],
      copies: [{}, { isFlipped: true }],
      parts: {
        pipe: {
          line: 'M456 -20V270Q456 310 420 330L300 440M456 1420V1160Q456 1120 420 1100L300 990',
          stroke: palette.trim,
          width: 28,
        },
        sheen: {
          line: ['450,-20 450,260', '450,1170 450,1420'],
          stroke: getHighlightColor(palette.trim, 0.4),
          width: 5,
        },
        flanges: {
          line: ['436,96 476,96', '436,210 476,210', '436,1230 476,1230', '436,1320 476,1320'],
          stroke: getShadowColor(palette.trim),
          width: 15,
        },
      },
    },
    gauges: {
      parts: GAUGE,
      copies: [{ offset: [82, 336] }, { offset: [918, 1098], rotation: -40 }],
    },
    valves: {
      parts: VALVE,
      copies: [{ offset: [918, 336], rotation: 20 }, { offset: [82, 1098] }],
    },
    rim: { shape: { center: WINDOW_CENTER, radius: 420 }, fill: palette.rim, shadowWidth: 14 },
    bolts: {
      parts: {
        shade: { shape: { center: [0, -394], radius: 12 }, fill: getShadowColor(palette.rim, 1.3) },
        head: { shape: { center: [0, -394], radius: 7 }, fill: cream },
      },
      offset: WINDOW_CENTER,
      copies: mapRange(20, (index) => ({ rotation: index * 18 })),
    },
    window: {
      shape: { center: WINDOW_CENTER, radius: 366 },
      fill: { gradient: palette.water },
      markings: {
        sunbeams: {
          shape: ['330,340! 410,340! 300,1080! 140,1080!', '540,340! 640,340! 760,1080! 540,1080!'],
          fill: white,
          opacity: 0.2,
        },
        shoals: createDistantShoal({
          color: palette.farReef,
          copies: [
            { offset: [330, 540], scale: 0.7 },
            { offset: [730, 640], scale: 0.6, isFlipped: true },
          ],
        }),
        farReef: createGround({
          ridge: '-40,860! 200,880 480,950 780,870 1040,860!',
          color: palette.farReef,
          highlightWidth: 0,
        }),
        kelp: {
          parts: createKelp(teal),
          copies: [
            { offset: [170, 980], scale: 0.95 },
            { offset: [834, 980], scale: 0.9, isFlipped: true },
          ],
        },
        reef: {
          parts: createReefCluster(palette.corals),
          copies: [
            { offset: [254, 976], scale: 0.65 },
            { offset: [750, 976], scale: 0.65, isFlipped: true },
          ],
        },
        sand: createGround({
          ridge: '-40,960! 280,968 520,982 760,966 1040,960!',
          color: '#f8dfa9',
        }),
        bubbles: createBubbles('690,480,16 724,530,9 220,620,11 440,396,9'),
      },
    },
    gasket: {
      line: { center: WINDOW_CENTER, radius: 366 },
      stroke: getShadowColor(palette.rim, 1.4),
      width: 9,
    },
  };
}

const DARK_HULL_INKS = { titleColor: butter, bodyColor: white };
const LIGHT_HULL_INKS = { titleColor: '#c9433c', bodyColor: navy };

export const COVE_PORTHOLE: Setting = {
  id: 'cove-porthole',
  textAreas: [
    { box: { x: 110, y: 52, width: 780, height: 232 }, content: 'heading' },
    { box: { x: 130, y: 1150, width: 740, height: 204 }, content: 'details' },
  ],
  backdrops: [
    {
      name: 'Navy',
      swatch: ['#22386b', '#f2b640'],
      colors: COVE_ENVELOPES.deep,
      inks: [DARK_HULL_INKS, DARK_HULL_INKS],
      drawing: createPorthole({
        hull: '#22386b',
        trim: '#4d7fb8',
        rim: '#f2b640',
        water: ['#d6f3ee', '#a9e2de', '#7fcfd0'],
        farReef: '#6fc3c8',
        corals: [rose, coral, yellow, lilac],
      }),
    },
    {
      name: 'Cream',
      swatch: ['#fdf0d2', '#ee7560'],
      colors: COVE_ENVELOPES.lagoon,
      inks: [LIGHT_HULL_INKS, LIGHT_HULL_INKS],
      drawing: createPorthole({
        hull: '#fdf0d2',
        trim: '#6cc0b8',
        rim: '#ee7560',
        water: ['#17457a', '#1b5f8c', '#24859c'],
        farReef: '#3b97b2',
        corals: [lilac, pink, yellow, mint],
      }),
    },
  ],
};
