import { inspect } from 'node:util';
import { captureLogs } from '@/tests/support/server/captureLogs';
import {
  IMAP_PASSWORD,
  IMAP_USER,
  startTestImapServer,
} from '@/tests/support/server/testImapServer';
import {
  createImapBounceSource,
  MAX_MESSAGE_BYTES,
  MAX_MESSAGES_PER_POLL,
  POLL_DURATION_LIMIT_MS,
} from './imapBounceSource';

const FIRST_MESSAGE = 'Subject: First\r\n\r\npat@guest.example';
const SECOND_MESSAGE = 'Subject: Second\r\n\r\nrobin@guest.example';
const readLogs = captureLogs();
const handleMessage = jest.fn<Promise<void>, [Buffer]>();
let server: Awaited<ReturnType<typeof startTestImapServer>>;

beforeEach(async () => {
  handleMessage.mockReset();
  server = await startTestImapServer();
});

afterEach(() => server.close());

function pollMessages(imapUrl = server.url): Promise<void> {
  return createImapBounceSource(imapUrl).pollMessages(handleMessage);
}

function listHandledMessages(): string[] {
  return handleMessage.mock.calls.map(([rawMessage]) => rawMessage.toString());
}

it('handles nothing if imapUrl is empty', async () => {
  await pollMessages('');

  expect(handleMessage).not.toHaveBeenCalled();
});

it('skips seen messages', async () => {
  server.addMessage(FIRST_MESSAGE, { flags: ['\\Seen'] });
  await pollMessages();

  expect(handleMessage).not.toHaveBeenCalled();
});

it('reads the mailbox that imapUrl names', async () => {
  server.addMessage(FIRST_MESSAGE, { mailbox: 'Bounces' });
  await pollMessages(`${server.url}/Bounces`);

  expect(listHandledMessages()).toEqual([FIRST_MESSAGE]);
});

it('truncates a message to MAX_MESSAGE_BYTES', async () => {
  server.addMessage(FIRST_MESSAGE + 'x'.repeat(MAX_MESSAGE_BYTES));
  await pollMessages();

  expect(listHandledMessages()[0]?.length).toBe(MAX_MESSAGE_BYTES);
});

it('handles at most MAX_MESSAGES_PER_POLL messages', async () => {
  for (let index = 0; index <= MAX_MESSAGES_PER_POLL; index++) server.addMessage(FIRST_MESSAGE);
  await pollMessages();

  expect(handleMessage).toHaveBeenCalledTimes(MAX_MESSAGES_PER_POLL);
});

it('rejects if the server is down', async () => {
  await server.close();

  await expect(pollMessages()).rejects.toThrow('ECONNREFUSED');
});

it.each([
  ['a refused login', 'wrong-secret', 'IMAP connect failed'],
  ['an invalid imapUrl', 'wrong-secret/', 'imapUrl must be'],
])('reports %s without the credentials', async (_description, password, expectedMessage) => {
  const imapUrl = server.url.replace(encodeURIComponent(IMAP_PASSWORD), password);
  const output = (await pollMessages(imapUrl).catch(inspect)) + readLogs();

  expect(output).toContain(expectedMessage);
  expect(output).not.toMatch(new RegExp(`${IMAP_USER}|wrong-secret`));
});

describe('a mailbox with two unseen messages', () => {
  beforeEach(() => {
    server.addMessage(FIRST_MESSAGE);
    server.addMessage(SECOND_MESSAGE);
  });

  it('is handled in order of arrival', async () => {
    await pollMessages();

    expect(listHandledMessages()).toEqual([FIRST_MESSAGE, SECOND_MESSAGE]);
  });

  it('is empty after a poll', async () => {
    await pollMessages();

    expect(server.listMessages()).toEqual([]);
  });

  it('has no connection after a poll', async () => {
    await pollMessages();

    await expect(server.waitUntilDisconnected()).resolves.toBeUndefined();
  });

  it('keeps the messages that remain after POLL_DURATION_LIMIT_MS', async () => {
    const clock = jest.spyOn(Date, 'now');
    handleMessage.mockImplementationOnce(async () => {
      clock.mockReturnValue(Date.now() + POLL_DURATION_LIMIT_MS);
    });
    await pollMessages().finally(() => clock.mockRestore());

    expect(server.listMessages()).toEqual([SECOND_MESSAGE]);
  });

  describe('when handleMessage rejects the first', () => {
    const handlerError = new Error('Database unavailable');
    let pollError: unknown;

    beforeEach(async () => {
      handleMessage.mockRejectedValueOnce(handlerError);
      pollError = await pollMessages().catch((error: unknown) => error);
    });

    it('rejects with that error', () => {
      expect(pollError).toHaveProperty('errors', [handlerError]);
    });

    it('deletes only the second', () => {
      expect(server.listMessages()).toEqual([FIRST_MESSAGE]);
    });

    it('retries the first in the next poll', async () => {
      await pollMessages();

      expect(listHandledMessages()).toEqual([FIRST_MESSAGE, SECOND_MESSAGE, FIRST_MESSAGE]);
    });

    it('closes the connection', async () => {
      await expect(server.waitUntilDisconnected()).resolves.toBeUndefined();
    });
  });

  it('keeps both if the connection is reset during the poll', async () => {
    handleMessage.mockImplementationOnce(async () => server.resetConnections());

    await expect(pollMessages()).rejects.toThrow('IMAP delete failed');
    expect(server.listMessages()).toEqual([FIRST_MESSAGE, SECOND_MESSAGE]);
  });
});
