import { pumpkin } from '@/artwork/drawings/subjects/autumn';
import { bat, ghost, jackOLantern } from '@/artwork/drawings/subjects/halloween';
import { bunting, sparkle, star } from '@/artwork/drawings/subjects/party';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const HALLOWEEN_THEME: Theme = {
  name: 'Halloween',
  tags: ['halloween', 'spooky', 'costume', 'october', 'fall', 'autumn'],
  primarySubject: jackOLantern,
  focalSubjects: [ghost, jackOLantern, bat],
  fillers: [star, sparkle],
  groundSubjects: [ghost, pumpkin],
  banner: bunting,
};
