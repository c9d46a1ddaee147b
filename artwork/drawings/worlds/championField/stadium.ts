import { createGround } from '@/artwork/drawings/scenery/ground';
import { createCloudGroup } from '@/artwork/drawings/scenery/parkland';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import { createStaggeredGrid } from '@/artwork/engine/characters/placement';
import type { Shape } from '@/artwork/engine/characters/shapes';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange } from '@/artwork/engine/core/geometry';
import { createRandom } from '@/artwork/engine/core/random';
import { BASEBALL_DRAWING, BASKETBALL_DRAWING, SOCCER_BALL_DRAWING } from './equipment';

const { butter, coral, cream, navy, red, silver, slate, teal, white, yellow } = COLORS;

interface StadiumPalette {
  skyGradient: string[];
  board: string;
  boardFrame: string;
  stand: string;
  pitch: string;
  band: string;
  isNight?: boolean;
}

const FAN_SKIN_COLORS = ['#f9d3b4', '#a96c45', '#d9a070', '#84523a', '#f3cba0'];

/** Three rows of spectators, 200 units tall, above an advertising board whose base is at `baseY`. */
export function createGrandstand({ baseY, color }: { baseY: number; color: string }): Part {
  const random = createRandom('grandstand');
  return {
    offset: [0, baseY],
    parts: {
      terrace: { shape: '-20,-250! 500,-220 1020,-250! 1020,0! -20,0!', fill: color },
      crowd: {
        opacity: 0.5,
        parts: {
          fans: createStaggeredGrid({
            origin: [0, -160],
            spacing: [50, 46],
            columnCount: 21,
            rowCount: 3,
          }).map(({ offset }): Part => ({
            offset,
            parts: {
              shirt: {
                shape: 'M-19 22V8a19 19 0 0 1 38 0V22Z',
                fill: random.pickItem([coral, yellow, white, teal]),
              },
              head: {
                shape: { center: [0, -20], radius: 13 },
                fill: random.pickItem(FAN_SKIN_COLORS),
              },
            },
          })),
        },
      },
      board: {
        shape: '-20,-56! 1020,-56! 1020,10! -20,10!',
        fill: getShadowColor(color),
        markings: {
          stars: {
            shape: mapRange(10, (index): Shape => ({
              center: [50 + index * 100, -27],
              radius: 15,
              tipCount: 5,
            })),
            fill: white,
          },
        },
      },
    },
  };
}

export function createMownPitch({ topY, color }: { topY: number; color: string }): Part {
  return {
    shape: `-40,${topY}! 1040,${topY}! 1040,1440! -40,1440!`,
    fill: color,
    markings: {
      stripes: {
        shape: mapRange(
          5,
          (index) =>
            `${index * 220 + 5},${topY}! ${index * 220 + 115},${topY}! ${index * 340 - 95},1440! ${index * 340 - 265},1440!`,
        ),
        fill: getHighlightColor(color, 0.16),
      },
      touchline: { line: `M-10 ${topY + 26}H1010`, stroke: white, width: 6 },
    },
  };
}

function createStadium(palette: StadiumPalette): Drawing {
  return {
    backdrop: createBackdrop(palette.skyGradient),
    clouds:
      !palette.isNight && createCloudGroup({ points: '90,730,220 900,700,200', color: white }),
    floodlights: {
      copies: [{}, { offset: [1000, 0], isFlipped: true }],
      parts: {
        beam: palette.isNight && {
          shape: '30,110! 100,80! 700,1100! 60,1100!',
          fill: butter,
          opacity: 0.12,
        },
        mast: { line: '56,110 48,900', stroke: silver, width: 13 },
        lamp: {
          shape: { x: -48, y: -34, width: 96, height: 68, cornerRadius: 10 },
          fill: slate,
          offset: [60, 76],
          rotation: -12,
          markings: {
            bulbs: {
              shape: { dots: '-28,-14,11 0,-14,11 28,-14,11 -28,14,11 0,14,11 28,14,11' },
              fill: butter,
            },
          },
        },
      },
    },
    posts: {
      line: ['250,580 250,900', '750,580 750,900'],
      stroke: getShadowColor(palette.stand),
      width: 24,
    },
    grandstand: createGrandstand({ baseY: 1080, color: palette.stand }),
    pitch: createMownPitch({ topY: 1080, color: palette.pitch }),
    centerCircle: {
      line: { center: [500, 1226], radius: [330, 62] },
      stroke: white,
      width: 6,
      opacity: 0.8,
    },
    crest: [
      { parts: BASKETBALL_DRAWING, offset: [396, 88], rotation: -20, scale: 0.9 },
      { parts: BASEBALL_DRAWING, offset: [604, 88], rotation: 20, scale: 0.9 },
      { parts: SOCCER_BALL_DRAWING, offset: [500, 78], scale: 1.25 },
    ],
    boardFrame: {
      shape: { x: 116, y: 116, width: 768, height: 490, cornerRadius: 36 },
      fill: palette.boardFrame,
      shadowWidth: 8,
    },
    bulbs: {
      line: { x: 135, y: 135, width: 730, height: 452, cornerRadius: 24 },
      stroke: cream,
      width: 13,
      dashArray: '0.1 38.7',
    },
    board: {
      shape: { x: 154, y: 154, width: 692, height: 414, cornerRadius: 14 },
      fill: palette.board,
    },
    band: createGround({ ridge: '-40,1316! 1040,1316!', color: palette.band, highlightWidth: 0 }),
    bandLine: { line: '-10,1314 1010,1314', stroke: white, width: 8 },
  };
}

const BAND_INKS = { titleColor: white, bodyColor: white };

export const STADIUM: Setting = {
  id: 'champion-stadium',
  textAreas: [
    { box: { x: 178, y: 166, width: 644, height: 390 }, content: 'body' },
    { box: { x: 150, y: 1326, width: 700, height: 64 }, content: 'name' },
  ],
  backdrops: [
    {
      name: 'Day Game',
      swatch: ['#9fd8ee', '#1f5244'],
      colors: { envelope: '#1f5244', liner: '#e2f3f6', accent: '#e2503f', tint: '#ebf6ee' },
      inks: [{ titleColor: '#fdd668', bodyColor: white }, BAND_INKS],
      drawing: createStadium({
        skyGradient: ['#84cbea', '#d5f0f4', '#d5f0f4'],
        board: '#1f4a42',
        boardFrame: red,
        stand: '#a9cde6',
        pitch: '#68b45e',
        band: '#1f5244',
      }),
    },
    {
      name: 'Night Game',
      swatch: ['#1d2754', '#f9c13f'],
      colors: { envelope: '#243262', liner: '#fdeec0', accent: '#e0a020', tint: '#edeff8' },
      inks: [{ titleColor: '#c5392f', bodyColor: navy }, BAND_INKS],
      drawing: createStadium({
        skyGradient: ['#18204a', '#46589e', '#7f8cc8'],
        board: '#fff6e0',
        boardFrame: '#ee9f2e',
        stand: '#6878b8',
        pitch: '#449c6c',
        band: '#1d2754',
        isNight: true,
      }),
    },
  ],
};
