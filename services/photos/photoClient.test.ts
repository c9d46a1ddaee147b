import { createPhotoClient } from './photoClient';
import type { PhotoFiles, Transfer } from './photoServices';

/** Starts an upload that stays open until the test answers it or its signal aborts. */
async function startUpload() {
  let transfer!: Transfer;
  let respond!: (response: { status: number; body: string }) => void;
  const files = {
    findUri: async () => 'file:///photo.jpg',
    upload: (_key, options) =>
      new Promise((resolve, reject) => {
        [transfer, respond] = [options, resolve];
        options.signal.addEventListener('abort', () => reject(new Error('Aborted')));
      }),
  } as Partial<PhotoFiles> as PhotoFiles;
  const session = new AbortController();
  const client = createPhotoClient(files, async () => ({ url: '', headers: {} }), session.signal);
  const error = client.upload('key', jest.fn()).catch((reason: unknown) => reason);
  await jest.advanceTimersByTimeAsync(0);
  return { transfer, respond, session, error };
}

beforeEach(() => jest.useFakeTimers());

describe('a photo upload', () => {
  it('times out after 40 seconds without progress', async () => {
    const { error } = await startUpload();

    jest.advanceTimersByTime(40_000);

    expect(await error).toEqual(new Error('Aborted'));
  });

  it('continues past 40 seconds while it makes progress', async () => {
    const { transfer } = await startUpload();
    jest.advanceTimersByTime(30_000);
    transfer.onProgress(0.5);

    jest.advanceTimersByTime(30_000);

    expect(transfer.signal.aborted).toBe(false);
  });

  it('is cancelled when the session ends', async () => {
    const { session, error } = await startUpload();

    session.abort();

    expect(await error).toEqual(new Error('Aborted'));
  });

  it.each([
    [422, '{"reason":"photoInvalid"}', { refusal: { reason: 'photoInvalid' } }],
    [502, '<html>Bad gateway</html>', { message: 'The photo upload returned status 502' }],
  ])('rejects status %d with the body %s', async (status, body, expectedError) => {
    const { respond, error } = await startUpload();

    respond({ status, body });

    expect(await error).toMatchObject(expectedError);
  });
});
