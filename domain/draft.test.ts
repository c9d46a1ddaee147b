import { randomUUID } from 'node:crypto';
import { buildDraft } from '@/tests/support/app/buildDraft';
import {
  buildDraftEvent,
  buildEmailRecipient,
  buildPublishedEvent,
} from '@/tests/support/builders';
import { hasLocalChanges, listVisibleDrafts, reconcileDrafts } from './draft';

describe('listVisibleDrafts', () => {
  it('puts the most recently edited draft first', () => {
    const earlier = buildDraft({ updatedAt: '2027-05-01T10:00:00.000Z' });
    const later = buildDraft({ updatedAt: '2027-05-02T10:00:00.000Z' });

    expect(listVisibleDrafts([earlier, later])).toEqual([later, earlier]);
  });

  it.each([
    ['deleted', { isDeleted: true }],
    ['opened but never edited', { baseVersion: 0 }],
  ])('hides a draft that was %s', (_, overrides) => {
    expect(listVisibleDrafts([buildDraft(overrides)])).toEqual([]);
  });
});

describe('reconcileDrafts', () => {
  const id = randomUUID();
  const newerEvent = buildDraftEvent({
    id,
    version: 2,
    title: 'Theirs',
    draftGuests: [buildEmailRecipient()],
  });
  const EVENTS = { changed: [newerEvent], sent: [buildPublishedEvent({ id })], deleted: [] };

  it.each([
    ['no copy', []],
    ['an older copy', [buildDraft({ id })]],
  ])('takes over the server’s draft when the phone has %s', (_, drafts) => {
    const reconciledDrafts = reconcileDrafts(drafts, [newerEvent], randomUUID);

    expect(reconciledDrafts).toMatchObject([
      { id, baseVersion: 2, content: { title: 'Theirs' }, guests: newerEvent.draftGuests },
    ]);
    expect(hasLocalChanges(reconciledDrafts[0])).toBe(false);
  });

  it.each(['changed', 'sent', 'deleted'] as const)(
    'keeps local changes to a draft that was %s elsewhere',
    (change) => {
      const draft = buildDraft({ id, editCount: 1 });

      expect(reconcileDrafts([draft], EVENTS[change], randomUUID)).toEqual([draft]);
    },
  );

  it.each(['sent', 'deleted'] as const)('drops an unchanged draft that was %s', (change) => {
    expect(reconcileDrafts([buildDraft({ id })], EVENTS[change], randomUUID)).toEqual([]);
  });

  it('keeps a copy whose latest upload the listener has not reported yet', () => {
    const draft = buildDraft({ id, baseVersion: 3 });

    expect(reconcileDrafts([draft], [newerEvent], randomUUID)).toEqual([draft]);
  });

  it.each([
    ['has not been edited yet', 0],
    ['was uploaded after the snapshot was taken', 1],
  ])('keeps a new draft that %s', (_, baseVersion) => {
    const draft = buildDraft({ baseVersion, isListed: false });

    expect(reconcileDrafts([draft], [], randomUUID)).toEqual([draft]);
  });
});
