import { sparkle, star } from '@/artwork/drawings/subjects/party';
import { beachBall, fish, sailboat, starfish, whale } from '@/artwork/drawings/subjects/seaside';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const SEASIDE_THEME: Theme = {
  name: 'Seaside',
  tags: ['sea', 'ocean', 'water', 'summer'],
  primarySubject: sailboat,
  focalSubjects: [fish, starfish],
  fillers: [star, sparkle],
  groundSubjects: [whale, beachBall],
};
