import {
  createCloudGroup,
  createPennantString,
  createShrubRow,
} from '@/artwork/drawings/scenery/parkland';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import { createStaggeredGrid } from '@/artwork/engine/characters/placement';
import type { Shape } from '@/artwork/engine/characters/shapes';
import type { Setting } from '@/artwork/engine/characters/world';
import { insetBox } from '@/artwork/engine/core/geometry';
import {
  BASEBALL_DRAWING,
  BASKETBALL_DRAWING,
  SOCCER_BALL_DRAWING,
  TENNIS_BALL_DRAWING,
} from './equipment';
import { createMownPitch } from './stadium';

const { ink, navy, red, teal, white, yellow } = COLORS;

interface TrackPalette {
  surround: string;
  track: string;
  infield: string;
  skyGradient: string[];
  shrubs: string;
  lawn: string;
}

/** Returns the outline of the oval at `inset` from its outer edge. */
function createTrackOutline(inset: number): Shape {
  return {
    ...insetBox({ x: 8, y: 8, width: 984, height: 1384 }, inset),
    cornerRadius: 290 - inset * 1.3,
  };
}

function createRunningTrack(palette: TrackPalette): Drawing {
  return {
    surround: createBackdrop([palette.surround, palette.surround]),
    track: { shape: createTrackOutline(0), fill: palette.track },
    lanes: { line: [0, 32, 64].map(createTrackOutline), stroke: white, width: 4 },
    finishLine: {
      shape: { x: 896, y: 680, width: 96, height: 48, cornerRadius: 0 },
      fill: white,
      markings: {
        checks: {
          shape: { x: 0, y: 0, width: 16, height: 16, cornerRadius: 0 },
          fill: ink,
          copies: createStaggeredGrid({
            origin: [896, 680],
            spacing: [32, 16],
            columnCount: 3,
            rowCount: 3,
          }),
        },
      },
    },
    startMarks: { line: ['M8 620h32', 'M40 690h32', 'M72 760h32'], stroke: white, width: 6 },
    infield: {
      shape: createTrackOutline(96),
      fill: palette.infield,
      markings: {
        view: {
          shape: '90,400! 910,400! 910,1040! 90,1040!',
          fill: { gradient: palette.skyGradient },
          markings: {
            clouds: createCloudGroup({ points: '190,620,180 820,580,170', color: white }),
            shrubs: createShrubRow({ y: 850, color: palette.shrubs }),
            lawn: createMownPitch({ topY: 880, color: palette.lawn }),
          },
        },
        pennants: createPennantString({
          wire: '100,398 900,398',
          count: 14,
          colors: [red, yellow, white, teal],
        }),
      },
    },
    curb: { line: createTrackOutline(96), stroke: white, width: 8 },
    balls: [
      { parts: SOCCER_BALL_DRAWING, offset: [76, 78], rotation: 14, scale: 1.25 },
      { parts: BASKETBALL_DRAWING, offset: [924, 78], rotation: 24, scale: 1.25 },
      { parts: TENNIS_BALL_DRAWING, offset: [72, 1326], rotation: 30, scale: 1.1 },
      { parts: BASEBALL_DRAWING, offset: [928, 1326], rotation: -24, scale: 1.1 },
    ],
  };
}

export const RUNNING_TRACK: Setting = {
  id: 'champion-running-track',
  textAreas: [
    { box: { x: 170, y: 146, width: 660, height: 238 }, content: 'heading' },
    { box: { x: 175, y: 1050, width: 650, height: 222 }, content: 'details' },
  ],
  backdrops: [
    {
      name: 'Clay',
      swatch: ['#dd6448', '#3f8f5e'],
      colors: { envelope: '#b5442e', liner: '#fff3dc', accent: '#3f8f5e', tint: '#fdf1e8' },
      inks: [
        { titleColor: '#c5392f', bodyColor: navy },
        { titleColor: navy, bodyColor: navy },
      ],
      drawing: createRunningTrack({
        surround: '#3f8f5e',
        track: '#dd6448',
        infield: '#fff8e8',
        skyGradient: ['#93d0ea', '#e2f4f0'],
        shrubs: '#a3d3a4',
        lawn: '#74ba64',
      }),
    },
    {
      name: 'Cobalt',
      swatch: ['#3a72c8', '#f9c13f'],
      colors: { envelope: '#243262', liner: '#fdeec0', accent: '#3a72c8', tint: '#ebf0fa' },
      inks: [
        { titleColor: '#fdd668', bodyColor: white },
        { titleColor: white, bodyColor: white },
      ],
      drawing: createRunningTrack({
        surround: '#f9c54e',
        track: '#3f7ed2',
        infield: '#222f62',
        skyGradient: ['#f8b9a4', '#fdeec0'],
        shrubs: '#8fc4a8',
        lawn: '#52a87c',
      }),
    },
  ],
};
