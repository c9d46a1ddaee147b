import { waitFor } from '@testing-library/react-native';
import {
  launchApp,
  restartApp,
  setAirplaneMode,
  setServerReachable,
} from '@/tests/support/app/app';
import { writeDocuments } from '@/tests/support/app/database';
import { expectStoredEvents } from '@/tests/support/app/events';
import { createHost } from '@/tests/support/app/hosts';
import {
  fillField,
  findLabel,
  findRole,
  findText,
  pressButton,
  pressRole,
} from '@/tests/support/app/interactions';
import { launchAtEditor, openDesign } from '@/tests/support/app/screens';
import { buildNativePurchase, completePayment, store } from '@/tests/support/app/store';

const BUY_BUTTON = 'Get Plus for $39.99 a year';
const productId = 'wrenvite.plus.yearly';

async function chooseLockedDesign() {
  await fillField('Search designs', 'Midnight Toast');
  await pressButton('Midnight Toast, exclusive, locked');
  await pressButton('Use this design');
}

async function launchAtPaywall() {
  const host = await createHost();
  await launchApp(host);
  await pressRole('tab', 'Account');
  await pressButton('See plans');
  return { userId: host.id };
}

describe('a free user and a premium design', () => {
  it('opens the Paywall on "Use", leading with designs', async () => {
    await launchApp(await createHost());
    await pressRole('tab', 'Catalogue');

    await chooseLockedDesign();

    expect(await findRole('heading', 'Unlock every design')).toBeOnTheScreen();
  });

  it('applies the design to the same draft after a purchase', async () => {
    const { host } = await launchAtEditor();
    await pressButton('Change design');
    await chooseLockedDesign();
    await pressButton(BUY_BUTTON);
    await pressButton('Continue');

    await pressButton('Use this design');

    expect(await findLabel('Title')).toHaveDisplayValue('Theo is turning 4');
    await expectStoredEvents(host, [{ designId: 'midnight-toast' }]);
  });
});

describe('a subscription that lapses before a premium draft is uploaded', () => {
  it('shows the lock in the editor', async () => {
    const host = await createHost({ tier: 'paid', tierExpiresAt: '2099-01-01T00:00:00.000Z' });
    await launchApp(host);
    await pressRole('tab', 'Catalogue');
    await openDesign('Midnight Toast');
    await pressButton('Use this design');

    await writeDocuments({ [`users/${host.id}`]: { ...host, tier: 'free' } });

    expect(await findText('This design needs a plan')).toBeOnTheScreen();
  });
});

describe('the Paywall', () => {
  it('buys the chosen plan and period at the store’s price', async () => {
    await launchAtPaywall();
    await pressRole('radio', 'Monthly');
    await pressRole('radio', /^Pro, /);

    await pressButton('Get Pro for $19.99 a month');

    expect(await findRole('heading', 'You’re on Pro!')).toBeOnTheScreen();
  });

  it.each([
    ['user-cancelled', /You haven’t been charged/],
    ['network-error', /didn’t go through/],
  ])('explains a payment that ends with %s', async (code, expectedText) => {
    await launchAtPaywall();
    store.paymentErrorCode = code;

    await pressButton(BUY_BUTTON);

    expect(await findText(expectedText)).toBeOnTheScreen();
  });

  it('starts the plan when a pending payment is approved', async () => {
    const { userId } = await launchAtPaywall();
    store.paymentErrorCode = 'deferred-payment';
    await pressButton(BUY_BUTTON);
    await findText('Waiting for approval');

    completePayment(buildNativePurchase({ productId, userId }));

    expect(await findRole('heading', 'You’re on Plus!')).toBeOnTheScreen();
  });

  it('loads the prices on a retry after the store was unavailable', async () => {
    store.isAvailable = false;
    await launchAtPaywall();
    await findText('The store isn’t answering');
    store.isAvailable = true;

    await pressButton('Try again');

    expect(await findRole('button', BUY_BUTTON)).toBeEnabled();
  });

  it('disables payment under a banner while offline', async () => {
    await launchAtPaywall();

    await setAirplaneMode(true);

    expect(await findText('You’re offline')).toBeOnTheScreen();
    expect(await findRole('button', /^Get Plus/)).toBeDisabled();
  });
});

describe('Restore purchases', () => {
  it('restores an active subscription', async () => {
    const { userId } = await launchAtPaywall();
    store.purchases = [buildNativePurchase({ productId, userId })];

    await pressButton('Restore purchases');

    expect(await findRole('heading', 'You’re on Plus!')).toBeOnTheScreen();
  });

  it('finds nothing in an expired subscription', async () => {
    const { userId } = await launchAtPaywall();
    store.purchases = [buildNativePurchase({ productId, userId, state: 'expired' })];

    await pressButton('Restore purchases');

    expect(await findText(/no active plan/)).toBeOnTheScreen();
  });

  it('refuses the subscription of another account', async () => {
    await launchAtPaywall();
    store.purchases = [buildNativePurchase({ productId, userId: (await createHost()).id })];

    await pressButton('Restore purchases');

    expect(await findText(/belongs to another Wrenvite account/)).toBeOnTheScreen();
  });
});

describe('a purchase that could not reach the server', () => {
  beforeEach(async () => {
    await launchAtPaywall();
    await setServerReachable(false);
    await pressButton(BUY_BUTTON);
    await findText('Your plan isn’t active yet');
  });

  it('is not finished', () => {
    expect(store.finishedTokens).toEqual([]);
  });

  it('completes at the next start', async () => {
    await setServerReachable(true);

    await restartApp();

    await waitFor(() => expect(store.finishedTokens).toHaveLength(1));
    await pressRole('tab', 'Account');
    expect(await findText(/^Renews /)).toBeOnTheScreen();
  });
});
