import type { World } from '@/artwork/engine/characters/world';

export const CAPE_CITY: World = {
  name: 'Cape City',
  tags: ['superhero', 'hero', 'comic', 'cape', 'mask'],
};
