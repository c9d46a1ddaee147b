import { createGround } from '@/artwork/drawings/scenery/ground';
import {
  createCloudGroup,
  createFlowerBed,
  createShadeTree,
  createShrubRow,
} from '@/artwork/drawings/scenery/parkland';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import type { Setting } from '@/artwork/engine/characters/world';
import { getItem } from '@/artwork/engine/core/random';
import { DOG_BONE, FISH_TREAT, PAW_PRINT } from './motifs';

const { butter, cocoa, coral, cream, forest, navy, plum, red, teal, white, yellow } = COLORS;

interface FramePalette {
  border: string;
  motifs: string[];
  panel: string;
  skyGradient: string[];
  shrubs: string;
  lawn: string;
}

function createTreatPattern(colors: string[]): Part[] {
  return distributeAlong('48,46! 952,46! 952,1354! 48,1354! 48,46!', 45).map(
    ({ offset }, index) => ({
      shape: getItem([PAW_PRINT, DOG_BONE, FISH_TREAT], index),
      fill: getItem(colors, index),
      offset,
      rotation: index % 2 ? 35 : -35,
      scale: 0.82,
    }),
  );
}

function createTreatFrame(palette: FramePalette): Drawing {
  return {
    border: createBackdrop([palette.border, palette.border]),
    treats: createTreatPattern(palette.motifs),
    panel: {
      shape: { x: 96, y: 94, width: 808, height: 1212, cornerRadius: 44 },
      fill: palette.panel,
      markings: {
        view: {
          shape: '90,420! 500,372 910,420! 910,1030! 90,1030!',
          fill: { gradient: palette.skyGradient },
          markings: {
            clouds: createCloudGroup({ points: '190,540,190 820,600,170', color: white }),
            trees: {
              parts: createShadeTree(palette.shrubs),
              copies: [
                { offset: [130, 900], scale: 0.72 },
                { offset: [876, 900], scale: 0.62 },
              ],
            },
            shrubs: createShrubRow({ y: 860, color: palette.shrubs }),
            lawn: createGround({ ridge: '-40,910! 500,884 1040,910!', color: palette.lawn }),
            flowers: createFlowerBed({
              points: '130,990,90 172,1000,66 832,1000,66 872,990,90',
              colors: [white, coral, yellow, white],
              stemColor: forest,
            }),
          },
        },
        collar: { line: '90,1030 910,1030', stroke: red, width: 38 },
        studs: { line: '118,1030 900,1030', stroke: butter, width: 13, dashArray: '0.1 45' },
      },
    },
  };
}

export const TREAT_FRAME: Setting = {
  id: 'waggle-treat-frame',
  textAreas: [
    { box: { x: 140, y: 118, width: 720, height: 240 }, content: 'heading' },
    { box: { x: 150, y: 1062, width: 700, height: 230 }, content: 'details' },
  ],
  backdrops: [
    {
      name: 'Navy',
      swatch: ['#243262', '#f9c13f'],
      colors: { envelope: '#243262', liner: '#fff3dc', accent: '#e2503f', tint: '#eef1f8' },
      inks: [
        { titleColor: '#cc4131', bodyColor: navy },
        { titleColor: navy, bodyColor: navy },
      ],
      drawing: createTreatFrame({
        border: '#2c3d74',
        motifs: [yellow, cream, coral],
        panel: '#fff8e8',
        skyGradient: ['#93d0ea', '#dff3f2'],
        shrubs: '#5ba87c',
        lawn: '#97ca70',
      }),
    },
    {
      name: 'Marigold',
      swatch: ['#f9c13f', '#c7b4e8'],
      colors: { envelope: '#74498c', liner: '#fdeec0', accent: '#e0a020', tint: '#fdf5dc' },
      inks: [
        { titleColor: plum, bodyColor: cocoa },
        { titleColor: plum, bodyColor: cocoa },
      ],
      drawing: createTreatFrame({
        border: '#f9c54e',
        motifs: [cocoa, white, teal],
        panel: white,
        skyGradient: ['#bba8e6', '#f6dcea'],
        shrubs: '#4fa79c',
        lawn: '#8fd0b0',
      }),
    },
  ],
};
