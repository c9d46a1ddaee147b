import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { buildGuest, buildPublishedEvent, buildReplyOptions } from '@/tests/support/builders';
import { buildRepliedGuest } from '@/tests/support/replyBuilders';
import { formatGuestCsv } from './guestExport';
import { parseGuestList } from './guestImport';

function exportGuests(guests, options = {}) {
  return formatGuestCsv(
    buildPublishedEvent({ replyOptions: buildReplyOptions(options) }),
    guests,
    'US',
  );
}

function parseRows(csv) {
  return Papa.parse(csv, { header: true }).data;
}

describe('exporting guests named "Müller, Zoë" and "=1+1"', () => {
  const csv = exportGuests([buildGuest({ name: 'Müller, Zoë' }), buildGuest({ name: '=1+1' })]);

  it('starts with the byte order mark that makes Excel read UTF-8', () => {
    expect(csv[0]).toBe('\ufeff');
  });

  it('keeps the accents and has no formula', () => {
    expect(parseRows(csv)).toMatchObject([{ Name: "'=1+1" }, { Name: 'Müller, Zoë' }]);
  });
});

describe('exported answers', () => {
  it.each(['=1+1', '@SUM(A1)', '-1', ' +1', '＝1', '=1\n+1'])('escape the formula %j', (note) => {
    expect(parseRows(exportGuests([buildGuest({ note })]))[0].Note).toBe(`'${note}`);
  });

  it.each([
    [null, ''],
    ['', 'None'],
    ['Nuts; "egg"', 'Nuts; "egg"'],
  ])('show the allergies %j as %j', (allergies, expected) => {
    const csv = exportGuests([buildRepliedGuest({ allergies })], { asksAllergies: true });

    expect(parseRows(csv)[0].Allergies).toBe(expected);
  });

  it('keep both answers to questions that have the same text', () => {
    const custom = [{ questionId: randomUUID(), question: 'Allergies', answer: 'Latex' }];

    expect(
      parseRows(exportGuests([buildRepliedGuest({ allergies: 'Egg', custom })]))[0].Allergies,
    ).toBe('Egg; Latex');
  });
});

describe('importing an export', () => {
  it.each([
    { name: 'Müller, Zoë', email: 'zoe@example.com', phoneE164: null },
    { name: '=1+1', email: 'sum@example.com', phoneE164: null },
    { name: 'Zoë "Zo" O\'Hara / Ng & Co', email: 'zo@example.com', phoneE164: '+12025550143' },
    { name: 'Ben Carter', email: null, phoneE164: '+442079460958' },
  ])('gives back %j, and no address from the answers', (contact) => {
    const guest = buildRepliedGuest(
      {
        childNames: 'Ava',
        supervision: 'dropOff',
        dayPhone: '+12025550199',
        custom: [
          { questionId: randomUUID(), question: 'Who collects?', answer: 'gran@example.com' },
        ],
      },
      { ...contact, note: 'Late,\nsorry' },
    );

    expect(parseGuestList(exportGuests([guest]), 'US')).toMatchObject({
      guests: [contact],
      rejectedRows: [],
    });
  });

  it('gives back a guest who has only a number', () => {
    const contact = { name: '', email: null, phoneE164: '+12025550143' };

    expect(parseGuestList(exportGuests([buildGuest(contact)]), 'US').guests).toMatchObject([
      contact,
    ]);
  });
});
