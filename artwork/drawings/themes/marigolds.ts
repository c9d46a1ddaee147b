import { diya, marigold } from '@/artwork/drawings/subjects/festivals';
import { anemone, blossom, floret } from '@/artwork/drawings/subjects/flowers';
import { leafSprig } from '@/artwork/drawings/subjects/sprigs';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const MARIGOLDS_THEME: Theme = {
  name: 'Marigolds',
  tags: ['marigold', 'indian', 'flowers'],
  primarySubject: diya,
  focalSubjects: [marigold, anemone, marigold],
  fillers: [blossom, floret],
  sprigs: [leafSprig],
};
