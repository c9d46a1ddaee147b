import { buildContent, TEST_NOW } from '@/tests/support/builders';
import { buildSchedule } from '@/tests/support/buildSchedule';
import type { EventContent } from './event';
import { formatEventChange, isMajorChange, listEventChanges } from './eventChanges';

function listChanges(overrides: Partial<EventContent>) {
  return listEventChanges(buildContent(), buildContent(overrides));
}

describe('listEventChanges', () => {
  it.each([
    [
      { startsAt: '2027-05-15T19:00:00.000Z' },
      'When: Saturday, May 15, 3 to 4 PM (was Saturday, May 15, 2 to 4 PM)',
    ],
    [
      { startsAt: '2028-05-15T18:00:00.000Z', endsAt: null },
      'When: Monday, May 15, 2028, 2 PM (was Saturday, May 15, 2027, 2 to 4 PM)',
    ],
    [
      buildSchedule({ timeZone: 'America/Chicago', endTime: '16:00' }),
      'When: Saturday, May 15, 2 to 4 PM (Central Time) (was Saturday, May 15, 2 to 4 PM (Eastern Time))',
    ],
    [{ location: 'Elm Park\nHall 2' }, 'Where: Elm Park, Hall 2 (was 48 Fernhollow Lane)'],
    [{ rsvpDeadline: '2027-05-11T03:59:59.999Z' }, 'RSVP by: May 10 (was not set)'],
  ])('describes %j as "%s"', (overrides, expected) => {
    const lines = listChanges(overrides).map(formatEventChange);

    expect(lines.map((line) => line.replace(/\s/g, ' '))).toEqual([expected]);
  });

  it.each([{ title: 'Theo is\nturning 4' }, { designId: 'other' }])(
    'finds no change in %j',
    (overrides) => {
      expect(listChanges(overrides)).toEqual([]);
    },
  );
});

describe('isMajorChange', () => {
  it('selects the time and the location', () => {
    const changes = listChanges({
      endsAt: null,
      location: 'Elm Park',
      title: 'Picnic',
      details: '',
      rsvpDeadline: TEST_NOW,
    });

    expect(changes.filter(isMajorChange).map(({ field }) => field)).toEqual([
      'schedule',
      'location',
    ]);
  });
});
