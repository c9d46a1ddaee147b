import type { World } from '@/artwork/engine/characters/world';

export const DRAGON_KEEP: World = {
  name: 'Dragon Keep',
  tags: ['dragon', 'knight', 'castle', 'wizard', 'magic', 'medieval'],
};
