import { waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launchApp } from '@/tests/support/app/app';
import { writeDocuments } from '@/tests/support/app/database';
import { createHost } from '@/tests/support/app/hosts';
import {
  findRole,
  findText,
  getTopLayer,
  pressButton,
  pressRole,
} from '@/tests/support/app/interactions';

const AD = {
  id: 'play-barn',
  advertiser: 'Play Barn',
  headline: 'They bounce, we tidy up',
  callToAction: 'Book',
  url: 'https://example.com/barn',
};
const AD_LABEL = 'Ad, Play Barn, They bounce, we tidy up, Book';

beforeEach(async () => {
  await writeDocuments({ [`ads/${AD.id}`]: AD });
  await launchApp(await createHost());
  await pressRole('tab', 'Catalogue');
});

function expectNoAd() {
  return waitFor(() =>
    expect(getTopLayer().queryByRole('link', { name: /^Ad, / })).not.toBeOnTheScreen(),
  );
}

describe('a free user', () => {
  it.each(['Catalogue', 'Cards'])('sees a labelled ad on the %s tab', async (tab) => {
    // The catalogue has a "Cards" tab of its own.
    await pressRole('tab', 'Events');

    await pressRole('tab', tab);

    expect(await findRole('link', AD_LABEL)).toBeOnTheScreen();
  });

  it('sees no ad on the Events tab', async () => {
    await findRole('link', AD_LABEL);

    await pressRole('tab', 'Events');

    await expectNoAd();
  });

  it('sees no ad after a purchase', async () => {
    await findRole('link', AD_LABEL);
    await pressRole('tab', 'Account');
    await pressButton('See plans');
    await pressButton(/^Get Plus for/);
    await pressButton('Continue');

    await pressRole('tab', 'Catalogue');

    await expectNoAd();
  });

  it('reaches the advertiser by pressing the ad', async () => {
    await pressRole('link', AD_LABEL);

    expect(Linking.openURL).toHaveBeenCalledWith(AD.url);
  });
});

describe('a reported ad', () => {
  beforeEach(async () => {
    await pressButton('Report this ad');
    await pressRole('radio', 'It’s misleading');
    await pressButton('Report and hide it');
    await findText(/won’t see that ad again/);
  });

  it('is replaced by a promotion that opens the Paywall', async () => {
    await pressRole('link', /Every design, no ads/);

    expect(await findRole('heading', 'All party, no ads')).toBeOnTheScreen();
  });
});
