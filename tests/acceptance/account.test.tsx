import { Linking } from 'react-native';
import { launchApp, restartApp } from '@/tests/support/app/app';
import {
  createDraft,
  createSentEvent,
  expectStoredEvents,
  waitForDeliveries,
} from '@/tests/support/app/events';
import { readStorageText } from '@/tests/support/app/files';
import { createHost } from '@/tests/support/app/hosts';
import { waitForMessage } from '@/tests/support/app/inbox';
import {
  fillField,
  findRole,
  findText,
  pressButton,
  pressRole,
} from '@/tests/support/app/interactions';
import { openEvent } from '@/tests/support/app/screens';

const SUBSCRIPTION = {
  tier: 'paid',
  tierProductId: 'wrenvite.family.yearly',
  tierStore: 'appStore',
  tierExpiresAt: '2099-04-03T16:00:00.000Z',
};

async function launchAtAccount(userOverrides = {}) {
  await launchApp(await createHost(userOverrides));
  await pressRole('tab', 'Account');
}

describe('the Account tab', () => {
  it.each([
    [{ tierRenewal: 'ends' }, 'Ends Apr 3, 2099'],
    [{ tierExpiresAt: '2026-04-03T16:00:00.000Z' }, 'Your paid plan ended Apr 3, 2026'],
  ])('describes a subscription with %j as "%s"', async (overrides, expectedText) => {
    await launchAtAccount({ ...SUBSCRIPTION, ...overrides });

    expect(await findText(expectedText)).toBeOnTheScreen();
  });

  it('saves a new name', async () => {
    await launchAtAccount();
    await pressButton('Edit your name');
    await fillField('Your name', ' Dana Ng ');

    await pressButton('Save');

    expect(await findText('Dana Ng')).toBeOnTheScreen();
  });

  it('keeps the chosen appearance after a restart', async () => {
    await launchAtAccount();
    await pressButton('Appearance, System');
    await pressRole('radio', 'Dark');

    await restartApp();

    await pressRole('tab', 'Account');
    expect(await findRole('button', 'Appearance, Dark')).toBeOnTheScreen();
  });

  it('opens the privacy policy', async () => {
    await launchAtAccount();

    await pressButton('Privacy Policy');

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringMatching(/\/site\/privacy$/));
  });
});

describe('a host who has used the month’s allowance', () => {
  it('is offered a plan on the guest list, before Send', async () => {
    const host = await createHost({
      recipientUsage: { month: new Date().toISOString().slice(0, 7), count: 1000 },
    });
    await createDraft(host);
    await launchApp(host);
    await openEvent();
    await pressButton('Next: add guests');

    await pressButton('See plans');

    expect(await findRole('heading', 'Room for more guests')).toBeOnTheScreen();
  });
});

describe('deleting an account that has an upcoming event', () => {
  async function launchAtDeletion() {
    const host = await createHost();
    const { eventId, guests } = await createSentEvent(host);
    await launchApp(host);
    await pressRole('tab', 'Account');
    await pressButton('Delete account');
    await findText('Your upcoming events');
    await waitForDeliveries(eventId);
    return { host, guests };
  }

  it('needs the typed confirmation', async () => {
    await launchAtDeletion();

    await fillField('Type DELETE to confirm', 'DELET');

    expect(await findRole('button', 'Delete my account')).toBeDisabled();
  });

  it('tells the guests, and removes the data from the server and the phone', async () => {
    const { host, guests } = await launchAtDeletion();
    await fillField('Type DELETE to confirm', 'DELETE');

    await pressButton('Delete my account');

    expect(await findText('Your account has been deleted.')).toBeOnTheScreen();
    expect(await findRole('button', 'Email me a code')).toBeOnTheScreen();
    expect((await waitForMessage(guests[0].email, 1)).subject).toBe('Cancelled: Theo is turning 4');
    await expectStoredEvents(host, []);
    expect(await readStorageText()).not.toContain(host.id);
  });
});
