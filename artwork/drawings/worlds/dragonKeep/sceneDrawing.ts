import { createGround, createGroundShadow, createHedge } from '@/artwork/drawings/scenery/ground';
import { createMushroom } from '@/artwork/drawings/scenery/plants';
import { createBackdrop, createBrushStreaks, createSparkles } from '@/artwork/drawings/scenery/sky';
import { parseScaledCopies } from '@/artwork/drawings/scenery/storybook';
import { createBiped } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { createFreeform } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { RAFFERTY, SANAA, SIZZLET, SMOLDERBY, SOLENNE } from './characters';
import { TURRET_CAKE } from './props';
import { createKeep, KEEP_MOUNTAIN } from './scenery';

const { butter, forest, mint, red, white, yellow } = COLORS;

export const CANDLE_LIGHTER_DRAWING: Drawing = {
  sky: createBackdrop(['#16344e', '#1c4a60', '#2f7580', '#f3c98c', '#f3c98c']),
  haze: createBrushStreaks({
    seed: 'keep',
    count: 12,
    top: 0,
    bottom: 760,
    color: mint,
    opacity: 0.07,
  }),
  stars: createSparkles({
    points: '70,60,18 170,110,14 60,250,12 120,400,20 930,60,16 830,80,14 950,250,12 70,560,12',
    color: butter,
  }),
  mountains: {
    shape: KEEP_MOUNTAIN,
    fill: '#5b8f96',
    copies: parseScaledCopies('90,1080,1.1 480,1080,0.8'),
  },
  keep: { parts: createKeep('#c9c0d6'), offset: [776, 1070], scale: 0.92 },
  hill: createGround({ ridge: '-40,1070! 300,1080 760,1056 1040,1076!', color: '#4f9470' }),
  lawn: createGround({ ridge: '-40,1170! 400,1140 1040,1166!', color: '#8fbb74' }),
  shadows: [
    createGroundShadow({ center: [250, 1270], radius: 190 }),
    createGroundShadow({ center: [566, 1250], radius: 110 }),
    createGroundShadow({ center: [836, 1292], radius: 150 }),
  ],
  phoenix: { parts: createFreeform(SOLENNE), offset: [906, 470], rotation: -12, scale: 0.36 },
  wizard: { parts: createBiped(RAFFERTY), offset: [896, 1280], scale: 0.62, isFlipped: true },
  cake: { parts: TURRET_CAKE.drawing, offset: [566, 1250], scale: 0.9 },
  flame: {
    shape: '440,852! 520,830 590,860 622,920! 598,906! 596,962! 570,926! 548,950! 528,890',
    fill: yellow,
    markings: { core: { shape: '450,854! 520,848 570,872 584,922! 540,884', fill: white } },
  },
  embers: createSparkles({ points: '560,800,12 630,840,16 500,930,10', color: white }),
  dragon: { parts: createFreeform(SMOLDERBY), offset: [232, 1264], scale: 1.34 },
  knight: { parts: createBiped(SANAA), offset: [744, 1298], scale: 0.68, isFlipped: true },
  wyvern: { parts: createFreeform(SIZZLET), offset: [416, 1300], scale: 0.48 },
  hedge: createHedge({
    ridge: '-40,1320! 500,1316 1040,1320!',
    color: '#16383c',
    backColor: forest,
    leafScale: 0.42,
  }),
  toadstools: {
    parts: createMushroom(red),
    copies: parseScaledCopies('64,1392,0.85 940,1394,0.7'),
  },
};
