import { citrusSlice, lemon, lemonBough } from '@/artwork/drawings/subjects/citrus';
import { blossom, floret } from '@/artwork/drawings/subjects/flowers';
import { eucalyptus, leafSprig } from '@/artwork/drawings/subjects/sprigs';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const CITRUS_THEME: Theme = {
  name: 'Citrus',
  tags: ['lemon', 'citrus', 'summer', 'italian'],
  primarySubject: lemonBough,
  focalSubjects: [lemon, citrusSlice, lemon],
  fillers: [blossom, floret],
  sprigs: [leafSprig, eucalyptus, leafSprig],
};
