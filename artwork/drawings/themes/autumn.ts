import {
  acorn,
  harvestPile,
  oakSprig,
  pumpkin,
  sunflower,
  toadstool,
  wheat,
} from '@/artwork/drawings/subjects/autumn';
import { berrySprig, leafSprig } from '@/artwork/drawings/subjects/sprigs';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const AUTUMN_THEME: Theme = {
  name: 'Autumn',
  tags: ['autumn', 'fall', 'pumpkin', 'harvest', 'leaves'],
  primarySubject: harvestPile,
  focalSubjects: [pumpkin, sunflower, toadstool],
  fillers: [acorn, sunflower],
  sprigs: [oakSprig, leafSprig, wheat, berrySprig],
  groundSubjects: [toadstool, pumpkin],
};
