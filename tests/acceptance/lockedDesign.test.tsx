import { waitFor } from '@testing-library/react-native';
import { launchApp, restartApp, setServerReachable } from '@/tests/support/app/app';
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
import { launchAtEditor, launchAtPaywall } from '@/tests/support/app/screens';
import { store } from '@/tests/support/app/store';

const BUY_BUTTON = 'Get Plus for $39.99 a year';
const BENEFITS = [
  'Exclusive designs',
  'Your own photos',
  'Co-hosts',
  'Polls',
  'Card scheduling',
  'No ads',
];

async function chooseLockedDesign() {
  await fillField('Search designs', 'Midnight Toast');
  await pressButton('Midnight Toast, exclusive, locked');
  await pressButton('Use this design');
}

describe('a free user and a premium design', () => {
  it('opens the Paywall on "Use", which leads with designs and lists every benefit', async () => {
    await launchApp(await createHost());
    await pressRole('tab', 'Catalogue');

    await chooseLockedDesign();

    expect(await findRole('heading', 'Unlock every design')).toBeOnTheScreen();
    for (const benefit of BENEFITS) expect(await findText(benefit)).toBeOnTheScreen();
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

describe('a purchase that could not reach the server', () => {
  beforeEach(async () => {
    await launchAtPaywall();
    await setServerReachable(false);
    await pressButton(BUY_BUTTON);
    await findText('Your plan isn’t active yet');
  });

  it('completes at the next start', async () => {
    await setServerReachable(true);

    await restartApp();

    await waitFor(() => expect(store.finishedTokens).toHaveLength(1));
    await pressRole('tab', 'Account');
    expect(await findText(/^Renews /)).toBeOnTheScreen();
  });
});
