import { wildflowerCan } from '@/artwork/drawings/subjects/wildflowerCan';
import {
  buttercup,
  chamomile,
  cornflower,
  cosmosFlower,
  fieldPoppy,
} from '@/artwork/drawings/subjects/wildflowers';
import {
  chamomileSprig,
  larkspurSprig,
  meadowGrass,
} from '@/artwork/drawings/subjects/wildflowerSprigs';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const WILDFLOWERS_THEME: Theme = {
  name: 'Wildflowers',
  tags: ['wildflower', 'poppy', 'flowers', 'floral', 'meadow', 'boho', 'rustic'],
  primarySubject: wildflowerCan,
  focalSubjects: [fieldPoppy, cornflower, cosmosFlower],
  fillers: [buttercup, chamomile],
  sprigs: [chamomileSprig, meadowGrass, larkspurSprig],
};
