import { createLeaf } from '@/artwork/drawings/scenery/plants';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import { createPennantLine, parseScaledCopies } from '@/artwork/drawings/scenery/storybook';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { scatterItems } from '@/artwork/engine/characters/placement';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import {
  BAT_SILHOUETTE,
  createOrbWeb,
  createPatchPumpkin,
  NIGHTSHADE_COLORS,
  PUMPKIN_COLORS,
} from './scenery';

const { butter, cream, ink, orange, red, yellow } = COLORS;

interface PorchPalette {
  siding: string;
  trim: string;
  door: string;
  pane: string;
  steps: string;
}

const PORCH_LAMP: Drawing = {
  glow: { shape: { dots: '0,0,70' }, fill: butter, opacity: 0.25 },
  pane: { shape: '-30,-34! 30,-34! 22,40! -22,40!', fill: butter },
  flame: { shape: '0,-10! 10,18 0,30 -10,18', fill: orange },
  frame: { line: ['M-30 -34H30L22 40H-22Z', '0,-60 0,-96'], stroke: ink, width: 6 },
  cap: { shape: '-40,-32! 0,-68! 40,-32!', fill: ink },
};
const DOOR_PANE = 'M200 640V290Q200 130 500 130Q800 130 800 290V640Z';

function createPorch({ siding, trim, door, pane, steps }: PorchPalette): Drawing {
  return {
    wall: createBackdrop([siding, siding]),
    boards: {
      line: mapRange(19, (index) => `-20,${30 + index * 62} 1020,${30 + index * 62}`),
      stroke: getShadowColor(siding, 0.7),
      width: 5,
    },
    doorFrame: { shape: 'M136 1190V280Q136 66 500 66Q864 66 864 280V1190Z', fill: trim },
    door: {
      shape: 'M164 1190V284Q164 94 500 94Q836 94 836 284V1190Z',
      fill: door,
      shadowWidth: 12,
    },
    pane: { shape: DOOR_PANE, fill: pane },
    paneFrame: { line: DOOR_PANE, stroke: trim, width: 9 },
    panels: {
      line: [220, 530].map((x) => ({ x, y: 710, width: 250, height: 410, cornerRadius: 14 })),
      stroke: getShadowColor(door, 0.7),
      width: 8,
    },
    knob: { shape: { center: [808, 800], radius: 17 }, fill: yellow, shadowWidth: 4 },
    webs: {
      parts: createOrbWeb({ color: cream, ringCount: 3 }),
      opacity: 0.85,
      copies: parseScaledCopies('0,0,1.15 1000,0,1.15'),
    },
    lamps: { parts: PORCH_LAMP, copies: parseScaledCopies('68,480,1 932,480,1') },
    bats: {
      shape: BAT_SILHOUETTE,
      fill: ink,
      copies: [
        { offset: [500, 70], scale: 1.7 },
        { offset: [66, 680], rotation: -20, scale: 0.85 },
        { offset: [76, 790], rotation: 14, scale: 0.6 },
        { offset: [934, 720], rotation: 18, scale: 0.85 },
      ],
    },
    garland: createPennantLine({
      cord: '190,640 500,664 810,640',
      count: 10,
      colors: [orange, ink, cream],
    }),
    steps: [
      { shape: 'M-20 1180H1020V1420H-20Z', fill: steps, highlightWidth: 12 },
      { shape: 'M-20 1356H1020V1420H-20Z', fill: getShadowColor(steps) },
    ],
    planks: {
      line: mapRange(9, (index) => `${60 + index * 110},1184 ${-20 + index * 130},1354`),
      stroke: getShadowColor(steps, 0.6),
      width: 3,
    },
    pumpkinStacks: {
      parts: {
        lower: { parts: createPatchPumpkin({ color: orange, isCarved: true }), scale: 1.2 },
        middle: { parts: createPatchPumpkin({ color: cream }), offset: [0, -118], scale: 0.9 },
        upper: { parts: createPatchPumpkin({ color: yellow }), offset: [0, -206], scale: 0.65 },
      },
      copies: parseScaledCopies('70,1220,1 930,1220,1'),
    },
    leaves: scatterItems(
      { seed: 'porch', count: 14, area: { x: 0, y: 1350, width: 1000, height: 44 } },
      ({ offset, index }) => ({
        parts: createLeaf(getItem([orange, yellow, red], index)),
        offset,
        rotation: index % 2 ? 70 + index * 3 : -110 + index * 3,
        scale: 0.7,
      }),
    ),
  };
}

export const TREAT_PORCH: Setting = {
  id: 'hollow-porch',
  textAreas: [{ box: { x: 228, y: 200, width: 544, height: 420 } }],
  backdrops: [
    {
      name: 'Plum',
      swatch: ['#4a3378', '#6cc0b0'],
      colors: NIGHTSHADE_COLORS,
      inks: [{ titleColor: '#c4500f', bodyColor: ink }],
      drawing: createPorch({
        siding: '#55398a',
        trim: '#2b1f4a',
        door: '#62b8aa',
        pane: '#fff0c4',
        steps: '#a893c4',
      }),
    },
    {
      name: 'Pumpkin',
      swatch: ['#e9803a', '#b79be0'],
      colors: PUMPKIN_COLORS,
      inks: [{ titleColor: '#63359c', bodyColor: ink }],
      drawing: createPorch({
        siding: '#d9692e',
        trim: '#3a2846',
        door: '#b79be0',
        pane: '#fff7e6',
        steps: '#b98a68',
      }),
    },
  ],
};
