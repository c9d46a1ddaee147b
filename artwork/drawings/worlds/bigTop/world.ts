import type { World } from '@/artwork/engine/characters/world';

export const BIG_TOP: World = {
  name: 'The Big Top',
  tags: ['circus', 'carnival', 'magic show', 'music', 'fair'],
};
