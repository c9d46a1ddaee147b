import ICAL from 'ical.js';
import type { PublishedEvent } from '@/domain/event';
import { buildPublishedEvent } from '@/tests/support/builders';
import { createInvitation, fetchPage, listUrls } from '@/tests/support/server/guestPages';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';
import { createCalendarFile } from './calendarFile';
import { getGoogleCalendarUrl } from './googleCalendarUrl';

function readProperty(event: PublishedEvent, name: string) {
  const calendar = ICAL.Component.fromString(createCalendarFile(event, 'https://example.com/link'));
  return calendar.getFirstSubcomponent('vevent')!.getFirstPropertyValue(name);
}

describe('2027-07-17 14:00 to 16:00 in New York', () => {
  const server = setUpTestServer();
  const schedule = { startsAt: '2027-07-17T18:00:00.000Z', endsAt: '2027-07-17T20:00:00.000Z' };

  it('is served as text/calendar with UTC times', async () => {
    const { pageUrl } = await createInvitation(server, schedule);

    const response = await fetch(`${pageUrl}/event.ics`);

    expect([response.headers.get('Content-Type'), await response.text()]).toEqual([
      'text/calendar; charset=utf-8',
      expect.stringContaining('\r\nDTSTART:20270717T180000Z\r\nDTEND:20270717T200000Z\r\n'),
    ]);
  });

  it('has the same times in the Google Calendar link', () => {
    const { searchParams } = new URL(getGoogleCalendarUrl(buildPublishedEvent(schedule)));

    expect(searchParams.get('dates')).toBe('20270717T180000Z/20270717T200000Z');
  });
});

describe('an event without an end', () => {
  it('lasts two hours in the calendar', () => {
    expect(String(readProperty(buildPublishedEvent({ endsAt: null }), 'dtend'))).toBe(
      '2027-05-15T20:00:00Z',
    );
  });
});

describe('text that iCalendar escapes or folds', () => {
  it.each(['Hall 2, Elm Park; side gate', 'The "Barn" \\ yard', '東京🎉'.repeat(30)])(
    'is read back by an independent parser: %s',
    (location) => {
      expect(readProperty(buildPublishedEvent({ location }), 'location')).toBe(location);
    },
  );

  it('keeps the line breaks of the details', () => {
    expect(readProperty(buildPublishedEvent({ details: 'Cake\nEND:VEVENT' }), 'description')).toBe(
      'Hosted by Dana\n\nCake\nEND:VEVENT\n\nhttps://example.com/link',
    );
  });
});

describe('two changes of location, then a cancellation', () => {
  const event = buildPublishedEvent();
  const versions: PublishedEvent[] = [
    { ...event, version: 2, location: 'Park' },
    { ...event, version: 3, location: 'Hall' },
    { ...event, version: 4, status: 'cancelled' },
  ];

  it.each([
    ['uid', [event.id, event.id, event.id]],
    ['sequence', [2, 3, 4]],
    ['status', ['CONFIRMED', 'CONFIRMED', 'CANCELLED']],
  ])('gives each version the expected %s', (name, expected) => {
    expect(versions.map((version) => readProperty(version, name))).toEqual(expected);
  });
});

describe("the text Mia & Leo's #6 + pizza", () => {
  const server = setUpTestServer();
  const text = "Mia & Leo's #6 + pizza";

  it.each([
    ['https://calendar.google.com/', 'text'],
    ['https://www.google.com/maps/', 'query'],
  ])('is exact in the link to %s', async (prefix, parameter) => {
    const { pageUrl } = await createInvitation(server, { title: text, location: text });

    const link = listUrls(await fetchPage(pageUrl)).find((url) => url.startsWith(prefix))!;

    expect(new URL(link).searchParams.get(parameter)).toBe(text);
  });

  it('is exact in the calendar file', () => {
    expect(readProperty(buildPublishedEvent({ title: text }), 'summary')).toBe(text);
  });
});
