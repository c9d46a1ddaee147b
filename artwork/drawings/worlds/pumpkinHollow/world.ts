import type { World } from '@/artwork/engine/characters/world';

export const PUMPKIN_HOLLOW: World = {
  name: 'Pumpkin Hollow',
  tags: ['halloween', 'spooky', 'monster', 'costume', 'october'],
};
