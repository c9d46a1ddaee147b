import {
  bookStack,
  diploma,
  laurel,
  mortarboard,
  rosette,
} from '@/artwork/drawings/subjects/graduation';
import { bunting, sparkle, star } from '@/artwork/drawings/subjects/party';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const GRADUATION_THEME: Theme = {
  name: 'Graduation',
  tags: ['graduation', 'grad', 'school', 'cap', 'commencement'],
  primarySubject: bookStack,
  focalSubjects: [mortarboard, diploma, rosette, laurel],
  fillers: [star, sparkle],
  groundSubjects: [diploma, rosette],
  banner: bunting,
};
