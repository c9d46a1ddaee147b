import { createGroundShadow } from '@/artwork/drawings/scenery/ground';
import { createBiped } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { createFreeform } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { FENNEL, FLETCH, GRANITE, IDRIS, INES, JICAMA } from './characters';
import { CAPED_CAKE, POW_BURST } from './props';
import { NIGHT_ROOFTOP } from './rooftop';

export const ROOFTOP_HEROES_DRAWING: Drawing = {
  rooftop: { parts: NIGHT_ROOFTOP },
  eagle: { parts: createFreeform(FLETCH), offset: [210, 236], rotation: -10, scale: 0.6 },
  burst: { parts: POW_BURST.drawing, offset: [500, 806], scale: 1.05 },
  cake: { parts: CAPED_CAKE.drawing, offset: [494, 876], rotation: -8, scale: 0.6 },
  flightTrail: {
    line: ['440,170 540,160', '470,200 560,190', '480,138 540,132'],
    stroke: COLORS.cream,
    width: 5,
    opacity: 0.6,
  },
  gecko: { parts: createBiped(JICAMA), offset: [630, 206], rotation: 34, scale: 0.54 },
  shadows: [160, 430, 650, 860].map((x) => createGroundShadow({ center: [x, 1274], radius: 90 })),
  rhinoceros: { parts: createBiped(GRANITE), offset: [156, 1262], scale: 0.88 },
  redPanda: { parts: createBiped(FENNEL), offset: [862, 1266], scale: 0.84, isFlipped: true },
  girl: { parts: createBiped(INES), offset: [650, 1278], scale: 0.92, isFlipped: true },
  boy: { parts: createFreeform(IDRIS), offset: [424, 1282], scale: 0.82 },
};
