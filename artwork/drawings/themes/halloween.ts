import { bat, ghost, jackOLantern } from '@/artwork/drawings/subjects/halloween';
import { halloweenCat } from '@/artwork/drawings/subjects/halloweenCat';
import { potionBottle } from '@/artwork/drawings/subjects/halloweenTreats';
import { bubblingCauldron, witchHat } from '@/artwork/drawings/subjects/halloweenWitchery';
import { hauntedManor } from '@/artwork/drawings/subjects/hauntedHouse';
import { sparkle, star } from '@/artwork/drawings/subjects/party';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const HALLOWEEN_THEME: Theme = {
  name: 'Halloween',
  tags: ['halloween', 'spooky', 'costume', 'october', 'fall', 'autumn'],
  primarySubject: hauntedManor,
  focalSubjects: [ghost, jackOLantern, bat],
  fillers: [star, sparkle],
  groundSubjects: [halloweenCat, jackOLantern, bubblingCauldron, witchHat, potionBottle],
};
