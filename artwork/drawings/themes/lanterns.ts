import { paperLantern } from '@/artwork/drawings/subjects/festivals';
import { floret } from '@/artwork/drawings/subjects/flowers';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const LANTERNS_THEME: Theme = {
  name: 'Lanterns',
  tags: ['lunar new year', 'chinese new year', 'tet', 'lanterns'],
  primarySubject: paperLantern,
  focalSubjects: [paperLantern],
  fillers: [floret],
  pendants: [paperLantern, paperLantern, floret],
};
