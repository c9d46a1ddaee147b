import type { World } from '@/artwork/engine/characters/world';

export const MOON_BASE: World = {
  name: 'Moon Base',
  tags: ['space', 'outer space', 'astronaut', 'planets', 'galaxy'],
};
