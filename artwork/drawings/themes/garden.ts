import { sunburst } from '@/artwork/drawings/subjects/backdrops';
import { bouquet } from '@/artwork/drawings/subjects/bouquets';
import { anemone, blossom, floret, rose } from '@/artwork/drawings/subjects/flowers';
import { berrySprig, eucalyptus, leafSprig } from '@/artwork/drawings/subjects/sprigs';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const GARDEN_THEME: Theme = {
  name: 'Rose Garden',
  tags: ['flowers', 'floral', 'roses', 'botanical', 'spring'],
  primarySubject: bouquet,
  focalSubjects: [rose, anemone],
  fillers: [blossom, floret],
  sprigs: [eucalyptus, leafSprig, berrySprig],
  backdrop: sunburst,
};
