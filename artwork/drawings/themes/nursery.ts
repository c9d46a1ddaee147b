import {
  bib,
  bodysuit,
  cardigan,
  dungarees,
  heart,
  socks,
} from '@/artwork/drawings/subjects/nursery';
import { star } from '@/artwork/drawings/subjects/party';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const NURSERY_THEME: Theme = {
  name: 'Nursery',
  tags: ['baby', 'clothes', 'onesie', 'sprinkle'],
  primarySubject: bodysuit,
  focalSubjects: [bodysuit, socks, dungarees],
  fillers: [heart, star],
  pendants: [socks, bodysuit, cardigan, bib, dungarees, bodysuit],
};
