import type { Occasion } from '@/artwork/engine/occasion';
import type { Wording } from '@/domain/cardText';
import type { DesignCategory, DesignSubcategory } from '@/domain/designCategories';
import { ADULT_NAMES, CHILD_NAMES } from './sampleNames';

const FAMILY_NAMES = ['the Okafors', 'the Lindqvists', 'the Nguyens', 'the Riveras', 'the Parks'];

function createCard(
  category: DesignCategory,
  wording: Wording,
  samples: Occasion['samples'] = {},
): Occasion {
  return {
    kind: 'card',
    category,
    wording: { signOff: 'With love,', ...wording },
    samples: {
      recipient: [
        'Maya',
        'Uncle Ray',
        'Grandma Rose',
        'Nadia',
        'Theo',
        'Auntie Bea',
        'Mr. Osei',
        'Lena',
      ],
      sender: ADULT_NAMES,
      ...samples,
    },
  };
}

function createHolidayCard(
  subcategory: DesignSubcategory,
  greeting: string,
  footer: string,
): Occasion {
  return {
    ...createCard('holiday', { greeting, footer }, { recipient: FAMILY_NAMES }),
    subcategory,
  };
}

export const CARDS = {
  childBirthday: {
    ...createCard(
      'birthday',
      { greeting: 'Happy Birthday!', footer: 'Have the best day ever' },
      { recipient: CHILD_NAMES, sender: ['Auntie Dana', 'Grandpa Joe', 'Nana', 'Uncle Ravi'] },
    ),
    subcategory: 'childBirthday',
  },
  adultBirthday: {
    ...createCard('birthday', { greeting: 'Happy Birthday', footer: 'Here’s to a wonderful year' }),
    subcategory: 'adultBirthday',
  },
  thankYou: createCard('thankYou', {
    greeting: 'Thank You',
    footer: 'for your kindness, big and small',
  }),
  mothersDay: createCard(
    'mothersDay',
    { greeting: 'Happy Mother’s Day', footer: 'Thank you for everything' },
    { recipient: ['Mom', 'Mama', 'Grandma', 'Nana'] },
  ),
  fathersDay: createCard(
    'fathersDay',
    { greeting: 'Happy Father’s Day', footer: 'You’re the very best' },
    { recipient: ['Dad', 'Papa', 'Grandpa', 'Baba'] },
  ),
  newBaby: createCard(
    'newBaby',
    { greeting: 'Welcome, Little One', footer: 'We can’t wait to meet you' },
    { recipient: CHILD_NAMES.map((name) => `baby ${name}`) },
  ),
  congratulations: createCard('congratulations', {
    greeting: 'Hooray for You',
    footer: 'Congratulations on your big news',
  }),
  teacher: createCard(
    'teacher',
    { greeting: 'Best Teacher Ever', footer: 'Thank you for helping me grow', signOff: 'From' },
    { recipient: ['Ms. Alvarez', 'Mr. Chen', 'Mrs. Adeyemi', 'Miss Hart'], sender: CHILD_NAMES },
  ),
  getWell: createCard('getWell', {
    greeting: 'Get Well Soon',
    footer: 'Rest up. We’re thinking of you.',
  }),
  sympathy: createCard('sympathy', {
    greeting: 'With Sympathy',
    footer: 'Holding you in our thoughts',
  }),
  christmas: createHolidayCard('christmas', 'Merry Christmas', 'and a happy new year'),
  hanukkah: createHolidayCard('hanukkah', 'Happy Hanukkah', 'Eight nights of light and joy'),
  diwali: createHolidayCard('diwali', 'Happy Diwali', 'May your home be full of light'),
  eid: createHolidayCard('eid', 'Eid Mubarak', 'Peace and joy to you and yours'),
  lunarNewYear: createHolidayCard(
    'lunarNewYear',
    'Happy Lunar New Year',
    'Good health and good fortune',
  ),
  easter: createHolidayCard('easter', 'Happy Easter', 'Wishing you a bright spring'),
  halloween: createHolidayCard('halloween', 'Happy Halloween', 'All treats, no tricks'),
  thanksgiving: createHolidayCard('thanksgiving', 'Happy Thanksgiving', 'So thankful for you'),
  newYear: createHolidayCard('newYear', 'Happy New Year', 'Here’s to bright days ahead'),
  valentinesDay: {
    ...createCard(
      'holiday',
      { greeting: 'Be My Valentine', footer: 'You make every day sweeter' },
      { recipient: CHILD_NAMES },
    ),
    subcategory: 'valentinesDay',
  },
} satisfies Record<string, Occasion>;
