import { sparkle, star } from '@/artwork/drawings/subjects/party';
import { comet, ringedPlanet, rocket, sun } from '@/artwork/drawings/subjects/space';
import { flyingSaucer, moonRover, orbitSatellite } from '@/artwork/drawings/subjects/spacecraft';
import { homePlanet } from '@/artwork/drawings/subjects/spaceExplorer';
import type { Theme, ThemeSubjects } from '@/artwork/engine/layouts/layout';

export const SPACE_THEME: Theme = {
  name: 'Rockets and Planets',
  tags: ['space', 'rocket', 'planets', 'stars', 'astronaut', 'kids'],
  primarySubject: rocket,
  focalSubjects: [rocket, ringedPlanet, flyingSaucer, homePlanet, comet, orbitSatellite],
  fillers: [star, sparkle],
  pendants: [sun, ringedPlanet, star],
  groundSubjects: [moonRover, flyingSaucer],
};

/** A subset that limits the number of risograph bitmaps. */
export const SPACE_RISOGRAPH_SUBJECTS: Partial<ThemeSubjects> = {
  focalSubjects: [rocket, ringedPlanet, flyingSaucer, comet],
  groundSubjects: [flyingSaucer],
};

/** A subset that limits the number of foil bitmaps. */
export const SPACE_FOIL_SUBJECTS: Partial<ThemeSubjects> = {
  focalSubjects: [ringedPlanet, rocket, comet],
};
