import type { World } from '@/artwork/engine/characters/world';

export const CLOVER_PATCH: World = {
  name: 'Clover Patch',
  tags: ['bugs', 'garden', 'insects', 'spring'],
};
