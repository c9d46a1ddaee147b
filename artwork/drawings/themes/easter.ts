import { easterBasket } from '@/artwork/drawings/subjects/easter';
import { easterChick, hatchingChick } from '@/artwork/drawings/subjects/easterAnimals';
import {
  daisyEgg,
  dottedEgg,
  miniEgg,
  tulipEgg,
  zigzagEgg,
} from '@/artwork/drawings/subjects/easterEggs';
import {
  daffodilStalk,
  pussyWillow,
  springFloret,
} from '@/artwork/drawings/subjects/easterFlowers';
import { leafSprig } from '@/artwork/drawings/subjects/sprigs';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const EASTER_THEME: Theme = {
  name: 'Easter',
  tags: ['easter', 'eggs', 'spring', 'egg hunt'],
  primarySubject: easterBasket,
  focalSubjects: [zigzagEgg, daisyEgg, tulipEgg, dottedEgg],
  fillers: [springFloret, miniEgg],
  sprigs: [leafSprig, daffodilStalk, pussyWillow],
  groundSubjects: [easterChick, hatchingChick],
};
