import { createSparkles } from '@/artwork/drawings/scenery/sky';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Prop } from '@/artwork/engine/characters/sprite';
import { mapRange } from '@/artwork/engine/core/geometry';
import {
  BASEBALL_DRAWING,
  BASKETBALL_DRAWING,
  FOOTBALL_DRAWING,
  SOCCER_BALL_DRAWING,
  TENNIS_BALL_DRAWING,
  TROPHY_DRAWING,
} from './equipment';

const { coral, cream, navy, rose, slate, white, yellow } = COLORS;

export const MATCH_BALL: Prop = {
  id: 'champion-match-ball',
  drawing: { ball: { parts: SOCCER_BALL_DRAWING, offset: [0, -65], rotation: 12, scale: 1.3 } },
};

export const GOLD_TROPHY: Prop = {
  id: 'champion-gold-trophy',
  drawing: {
    trophy: { parts: TROPHY_DRAWING, scale: 1.4 },
    sparkles: createSparkles({ points: '-90,-334,18 0,-350,24 92,-330,18', color: yellow }),
  },
};

export const SOCCER_GOAL: Prop = {
  id: 'champion-soccer-goal',
  drawing: {
    netShade: {
      shape: '-200,-270! 200,-270! 200,0! 160,-36! -160,-36! -200,0!',
      fill: navy,
      opacity: 0.3,
    },
    net: {
      line: [
        ...mapRange(12, (index) => `M${index * 32 - 176} -270V-34`),
        ...mapRange(8, (index) => `M-200 ${index * 30 - 246}H200`),
      ],
      stroke: white,
      width: 2.5,
    },
    posts: { line: 'M-200 0V-270H200V0', stroke: white, width: 16 },
    stays: { line: 'M-200 0L-160 -36H160L200 0', stroke: white, width: 6 },
  },
};

export const ROUND_TRAMPOLINE: Prop = {
  id: 'champion-round-trampoline',
  drawing: {
    legs: {
      line: ['-210,-76 -220,-10', '210,-76 220,-10', '-96,-50 -100,4', '96,-50 100,4'],
      stroke: slate,
      width: 13,
    },
    pad: {
      shape: { center: [0, -84], radius: [256, 52] },
      fill: coral,
      shadowWidth: 9,
      markings: {
        segments: { line: ['-170,-140 170,-28', '170,-140 -170,-28'], stroke: yellow, width: 26 },
      },
    },
    mat: { shape: { center: [0, -88], radius: [200, 31] }, fill: '#363a58' },
    motionLines: {
      line: ['-44,-116 -50,-156', '0,-108 0,-168', '44,-116 50,-156'],
      stroke: white,
      width: 7,
    },
  },
};

/** A figure stands on it at y = -120. */
export const BALANCE_BEAM: Prop = {
  id: 'champion-balance-beam',
  drawing: {
    mat: {
      shape: { x: -320, y: -22, width: 640, height: 34, cornerRadius: 14 },
      fill: '#4a86c5',
      shadowWidth: 7,
    },
    legs: {
      line: ['-236,-20 -200,-96! -164,-20', '236,-20 200,-96! 164,-20'],
      stroke: white,
      width: 14,
    },
    beam: {
      shape: { x: -300, y: -122, width: 600, height: 36, cornerRadius: 14 },
      fill: rose,
      shadowWidth: 7,
    },
  },
};

export const BALL_PILE: Prop = {
  id: 'champion-ball-pile',
  drawing: {
    football: { parts: FOOTBALL_DRAWING, offset: [0, -136], rotation: -14, scale: 1.1 },
    basketball: { parts: BASKETBALL_DRAWING, offset: [-58, -60], rotation: 24, scale: 1.2 },
    soccerBall: { parts: SOCCER_BALL_DRAWING, offset: [58, -56], scale: 1.12 },
    baseball: { parts: BASEBALL_DRAWING, offset: [0, -20], rotation: 30, scale: 0.56 },
    tennisBall: { parts: TENNIS_BALL_DRAWING, offset: [122, -18], rotation: -20, scale: 0.46 },
  },
};

export const GO_TEAM_HEADLINE: Prop = {
  id: 'champion-go-team-headline',
  drawing: {
    pole: { line: '-232,-96 -232,400', stroke: cream, width: 14 },
    pennant: { shape: '-220,-84! 330,0! -220,84!', fill: '#d6453a', outset: 3, shadowWidth: 7 },
    binding: { line: '-220,-84 -220,84', stroke: yellow, width: 24 },
    ties: {
      line: ['-226,-50 -254,-64 -274,-50', '-226,50 -254,64 -274,50'],
      stroke: yellow,
      width: 8,
    },
  },
  headlines: [
    { text: 'GO, TEAM!', fontId: 'LilitaOne_400Regular', fontSize: 68, x: -30, y: 23, fill: white },
  ],
};

export const SPLASH_HEADLINE: Prop = {
  id: 'champion-splash-headline',
  drawing: {
    puddle: {
      shape: { center: [0, 0], radius: [236, 82], lobeCount: 12, lobeDepth: 0.12 },
      fill: '#2878bd',
      highlightWidth: 8,
    },
    drops: {
      parts: {
        spray: {
          shape: '0,0! -13,-36 0,-52 13,-36',
          fill: '#2878bd',
          copies: [
            { offset: [-228, -40], rotation: -56 },
            { offset: [-250, 4], rotation: -92, scale: 0.8 },
          ],
        },
      },
      copies: [{}, { isFlipped: true }],
    },
  },
  headlines: [
    {
      text: 'SPLASH!',
      fontId: 'Chewy_400Regular',
      fontSize: 98,
      x: 0,
      y: 34,
      trackingEm: 0.05,
      tilt: 4,
      fill: white,
    },
  ],
};
