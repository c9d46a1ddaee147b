import {
  launchApp,
  restartApp,
  setAirplaneMode,
  setServerReachable,
} from '@/tests/support/app/app';
import { getDateFromToday } from '@/tests/support/app/dates';
import { createDraft, expectStoredEvents } from '@/tests/support/app/events';
import { replyAsGuest } from '@/tests/support/app/guestPage';
import { callFunctionAs, createHost, type Host } from '@/tests/support/app/hosts';
import { createEmailAddress } from '@/tests/support/app/inbox';
import {
  expectNoText,
  fillField,
  findLabel,
  findRole,
  findText,
  pressButton,
} from '@/tests/support/app/interactions';
import { pickDate } from '@/tests/support/app/pickers';
import {
  launchAtDashboard,
  launchAtEditor,
  openEvent,
  startDraft,
} from '@/tests/support/app/screens';
import { buildUploadRequest } from '@/tests/support/builders';

describe('a draft created in airplane mode', () => {
  let host: Host;

  beforeEach(async () => {
    host = await createHost();
    await launchApp(host);
    await setAirplaneMode(true);
    await startDraft();
    await fillField('Title', 'Picnic');
    await fillField('Location', 'Elm Park');
    await pickDate('Date', getDateFromToday(14));
    await pressButton('Next: add guests');
    await pressButton('Add guest');
    await fillField('Name', 'Jo Lee');
    await fillField('Email', createEmailAddress());
    await pressButton('Save guest');
    await pressButton('Next: review and send');
  });

  it('has Send disabled under the offline banner', async () => {
    expect(await findRole('button', 'Send 1 invitation')).toBeDisabled();
    expect(await findText('You’re offline')).toBeOnTheScreen();
  });

  it('is still there with its guest after a restart', async () => {
    await restartApp();

    expect(await findRole('button', /^Picnic, Saved on this phone, .* 1 guest$/)).toBeOnTheScreen();
  });

  it('is uploaded once the phone is online again', async () => {
    await setAirplaneMode(false);

    await expectStoredEvents(host, [
      { status: 'draft', title: 'Picnic', draftGuests: [{ name: 'Jo Lee' }] },
    ]);
    expect(await findRole('button', 'Send 1 invitation')).toBeEnabled();
  });
});

describe('a draft deleted in airplane mode', () => {
  it('is deleted on the server after a restart once the phone is online again', async () => {
    const host = await createHost();
    await createDraft(host);
    await launchApp(host);
    await pressButton('Delete Theo is turning 4');
    await setAirplaneMode(true);
    await pressButton('Delete draft');
    await restartApp();

    await setAirplaneMode(false);

    await expectStoredEvents(host, []);
  });
});

describe('the app is closed and reopened without a connection', () => {
  it.each([
    ['in airplane mode', () => setAirplaneMode(true)],
    ['on a network that carries no data', () => setServerReachable(false)],
  ])(
    'is still signed in and shows the cached dashboard with its time %s',
    async (_, disconnect) => {
      const { guests } = await launchAtDashboard();
      await replyAsGuest(guests[0], { rsvp: 'yes', adults: 2 });
      await findLabel('2 adults');
      await findText(guests[0].name);
      await disconnect();

      await restartApp();
      await openEvent();

      expect(await findLabel('2 adults')).toBeOnTheScreen();
      expect(await findText(guests[0].name)).toBeOnTheScreen();
      expect(await findText(/^Last updated .+ at .+ [AP]M\.$/)).toBeOnTheScreen();
      await expectNoText('Live');
    },
  );
});

describe('one draft open on two phones', () => {
  type OpenDraft = Awaited<ReturnType<typeof launchAtEditor>>;

  function changeOnSecondPhone({ host, eventId, version, content }: OpenDraft) {
    const changes = {
      draftId: eventId,
      baseVersion: version,
      content: { ...content, title: 'Theirs' },
    };
    return callFunctionAs(host, 'uploadDraft', buildUploadRequest(changes));
  }

  function sendOnSecondPhone({ host, eventId, version }: OpenDraft) {
    return callFunctionAs(host, 'sendInvitations', { eventId, version });
  }

  function deleteOnSecondPhone({ host, eventId }: OpenDraft) {
    return callFunctionAs(host, 'deleteDraft', { draftId: eventId, kind: 'invitation' });
  }

  async function createConflict(actOnSecondPhone: (draft: OpenDraft) => Promise<unknown>) {
    const draft = await launchAtEditor();
    await setAirplaneMode(true);
    await fillField('Title', 'Mine');
    await actOnSecondPhone(draft);
    await setAirplaneMode(false);
    return draft;
  }

  it('opens the dashboard when the other phone sends it', async () => {
    await sendOnSecondPhone(await launchAtEditor());

    expect(await findText('1 invitation sent')).toBeOnTheScreen();
  });

  it.each([
    ['This draft was changed on another phone', changeOnSecondPhone],
    ['This has already been sent', sendOnSecondPhone],
    ['This draft was deleted on another phone', deleteOnSecondPhone],
  ])('keeps an offline edit and says "%s"', async (message, actOnSecondPhone) => {
    await createConflict(actOnSecondPhone);

    expect(await findText(message)).toBeOnTheScreen();
    expect(await findLabel('Title')).toHaveDisplayValue('Mine');
  });

  it('keeps both versions when the edit is kept as a new draft', async () => {
    await createConflict(changeOnSecondPhone);

    await pressButton('Keep as a new draft');
    await pressButton('Back');

    expect(await findRole('button', /^Mine, Draft/)).toBeOnTheScreen();
    expect(await findRole('button', /^Theirs, Draft/)).toBeOnTheScreen();
  });

  it('shows the other phone’s version when the edit is discarded', async () => {
    await createConflict(changeOnSecondPhone);

    await pressButton('Discard them');

    expect(await findLabel('Title')).toHaveDisplayValue('Theirs');
  });
});
