import { addCalendarDays } from '@/domain/localDateTime';
import { formatShortDate, getDateFromToday, NEXT_YEAR } from '@/tests/support/app/dates';
import { expectStoredEvents } from '@/tests/support/app/events';
import { fillField, findRole, pressButton, pressRole } from '@/tests/support/app/interactions';
import { phone } from '@/tests/support/app/phone';
import {
  cancelPicker,
  openPicker,
  pickDate,
  pickTime,
  readPicker,
} from '@/tests/support/app/pickers';
import { launchAtEditor, launchAtNewDraft } from '@/tests/support/app/screens';
import { buildSchedule } from '@/tests/support/buildSchedule';

function openTimeSheet() {
  return pressButton(/^Time · /);
}

async function pickStart(date: string, time: string) {
  await openTimeSheet();
  await pickDate('Date', date);
  await pickTime('Starts', time);
}

describe('the date and time pickers', () => {
  it('store the start, the end and the RSVP deadline', async () => {
    const { host } = await launchAtEditor({ timeZone: 'America/New_York' });

    await pickStart(`${NEXT_YEAR}-07-17`, '14:30');
    await pickTime('Ends', '16:00');
    await pressButton('Done');
    await pickDate('RSVP by', `${NEXT_YEAR}-07-10`);

    await expectStoredEvents(host, [
      {
        startsAt: `${NEXT_YEAR}-07-17T18:30:00.000Z`,
        endsAt: `${NEXT_YEAR}-07-17T20:00:00.000Z`,
        rsvpDeadline: `${NEXT_YEAR}-07-11T03:59:59.999Z`,
      },
    ]);
  });

  it('offer no RSVP deadline after the event', async () => {
    const date = getDateFromToday(10);
    await launchAtEditor(buildSchedule({ date }));

    await openPicker('RSVP by');

    expect(await readPicker()).toMatchObject({ maximumDate: date });
  });

  it('change nothing when cancelled', async () => {
    await launchAtEditor({ startsAt: null });
    await openPicker('Date');

    await cancelPicker();

    expect(await findRole('button', 'Date, Pick a date')).toBeOnTheScreen();
  });
});

describe('June 12 at 6 PM on a phone in Los Angeles', () => {
  it('is stored as 01:00 UTC on June 13', async () => {
    phone.timeZone = 'America/Los_Angeles';
    const { host } = await launchAtNewDraft();

    await pickStart(`${NEXT_YEAR}-06-12`, '18:00');

    await expectStoredEvents(host, [
      { startsAt: `${NEXT_YEAR}-06-13T01:00:00.000Z`, timeZone: 'America/Los_Angeles' },
    ]);
  });
});

describe('May 8 at 9 AM in Sydney, picked on a phone in Los Angeles', () => {
  const date = `${NEXT_YEAR}-05-08`;
  const schedule = { startsAt: `${NEXT_YEAR}-05-07T23:00:00.000Z`, timeZone: 'Australia/Sydney' };

  beforeEach(() => {
    phone.timeZone = 'America/Los_Angeles';
  });

  it('is stored as 23:00 UTC on May 7 once the time zone is found by search', async () => {
    const { host } = await launchAtEditor({ timeZone: phone.timeZone });
    await pickStart(date, '09:00');
    await pressButton(/^Time zone, /);
    await fillField('Search city, country or zone', 'sydney australia');

    await pressRole('radio', /Sydney/);

    await expectStoredEvents(host, [schedule]);
  });

  it('reopens on May 8 at 9 AM', async () => {
    await launchAtEditor(schedule);
    await findRole('button', `Date, ${formatShortDate(date)}`);
    await openTimeSheet();

    await openPicker('Starts');

    expect((await readPicker()).value).toEqual({ date, time: '09:00' });
  });
});

describe('2:30 AM in New York on the day that the clocks go forward', () => {
  it('shows 3:30 AM and is stored as 07:30 UTC', async () => {
    const latestDate = `${NEXT_YEAR}-03-14`;
    const secondSunday = addCalendarDays(latestDate, -new Date(latestDate).getUTCDay());
    const { host } = await launchAtEditor({ timeZone: 'America/New_York' });

    await pickStart(secondSunday, '02:30');

    expect(await findRole('button', 'Starts, 3:30 AM')).toBeOnTheScreen();
    await expectStoredEvents(host, [{ startsAt: `${secondSunday}T07:30:00.000Z` }]);
  });
});
