import { getItem } from '@/artwork/engine/core/random';
import type { Occasion } from '@/artwork/engine/occasion';
import type { DesignSubcategory } from '@/domain/designCategories';
import { ADULT_NAMES, CHILD_NAMES, COUPLE_NAMES, HOME_ADDRESSES } from './sampleNames';

const AGE_WORDS = ['three', 'four', 'five', 'six', 'seven', 'eight'];
const HONOREE_NAMES = [
  'Amara',
  'Clara',
  'Hana',
  'Lucia',
  'Marisol',
  'Nina',
  'Priya',
  'Tamar',
  'Yasmin',
  'Zoe',
];
const DAYTIMES = [
  '2027-03-20T10:30',
  '2027-04-10T14:00',
  '2027-05-15T14:00',
  '2027-06-06T11:00',
  '2027-07-17T15:00',
  '2027-08-07T13:00',
  '2027-09-19T14:00',
];
const EVENINGS = [
  '2027-04-24T19:00',
  '2027-05-21T18:30',
  '2027-06-12T17:00',
  '2027-08-14T18:00',
  '2027-09-18T17:00',
];

const CHILD_TITLES = CHILD_NAMES.flatMap((name, index) => [
  `${name} is turning ${3 + (index % 6)}`,
  `${name} turns ${getItem(AGE_WORDS, index)}`,
  `${name} is ${getItem(AGE_WORDS, index + 2)}!`,
]);

function createOccasion(
  classification: Pick<Occasion, 'category' | 'subcategory'>,
  overline: string,
  samples: Occasion['samples'],
): Occasion {
  return {
    kind: 'invitation',
    ...classification,
    wording: { overline, replyPrompt: 'RSVP to' },
    samples: { startsAt: DAYTIMES, location: HOME_ADDRESSES, host: ADULT_NAMES, ...samples },
  };
}

function createBirthday(subcategory: DesignSubcategory, samples: Occasion['samples']): Occasion {
  return createOccasion({ category: 'birthday', subcategory }, 'Come and celebrate', samples);
}

function createHoliday(
  subcategory: DesignSubcategory,
  startsAt: string,
  titles: string[],
): Occasion {
  return createOccasion({ category: 'holiday', subcategory }, 'Please join us', {
    startsAt: [startsAt],
    title: titles,
  });
}

export const INVITATIONS = {
  childBirthday: createBirthday('childBirthday', { title: CHILD_TITLES }),
  firstBirthday: createBirthday('firstBirthday', {
    title: CHILD_NAMES.flatMap((name) => [`${name} is one!`, `${name}’s First Birthday`]),
  }),
  teenBirthday: createBirthday('teenBirthday', {
    title: CHILD_NAMES.map((name, index) => `${name} turns ${13 + (index % 4)}`),
    startsAt: EVENINGS,
  }),
  adultBirthday: createBirthday('adultBirthday', {
    title: ADULT_NAMES.flatMap((name, index) => [
      `${name} turns ${30 + (index % 5) * 10}`,
      `${name}’s Birthday`,
    ]),
    startsAt: EVENINGS,
    location: ['The Halcyon Room', 'Osteria Bruna', 'The Glasshouse', '27 Juniper Hollow'],
  }),
  babyShower: createOccasion({ category: 'babyShower' }, 'A little one is on the way', {
    title: HONOREE_NAMES.flatMap((name) => [`${name}’s Baby Shower`, `A Shower for ${name}`]),
  }),
  bridalShower: createOccasion({ category: 'bridalShower' }, 'Before she says I do', {
    title: HONOREE_NAMES.flatMap((name) => [`${name}’s Bridal Shower`, `Brunch for ${name}`]),
  }),
  wedding: createOccasion({ category: 'wedding' }, 'The wedding of', {
    title: COUPLE_NAMES,
    startsAt: EVENINGS,
    location: [
      'Larkmere Gardens',
      'The Glasshouse',
      'Alder Cove Vineyard',
      'Villa Serafina',
      'The Old Orangery',
    ],
  }),
  graduation: createOccasion({ category: 'graduation' }, 'Hats off to the graduate', {
    title: CHILD_NAMES.flatMap((name) => [`${name}’s Graduation`, `${name} did it!`]),
    startsAt: ['2027-05-29T16:00', '2027-06-05T17:00', '2027-06-12T14:00'],
  }),
  gathering: createOccasion({ category: 'gathering' }, 'Please join us', {
    title: ['Sunday Lunch', 'Open House', 'A Get-Together'],
  }),
  otherHoliday: createOccasion({ category: 'holiday' }, 'Please join us', {
    title: ['A Holiday Party'],
  }),
  christmas: createHoliday('christmas', '2027-12-18T17:00', [
    'Christmas Party',
    'Cocoa and Carols',
    'Christmas Supper',
    'A Merry Little Party',
  ]),
  hanukkah: createHoliday('hanukkah', '2027-12-26T17:00', [
    'Hanukkah Party',
    'Latkes and Lights',
    'Hanukkah Dinner',
  ]),
  diwali: createHoliday('diwali', '2027-10-29T18:30', [
    'Diwali Dinner',
    'Diwali Night',
    'A Diwali Celebration',
  ]),
  eid: createHoliday('eid', '2027-03-10T13:00', [
    'Eid Lunch',
    'An Eid Celebration',
    'Eid Open House',
  ]),
  lunarNewYear: createHoliday('lunarNewYear', '2027-02-06T18:00', [
    'Lunar New Year',
    'Reunion Dinner',
    'A New Year Feast',
  ]),
  easter: createHoliday('easter', '2027-03-28T11:00', [
    'Easter Brunch',
    'Easter Egg Hunt',
    'Easter Lunch',
  ]),
  halloween: createHoliday('halloween', '2027-10-30T17:00', [
    'Halloween Party',
    'Costume Party',
    'A Spooky Soirée',
  ]),
  thanksgiving: createHoliday('thanksgiving', '2027-11-25T16:00', [
    'Thanksgiving Dinner',
    'Friendsgiving',
    'Our Family Feast',
  ]),
  newYear: createHoliday('newYear', '2027-12-31T21:00', [
    'New Year’s Eve',
    'Ring In the New Year',
    'The Big Countdown',
  ]),
  valentinesDay: createHoliday('valentinesDay', '2027-02-14T15:00', [
    'Valentine’s Party',
    'A Valentine Tea',
    'Sweetheart Social',
  ]),
} satisfies Record<string, Occasion>;
