import { hasLocalChanges, type Draft } from '@/domain/draft';
import { RefusalError } from '@/domain/refusal';
import { buildDraft } from '@/tests/support/app/buildDraft';
import { createDraftStore } from './draftStore';
import { createDraftUploader } from './draftUploader';

function createUploader(overrides: Partial<Draft> = {}) {
  const draft = buildDraft({ editCount: 1, ...overrides });
  const store = createDraftStore([draft]);
  const callFunction = jest.fn().mockResolvedValue({ version: 2 });
  const uploadDraft = createDraftUploader(store, callFunction, jest.fn());
  return {
    callFunction,
    uploadDraft: () => uploadDraft(draft.id),
    editDraft: () => store.getState().editDraft(draft.id, () => ({ guests: [] })),
    getDrafts: () => store.getState().drafts,
  };
}

describe('uploading an edited draft', () => {
  it('records the new version', async () => {
    const { uploadDraft } = createUploader();

    expect(await uploadDraft()).toMatchObject({ baseVersion: 2, uploadedEditCount: 1 });
  });

  it('makes one request for two simultaneous uploads', async () => {
    const { uploadDraft, callFunction } = createUploader();

    await Promise.all([uploadDraft(), uploadDraft()]);

    expect(callFunction).toHaveBeenCalledTimes(1);
  });

  it('leaves an edit made during the request for the next upload', async () => {
    const { uploadDraft, editDraft, callFunction } = createUploader();
    callFunction.mockImplementationOnce(async () => {
      editDraft();
      return { version: 2 };
    });

    expect(hasLocalChanges(await uploadDraft())).toBe(true);
  });

  it('makes one attempt for all the uploads that are waiting when it fails', async () => {
    const { uploadDraft, callFunction } = createUploader();
    callFunction.mockRejectedValue(new Error('Timeout'));

    await Promise.allSettled([uploadDraft(), uploadDraft(), uploadDraft()]);

    expect(callFunction).toHaveBeenCalledTimes(1);
  });

  it('repeats the same request after a failure', async () => {
    const { uploadDraft, callFunction } = createUploader();
    callFunction.mockRejectedValueOnce(new Error('Timeout'));
    await expect(uploadDraft()).rejects.toThrow('Timeout');

    await uploadDraft();

    expect(callFunction.mock.calls[1]).toEqual(callFunction.mock.calls[0]);
  });

  it.each(['versionConflict', 'alreadySent', 'eventNotFound'] as const)(
    'records the refusal %s as a conflict and keeps the edit',
    async (reason) => {
      const { uploadDraft, callFunction } = createUploader();
      callFunction.mockRejectedValue(new RefusalError({ reason }));

      expect(await uploadDraft()).toMatchObject({ conflict: reason, uploadedEditCount: 0 });
    },
  );
});

describe('uploading a deletion', () => {
  it('removes the phone’s copy once the server has deleted the draft', async () => {
    const { uploadDraft, getDrafts, callFunction } = createUploader({ id: 'a', isDeleted: true });

    await uploadDraft();

    expect(callFunction).toHaveBeenCalledWith('deleteDraft', { draftId: 'a', kind: 'invitation' });
    expect(getDrafts()).toEqual([]);
  });

  it('removes the phone’s copy if the event was sent meanwhile', async () => {
    const { uploadDraft, getDrafts, callFunction } = createUploader({ isDeleted: true });
    callFunction.mockRejectedValue(new RefusalError({ reason: 'alreadySent' }));

    await uploadDraft();

    expect(getDrafts()).toEqual([]);
  });

  it('keeps the deletion for a retry if the request fails', async () => {
    const { uploadDraft, getDrafts, callFunction } = createUploader({ isDeleted: true });
    callFunction.mockRejectedValue(new Error('Timeout'));

    await expect(uploadDraft()).rejects.toThrow('Timeout');

    expect(getDrafts()).toMatchObject([{ isDeleted: true }]);
  });
});
