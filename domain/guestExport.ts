import Papa from 'papaparse';
import { translate } from '@/locales/i18n';
import { listAnswerLines } from './answers';
import { formatPhone } from './contactChannels';
import { formatTime } from './dateFormat';
import type { PublishedEvent } from './event';
import type { Guest } from './guest';
import { listRecipients } from './guestListing';
import { toLocalDateTime } from './localDateTime';

/** Excel reads a file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';

/** A spreadsheet would run a cell that starts like this, also in full-width characters. */
const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

function createRow(
  guest: Guest,
  { replyOptions, timeZone }: PublishedEvent,
  answerLabels: string[],
  region: string | null,
): (string | number)[] {
  const answerLines = listAnswerLines(guest.answers, replyOptions, region);
  return [
    guest.name,
    guest.email ?? '',
    guest.phoneE164 ? formatPhone(guest.phoneE164, region) : '',
    translate(`common:rsvp.${guest.rsvp}`),
    guest.adults,
    guest.kids - guest.duplicateMarks.length,
    guest.note,
    guest.arrivedAt ? formatTime(toLocalDateTime(guest.arrivedAt, timeZone).time) : '',
    guest.giftNote,
    // Questions that have the same text share a column.
    ...answerLabels.map((label) =>
      answerLines
        .filter((line) => line.label === label && line.value)
        .map(({ value }) => value)
        .join('; '),
    ),
  ];
}

export function formatGuestCsv(
  event: PublishedEvent,
  guests: Guest[],
  region: string | null,
): string {
  const { name, email, phone, reply, adults, kids, note, arrived, gift } = translate(
    'guests:export.columns',
    { returnObjects: true },
  );
  const answerLabels = [
    ...new Set(
      guests
        .flatMap(({ answers }) => listAnswerLines(answers, event.replyOptions, region))
        .map(({ label }) => label),
    ),
  ];
  const rows = [
    [name, email, phone, reply, adults, kids, note, arrived, gift, ...answerLabels],
    ...listRecipients(guests, '').map((guest) => createRow(guest, event, answerLabels, region)),
  ];
  // Where the list separator is a semicolon, an unquoted cell would be split at one.
  return (
    BYTE_ORDER_MARK +
    Papa.unparse(rows, {
      escapeFormulae: FORMULA_START,
      quotes: (value) => String(value).includes(';'),
    })
  );
}
