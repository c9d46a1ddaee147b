import type { World } from '@/artwork/engine/characters/world';

export const WAGGLE_PARK: World = {
  name: 'Waggle Park',
  tags: ['puppy', 'dog', 'kitten', 'cat', 'pets'],
};
