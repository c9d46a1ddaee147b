import { userEvent, waitFor } from '@testing-library/react-native';
import {
  launchApp,
  restartApp,
  setAirplaneMode,
  setServerReachable,
} from '@/tests/support/app/app';
import { readStorageText } from '@/tests/support/app/files';
import { createHost, type Host } from '@/tests/support/app/hosts';
import { createEmailAddress, waitForMessage } from '@/tests/support/app/inbox';
import {
  fillField,
  findLabel,
  findRole,
  findText,
  pressButton,
  pressRole,
} from '@/tests/support/app/interactions';
import { launchAtEditor } from '@/tests/support/app/screens';

async function readCode(email: string, messageIndex = 0) {
  const { text } = await waitForMessage(email, messageIndex);
  return /\d{6}/.exec(text)![0];
}

async function requestCode(email: string) {
  await fillField('Email', email);
  await pressButton('Email me a code');
}

function enterCode(text: string) {
  return fillField('6-digit code', text);
}

async function signOut() {
  await pressRole('tab', 'Account');
  await pressButton('Sign out');
}

describe('asking for a code', () => {
  beforeEach(() => launchApp());

  it('refuses a malformed address', async () => {
    await requestCode('dana@example');

    expect(await findRole('alert', /^Enter an email address/)).toBeOnTheScreen();
  });

  it('succeeds on a retry after the server was unreachable', async () => {
    await setServerReachable(false);
    await requestCode(createEmailAddress());
    await findText(/couldn’t reach Wrenvite/);
    await setServerReachable(true);

    await pressButton('Try again');

    expect(await findRole('heading', 'Check your email')).toBeOnTheScreen();
  });
});

describe('entering the code', () => {
  let email: string;
  let code: string;

  function getWrongCode(offset: number) {
    return String((Number(code) + offset) % 1_000_000).padStart(6, '0');
  }

  beforeEach(async () => {
    ({ email } = await createHost());
    await launchApp();
    await requestCode(email);
    code = await readCode(email);
  });

  it('signs in at the sixth typed digit', async () => {
    await userEvent.type(await findLabel('6-digit code'), code);

    expect(await findRole('heading', 'Welcome, Dana')).toBeOnTheScreen();
  });

  it('signs in when the whole email is pasted', async () => {
    await enterCode((await waitForMessage(email)).text);

    expect(await findRole('heading', 'Welcome, Dana')).toBeOnTheScreen();
  });

  it('refuses a wrong code and says how many tries are left', async () => {
    await enterCode(getWrongCode(1));

    expect(await findText('That code isn’t right. You have 4 tries left.')).toBeOnTheScreen();
  });

  it('signs in with a code that was sent again', async () => {
    await pressButton('Send a new code');
    await findText(/A new code is on its way/);

    await enterCode(await readCode(email, 1));

    expect(await findRole('heading', 'Welcome, Dana')).toBeOnTheScreen();
  });

  it('signs in on a retry after the server was unreachable', async () => {
    await findLabel('6-digit code');
    await setServerReachable(false);
    await enterCode(code);
    await findText(/couldn’t reach Wrenvite/);
    await setServerReachable(true);

    await pressButton('Try again');

    expect(await findRole('heading', 'Welcome, Dana')).toBeOnTheScreen();
  });
});

describe('a new user', () => {
  let email: string;

  beforeEach(async () => {
    email = createEmailAddress();
    await launchApp();
    await requestCode(email);
    await enterCode(await readCode(email));
  });

  it('cannot continue without a name', async () => {
    await fillField('Your name', '  ');

    await pressButton('Continue');

    expect(await findRole('alert', 'Enter a name.')).toBeOnTheScreen();
  });

  it('is asked for their name at the first sign-in only', async () => {
    await fillField('Your name', 'Zoë O’Hara');
    await pressButton('Continue');
    await findRole('heading', 'Welcome, Zoë');
    await signOut();

    await requestCode(email);
    await enterCode(await readCode(email, 1));

    expect(await findRole('heading', 'Welcome, Zoë')).toBeOnTheScreen();
  });
});

describe('signing out with a draft that has not been uploaded', () => {
  let host: Host;

  beforeEach(async () => {
    ({ host } = await launchAtEditor());
    await setAirplaneMode(true);
    await fillField('Title', 'Picnic');
    await pressButton('Back');
    await signOut();
  });

  it('warns first, and keeps the draft when the user cancels', async () => {
    await findRole('heading', 'Sign out and lose changes?');

    await pressButton('Cancel');
    await pressRole('tab', 'Events');

    expect(await findRole('button', /^Picnic, Saved on this phone/)).toBeOnTheScreen();
  });

  it('leaves nothing of the user in the phone’s storage', async () => {
    await pressButton('Sign out anyway');

    await waitFor(async () => {
      expect(await readStorageText()).not.toMatch(new RegExp(`${host.id}|${host.email}|Picnic`));
    });
  });

  it('stays signed out after a restart', async () => {
    await pressButton('Sign out anyway');
    await findRole('button', 'Email me a code');

    await restartApp();

    expect(await findRole('button', 'Email me a code')).toBeOnTheScreen();
  });
});
