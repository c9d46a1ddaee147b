import { launchApp, setAirplaneMode } from '@/tests/support/app/app';
import { writeDocuments } from '@/tests/support/app/database';
import { createHost, createSubscriber } from '@/tests/support/app/hosts';
import { findRole, findText, pressButton, pressRole } from '@/tests/support/app/interactions';
import { launchAtPaywall, openDesign } from '@/tests/support/app/screens';
import { buildNativePurchase, completePayment, store } from '@/tests/support/app/store';

const BUY_BUTTON = 'Get Plus for $39.99 a year';
const productId = 'wrenvite.plus.yearly';

describe('a subscription that lapses before a premium draft is uploaded', () => {
  it('shows the lock in the editor', async () => {
    const host = await createSubscriber();
    await launchApp(host);
    await pressRole('tab', 'Catalogue');
    await openDesign('Midnight Toast');
    await pressButton('Use this design');

    await writeDocuments({ [`users/${host.id}`]: { tier: 'free' } });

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

  it('explains a cancelled payment', async () => {
    await launchAtPaywall();
    store.paymentErrorCode = 'user-cancelled';

    await pressButton(BUY_BUTTON);

    expect(await findText(/You haven’t been charged/)).toBeOnTheScreen();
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

  it('refuses the subscription of another account', async () => {
    await launchAtPaywall();
    store.purchases = [buildNativePurchase({ productId, userId: (await createHost()).id })];

    await pressButton('Restore purchases');

    expect(await findText(/belongs to another Wrenvite account/)).toBeOnTheScreen();
  });
});
