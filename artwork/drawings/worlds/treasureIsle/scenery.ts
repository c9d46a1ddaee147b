import { createSparkles } from '@/artwork/drawings/scenery/sky';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor } from '@/artwork/engine/characters/palette';
import { parseSpline } from '@/artwork/engine/characters/splines';
import { SKULL_EMBLEM } from './costumes';

const { butter, cocoa, ink, navy, red, rose, slate, tan, teal, white, yellow } = COLORS;

export const ISLE_ENVELOPES = {
  sea: { envelope: '#17607a', liner: '#fcefcf', accent: '#e2503f', tint: '#e4f3f4' },
  night: { envelope: '#243262', liner: '#fbeecb', accent: '#d9a030', tint: '#e9ecf6' },
  rust: { envelope: '#9a3a2e', liner: '#fcefd6', accent: '#d9973a', tint: '#fbefe2' },
};

/** Fills the card below a row of wave crests at `top`. `phase` shifts the crests left. */
export function createSwell({
  top,
  color,
  phase = 0,
}: {
  top: number;
  color: string;
  phase?: number;
}): Part {
  const outline = `M${-30 - phase} ${top}${'q62 56 124 0'.repeat(10)}V1440H-160Z`;
  return {
    parts: {
      water: { shape: outline, fill: color },
      foam: { line: outline, stroke: getHighlightColor(color, 0.6), width: 7 },
    },
  };
}

/** Draws one ripple per `x,y` point. */
export function createSeaRipples({ points, color }: { points: string; color: string }): Part {
  return {
    line: 'M-36 0q12 14 24 0q12 14 24 0q12 14 24 0',
    stroke: color,
    width: 4,
    copies: parseSpline(points).map(({ point }) => ({ offset: point })),
  };
}

/** Draws one coin per `x,y` point. */
export function createDoubloons(points: string): Part {
  return {
    parts: {
      edge: { shape: { center: [0, 3], radius: [18, 13] }, fill: '#d18a26' },
      obverse: { shape: { center: [0, 0], radius: [18, 12] }, fill: '#fdd85f' },
      stamp: { line: { center: [0, 0], radius: [10, 6] }, stroke: '#e3a431', width: 2.5 },
    },
    copies: parseSpline(points).map(({ point }, index) => ({
      offset: point,
      rotation: ((index * 37) % 60) - 30,
    })),
  };
}

/** The origin is the top of the hoist. */
export const JOLLY_FLAG: Drawing = {
  cloth: { shape: '0,0! 50,-8 100,6 150,-2! 132,44! 152,88! 100,96 50,82 0,90!', fill: ink },
  emblem: { parts: SKULL_EMBLEM, offset: [66, 42], scale: 1.5 },
};

/** A hull 800 units long. The origin is on the waterline amidships, 130 units below the rail. */
export const GALLEON_HULL: Drawing = {
  bowsprit: { line: '350,-170 470,-230', stroke: cocoa, width: 14 },
  hull: {
    shape:
      '-400,-210! -270,-200! -256,-136! 0,-126 250,-140 400,-200! 350,-50 260,50! -290,50! -370,-60',
    fill: '#a5633e',
    shadowWidth: 18,
    markings: {
      planks: {
        line: '-420,-60 0,-24 420,-70',
        stroke: '#7c4630',
        width: 4,
        copies: [{}, { offset: [0, 32] }, { offset: [0, -104] }],
      },
      wale: { line: '-420,-110 0,-74 420,-120', stroke: '#c8453c', width: 58 },
      portRims: {
        shape: { dots: '-270,-92,24 -135,-79,24 0,-74,24 135,-81,24 270,-98,24' },
        fill: yellow,
      },
      ports: {
        shape: { dots: '-270,-92,15 -135,-79,15 0,-74,15 135,-81,15 270,-98,15' },
        fill: navy,
      },
    },
  },
  rail: {
    line: '-404,-210 -270,-200! -256,-136! 0,-126 250,-140 404,-202',
    stroke: '#f0b548',
    width: 16,
  },
};

export const DISTANT_GALLEON: Drawing = {
  masts: { line: ['-110,-120 -110,-760', '170,-120 170,-600'], stroke: cocoa, width: 18 },
  sails: {
    shape: '-140,-330! 140,-330! 176,-160 150,0! 0,-24 -150,0! -120,-160',
    fill: white,
    markings: {
      stripes: {
        line: ['-70,-340 -46,-160 -74,10', '70,-340 100,-160 74,10'],
        stroke: red,
        width: 58,
      },
    },
    copies: [
      { offset: [-110, -220], scale: 1.1 },
      { offset: [180, -220], scale: 0.8 },
    ],
  },
  flag: { parts: JOLLY_FLAG, offset: [-106, -756], scale: 1.4 },
  hull: { parts: GALLEON_HULL },
};

export const OPEN_CHEST: Drawing = {
  lid: {
    shape: '-128,-120! -136,-210 -96,-256 96,-256 136,-210 128,-120!',
    fill: '#9a5a38',
    markings: {
      lining: {
        shape: { x: -108, y: -232, width: 216, height: 120, cornerRadius: 30 },
        fill: '#8a2f42',
      },
    },
  },
  gold: {
    shape: { center: [0, -120], radius: [124, 70], lobeCount: 16, lobeDepth: 0.1 },
    fill: yellow,
    shadowWidth: 8,
  },
  coins: createDoubloons('-70,-146 -30,-168 14,-150 56,-164 88,-138 -20,-134'),
  gems: [teal, rose].map((fill, index): Part => ({
    shape: '-12,-14! 12,-14! 22,-2! 0,20! -22,-2!',
    fill,
    highlightWidth: 6,
    offset: [index * 84 - 62, -176 - index * 12],
    rotation: index * 30 - 16,
  })),
  box: {
    shape: '-134,-122! 134,-122! 124,0! -124,0!',
    fill: '#a5633e',
    shadowWidth: 12,
    markings: {
      planks: { line: ['-140,-76 140,-76', '-140,-40 140,-40'], stroke: '#7c4630', width: 3 },
      straps: {
        line: ['-88,-124 -82,4', '88,-124 82,4', '-140,-116 140,-116'],
        stroke: '#f0b548',
        width: 20,
      },
    },
  },
  lock: {
    shape: { x: -21, y: -116, width: 42, height: 54, cornerRadius: 12 },
    fill: butter,
    shadowWidth: 4,
  },
  keyhole: { shape: [{ center: [0, -94], radius: 7 }, '0,-96! 6,-74! -6,-74!'], fill: cocoa },
  spill: createDoubloons('-150,-2 -124,10 140,4 168,-6'),
  sparkles: createSparkles({ points: '-70,-212,9 78,-208,20', color: white }),
};

export const OAK_CASK: Drawing = {
  staves: {
    shape: '-74,-190! 74,-190! 92,-96 74,0! -74,0! -92,-96',
    fill: '#b97848',
    shadowWidth: 14,
    markings: {
      seams: {
        line: ['-40,-190 -50,-96 -40,0', '0,-190 0,0', '40,-190 50,-96 40,0'],
        stroke: '#8a5236',
        width: 3,
      },
      hoops: {
        line: ['-96,-150 0,-140 96,-150', '-96,-50 0,-40 96,-50'],
        stroke: slate,
        width: 15,
      },
    },
  },
  head: { shape: { center: [0, -190], radius: [74, 14] }, fill: tan },
};
