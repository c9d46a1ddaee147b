import type { World } from '@/artwork/engine/characters/world';

export const CHAMPION_FIELD: World = {
  name: 'Champion Field',
  tags: ['sports', 'team', 'game', 'athlete'],
};
