import type { CardText } from '@/domain/cardText';
import { LIMITS } from '@/domain/limits';

const TITLE = 'Maximiliana and Bartholomew Featherstonehaugh’s Wonderful Double Birthday Picnic';
const LOCATION = 'Willowmere Community Garden, 1482 Meadowbrook Road, Portland';
const WORDING = 'Together with their families and friends, we warmly welcome';
const NAME = 'Wilhelmina Montgomery-Okonkwo and Muhammad Abdurrahman Wong';
const DATE_TIME = 'Wednesday, September 22, 2027 at 10:30 AM';

function repeatToLength(text: string, length: number): string {
  return ''.padEnd(length, `${text} `).trimEnd();
}

/** The longest title and a full street address. Every design must keep this text legible. */
export const LONG_TEXT: CardText = { title: TITLE, dateTime: DATE_TIME, location: LOCATION };

const LONGEST_WORDING = repeatToLength(WORDING, LIMITS.wordingLength);
const LONGEST_NAME = repeatToLength(NAME, LIMITS.nameLength);

/** Every field at its input limit. */
export const LONGEST_TEXT: CardText = {
  overline: LONGEST_WORDING,
  title: repeatToLength(TITLE, LIMITS.titleLength),
  dateTime: DATE_TIME,
  location: repeatToLength(LOCATION, LIMITS.locationLength),
  host: `${LONGEST_WORDING} ${LONGEST_NAME} by September 15`,
  footer: LONGEST_WORDING,
  recipient: `For ${repeatToLength(NAME, LIMITS.recipientNameLength)}`,
  sender: `${LONGEST_WORDING} ${LONGEST_NAME}`,
};
