import { gift, star } from '@/artwork/drawings/subjects/party';
import { berrySprig, eucalyptus } from '@/artwork/drawings/subjects/sprigs';
import {
  bauble,
  firSprig,
  firTree,
  holly,
  poinsettia,
  snowflake,
} from '@/artwork/drawings/subjects/winter';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const WINTER_THEME: Theme = {
  name: 'Evergreens',
  tags: ['christmas', 'xmas', 'winter', 'festive', 'december'],
  primarySubject: firTree,
  focalSubjects: [poinsettia, holly, bauble],
  fillers: [snowflake, star],
  sprigs: [firSprig, eucalyptus, firSprig, berrySprig],
  groundSubjects: [gift, bauble],
};
