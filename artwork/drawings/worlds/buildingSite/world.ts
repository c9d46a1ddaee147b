import type { World } from '@/artwork/engine/characters/world';

export const BUILDING_SITE: World = {
  name: 'The Building Site',
  tags: ['construction', 'trucks', 'builder', 'digger', 'tools'],
};
