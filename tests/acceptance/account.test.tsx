import { Linking } from 'react-native';
import { launchApp, restartApp } from '@/tests/support/app/app';
import { createHost } from '@/tests/support/app/hosts';
import {
  fillField,
  findRole,
  findText,
  pressButton,
  pressRole,
} from '@/tests/support/app/interactions';
import { createDraft } from '@/tests/support/app/events';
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
    [{ tierRenewal: 'renews' }, 'Renews Apr 3, 2099'],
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
