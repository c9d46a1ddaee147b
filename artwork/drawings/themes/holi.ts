import {
  GULAL_BOWLS,
  GULAL_PUFFS,
  gulalThali,
  holiPichkari,
} from '@/artwork/drawings/subjects/holi';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const HOLI_THEME: Theme = {
  name: 'Holi',
  tags: ['festival of colors', 'gulal', 'indian', 'desi', 'spring'],
  primarySubject: gulalThali,
  focalSubjects: [holiPichkari, ...GULAL_BOWLS],
  fillers: GULAL_PUFFS,
};
