import { deviceServices } from '@/services/device/deviceServices';
import { listFileNames } from '@/tests/support/app/files';
import { buildContent } from '@/tests/support/builders';
import { clearUserStorage, loadSession } from './session';

describe('a session that has ended', () => {
  it('does not upload a queued draft as the next user', async () => {
    const callFunction = jest.fn();
    const controller = new AbortController();
    const session = await loadSession(
      'dana',
      { ...deviceServices, callFunction },
      controller.signal,
    );
    const { createDraft, editDraft } = session.draftStore.getState();
    const draftId = createDraft(buildContent());
    editDraft(draftId, () => ({ guests: [] }));
    const upload = session.uploadDraft(draftId);

    controller.abort();

    await expect(upload).rejects.toThrow('session ended');
    expect(callFunction).not.toHaveBeenCalled();
  });
});

describe('clearUserStorage', () => {
  it('deletes an exported guest list', async () => {
    await deviceServices.sharing.shareFile({
      name: 'guests.csv',
      mimeType: 'text/csv',
      content: 'Aisha Bello',
      encoding: 'utf8',
    });

    await clearUserStorage('dana', deviceServices);

    expect(listFileNames()).toEqual([]);
  });
});
