import { sparkle, star } from '@/artwork/drawings/subjects/party';
import {
  comet,
  crateredPlanet,
  ringedPlanet,
  rocket,
  sun,
} from '@/artwork/drawings/subjects/space';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const SPACE_THEME: Theme = {
  name: 'Rockets and Planets',
  tags: ['space', 'rocket', 'planets', 'stars', 'astronaut', 'kids'],
  primarySubject: rocket,
  focalSubjects: [rocket, ringedPlanet, comet, crateredPlanet],
  fillers: [star, sparkle],
  pendants: [sun, ringedPlanet, star],
  groundSubjects: [ringedPlanet, crateredPlanet],
};
