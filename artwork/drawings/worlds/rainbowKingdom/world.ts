import type { World } from '@/artwork/engine/characters/world';

export const RAINBOW_KINGDOM: World = {
  name: 'Rainbow Kingdom',
  tags: ['fairy tale', 'magic', 'princess', 'rainbow', 'pastel'],
};
