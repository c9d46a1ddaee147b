import type { World } from '@/artwork/engine/characters/world';

export const DINO_VALLEY: World = {
  name: 'Dino Valley',
  tags: ['dinosaur', 'dino', 'prehistoric', 'roar'],
};
