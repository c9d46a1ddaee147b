import {
  callaLilySprig,
  callaLilyTrio,
  fernFrondSprig,
  lilyOfTheValley,
  madonnaLily,
  speckledLily,
  stephanotis,
} from '@/artwork/drawings/subjects/lilies';
import { lilySheaf } from '@/artwork/drawings/subjects/lilySheaf';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const LILIES_THEME: Theme = {
  name: 'Lilies and Doves',
  tags: ['lily', 'calla', 'dove', 'fern', 'flowers', 'floral', 'greenery'],
  primarySubject: lilySheaf,
  focalSubjects: [madonnaLily, speckledLily, callaLilyTrio],
  fillers: [stephanotis],
  sprigs: [lilyOfTheValley, fernFrondSprig, callaLilySprig],
};
