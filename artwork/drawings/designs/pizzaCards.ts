import { CARDS } from '@/artwork/drawings/occasions/cards';
import { heartPizza } from '@/artwork/drawings/subjects/pizza';
import { basilSprig } from '@/artwork/drawings/subjects/pizzaToppings';
import { PIZZA_COLORWAYS, PIZZA_THEME } from '@/artwork/drawings/themes/pizza';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const { blush, forest } = PIZZA_COLORWAYS;

export const DESIGNS = createLayeredDesigns(PIZZA_THEME, [
  {
    id: 'a-pizza-my-heart',
    title: 'A Pizza My Heart',
    altText: 'A painted heart-shaped pizza inside a border of heart-shaped pizzas and basil',
    occasion: CARDS.valentinesDay,
    subjects: { primarySubject: heartPizza, focalSubjects: [heartPizza, basilSprig] },
    layout: 'subjectBorder',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [blush, forest],
    wording: { greeting: 'A Pizza My Heart', footer: 'is yours this Valentine’s Day' },
  },
]);
