import { cake } from '@/artwork/drawings/subjects/cake';
import { confetti, gift, star } from '@/artwork/drawings/subjects/party';
import {
  cupcake,
  doughnut,
  iceCreamCone,
  icePop,
  lollipop,
} from '@/artwork/drawings/subjects/sweets';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const SWEETS_THEME: Theme = {
  name: 'Sweets',
  tags: ['sweets', 'treats', 'dessert', 'sprinkles', 'kids'],
  primarySubject: iceCreamCone,
  focalSubjects: [iceCreamCone, doughnut, cupcake, icePop, lollipop],
  fillers: [confetti, star],
  groundSubjects: [cupcake, doughnut, icePop, cake, lollipop, gift, iceCreamCone],
};
