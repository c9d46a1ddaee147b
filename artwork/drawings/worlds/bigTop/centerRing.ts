import { createGround } from '@/artwork/drawings/scenery/ground';
import { createBackdrop, createSparkles } from '@/artwork/drawings/scenery/sky';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import type { Setting } from '@/artwork/engine/characters/world';
import { createRingWall, createStageCurtains, createStripedValance } from './structures';

const { butter, navy, teal, white, yellow } = COLORS;

interface RingPalette {
  canvasGradient: string[];
  beam: string;
  audience: string;
  curtain: string;
  floor: string;
  wall: string;
}

function createAudienceRow(y: number, color: string): Part {
  return {
    shape: [
      { center: [0, -52], radius: 21 },
      { x: -31, y: -34, width: 62, height: 130, cornerRadius: 28 },
    ],
    fill: color,
    copies: distributeAlong(`0,${y + 20} 500,${y} 1000,${y + 20}`, 15).map(({ offset }, index) => ({
      offset,
      scale: index % 3 ? 1 : 0.8,
    })),
  };
}

function createCenterRing(palette: RingPalette): Drawing {
  return {
    canvas: createBackdrop(palette.canvasGradient),
    stars: createSparkles({
      points: '200,640,20 300,720,16 800,640,20 700,730,16 170,830,14 840,840,18 500,650,14',
      color: yellow,
    }),
    halo: { shape: { center: [500, 940], radius: 330 }, fill: '#c4e6f2', opacity: 0.9 },
    audience: [
      { ...createAudienceRow(970, palette.audience), offset: [32, 0], opacity: 0.5 },
      createAudienceRow(1030, palette.audience),
    ],
    farWall: { line: '-40,1130 500,1080 1040,1130', stroke: palette.curtain, width: 70 },
    farWallStuds: {
      line: '-40,1126 500,1076 1040,1126',
      stroke: butter,
      width: 14,
      dashArray: '0.1 54',
    },
    floor: createGround({ ridge: '-40,1160! 500,1108 1040,1160!', color: palette.floor }),
    beams: {
      shape: '110,560! 800,1230! 240,1230!',
      fill: palette.beam,
      opacity: 0.16,
      copies: [{}, { offset: [1000, 0], isFlipped: true }],
    },
    spotlight: {
      shape: { center: [500, 1230], radius: [370, 64] },
      fill: palette.beam,
      opacity: 0.5,
    },
    curtains: createStageCurtains(palette.curtain),
    valance: createStripedValance(palette.wall),
    nearWall: createRingWall(palette.wall),
  };
}

const WALL_INKS = { titleColor: white, bodyColor: white };

export const CENTER_RING: Setting = {
  id: 'big-top-center-ring',
  textAreas: [
    { box: { x: 190, y: 120, width: 620, height: 446 }, content: 'body' },
    { box: { x: 170, y: 1326, width: 660, height: 64 }, content: 'name' },
  ],
  backdrops: [
    {
      name: 'Midnight',
      swatch: ['#243262', '#d6453a'],
      colors: { envelope: '#243262', liner: '#fdeec0', accent: '#d6453a', tint: '#edeff8' },
      inks: [{ titleColor: '#fdd668', bodyColor: white }, WALL_INKS],
      drawing: createCenterRing({
        canvasGradient: ['#1d2754', '#2a3c7c', '#5f86c6', '#7fa6d8'],
        beam: butter,
        audience: '#3d5aa0',
        curtain: '#d6453a',
        floor: '#e2b070',
        wall: '#b3342e',
      }),
    },
    {
      name: 'Matinee',
      swatch: ['#fde6d2', '#2a9d9a'],
      colors: { envelope: '#1d6f70', liner: '#fde6d2', accent: '#ea7295', tint: '#fdf2e8' },
      inks: [{ titleColor: '#c23a5e', bodyColor: navy }, WALL_INKS],
      drawing: createCenterRing({
        canvasGradient: ['#fff3dc', '#feead6', '#f7b9b4', '#f2a4a8'],
        beam: white,
        audience: '#e48c9c',
        curtain: teal,
        floor: '#ecc487',
        wall: '#b5395e',
      }),
    },
  ],
};
