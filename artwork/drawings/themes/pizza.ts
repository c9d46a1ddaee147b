import { pizzaSlice, tomato } from '@/artwork/drawings/subjects/pizza';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const PIZZA_THEME: Theme = {
  name: 'Pizza',
  tags: ['pizza', 'food', 'italian'],
  primarySubject: pizzaSlice,
  focalSubjects: [pizzaSlice],
  fillers: [tomato],
};
