import { userEvent } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { expectStoredEvents } from '@/tests/support/app/events';
import {
  expectNoText,
  fillField,
  findRole,
  findText,
  getTopLayer,
  pressButton,
  pressRole,
} from '@/tests/support/app/interactions';
import {
  buildContact,
  phone,
  returnToForeground,
  type NativeContact,
} from '@/tests/support/app/phone';
import { launchAtGuests } from '@/tests/support/app/screens';
import { buildRecipients } from '@/tests/support/builders';

const AISHA = buildContact({ fullName: 'Aisha Bello', emails: [{ address: 'Aisha@Example.com' }] });
const BEN = buildContact({
  fullName: 'Ben Carter',
  phones: [
    { label: 'home', number: '(202) 555-0100' },
    { label: 'mobile', number: '(202) 555-0112' },
  ],
});

async function openContacts(contacts: NativeContact[], existingGuestCount = 0) {
  phone.contacts = contacts;
  const { host } = await launchAtGuests({ guests: buildRecipients(existingGuestCount) });
  await pressButton('Import contacts');
  return host;
}

describe('with access to contacts', () => {
  it('cannot select a contact that has no email or phone number', async () => {
    await openContacts([buildContact({ fullName: 'Grandma Rose' })]);
    const row = await findRole('checkbox', 'Grandma Rose, No email or phone number');

    await userEvent.press(row);

    expect(row).toBeDisabled();
    expect(row).not.toBeChecked();
    expect(await findRole('button', 'Add guests')).toBeDisabled();
  });

  it('stores only the selected contacts as guests', async () => {
    const host = await openContacts([AISHA, BEN]);
    await pressRole('checkbox', /^Aisha Bello/);

    await pressButton('Add 1 guest');

    expect(await findRole('button', 'Aisha Bello, aisha@example.com')).toBeOnTheScreen();
    await expectStoredEvents(host, [{ draftGuests: [{ email: 'aisha@example.com' }] }]);
  });

  it('keeps a selection that a search hides', async () => {
    await openContacts([AISHA, BEN]);
    await pressRole('checkbox', /^Aisha Bello/);

    await fillField('Search name, email or number', 'cart');

    await expectNoText('Aisha Bello');
    expect(getTopLayer().getByRole('checkbox')).toHaveAccessibleName(/^Ben Carter/);
    expect(await findRole('button', 'Add 1 guest')).toBeEnabled();
  });

  it('refuses an import that would exceed 500 guests', async () => {
    await openContacts([AISHA, BEN], 499);
    await pressRole('checkbox', /^Aisha Bello/);
    await pressRole('checkbox', /^Ben Carter/);

    await pressButton('Add 2 guests');

    expect(await findText(/up to 500 guests. That’s 1 too many/)).toBeOnTheScreen();
  });
});

describe('a contact with a landline and a mobile', () => {
  it('can be switched from the mobile to the landline', async () => {
    await openContacts([BEN]);
    await pressRole('checkbox', 'Ben Carter, (202) 555-0112');
    await pressButton('Change');
    await pressRole('radio', /555-0100/);

    await pressButton('Add 1 guest');

    expect(await findRole('button', 'Ben Carter, (202) 555-0100')).toBeOnTheScreen();
  });
});

describe('with access to contacts denied', () => {
  beforeEach(async () => {
    phone.contactsAccess = 'denied';
    await openContacts([AISHA]);
    await findRole('heading', 'Contacts are turned off');
  });

  it('links to the system settings', async () => {
    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('lists the contacts when the user returns from granting access', async () => {
    phone.contactsAccess = 'granted';

    returnToForeground();

    expect(await findRole('checkbox', /^Aisha Bello/)).toBeOnTheScreen();
  });

  it('still takes a typed guest', async () => {
    await pressButton('Type them in instead');
    await pressButton('Add guest');
    await fillField('Name', 'Jo Lee');
    await fillField('Email', 'jo@example.com');

    await pressButton('Save guest');

    expect(await findRole('button', 'Jo Lee, jo@example.com')).toBeOnTheScreen();
  });
});

// Android has no limited access.
if (Platform.OS === 'ios') {
  describe('with limited access to contacts', () => {
    it('lists further contacts once the user shares them', async () => {
      phone.contactsAccess = 'limited';
      phone.unsharedContacts = [BEN];
      await openContacts([AISHA]);

      await pressButton('Share more contacts');

      expect(await findRole('checkbox', /^Ben Carter/)).toBeOnTheScreen();
    });
  });
}
