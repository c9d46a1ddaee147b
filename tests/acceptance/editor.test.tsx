import { waitFor } from '@testing-library/react-native';
import { getDateFromToday } from '@/tests/support/app/dates';
import { expectStoredEvents } from '@/tests/support/app/events';
import {
  fillField,
  findLabel,
  findText,
  getCardText,
  getTopLayer,
  pressButton,
} from '@/tests/support/app/interactions';
import { launchAtEditor, launchAtNewDraft, openDesign } from '@/tests/support/app/screens';
import { buildSchedule } from '@/tests/support/buildSchedule';

describe('continuing to the guests', () => {
  it('is refused with an error beside each missing field', async () => {
    await launchAtNewDraft();
    await fillField('Hosted by', ' ');

    await pressButton('Next: add guests');

    const alerts = await getTopLayer().findAllByRole('alert');
    expect(alerts.map(({ props }) => props.children)).toEqual([
      'Give your event a title.',
      'When is it?',
      'Tell guests where to go.',
      'Say who’s hosting.',
    ]);
  });

  it('is refused for a draft whose date has passed', async () => {
    await launchAtEditor(buildSchedule({ date: getDateFromToday(-1) }));

    await pressButton('Next: add guests');

    expect(await findText('That time has already passed.')).toBeOnTheScreen();
  });
});

describe('a title with an ampersand, an angle bracket and an emoji', () => {
  it('is drawn on the card exactly as typed', async () => {
    await launchAtEditor();

    await fillField('Title', 'Ava & Mia <3 🎉');

    await waitFor(() => expect(getCardText()).toContain('Ava & Mia <3 🎉'));
  });
});

describe('changing the design', () => {
  it('keeps what was typed', async () => {
    const { host } = await launchAtEditor({ location: 'Elm Park' });
    await fillField('Title', 'Mia is five');
    await pressButton('Change design');
    await openDesign('Pizza Party');

    await pressButton('Use this design');

    expect(await findLabel('Title')).toHaveDisplayValue('Mia is five');
    await expectStoredEvents(host, [
      { designId: 'pizza-party', title: 'Mia is five', location: 'Elm Park' },
    ]);
  });
});
