import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { closeApp, launchApp, setAirplaneMode } from '@/tests/support/app/app';
import { readDocuments } from '@/tests/support/app/database';
import { createSentEvent } from '@/tests/support/app/events';
import { readStorageText } from '@/tests/support/app/files';
import { openGuestPage, replyAsGuest, submitForm } from '@/tests/support/app/guestPage';
import { callFunctionAs, createHost, createSubscriber, type Host } from '@/tests/support/app/hosts';
import { fillField, findRole, findText, pressButton } from '@/tests/support/app/interactions';
import { launchAtDashboard, openDashboardAs, openEvent } from '@/tests/support/app/screens';

describe('the message board', () => {
  it('shows the host’s post to a guest', async () => {
    const { guests } = await launchAtDashboard();
    await pressButton('Messages, None yet');
    await fillField('Write to everyone', 'Park at the back.');

    await pressButton('Post');

    expect(await findRole('button', /^You · Host, .+: Park at the back\.$/)).toBeOnTheScreen();
    expect((await openGuestPage(guests[0])).text).toContain('Park at the back.');
  });

  it('counts a guest’s post as new until the host has seen it', async () => {
    const { guests } = await launchAtDashboard();
    await submitForm(await openGuestPage(guests[0]), { body: 'Can siblings come?' });

    await pressButton('Messages, 1 new');

    expect(await findText('Can siblings come?')).toBeOnTheScreen();
    await pressButton('Back');
    expect(await findRole('button', 'Messages, All read')).toBeOnTheScreen();
  });

  it('keeps the latest post offline after earlier posts have been loaded', async () => {
    const { host, eventId } = await launchAtDashboard();
    const addPost = (body: string) =>
      callFunctionAs(host, 'updateBoard', {
        action: 'post',
        eventId,
        requestId: randomUUID(),
        body,
      });
    for (let index = 0; index < 30; index++) await addPost(`Post ${index}`);
    await pressButton(/^Messages, /);
    await pressButton('Earlier messages');
    await addPost('The latest post');
    await findText('The latest post');

    await setAirplaneMode(true);

    await findText('You’re offline');
    expect(await findText('The latest post')).toBeOnTheScreen();
  });
});

describe('a reply that arrives while the app is open', () => {
  it('shows a banner that opens the guest list', async () => {
    const { guests } = await launchAtDashboard();
    await replyAsGuest(guests[0], { rsvp: 'yes' });

    await pressButton(/^Theo is turning 4: Aisha.* replied: Yes/);

    expect(await findRole('tab', 'Yes 1')).toBeOnTheScreen();
  });
});

describe('a free user who is invited to co-host', () => {
  let owner: Host;
  let coHost: Host;
  let eventId: string;

  beforeEach(async () => {
    owner = await createSubscriber();
    coHost = await createHost({ displayName: 'Sam Okafor' });
    ({ eventId } = await createSentEvent(owner));
  });

  it('sees the guests after accepting on the Events tab', async () => {
    await openDashboardAs(owner);
    await pressButton('Co-host');
    await pressButton('Add a co-host');
    await fillField('Their email', coHost.email);
    await pressButton('Send invitation');
    await findText('Invited');
    await closeApp();
    await AsyncStorage.clear();
    await launchApp(coHost);

    await pressButton('Accept');

    await openEvent();
    await pressButton(/^Guests, /);
    expect(await findText('Aisha Bello')).toBeOnTheScreen();
  });

  it('loses the open event and its cached data when the owner removes them', async () => {
    await callFunctionAs(owner, 'updateCoHosts', {
      action: 'invite',
      eventId,
      email: coHost.email,
    });
    await callFunctionAs(coHost, 'updateCoHosts', { action: 'accept', eventId });
    const [{ id: coHostId }] = await readDocuments(`events/${eventId}/coHosts`);
    await openDashboardAs(coHost);
    await waitFor(async () => expect(await readStorageText()).toContain('Aisha'));

    await callFunctionAs(owner, 'updateCoHosts', { action: 'remove', eventId, coHostId });

    expect(await findRole('heading', 'This event is gone')).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await readStorageText()).not.toMatch(new RegExp(`${eventId}|Aisha`)),
    );
  });
});
