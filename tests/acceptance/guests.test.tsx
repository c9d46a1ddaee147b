import { screen, userEvent } from '@testing-library/react-native';
import { expectStoredEvents } from '@/tests/support/app/events';
import {
  expectNoText,
  fillField,
  findLabel,
  findRole,
  findText,
  pressButton,
  pressRole,
} from '@/tests/support/app/interactions';
import { phone } from '@/tests/support/app/phone';
import { launchAtGuests } from '@/tests/support/app/screens';
import { buildEmailRecipient, buildRecipients } from '@/tests/support/builders';

const AVA = buildEmailRecipient({ name: 'Ava', email: 'family@example.com' });

async function fillGuestForm(valuesByLabel: Record<string, string>) {
  await pressButton('Add guest');
  for (const [label, value] of Object.entries(valuesByLabel)) await fillField(label, value);
}

/** The buttons that a swipe reveals are hidden from screen readers. */
async function pressSwipeAction(name: string) {
  await userEvent.press(await screen.findByLabelText(name, { includeHiddenElements: true }));
}

describe('adding a guest', () => {
  it('reads a number in the region of the phone', async () => {
    phone.region = 'GB';
    const { host } = await launchAtGuests({ guests: [] });
    await fillGuestForm({ Name: 'Jo', 'Mobile number': '07400 123456' });

    await pressButton('Save guest');

    await expectStoredEvents(host, [
      { draftGuests: [{ name: 'Jo', phoneE164: '+447400123456', channel: 'sms' }] },
    ]);
  });

  it('refuses an incomplete number', async () => {
    await launchAtGuests();
    await fillGuestForm({ Name: 'Jo', 'Mobile number': '(202) 555-0' });

    await pressButton('Save guest');

    expect(await findRole('alert', /^Enter a full phone number/)).toBeOnTheScreen();
  });

  it('asks before it discards what was typed', async () => {
    await launchAtGuests();
    await fillGuestForm({ Name: 'Jo' });

    await pressButton('Close');

    expect(await findRole('heading', 'Discard what you typed?')).toBeOnTheScreen();
    expect(await findLabel('Name')).toHaveDisplayValue('Jo');
  });
});

describe('adding a guest with the address of another', () => {
  beforeEach(async () => {
    await launchAtGuests({ guests: [AVA] });
    await fillGuestForm({ Name: 'Mia', Email: ' Family@Example.com' });
  });

  it('tells the host, also while the form stays open', async () => {
    await pressButton('Save and add more');

    expect(await findText(/so we combined them/)).toBeOnTheScreen();
  });
});

describe('a guest on the list', () => {
  beforeEach(() => launchAtGuests({ guests: [AVA] }));

  it('can be switched to text after a swipe', async () => {
    await pressSwipeAction('Edit');
    await fillField('Mobile number', '2025550143');
    await pressRole('radio', 'Text');

    await pressButton('Save guest');

    expect(await findRole('button', /^Ava/)).toHaveAccessibleName('Ava, (202) 555-0143');
  });

  it('can be removed without a swipe', async () => {
    await pressButton('Ava, family@example.com');

    await pressButton('Remove');

    expect(await findRole('heading', 'Who’s coming?')).toBeOnTheScreen();
  });

  it('comes back when a removal is undone', async () => {
    await pressSwipeAction('Remove');

    await pressButton('Undo');

    expect(await findRole('button', 'Ava, family@example.com')).toBeOnTheScreen();
  });
});

describe('adding the 500th guest', () => {
  it('leaves no way to add another', async () => {
    await launchAtGuests({ guests: buildRecipients(499) });
    await fillGuestForm({ Name: 'Jo', Email: 'jo@example.com' });

    await pressButton('Save guest');

    expect(await findText(/^Your list is full/)).toBeOnTheScreen();
    await expectNoText(/^(Add guest|Import contacts)$/);
  });
});
