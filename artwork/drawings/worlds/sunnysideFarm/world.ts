import type { World } from '@/artwork/engine/characters/world';

export const SUNNYSIDE_FARM: World = {
  name: 'Sunnyside Farm',
  tags: ['farm', 'barnyard', 'petting zoo', 'animals'],
};
