import {
  darkShamrock,
  goldPiece,
  paleShamrock,
  potOfGold,
  tinyShamrock,
} from '@/artwork/drawings/subjects/shamrocks';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const SHAMROCKS_THEME: Theme = {
  name: 'Shamrocks',
  tags: ['st patrick’s day', 'saint patrick', 'st paddy', 'irish', 'clover'],
  primarySubject: potOfGold,
  focalSubjects: [darkShamrock, paleShamrock],
  fillers: [tinyShamrock, goldPiece],
};
