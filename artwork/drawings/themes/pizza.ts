import { FESTIVITY_PALETTES } from '@/artwork/drawings/palettes/festivities';
import { createFestivityColorways } from '@/artwork/drawings/palettes/festivityColorways';
import { pizzaSlice, wholePizza } from '@/artwork/drawings/subjects/pizza';
import {
  basilLeaf,
  basilSprig,
  buttonMushroom,
  pepperoniRound,
  tomato,
} from '@/artwork/drawings/subjects/pizzaToppings';
import { pizzaCutter, sodaCup } from '@/artwork/drawings/subjects/pizzeria';
import type { Theme, ThemeSubjects } from '@/artwork/engine/layouts/layout';

export const PIZZA_THEME: Theme = {
  name: 'Pizza',
  tags: ['pizza', 'food', 'italian', 'pepperoni', 'slice'],
  primarySubject: wholePizza,
  focalSubjects: [pizzaSlice, tomato, sodaCup, basilSprig, buttonMushroom, pizzaCutter],
  fillers: [basilLeaf, pepperoniRound],
  groundSubjects: [sodaCup, tomato],
};

export const PIZZA_COLORWAYS = createFestivityColorways(FESTIVITY_PALETTES.pizzeria);

export const PIZZA_LINOCUT_SUBJECTS: Partial<ThemeSubjects> = {
  primarySubject: pizzaSlice,
  focalSubjects: [pizzaSlice, tomato],
  fillers: [basilLeaf],
  groundSubjects: [tomato],
};

export const PIZZA_RISOGRAPH_SUBJECTS: Partial<ThemeSubjects> = {
  primarySubject: pizzaSlice,
  focalSubjects: [pizzaSlice, sodaCup],
  fillers: [pepperoniRound],
  groundSubjects: [sodaCup],
};
