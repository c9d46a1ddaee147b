import { BOUNCING_ADDRESS } from '@/dev/functions/fakeBounceSource';
import { getFirstName } from '@/domain/personNames';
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

function getEmail(name: string): string {
  return name === NAMES.at(-1)
    ? BOUNCING_ADDRESS
    : `${getFirstName(name).toLowerCase()}@example.com`;
}

/** Invented people. Every third one has a phone number, and the last one's address bounces. */
export const SAMPLE_PEOPLE: NewRecipient[] = NAMES.map((name, index) =>
  index % 3 === 1
    ? { name, email: null, phoneE164: `+12025550${110 + index}`, channel: 'sms' }
    : {
        name,
        email: getEmail(name),
        phoneE164: null,
        channel: 'email',
      },
);
