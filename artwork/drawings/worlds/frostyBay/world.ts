import type { World } from '@/artwork/engine/characters/world';

export const FROSTY_BAY: World = {
  name: 'Frosty Bay',
  tags: ['winter', 'arctic', 'snow', 'polar'],
};
