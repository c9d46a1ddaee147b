import type { World } from '@/artwork/engine/characters/world';

export const TANGLE_JUNGLE: World = {
  name: 'Tangle Jungle',
  tags: ['jungle', 'rainforest', 'wild', 'animals'],
};
