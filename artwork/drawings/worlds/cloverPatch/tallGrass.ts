import { createGround, createHedge, createPebbles } from '@/artwork/drawings/scenery/ground';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { parseSpline } from '@/artwork/engine/characters/splines';
import type { Setting } from '@/artwork/engine/characters/world';
import { getItem } from '@/artwork/engine/core/random';
import {
  createCloverHead,
  createDaisyHead,
  createGrassBlades,
  createTallPlant,
  createTulipHead,
} from './flora';

const { butter, coral, cream, green, lilac, pink, rose, white, yellow } = COLORS;

interface GrassPalette {
  skyGradient: string[];
  farGrass: string;
  nearGrass: string;
  stem: string;
  ground: string;
  band: string;
  specks: string;
}

function createSidePlants(stemColor: string): Part[] {
  const heads = [
    createDaisyHead(white),
    createTulipHead(coral),
    createCloverHead(stemColor),
    createDaisyHead(pink),
    createTulipHead(yellow),
    createDaisyHead(lilac),
    createCloverHead(stemColor),
    createTulipHead(rose),
  ];
  return parseSpline(
    '84,1180,1060 60,1180,770 96,1180,590 30,1180,400 930,1180,1030 944,1180,840 910,1180,610 966,1180,370',
  ).map(({ point, size }, index) => ({
    parts: createTallPlant({ height: size, stemColor, head: getItem(heads, index) }),
    offset: point,
    isFlipped: point[0] > 500,
  }));
}

function createTallGrass(palette: GrassPalette): Drawing {
  return {
    backdrop: createBackdrop(palette.skyGradient),
    flightTrail: {
      line: '210,84 340,54 470,92 520,56 480,34 470,76 620,90 790,52',
      stroke: palette.specks,
      width: 5,
      dashArray: '4 16',
    },
    pollen: {
      shape: {
        dots: '200,660,6 300,720,4 420,650,5 600,690,6 720,640,4 800,730,7 170,270,5 836,470,5 160,480,4 826,190,6',
      },
      fill: palette.specks,
    },
    farGrass: createGrassBlades({ baseY: 1180, height: 380, color: palette.farGrass }),
    nearGrass: createGrassBlades({ baseY: 1190, height: 210, color: palette.nearGrass }),
    plants: createSidePlants(palette.stem),
    ground: createGround({ ridge: '-40,1170! 500,1146 1040,1170!', color: palette.ground }),
    pebbles: createPebbles({
      seed: 'tall grass',
      count: 26,
      area: { x: 0, y: 1190, width: 1000, height: 110 },
      color: getShadowColor(palette.ground, 0.6),
    }),
    band: createHedge({
      ridge: '-40,1320! 500,1316 1040,1320!',
      color: palette.band,
      backColor: palette.stem,
      leafScale: 0.4,
    }),
    clovers: {
      parts: createCloverHead(green),
      copies: [
        { offset: [50, 1350], rotation: 14, scale: 0.8 },
        { offset: [128, 1386], rotation: -20, scale: 0.45 },
        { offset: [948, 1354], rotation: -16, scale: 0.8 },
      ],
    },
  };
}

const BAND_INKS = { titleColor: cream, bodyColor: cream };

export const TALL_GRASS: Setting = {
  id: 'clover-tall-grass',
  textAreas: [
    { box: { x: 190, y: 150, width: 620, height: 430 }, content: 'body' },
    { box: { x: 175, y: 1326, width: 650, height: 64 }, content: 'name' },
  ],
  backdrops: [
    {
      name: 'Morning',
      swatch: ['#cdebf0', '#8cc56c'],
      colors: { envelope: '#2b6b57', liner: '#eef7dc', accent: '#ea7295', tint: '#eef8f0' },
      inks: [{ titleColor: '#c43f68', bodyColor: '#245243' }, BAND_INKS],
      drawing: createTallGrass({
        skyGradient: ['#b5e2ee', '#e3f5ee', '#f8f8d6', '#f8f8d6'],
        farGrass: '#cfe8b8',
        nearGrass: '#a3d39a',
        stem: '#4a9a66',
        ground: '#c99e72',
        band: '#245243',
        specks: '#f0b53a',
      }),
    },
    {
      name: 'Moonlit',
      swatch: ['#2a2f66', '#fde296'],
      colors: { envelope: '#2a2f66', liner: '#fdf0c4', accent: '#3f9a86', tint: '#ebecf8' },
      inks: [{ titleColor: butter, bodyColor: white }, BAND_INKS],
      drawing: createTallGrass({
        skyGradient: ['#22265a', '#383f80', '#7f8cc4', '#b5b4d8'],
        farGrass: '#6f9cb4',
        nearGrass: '#69aca8',
        stem: '#3f9a7e',
        ground: '#a99aa8',
        band: '#1a3446',
        specks: butter,
      }),
    },
  ],
};
