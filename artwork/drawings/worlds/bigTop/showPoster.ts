import { createGround } from '@/artwork/drawings/scenery/ground';
import { createRayBurst } from '@/artwork/drawings/scenery/parkland';
import { createBackdrop, createSparkles } from '@/artwork/drawings/scenery/sky';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Shape } from '@/artwork/engine/characters/shapes';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange } from '@/artwork/engine/core/geometry';

const { butter, navy, white, yellow } = COLORS;

interface PosterPalette {
  ground: string;
  rays: string;
  sign: string;
  trim: string;
  medallion: string[];
  stage: string;
}

const MEDALLION: Shape = { center: [500, 730], radius: 372 };

function createPosterSign(outline: Shape, { sign, trim }: PosterPalette): Part {
  return {
    parts: {
      board: { shape: outline, fill: sign },
      frame: { line: outline, stroke: trim, width: 32 },
      bulbs: { line: outline, stroke: butter, width: 15, dashArray: '0.1 40' },
    },
  };
}

function createShowPoster(palette: PosterPalette): Drawing {
  return {
    ground: createBackdrop([palette.ground, palette.ground]),
    rays: createRayBurst({ center: [500, 730], color: palette.rays }),
    stars: createSparkles({
      points: '74,470,40 50,620,22 926,470,40 950,620,22 70,960,34 46,830,20 930,960,34 954,830,20',
      color: butter,
    }),
    medallion: {
      shape: MEDALLION,
      fill: { gradient: palette.medallion },
      markings: {
        canvasSeams: {
          line: mapRange(7, (index) => `500,300 ${260 + index * 80},560 ${index * 140 + 80},950`),
          stroke: white,
          width: 34,
          opacity: 0.18,
        },
        sparkles: createSparkles({
          points: '230,600,22 190,760,20 330,470,18 790,620,24 820,780,18 680,450,16',
          color: white,
        }),
        stage: createGround({ ridge: '-40,950! 500,926 1040,950!', color: palette.stage }),
      },
    },
    medallionRim: { line: MEDALLION, stroke: yellow, width: 22 },
    headingSign: createPosterSign('M84 100Q500 -10 916 100V356H84Z', palette),
    detailsSign: createPosterSign(
      { x: 110, y: 1066, width: 780, height: 280, cornerRadius: 36 },
      palette,
    ),
  };
}

export const SHOW_POSTER: Setting = {
  id: 'big-top-show-poster',
  textAreas: [
    { box: { x: 140, y: 102, width: 720, height: 232 }, content: 'heading' },
    { box: { x: 150, y: 1090, width: 700, height: 232 }, content: 'details' },
  ],
  backdrops: [
    {
      name: 'Classic',
      swatch: ['#d6453a', '#243262'],
      colors: { envelope: '#243262', liner: '#fff3dc', accent: '#d6453a', tint: '#fdf0e6' },
      inks: [
        { titleColor: '#c5392f', bodyColor: navy },
        { titleColor: navy, bodyColor: navy },
      ],
      drawing: createShowPoster({
        ground: '#cf3f36',
        rays: '#e8684f',
        sign: '#fff6e0',
        trim: '#2c3d74',
        medallion: ['#6fbcdc', '#bfe6ea'],
        stage: '#ecc487',
      }),
    },
    {
      name: 'Violet',
      swatch: ['#4f3c88', '#ea7295'],
      colors: { envelope: '#4a3566', liner: '#fde6ea', accent: '#ea7295', tint: '#f3eef9' },
      inks: [
        { titleColor: '#fdd668', bodyColor: white },
        { titleColor: white, bodyColor: white },
      ],
      drawing: createShowPoster({
        ground: '#5d479c',
        rays: '#765cb4',
        sign: '#2e2458',
        trim: '#dd5c88',
        medallion: ['#f29fb2', '#fcd9c4'],
        stage: '#8fcfc2',
      }),
    },
  ],
};
