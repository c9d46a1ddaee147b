import { randomUUID } from 'node:crypto';
import {
  buildContent,
  buildEmailRecipient,
  buildRecipients,
  buildUploadRequest,
} from '@/tests/support/builders';
import { HOST, STRANGER } from '@/tests/support/server/createTestServer';
import { createQueuedEvent } from '@/tests/support/server/events';
import { expectRefusal } from '@/tests/support/server/expectRefusal';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';

const server = setUpTestServer();
const firstUpload = buildUploadRequest({
  content: buildContent({ wording: { footer: 'Wear boots' } }),
});
const { draftId } = firstUpload;
const deletion = { draftId, kind: 'invitation' };
const OTHER_PHONE = { copyId: randomUUID() };

function uploadEdit({
  title = 'Picnic',
  baseVersion = 1,
  editCount = 2,
  copyId = firstUpload.revision.copyId,
} = {}) {
  return server.call('uploadDraft', {
    ...firstUpload,
    baseVersion,
    revision: { copyId, editCount },
    content: buildContent({ title }),
  });
}

async function readEvent() {
  return (await server.database.events.doc(draftId).get()).data();
}

describe('the first upload of a draft', () => {
  it('stores its content and guests as version 1', async () => {
    await server.call('uploadDraft', firstUpload);

    expect(await readEvent()).toMatchObject({
      ...firstUpload.content,
      draftGuests: firstUpload.guests,
      version: 1,
    });
  });

  it('ignores an owner, members and a status in the content', async () => {
    const content = {
      ...buildContent(),
      ownerId: STRANGER.id,
      memberIds: [STRANGER.id],
      status: 'sent',
    };

    await server.call('uploadDraft', { ...firstUpload, content });

    expect(await readEvent()).toMatchObject({
      ownerId: HOST.id,
      memberIds: [HOST.id],
      status: 'draft',
    });
  });

  it('merges guests who share an address', async () => {
    const guests = [
      buildEmailRecipient({ name: 'Ava', email: 'Pat@Example.com ' }),
      buildEmailRecipient({ name: 'Mia', email: 'pat@example.com' }),
    ];

    await server.call('uploadDraft', { ...firstUpload, guests });

    expect(await readEvent()).toMatchObject({
      draftGuests: [{ name: 'Ava & Mia', email: 'pat@example.com' }],
    });
  });

  it('accepts text that ends in half an emoji', async () => {
    expect(await uploadEdit({ baseVersion: 0, title: 'Picnic 🎉'.slice(0, -1) })).toEqual({
      version: 1,
    });
  });

  it('accepts 500 guests', async () => {
    await server.call('uploadDraft', { ...firstUpload, guests: buildRecipients(500) });

    expect(await readEvent()).toHaveProperty('draftGuests.length', 500);
  });

  it('refuses 501 guests', async () => {
    await expectRefusal(
      server.call('uploadDraft', { ...firstUpload, guests: buildRecipients(501) }),
      { reason: 'invalidRequest' },
    );
  });

  it('is refused when it arrives after the deletion of the draft', async () => {
    await server.call('deleteDraft', deletion);

    await expectRefusal(server.call('uploadDraft', firstUpload), { reason: 'eventNotFound' });
  });
});

describe('an uploaded draft', () => {
  beforeEach(() => server.call('uploadDraft', firstUpload));

  it('keeps its version when the upload is repeated', async () => {
    expect(await server.call('uploadDraft', firstUpload)).toEqual({ version: 1 });
  });

  it('loses wording that an edit removed', async () => {
    await uploadEdit();

    expect(await readEvent()).toHaveProperty('wording', {});
  });

  it('accepts the next edit from a phone that never got the response', async () => {
    expect(await uploadEdit({ baseVersion: 0 })).toEqual({ version: 2 });
  });

  it('keeps the newer edit when an older one arrives late', async () => {
    await uploadEdit({ title: 'Newer', editCount: 3 });

    await uploadEdit({ title: 'Older', editCount: 2 });

    expect(await readEvent()).toMatchObject({ title: 'Newer' });
  });

  it('accepts an edit of the current version from another phone', async () => {
    expect(await uploadEdit(OTHER_PHONE)).toEqual({ version: 2 });
  });

  it('refuses an edit of a version that another phone has replaced', async () => {
    await uploadEdit(OTHER_PHONE);

    await expectRefusal(uploadEdit(), { reason: 'versionConflict' });
  });

  it('accepts only one of two simultaneous edits from different phones', async () => {
    const results = await Promise.allSettled([uploadEdit(), uploadEdit(OTHER_PHONE)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('can be deleted by its owner', async () => {
    await server.call('deleteDraft', deletion);

    expect(await readEvent()).toBeUndefined();
  });

  it.each(['uploadDraft', 'deleteDraft'] as const)('refuses %s from a stranger', async (name) => {
    await expectRefusal(server.call(name, { ...firstUpload, ...deletion }, STRANGER), {
      reason: 'eventNotFound',
    });
  });

  describe('once it is deleted', () => {
    beforeEach(() => server.call('deleteDraft', deletion));

    it('accepts a repeat of the deletion', async () => {
      expect(await server.call('deleteDraft', deletion)).toBeNull();
    });

    it('refuses an edit', async () => {
      await expectRefusal(uploadEdit(), { reason: 'eventNotFound' });
    });

    it('refuses a repeat of its first upload', async () => {
      await expectRefusal(server.call('uploadDraft', firstUpload), { reason: 'eventNotFound' });
    });
  });
});

describe('a draft that has been sent', () => {
  it.each(['uploadDraft', 'deleteDraft'] as const)('refuses %s', async (name) => {
    const event = await createQueuedEvent(server);
    const request = { ...firstUpload, ...deletion, draftId: event.eventId, baseVersion: 1 };

    await expectRefusal(server.call(name, request), { reason: 'alreadySent' });
  });
});
