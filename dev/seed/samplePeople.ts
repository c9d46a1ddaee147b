import type { NewRecipient } from '@/domain/recipient';

const NAMES = [
  'Aisha Bello',
  'Ben Carter',
  'Chloe Dubois',
  'Diego Flores',
  'Elena Marino',
  'Farah Khan',
  'Grace Kim',
  'Henry Olsen',
  'Imani Brooks',
  'Jo Reyes',
  'Kenji Mori',
  'Lucia Rossi',
  'Maya Patel',
  'Nell Ashby',
  'Omar Haddad',
  'Priya Nair',
  'Quinn Murphy',
  'Rosa Jimenez',
  'Sam Okafor',
  'Tom Novak',
  'Uma Shah',
  'Victor Chen',
  'Wendy Lindqvist',
  'Yusuf Demir',
];

/** Invented people. Every third one has a phone number instead of an email address. */
export const SAMPLE_PEOPLE: NewRecipient[] = NAMES.map((name, index) =>
  index % 3 === 1
    ? { name, email: null, phoneE164: `+12025550${110 + index}`, channel: 'sms' }
    : {
        name,
        email: `${name.replace(/ .*/, '').toLowerCase()}@example.com`,
        phoneE164: null,
        channel: 'email',
      },
);
