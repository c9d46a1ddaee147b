import { buildContent, buildPublishedEvent } from '@/tests/support/builders';
import { listEventChanges } from './eventChanges';
import { formatMessageSms, formatMessageSubject, getCurrentMessage } from './eventMessage';

describe('formatMessageSms', () => {
  it('lists the changes of a change notice without quoting the details', () => {
    const content = buildContent({ location: 'Elm Park', details: 'Bring boots.' });
    const changes = listEventChanges(buildContent(), content);

    expect(
      formatMessageSms(content, { kind: 'changeNotice', note: '', changes }).split('\n'),
    ).toEqual([
      'Dana updated Theo is turning 4',
      'Where: Elm Park (was 48 Fernhollow Lane)',
      'The details have changed.',
      'Details or opt out:',
    ]);
  });

  it.each(['followUp', 'changeNotice', 'cancellation'] as const)(
    'has the exact host name in a %s',
    (kind) => {
      const hostName = 'Zoë "Zo" O\'Hara / Ng & Co';

      expect(formatMessageSms(buildContent({ hostName }), { kind, note: '' })).toContain(hostName);
    },
  );

  it('quotes the note of a cancelled event on one line', () => {
    const event = buildPublishedEvent({
      status: 'cancelled',
      cancellationNote: 'So sorry.\nTheo is ill.',
    });

    expect(formatMessageSms(event, getCurrentMessage(event))).toMatch(
      /^CANCELLED by Dana.*\n"So sorry. Theo is ill."\n/s,
    );
  });
});

describe('formatMessageSubject', () => {
  it('keeps the characters of a title and joins its lines', () => {
    const content = buildContent({ title: 'Ava & Mia\r\n<3 🎉' });

    expect(formatMessageSubject(content, { kind: 'cancellation', note: '' })).toBe(
      'Cancelled: Ava & Mia <3 🎉',
    );
  });
});
