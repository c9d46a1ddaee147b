import { CARDS } from '@/artwork/drawings/occasions/cards';
import { heartPizza, pizzaSlice } from '@/artwork/drawings/subjects/pizza';
import { basilSprig, buttonMushroom, tomato } from '@/artwork/drawings/subjects/pizzaToppings';
import {
  PIZZA_COLORWAYS,
  PIZZA_LINOCUT_SUBJECTS,
  PIZZA_THEME,
} from '@/artwork/drawings/themes/pizza';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const { blush, cream, forest, navy, sage, sky } = PIZZA_COLORWAYS;

export const DESIGNS = createLayeredDesigns(PIZZA_THEME, [
  {
    id: 'birthday-slice',
    title: 'Birthday Slice',
    altText: 'A painted pepperoni pizza on a pile of pizza slices, tomatoes and mushrooms',
    occasion: CARDS.childBirthday,
    subjects: { focalSubjects: [pizzaSlice, tomato, pizzaSlice, buttonMushroom, basilSprig] },
    layout: 'heap',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [sky, navy],
    wording: { greeting: 'Happy Birthday!', footer: 'With all your favorite toppings' },
  },
  {
    id: 'a-pizza-my-heart',
    title: 'A Pizza My Heart',
    altText: 'A painted heart-shaped pizza inside a border of heart-shaped pizzas and basil',
    occasion: CARDS.valentinesDay,
    subjects: { primarySubject: heartPizza, focalSubjects: [heartPizza, basilSprig] },
    layout: 'subjectBorder',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [blush, forest, sky],
    wording: { greeting: 'A Pizza My Heart', footer: 'is yours this Valentine’s Day' },
  },
  {
    id: 'supreme-dad',
    title: 'Supreme Dad',
    altText: 'An admission ticket that shows a painted pepperoni pizza',
    occasion: CARDS.fathersDay,
    isPremium: true,
    layout: 'ticket',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [cream, sage],
    wording: { greeting: 'No One Tops You', footer: 'Happy Father’s Day' },
  },
  {
    id: 'grazie-mille',
    title: 'Grazie Mille',
    altText: 'A symmetric frame of block-printed pizza slices and tomatoes',
    occasion: CARDS.thankYou,
    isPremium: true,
    subjects: PIZZA_LINOCUT_SUBJECTS,
    layout: 'mirrorFrame',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [cream, sky],
    wording: { greeting: 'Grazie Mille', footer: 'Not to be cheesy, but thank you' },
  },
]);
