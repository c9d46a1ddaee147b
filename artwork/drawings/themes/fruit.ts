import { citrusSlice } from '@/artwork/drawings/subjects/citrus';
import { blossom, floret } from '@/artwork/drawings/subjects/flowers';
import { cherries, pineapple, strawberry, watermelon } from '@/artwork/drawings/subjects/fruit';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const FRUIT_THEME: Theme = {
  name: 'Summer Fruit',
  tags: ['fruit', 'summer'],
  primarySubject: strawberry,
  focalSubjects: [watermelon, pineapple, strawberry, cherries, citrusSlice],
  fillers: [blossom, floret],
};
