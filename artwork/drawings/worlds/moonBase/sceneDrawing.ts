import { createGroundShadow } from '@/artwork/drawings/scenery/ground';
import { createPlanet, MOON_CRATER } from '@/artwork/drawings/scenery/planets';
import {
  createBackdrop,
  createBrushStreaks,
  createSparkles,
  createStarField,
} from '@/artwork/drawings/scenery/sky';
import { createBiped } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { createFace } from '@/artwork/engine/characters/face';
import { createFreeform } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { FUZZWICK, KENJI, OHMLET, WHOOSH } from './characters';

const { butter, coral, cream, lilac, mint, pink, rose } = COLORS;

export const BLAST_OFF_DRAWING: Drawing = {
  backdrop: createBackdrop(['#1a2350', '#232f66', '#3f4488']),
  upperNebula: {
    shape: '-60,330 200,150 600,130 1060,-20 1040,220 640,290 260,300',
    fill: '#303b7c',
    edgeBlur: 30,
  },
  lowerNebula: {
    shape: '-60,900 300,930 700,880 1060,760 1040,1150 0,1200',
    fill: '#4b4a94',
    edgeBlur: 30,
  },
  haze: createBrushStreaks({
    seed: 'haze',
    count: 26,
    top: 0,
    bottom: 1150,
    color: '#6a70c0',
    opacity: 0.13,
  }),
  stars: createStarField({
    seed: 'stars',
    count: 230,
    area: { x: 10, y: 10, width: 980, height: 1190 },
    excludedArea: { x: 120, y: 340, width: 760, height: 490 },
  }),
  sparkles: createSparkles({
    points:
      '70,60,16 330,70,18 70,500,18 936,430,20 940,690,14 60,690,18 560,60,13 330,900,16 650,866,13 950,60,16 470,260,11 40,1030,14',
    color: butter,
  }),
  largePlanet: {
    parts: createPlanet({ color: coral, ringColor: butter }),
    offset: [170, 190],
    rotation: -18,
    scale: 1.1,
  },
  largePlanetFace: {
    parts: createFace({ expression: 'calm', eyeDistance: 60, blushColor: pink }),
    offset: [166, 168],
    rotation: -18,
    scale: 0.85,
  },
  smallPlanets: [
    {
      parts: createPlanet({ color: mint, ringColor: lilac }),
      offset: [916, 810],
      rotation: 24,
      scale: 0.36,
    },
    { parts: createPlanet({ color: rose }), offset: [80, 830], rotation: 10, scale: 0.46 },
  ],
  rocketTrail: {
    line: '-10,400 160,340 340,290 410,200 360,160 330,220 420,296 540,280',
    stroke: cream,
    width: 4,
    dashArray: '3 15',
  },
  rocket: { parts: createFreeform(WHOOSH), offset: [556, 280], rotation: 62, scale: 0.86 },
  moon: {
    shape: '-40,1296! 500,1180 1040,1296! 1040,1440! -40,1440!',
    fill: '#f8e3ae',
    highlightWidth: 26,
  },
  craters: {
    parts: MOON_CRATER,
    copies: [
      { offset: [90, 1340], scale: 1.1 },
      { offset: [904, 1340], scale: 1.2 },
      { offset: [330, 1236], scale: 0.52 },
      { offset: [670, 1236], scale: 0.64 },
      { offset: [160, 1386], scale: 0.44 },
      { offset: [840, 1388], scale: 0.4 },
    ],
  },
  shadows: [
    createGroundShadow({ center: [190, 1268], radius: 90 }),
    createGroundShadow({ center: [810, 1268], radius: 96 }),
    createGroundShadow({ center: [490, 1244], radius: 80 }),
  ],
  robot: { parts: createFreeform(OHMLET), offset: [190, 1266], rotation: -6, scale: 0.9 },
  alien: {
    parts: createFreeform(FUZZWICK),
    offset: [808, 1268],
    rotation: 7,
    scale: 0.92,
    isFlipped: true,
  },
  astronaut: { parts: createBiped(KENJI), offset: [476, 1216], rotation: 4, scale: 0.98 },
};
