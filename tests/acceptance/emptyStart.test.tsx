import { launchApp } from '@/tests/support/app/app';
import { createHost } from '@/tests/support/app/hosts';
import { findRole, pressButton, pressRole } from '@/tests/support/app/interactions';

describe('a new account', () => {
  beforeEach(async () => launchApp(await createHost()));

  it('opens on an Events tab that says there are no events yet', async () => {
    expect(await findRole('heading', 'No events yet')).toBeOnTheScreen();
  });

  it('has a button that leads to the catalogue', async () => {
    await pressButton('Browse the catalogue');

    expect(await findRole('heading', 'Catalogue')).toBeOnTheScreen();
  });

  it('has shortcuts that open the catalogue at an occasion', async () => {
    await pressButton(/^Baby shower/);

    expect(await findRole('radio', 'Baby shower')).toBeChecked();
  });

  it('has no cards', async () => {
    await pressRole('tab', 'Cards');

    expect(await findRole('heading', 'No cards yet')).toBeOnTheScreen();
  });
});
