import type { World } from '@/artwork/engine/characters/world';

export const TREASURE_ISLE: World = {
  name: 'Treasure Isle',
  tags: ['pirate', 'treasure', 'ship', 'beach'],
};
