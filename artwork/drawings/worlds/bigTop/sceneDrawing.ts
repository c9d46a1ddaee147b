import { createGround, createGroundShadow } from '@/artwork/drawings/scenery/ground';
import { createStringLights } from '@/artwork/drawings/scenery/party';
import { createBackdrop, createSparkles } from '@/artwork/drawings/scenery/sky';
import { createBiped } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { createFreeform } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Shape } from '@/artwork/engine/characters/shapes';
import { mapRange } from '@/artwork/engine/core/geometry';
import { TADAH, TIMPANI, VELVETTO, WINIFRED, ZANDRO } from './characters';
import { STAR_PEDESTAL } from './props';
import { createRingWall } from './structures';

const { butter, cream, yellow } = COLORS;

const TENT_RED = '#d6453a';

export const GRAND_OPENING_DRAWING: Drawing = {
  backdrop: createBackdrop(['#1d2754', '#3a4f96']),
  stars: createSparkles({
    points: '70,70,22 190,130,18 300,50,14 720,46,18 820,120,18 936,64,24 40,200,12 966,196,14',
    color: butter,
  }),
  wall: {
    shape: '-20,300! 1020,300! 1020,1200! -20,1200!',
    fill: cream,
    markings: {
      stripes: {
        line: mapRange(11, (index) => `M${index * 100} 290V1210`),
        stroke: TENT_RED,
        width: 50,
      },
    },
  },
  entrance: {
    shape: '190,320! 810,320! 850,720 980,1200! 20,1200! 150,720',
    fill: { gradient: ['#1d2754', '#222f62', '#2a3c7c', '#8fb2de', '#cfe2f2', '#cfe2f2'] },
  },
  entranceTrim: {
    line: '190,320 150,720 20,1200',
    stroke: yellow,
    width: 16,
    copies: [{}, { offset: [1000, 0], isFlipped: true }],
  },
  valance: {
    shape: mapRange(15, (index): Shape => ({ center: [10 + index * 70, 326], radius: 36 })),
    fill: yellow,
    shadowWidth: 7,
  },
  roof: {
    shape: '500,10! 740,170 1040,280! 1040,326! -40,326! -40,280! 260,170',
    fill: cream,
    markings: {
      stripes: {
        shape: mapRange(7, (index) => `500,0! ${index * 220 - 215},330! ${index * 220 - 105},330!`),
        fill: TENT_RED,
      },
    },
  },
  sign: {
    shape: '120,170! 500,112 880,170! 856,312! 500,258 144,312!',
    fill: '#1f7a7a',
    outset: 14,
  },
  signBulbs: {
    line: '120,170! 500,112 880,170! 856,312! 500,258 144,312! 120,170!',
    stroke: butter,
    width: 13,
    dashArray: '0.1 34',
  },
  lights: createStringLights({ wire: '150,700 500,750 850,700', bulbCount: 13 }),
  floor: createGround({ ridge: '-40,1150! 500,1110 1040,1150!', color: '#e8b878' }),
  spotlight: { shape: { center: [500, 1240], radius: [400, 60] }, fill: butter, opacity: 0.6 },
  pedestals: {
    parts: STAR_PEDESTAL.drawing,
    copies: [
      { offset: [316, 1150], scale: 0.66 },
      { offset: [690, 1150], scale: 0.66 },
    ],
  },
  lemur: { parts: createBiped(ZANDRO), offset: [324, 1070], scale: 0.72 },
  seaLion: { parts: createFreeform(TADAH), offset: [690, 1072], scale: 0.74, isFlipped: true },
  shadows: [140, 500, 860].map((x) => createGroundShadow({ center: [x, 1272], radius: 90 })),
  porcupine: { parts: createBiped(TIMPANI), offset: [146, 1266], scale: 0.7 },
  chinchilla: { parts: createBiped(VELVETTO), offset: [850, 1266], scale: 0.74, isFlipped: true },
  ringmaster: { parts: createBiped(WINIFRED), offset: [496, 1280], scale: 0.96 },
  ringWall: createRingWall('#26376f'),
};
