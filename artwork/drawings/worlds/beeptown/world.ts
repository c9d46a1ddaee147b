import type { World } from '@/artwork/engine/characters/world';

export const BEEPTOWN: World = {
  name: 'Beeptown',
  tags: ['transportation', 'vehicles', 'cars', 'wheels', 'things that go'],
};
