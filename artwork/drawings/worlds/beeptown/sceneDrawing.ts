import { createGroundShadow } from '@/artwork/drawings/scenery/ground';
import { createConfetti } from '@/artwork/drawings/scenery/party';
import { createBiped } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { createFreeform } from '@/artwork/engine/characters/freeform';
import { FLASHBY, GUSHER, HALFLOOP, HARJOT, HOVERLY, JITNEY } from './characters';
import { DAYTIME_STREET } from './mainStreet';
import { CAKE_WAGON, TRAFFIC_LIGHT } from './props';

export const BEEPTOWN_PARADE_DRAWING: Drawing = {
  street: { parts: DAYTIME_STREET },
  plane: { parts: createFreeform(HALFLOOP), offset: [760, 226], rotation: -8, scale: 0.62 },
  helicopter: { parts: createFreeform(HOVERLY), offset: [390, 210], rotation: 6, scale: 0.54 },
  confetti: createConfetti({
    seed: 'parade',
    count: 34,
    area: { x: 180, y: 700, width: 640, height: 130 },
  }),
  bus: { parts: createFreeform(JITNEY), offset: [770, 1150], scale: 0.72, isFlipped: true },
  trafficLight: { parts: TRAFFIC_LIGHT.drawing, offset: [956, 1130], scale: 0.8 },
  shadows: [
    createGroundShadow({ center: [400, 1250], radius: 230 }),
    createGroundShadow({ center: [850, 1296], radius: 130 }),
  ],
  cakeWagon: { parts: CAKE_WAGON.drawing, offset: [96, 1250], scale: 0.7 },
  firefighter: {
    parts: createBiped({ ...HARJOT, pose: 'cheer', heldItem: undefined }),
    offset: [372, 1050],
    scale: 0.86,
  },
  fireEngine: { parts: createFreeform(GUSHER), offset: [414, 1250] },
  policeCar: { parts: createFreeform(FLASHBY), offset: [836, 1296], scale: 0.62, isFlipped: true },
};
