import type { World } from '@/artwork/engine/characters/world';

export const CORAL_COVE: World = {
  name: 'Coral Cove',
  tags: ['ocean', 'under the sea', 'mermaid', 'aquarium'],
};
