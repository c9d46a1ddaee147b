import { cuppedPeony, openPeony, ranunculus, waxflower } from '@/artwork/drawings/subjects/peonies';
import { peonyBouquet } from '@/artwork/drawings/subjects/peonyBouquet';
import {
  peonyBudSprig,
  peonyLeafSprig,
  silverLeafSprig,
} from '@/artwork/drawings/subjects/peonySprigs';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const PEONIES_THEME: Theme = {
  name: 'Peonies',
  tags: ['peony', 'flowers', 'floral', 'ranunculus', 'bow', 'romantic'],
  primarySubject: peonyBouquet,
  focalSubjects: [cuppedPeony, openPeony, ranunculus],
  fillers: [waxflower],
  sprigs: [peonyLeafSprig, silverLeafSprig, peonyBudSprig],
};
