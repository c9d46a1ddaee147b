import type { World } from '@/artwork/engine/characters/world';

export const SPRINKLE_STREET: World = {
  name: 'Sprinkle Street',
  tags: ['bakery', 'candy', 'sweets', 'baking', 'food'],
};
