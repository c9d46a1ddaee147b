import { dreidel, menorah } from '@/artwork/drawings/subjects/festivals';
import { gift, sparkle, star } from '@/artwork/drawings/subjects/party';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const HANUKKAH_THEME: Theme = {
  name: 'Hanukkah',
  tags: ['hanukkah', 'chanukah', 'menorah', 'dreidel', 'winter'],
  primarySubject: menorah,
  focalSubjects: [menorah, dreidel],
  fillers: [star, sparkle],
  groundSubjects: [dreidel, gift],
};
