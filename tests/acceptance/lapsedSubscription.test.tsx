import { waitFor } from '@testing-library/react-native';
import { addDuration, DAY_MS, getCurrentInstant } from '@/domain/primitives';
import type { Recipient } from '@/domain/recipient';
import { writeDocuments } from '@/tests/support/app/database';
import { createSentEvent } from '@/tests/support/app/events';
import { readStorageText } from '@/tests/support/app/files';
import { openGuestPage, submitForm } from '@/tests/support/app/guestPage';
import { createSubscriber } from '@/tests/support/app/hosts';
import { fillField, findRole, pressButton } from '@/tests/support/app/interactions';
import { openDashboardAs } from '@/tests/support/app/screens';

describe('an expired subscriber with an existing poll', () => {
  let guest: Recipient;

  beforeEach(async () => {
    const host = await createSubscriber();
    [guest] = (await createSentEvent(host)).guests;
    await openDashboardAs(host);
    await pressButton('Polls, None yet');
    await pressButton('New poll');
    await fillField('Question', 'Pizza or pasta?');
    await fillField('Option 1', 'Pizza');
    await fillField('Option 2', 'Pasta');
    await pressButton('Ask your guests');
    await findRole('heading', 'Pizza or pasta?');

    const tierExpiresAt = addDuration(getCurrentInstant(), -DAY_MS);
    await writeDocuments({ [`users/${host.id}`]: { tierExpiresAt } });
    await waitFor(async () => expect(await readStorageText()).toContain(tierExpiresAt));
  });

  it('gets the Paywall for a new poll, and still sees the existing one', async () => {
    await pressButton('New poll');

    expect(await findRole('heading', 'Let guests have a say')).toBeOnTheScreen();
    await pressButton('Close');
    expect(await findRole('heading', 'Pizza or pasta?')).toBeOnTheScreen();
  });

  it('still gets the votes of guests', async () => {
    await submitForm(await openGuestPage(guest), { optionIndex: 1 });

    expect(await findRole('button', /^Pasta, 1 vote, Aisha/)).toBeOnTheScreen();
  });
});
