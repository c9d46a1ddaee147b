import type { World } from '@/artwork/engine/characters/world';

export const GOLDEN_SAVANNA: World = {
  name: 'Golden Savanna',
  tags: ['safari', 'zoo', 'wild one', 'animals'],
};
