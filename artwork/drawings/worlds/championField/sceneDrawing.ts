import { createGround, createGroundShadow } from '@/artwork/drawings/scenery/ground';
import { createPennantString, createRayBurst } from '@/artwork/drawings/scenery/parkland';
import { createConfetti } from '@/artwork/drawings/scenery/party';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import { createBiped } from '@/artwork/engine/characters/biped';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import { TEMI, TORBEN, TUCKETT, WATTLE, XOCHI } from './characters';
import {
  BASEBALL_DRAWING,
  BASKETBALL_DRAWING,
  SOCCER_BALL_DRAWING,
  TROPHY_DRAWING,
} from './equipment';
import { createGrandstand, createMownPitch } from './stadium';

const { orange, red, teal, white, yellow } = COLORS;

function createPodiumStep({
  x,
  height,
  color,
}: {
  x: number;
  height: number;
  color: string;
}): Part {
  return {
    shape: { x: -105, y: -height, width: 210, height, cornerRadius: 8 },
    fill: color,
    shadowWidth: 9,
    offset: [x, 1190],
    markings: {
      tread: { line: `M-110 ${-height}h220`, stroke: white, width: 26 },
      star: {
        shape: { center: [0, 6 - height / 2], radius: height * 0.24, tipCount: 5 },
        fill: white,
      },
    },
  };
}

export const VICTORY_PODIUM_DRAWING: Drawing = {
  backdrop: createBackdrop(['#1c3478', '#1f4088', '#2a5aa6', '#7fc0e6', '#7fc0e6', '#7fc0e6']),
  rays: { ...createRayBurst({ center: [500, 900], color: white }), opacity: 0.06 },
  confetti: [10, 840].map((x): Part => ({
    parts: {
      pieces: createConfetti({
        seed: `podium ${x}`,
        count: 22,
        area: { x, y: 370, width: 150, height: 420 },
      }),
    },
  })),
  pennants: [
    createPennantString({ wire: '-10,110 150,70 300,-10', count: 5, colors: [red, yellow, white] }),
    createPennantString({
      wire: '700,-10 850,70 1010,110',
      count: 5,
      colors: [yellow, red, white],
    }),
  ],
  grandstand: createGrandstand({ baseY: 1070, color: '#8fb4de' }),
  pitch: createMownPitch({ topY: 1070, color: '#5cae5e' }),
  podium: [
    createPodiumStep({ x: 290, height: 110, color: teal }),
    createPodiumStep({ x: 710, height: 90, color: orange }),
    createPodiumStep({ x: 500, height: 180, color: red }),
  ],
  koala: { parts: createBiped(WATTLE), offset: [256, 1080], scale: 0.76, isFlipped: true },
  wombat: { parts: createBiped(TUCKETT), offset: [736, 1100], scale: 0.78 },
  runner: {
    parts: createBiped({
      ...TEMI,
      pose: 'wave',
      expression: 'laugh',
      heldItem: { trophy: { parts: TROPHY_DRAWING, offset: [4, 14], rotation: 16, scale: 0.66 } },
    }),
    offset: [504, 1008],
    scale: 0.92,
  },
  shadows: [
    createGroundShadow({ center: [110, 1292], radius: 80 }),
    createGroundShadow({ center: [880, 1292], radius: 80 }),
    createGroundShadow({ center: [262, 1294], radius: 46 }),
  ],
  footballer: { parts: createBiped(TORBEN), offset: [128, 1290], scale: 0.76 },
  soccerBall: { parts: SOCCER_BALL_DRAWING, offset: [262, 1250], scale: 0.86 },
  basketball: { parts: BASKETBALL_DRAWING, offset: [690, 1254], rotation: 20, scale: 0.8 },
  baseball: { parts: BASEBALL_DRAWING, offset: [622, 1276], rotation: 20, scale: 0.42 },
  axolotl: {
    parts: createBiped({ ...XOCHI, pose: 'cheer' }),
    offset: [868, 1290],
    scale: 0.7,
    isFlipped: true,
  },
  band: createGround({ ridge: '-40,1318! 1040,1318!', color: '#1c3478', highlightWidth: 0 }),
  bandLine: { line: '-10,1316 1010,1316', stroke: white, width: 8 },
};
