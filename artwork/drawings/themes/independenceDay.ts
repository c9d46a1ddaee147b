import { starFirework } from '@/artwork/drawings/subjects/fireworks';
import { paradeDrum, paradeRosette } from '@/artwork/drawings/subjects/independenceDay';
import { star } from '@/artwork/drawings/subjects/party';
import { icePop } from '@/artwork/drawings/subjects/sweets';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const INDEPENDENCE_DAY_THEME: Theme = {
  name: 'Stars and Stripes',
  // Search joins "4th of July" into one word. A separate "4th" would rank first for "4 year old".
  tags: ['4thjuly', 'fourthjuly', 'july4th', 'july4', 'independence day', 'patriotic', 'fireworks'],
  primarySubject: paradeDrum,
  focalSubjects: [paradeRosette, paradeDrum, starFirework, icePop],
  fillers: [star],
};
