import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import { mapRange } from '@/artwork/engine/core/geometry';

const { brown, butter, cocoa, glass, navy, orange, red, rose, white, yellow } = COLORS;

// A ball's origin is its centre, and its radius is 50.

export const SOCCER_BALL_DRAWING: Drawing = {
  ball: {
    shape: { center: [0, 0], radius: 50 },
    fill: white,
    shadowWidth: 8,
    markings: {
      centerPanel: { shape: '0,-18! 17,-6! 11,15! -11,15! -17,-6!', fill: navy },
      outerPanels: {
        parts: {
          panel: { shape: '0,-35! 18,-46! 0,-62! -18,-46!', fill: navy },
          seams: { line: ['0,-18 0,-36', '17,-45 38,-30'], stroke: navy, width: 2 },
        },
        copies: mapRange(5, (index) => ({ rotation: index * 72 })),
      },
    },
  },
};

export const BASKETBALL_DRAWING: Drawing = {
  ball: {
    shape: { center: [0, 0], radius: 50 },
    fill: orange,
    shadowWidth: 9,
    markings: {
      seams: {
        line: ['0,-50 0,50', '-50,0 50,0', '-36,-38 -22,0 -36,38', '36,-38 22,0 36,38'],
        stroke: cocoa,
        width: 3,
      },
    },
  },
};

export const BASEBALL_DRAWING: Drawing = {
  ball: {
    shape: { center: [0, 0], radius: 50 },
    fill: white,
    shadowWidth: 9,
    markings: {
      stitches: {
        line: '-3,-6 2,0! -3,6',
        stroke: red,
        width: 3,
        copies: [
          ...distributeAlong('-36,-38 -20,0 -36,38', 7),
          ...distributeAlong('36,-38 20,0 36,38', 7),
        ],
      },
    },
  },
};

export const TENNIS_BALL_DRAWING: Drawing = {
  ball: {
    shape: { center: [0, 0], radius: 50 },
    fill: '#d5e34f',
    shadowWidth: 9,
    markings: {
      seams: { line: ['-38,-38 -18,0 -38,38', '38,-38 18,0 38,38'], stroke: white, width: 6 },
    },
  },
};

export const FOOTBALL_DRAWING: Drawing = {
  ball: {
    shape: '-62,0! 0,-36 62,0! 0,36',
    fill: '#b45f36',
    shadowWidth: 7,
    markings: {
      laces: {
        line: [
          '-20,0 20,0',
          '-12,-8 -12,8',
          '0,-8 0,8',
          '12,-8 12,8',
          '-38,-30 -38,30',
          '38,-30 38,30',
        ],
        stroke: white,
        width: 4.5,
      },
    },
  },
};

export const BASEBALL_BAT: Drawing = {
  bat: {
    shape: [{ tube: '-8,26,12 10,-36,15 42,-140,32' }, { center: [-9, 29], radius: 10 }],
    fill: '#eebd78',
    shadowWidth: 6,
    markings: { band: { line: '0,-68 40,-56', stroke: red, width: 9 } },
  },
};

export const TENNIS_RACKET: Drawing = {
  racket: {
    rotation: 22,
    parts: {
      strings: {
        shape: { center: [0, -96], radius: [38, 50] },
        fill: glass,
        markings: {
          mesh: {
            line: mapRange(7, (index) => `M${index * 13 - 39} -150v110M-40 ${index * 14 - 138}h80`),
            stroke: '#9db4c6',
            width: 2,
          },
        },
      },
      frame: {
        line: [{ center: [0, -96], radius: [38, 50] }, '-16,-50 0,-22! 16,-50'],
        stroke: red,
        width: 7,
      },
      grip: { line: '0,-22 0,22', stroke: navy, width: 11 },
    },
  },
};

export const GYMNASTICS_RIBBON: Drawing = {
  stick: { line: '-4,12 34,-70', stroke: brown, width: 5 },
  ribbon: {
    shape: {
      tube: '34,-70,4 62,-116,14 20,-166,18 -50,-160,8 -110,-190,18 -180,-178,16 -230,-196,4',
    },
    fill: rose,
    shadowWidth: 4,
  },
};

/** The origin is the centre of the base. */
export const TROPHY_DRAWING: Drawing = {
  handles: {
    line: '-56,-186 -98,-180 -88,-132 -42,-110',
    stroke: '#e5a52e',
    width: 12,
    copies: [{}, { isFlipped: true }],
  },
  cup: {
    shape: [
      '-66,-206! 66,-206! 52,-124 0,-88 -52,-124',
      '-10,-94! 10,-94! 14,-58 36,-40! -36,-40! -14,-58',
    ],
    fill: yellow,
    shadowWidth: 11,
  },
  rim: { line: '-68,-206 68,-206', stroke: butter, width: 11 },
  star: { shape: { center: [0, -154], radius: 28, tipCount: 5 }, fill: white },
  base: { shape: { x: -56, y: -42, width: 112, height: 42, cornerRadius: 6 }, fill: cocoa },
  plaque: { line: '-26,-21 26,-21', stroke: butter, width: 14 },
};
