import { sunburst } from '@/artwork/drawings/subjects/backdrops';
import { balloons } from '@/artwork/drawings/subjects/balloons';
import { cake } from '@/artwork/drawings/subjects/cake';
import {
  bunting,
  confetti,
  gift,
  partyHat,
  star,
  streamer,
} from '@/artwork/drawings/subjects/party';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const PARTY_THEME: Theme = {
  name: 'Cake and Balloons',
  tags: ['party', 'celebration'],
  primarySubject: cake,
  focalSubjects: [balloons, gift, partyHat, streamer],
  fillers: [star, confetti],
  groundSubjects: [gift, partyHat],
  banner: bunting,
  backdrop: sunburst,
};
