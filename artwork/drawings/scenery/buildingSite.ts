import type { Drawing } from '@/artwork/engine/characters/drawing';
import { createFace } from '@/artwork/engine/characters/face';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { mapRange } from '@/artwork/engine/core/geometry';

const { coral, glass, silver, slate, tan, white, yellow } = COLORS;

export const TRAFFIC_CONE: Drawing = {
  cone: {
    shape: '-30,-6! -8,-86! 8,-86! 30,-6!',
    fill: '#f4703a',
    shadowWidth: 7,
    markings: { bands: { line: ['-30,-32 30,-32', '-30,-60 30,-60'], stroke: white, width: 12 } },
  },
  base: { line: '-36,-4 36,-4', stroke: '#d2532f', width: 10 },
};

export const DIRT_PILE: Drawing = {
  earth: { shape: '-140,0! -60,-80 0,-120 60,-86 150,0!', fill: '#b57b50', shadowWidth: 14 },
  stones: { shape: { dots: '-20,-70,8 20,-86,5 -50,-30,6 30,-40,9' }, fill: tan },
};

/** The origin is the top left corner. */
export const DISTANT_BUILDING: Drawing = {
  wall: { shape: { x: 0, y: 0, width: 110, height: 400, cornerRadius: 6 }, fill: '#bfdfe6' },
  windows: {
    shape: { x: 16, y: 22, width: 19, height: 22, cornerRadius: 3 },
    fill: '#e3f3f3',
    copies: mapRange(15, (index) => ({ offset: [(index % 3) * 29, Math.floor(index / 3) * 42] })),
  },
};

const TRUSS: Drawing = {
  braces: {
    line: mapRange(27, (index) => `${index * 40},${index % 2 ? 22 : -22}!`).join(' '),
    stroke: getShadowColor(coral, 0.4),
    width: 6,
  },
  chords: { line: ['0,-24 1040,-24', '0,24 1040,24'], stroke: coral, width: 10 },
};

/** A tower crane that lifts a blank sign, in card coordinates. */
export const CRANE_WITH_SIGN: Drawing = {
  mast: { parts: TRUSS, offset: [72, 1060], rotation: -90 },
  jib: { parts: TRUSS, offset: [-20, 70] },
  cab: {
    shape: { x: 20, y: 96, width: 116, height: 92, cornerRadius: 18 },
    fill: yellow,
    shadowWidth: 10,
  },
  window: { shape: { x: 34, y: 109, width: 90, height: 60, cornerRadius: 14 }, fill: glass },
  face: {
    parts: createFace({ expression: 'smile', eyeDistance: 56 }),
    offset: [80, 132],
    scale: 0.66,
  },
  cables: { line: ['540,96 540,130', '330,204 540,150! 750,204'], stroke: slate, width: 5 },
  trolley: { shape: { x: 508, y: 86, width: 64, height: 22, cornerRadius: 8 }, fill: slate },
  pulley: { shape: { center: [540, 140], radius: 19 }, fill: yellow },
  pulleyPin: { shape: { center: [540, 140], radius: 7 }, fill: slate },
  signFrame: {
    shape: { x: 160, y: 196, width: 760, height: 530, cornerRadius: 30 },
    fill: yellow,
    markings: {
      hazardStripes: {
        line: mapRange(19, (index) => `${index * 72 + 140},180 ${index * 72 - 420},740`),
        stroke: slate,
        width: 25,
      },
    },
  },
  signBoard: {
    shape: { x: 186, y: 222, width: 708, height: 478, cornerRadius: 14 },
    fill: '#fffaf0',
  },
  signBolts: { shape: { dots: '208,244,6 872,244,6 208,678,6 872,678,6' }, fill: silver },
};
