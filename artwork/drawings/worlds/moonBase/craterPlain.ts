import { parseCopies } from '@/artwork/drawings/scenery/cardShapes';
import { createGround } from '@/artwork/drawings/scenery/ground';
import { createPlanet, MOON_CRATER } from '@/artwork/drawings/scenery/planets';
import { createBackdrop, createSparkles, createStarField } from '@/artwork/drawings/scenery/sky';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';

const { butter, coral, cream, lilac, mint, silver, teal, white } = COLORS;

interface PlainPalette {
  sky: string[];
  nebula: string;
  sparkles: string;
  farRidge: string;
  nearRidge: string;
  ground: string;
  foreground: string;
}

const HABITAT: Drawing = {
  mast: { line: '0,-110 0,-166', stroke: silver, width: 6 },
  beacon: { shape: { center: [0, -170], radius: 10 }, fill: coral },
  tunnel: { shape: { x: 70, y: -52, width: 110, height: 52, cornerRadius: 20 }, fill: silver },
  dome: {
    shape: 'M-110,0C-110,-156 110,-156 110,0Z',
    fill: white,
    shadowWidth: 12,
    markings: { band: { line: '-120,-14 120,-14', stroke: teal, width: 16 } },
  },
  portholes: { shape: { dots: '-52,-58,15 0,-68,17 52,-58,15 140,-28,11' }, fill: '#7fbfe6' },
};

function createPlain(palette: PlainPalette): Drawing {
  return {
    sky: createBackdrop(palette.sky),
    nebula: {
      shape: [
        '-60,190! 160,90 520,40 700,-40! -60,-40!',
        '-60,760! 400,740 760,700 1060,600! 1060,860! 500,900 -60,900!',
      ],
      fill: palette.nebula,
      opacity: 0.45,
    },
    stars: createStarField({
      seed: 'plain',
      count: 240,
      area: { x: 10, y: 10, width: 980, height: 1040 },
      excludedArea: { x: 140, y: 160, width: 720, height: 460 },
    }),
    sparkles: createSparkles({
      points:
        '330,70,18 520,100,20 60,380,18 940,400,24 930,600,15 70,600,22 680,50,14 250,700,16 790,720,14',
      color: palette.sparkles,
    }),
    ringedPlanet: {
      parts: createPlanet({ color: coral, ringColor: butter }),
      offset: [880, 96],
      rotation: 20,
      scale: 0.95,
    },
    smallPlanets: [
      { parts: createPlanet({ color: mint }), offset: [84, 110], rotation: -20, scale: 0.62 },
      {
        parts: createPlanet({ color: lilac, ringColor: cream }),
        offset: [90, 780],
        rotation: -20,
        scale: 0.42,
      },
    ],
    farRidge: createGround({
      ridge:
        '-40,1000! 70,930! 150,950! 260,1040 420,1030 520,976! 600,984! 700,1040 850,960! 930,950! 1040,1020!',
      color: palette.farRidge,
    }),
    habitats: {
      parts: HABITAT,
      copies: [{ offset: [70, 1100] }, { offset: [920, 1096], scale: 0.8, isFlipped: true }],
    },
    nearRidge: createGround({
      ridge: '-40,1086! 300,1096 700,1084 1040,1090!',
      color: palette.nearRidge,
    }),
    ground: createGround({ ridge: '-40,1190! 500,1130 1040,1190!', color: palette.ground }),
    craters: {
      parts: MOON_CRATER,
      copies: parseCopies('70,1250,1.1 260,1186,0.6 600,1180,0.7 930,1240,0.9 520,1290,0.6'),
    },
    foreground: createGround({
      ridge: '-40,1290! 40,1270! 130,1312 500,1312 870,1314 950,1276! 1040,1296!',
      color: palette.foreground,
      highlightWidth: 0,
    }),
  };
}

const FOREGROUND_INKS = { titleColor: cream, bodyColor: cream };

export const CRATER_PLAIN: Setting = {
  id: 'moon-crater-plain',
  textAreas: [
    { box: { x: 150, y: 180, width: 700, height: 430 }, content: 'body' },
    { box: { x: 150, y: 1324, width: 700, height: 64 }, content: 'name' },
  ],
  backdrops: [
    {
      name: 'Midnight',
      swatch: ['#232f66', '#f8e3ae'],
      colors: { envelope: '#26306e', liner: '#fcefc8', accent: '#ee7a5f', tint: '#e9ebf8' },
      inks: [{ titleColor: '#fbd061', bodyColor: cream }, FOREGROUND_INKS],
      drawing: createPlain({
        sky: ['#171f4a', '#232f66', '#4a4896', '#8a68b0'],
        nebula: '#5552a4',
        sparkles: butter,
        farRidge: '#6c64ab',
        nearRidge: '#a995c9',
        ground: '#f8e3ae',
        foreground: '#2c2c63',
      }),
    },
    {
      name: 'Mars',
      swatch: ['#5a2450', '#f0a070'],
      colors: { envelope: '#6a2a52', liner: '#fde6cf', accent: '#e2764f', tint: '#fbeae4' },
      inks: [{ titleColor: butter, bodyColor: cream }, FOREGROUND_INKS],
      drawing: createPlain({
        sky: ['#3b1c48', '#66295a', '#b04f66', '#f09a6c'],
        nebula: '#94406c',
        sparkles: '#fcd0a4',
        farRidge: '#8f3f58',
        nearRidge: '#d4785c',
        ground: '#f7cd9a',
        foreground: '#54233f',
      }),
    },
  ],
};
