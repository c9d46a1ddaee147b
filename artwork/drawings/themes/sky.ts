import { sparkle, star } from '@/artwork/drawings/subjects/party';
import { cloud, hotAirBalloon, moon, rainbow } from '@/artwork/drawings/subjects/sky';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const SKY_THEME: Theme = {
  name: 'Moon and Clouds',
  tags: ['baby', 'stars', 'clouds', 'nursery', 'gender neutral'],
  primarySubject: moon,
  focalSubjects: [hotAirBalloon, rainbow, cloud],
  fillers: [star, sparkle],
  pendants: [moon, cloud, star],
};
