import { blossom, floret } from '@/artwork/drawings/subjects/flowers';
import { strawberry } from '@/artwork/drawings/subjects/fruit';
import { daisy } from '@/artwork/drawings/subjects/meadow';
import { eucalyptus, leafSprig } from '@/artwork/drawings/subjects/sprigs';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const BERRIES_THEME: Theme = {
  name: 'Berries',
  tags: ['strawberry', 'berries', 'fruit', 'summer'],
  primarySubject: strawberry,
  focalSubjects: [strawberry, daisy, strawberry],
  fillers: [blossom, floret],
  sprigs: [leafSprig, eucalyptus],
};
