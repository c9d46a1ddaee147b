import type { Channel } from './contactChannels';
import { normalizeSearchText } from './searchText';

export type NamePart = 'firstName' | 'middleName' | 'lastName' | 'fullName';
export type NameOwner = 'parent' | 'unspecified' | 'child';

export interface Column {
  index: number;
  role: NamePart | Channel | 'label' | 'ignored' | 'unknown';
  /** Lower-case words without accents or punctuation. */
  heading: string;
  owner: NameOwner;
  /** Above 1 for further adults in the same row. */
  personNumber: number;
}

function createWordPattern(...alternatives: string[]): RegExp {
  return new RegExp(`(?:^| )(?:${alternatives.join('|')})s?(?= |$)`);
}

const MOTHER_WORDS = 'mother|mum|mom|mutter|mere|madre';
const FATHER_WORDS = 'father|dad|vater|pere|padre';
const PARENT_WORDS = `parent|guardian|carer|caregiver|eltern|${MOTHER_WORDS}|${FATHER_WORDS}`;
const CHILD_WORDS = 'child|children|kid|student|pupil|player|kind|enfant|eleve|alumno|nino';
const NAME_WORDS = '(?:full)?name|nom|nombre|nome|naam';
const PERSON_WORDS = 'guest|invitee|who|person|family|contact|partner|spouse';
const FIRST_NAME_WORDS = '(?:first|given|fore|f) ?name|first$|vorname|prenom|voornaam';
const LAST_NAME_WORDS =
  '(?:last|family|sur|l) ?name|last$|nachname|nom de famille|apellido|cognome|achternaam';
const EMAIL_WORDS = 'e?mail(?:add?ress?e?)?|correo|courriel';
const MOBILE_WORDS =
  'mobile?|mob|cell|(?:cell|mobile|i)phone|movil|celular|portable|handy|whats ?app|sms';
const PHONE_WORDS = `(?:tele)?phone(?:number)?|tel|telefo[a-z]+|${MOBILE_WORDS}`;
const FIELD_WORDS = [NAME_WORDS, FIRST_NAME_WORDS, LAST_NAME_WORDS, EMAIL_WORDS, PHONE_WORDS];

const PARENT = createWordPattern(PARENT_WORDS);
const CHILD = createWordPattern(CHILD_WORDS);
const MOTHER = createWordPattern(MOTHER_WORDS);
const FATHER = createWordPattern(FATHER_WORDS);
const PARTNER = createWordPattern('partner|spouse|(?:second|other) (?:parent|guardian)');
const NAME = createWordPattern(NAME_WORDS);
const PERSON = createWordPattern(PERSON_WORDS, PARENT_WORDS, CHILD_WORDS);
const FIELD = createWordPattern(...FIELD_WORDS);
const HEADING_WORDS = new RegExp(
  createWordPattern(
    ...FIELD_WORDS,
    PARENT_WORDS,
    CHILD_WORDS,
    PERSON_WORDS,
    'e|s|full|primary|main|second|other|address|number|home|work|value|note|or|\\d',
  ),
  'g',
);
export const MOBILE_LABEL = createWordPattern(MOBILE_WORDS);
const LANDLINE_LABEL = createWordPattern('home|work|business|company|office|landline');
export const FAX_LABEL = createWordPattern('(?:tele)?fax|pager|telex|tty');

/** The first match applies. */
const ROLE_PATTERNS: [Column['role'], RegExp][] = [
  ['label', createWordPattern('type|label')],
  ['ignored', FAX_LABEL],
  [
    'ignored',
    createWordPattern('mail (?:\\d )?display|assistant|manager|emergency|doctor|teacher'),
  ],
  ['ignored', createWordPattern('on the day|sent|status|note|comment|date|birthday|count')],
  ['email', createWordPattern(EMAIL_WORDS)],
  ['sms', createWordPattern(PHONE_WORDS, `(?:contact|${PARENT_WORDS})s? (?:number|no)`)],
  ['ignored', createWordPattern('phonetic|yomi|prefix|suffix|maiden|short|nick|user|file|id')],
  ['ignored', createWordPattern('organi[sz]ation|company|school|class|group|event|street|city')],
  ['ignored', createWordPattern('reply|rsvp|allergy|allergie|age|number of|zip|postal|im|custom')],
  ['firstName', createWordPattern(FIRST_NAME_WORDS)],
  ['middleName', createWordPattern('middle|additional name')],
  ['lastName', createWordPattern(LAST_NAME_WORDS)],
  ['fullName', NAME],
];

function normalizeHeading(cell: string): string {
  return normalizeSearchText(cell.replace(/([a-z])(?=[A-Z])|([A-Za-z])(?=\d)|(\d)(?=\D)/g, '$& '))
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
}

function isExactHeading(heading: string): boolean {
  return heading.replace(HEADING_WORDS, '') === '';
}

function getRole(heading: string): Column['role'] {
  const role = ROLE_PATTERNS.find(([, pattern]) => pattern.test(heading))?.[0];
  // "Parent" holds names, and "Parent staying?" does not.
  return role ?? (PERSON.test(heading) && isExactHeading(heading) ? 'fullName' : 'unknown');
}

function getOwner(heading: string): NameOwner {
  if (PARENT.test(heading) || PARTNER.test(heading)) return 'parent';
  return CHILD.test(heading) ? 'child' : 'unspecified';
}

export function isLandlineLabel(channel: Channel, label: string): boolean {
  return channel === 'sms' && !MOBILE_LABEL.test(label) && LANDLINE_LABEL.test(label);
}

export function isAddressColumn(column: Column): column is Column & { role: Channel } {
  return column.role === 'email' || column.role === 'sms';
}

export function isNameColumn({ role }: Column): boolean {
  return role.endsWith('Name');
}

/** One keyword is not enough, because a row such as "Mia's mum, no email" has keywords too. */
export function isKnownHeader(cells: string[]): boolean {
  const headings = cells.filter(Boolean).map(normalizeHeading).filter(Boolean);
  const fields = headings.filter((heading) => FIELD.test(heading) && !heading.startsWith('no '));
  const exactHeadings = headings.filter(isExactHeading);
  const owners = exactHeadings.map(getOwner);
  if (fields.length === 0) return owners.includes('parent') && owners.includes('child');
  return (
    exactHeadings.length >= Math.min(2, headings.length) ||
    (fields.some((heading) => NAME.test(heading)) && fields.some((heading) => !NAME.test(heading)))
  );
}

export function readHeader(cells: string[]): Column[] {
  const headings = cells.map(normalizeHeading);
  const firstParent = headings.find((heading) => MOTHER.test(heading) || FATHER.test(heading));
  const secondParentPattern = MOTHER.test(firstParent ?? '') ? FATHER : MOTHER;
  const occurrenceCounts = new Map<string, number>();
  const columns = headings.map((heading, index): Column => {
    const occurrenceCount = (occurrenceCounts.get(heading) ?? 0) + 1;
    occurrenceCounts.set(heading, occurrenceCount);
    const isEitherParent = MOTHER.test(heading) && FATHER.test(heading);
    const isSecond =
      PARTNER.test(heading) || (secondParentPattern.test(heading) && !isEitherParent);
    const personNumber = isSecond ? 2 : Number(/\d/.exec(heading)?.[0] ?? occurrenceCount);
    return { index, heading, role: getRole(heading), owner: getOwner(heading), personNumber };
  });
  // "E-mail 2" is the first person's alternative, unless a second person is named before it.
  const namedPersons = new Set<number>();
  return columns.map((column) => {
    if (isNameColumn(column) && column.owner !== 'child') namedPersons.add(column.personNumber);
    const hasPerson = column.owner === 'parent' || namedPersons.has(column.personNumber);
    return hasPerson ? column : { ...column, personNumber: 1 };
  });
}
