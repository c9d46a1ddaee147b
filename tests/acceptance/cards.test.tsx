import { launchApp, restartApp, setAirplaneMode } from '@/tests/support/app/app';
import { launchAtCardSend } from '@/tests/support/app/cards';
import { openGuestPage } from '@/tests/support/app/guestPage';
import { createHost } from '@/tests/support/app/hosts';
import { buildNamedRecipients, waitForMessage } from '@/tests/support/app/inbox';
import { fillField, findRole, pressButton, pressRole } from '@/tests/support/app/interactions';

/** Goes from any tab to the Send screen of a new card for Ivy at `email`. */
async function writeCard(email: string) {
  await pressRole('tab', 'Cards');
  await pressButton('Send a card');
  await pressButton('Cake for You');
  await pressButton('Use this design');
  await fillField('To', 'Ivy');
  await fillField('Message inside', 'One whole year of you!');
  await pressButton('Next: choose recipients');
  await pressButton('Add someone');
  await fillField('Email', email);
  await pressButton('Save');
}

describe('a card of a free user', () => {
  it('is sent now, with its message on the page and not in the email', async () => {
    const [recipient] = buildNamedRecipients('Ivy');
    await launchApp(await createHost());
    await writeCard(recipient.email);

    await pressButton('Send card');

    expect(await findRole('button', /^Ivy, Sent /)).toBeOnTheScreen();
    expect((await waitForMessage(recipient.email)).html).not.toContain('One whole year');
    expect((await openGuestPage(recipient)).text).toMatch(/Dear Ivy,.*One whole year of you!/s);
  });

  it('opens the Paywall instead of the schedule', async () => {
    await launchAtCardSend(await createHost());

    await pressRole('radio', 'Schedule');

    expect(await findRole('heading', 'Never miss the big day')).toBeOnTheScreen();
  });
});

describe('a card written in airplane mode', () => {
  it('waits through a restart, and is sent once the phone is online again', async () => {
    const [recipient] = buildNamedRecipients('Ivy');
    await launchApp(await createHost());
    await setAirplaneMode(true);
    await writeCard(recipient.email);
    await findRole('button', 'Send card', { disabled: true });
    await restartApp();
    await pressRole('tab', 'Cards');
    await pressButton(/^Ivy, Saved on this phone/);
    await pressButton('Next: choose recipients');
    await setAirplaneMode(false);

    await pressButton('Send card');

    expect((await openGuestPage(recipient)).text).toContain('One whole year of you!');
  });
});
