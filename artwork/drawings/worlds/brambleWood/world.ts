import type { World } from '@/artwork/engine/characters/world';

export const BRAMBLE_WOOD: World = {
  name: 'Bramble Wood',
  tags: ['woodland', 'forest', 'animals', 'nature'],
};
