import { bundledDesigns } from './bundledDesigns';
import { createCatalogueService } from './catalogueService';

const ENTRY = { ...bundledDesigns[0], id: 'dino-roar', revision: 'abc123', hasPortrait: false };

function loadIndex(entries: object[]) {
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ ok: true, json: async () => entries } as Response);
  return new Promise((onData, onError) =>
    createCatalogueService('https://example.com')
      .queryDesigns()
      .subscribe({ onData, onError, onDisconnect: jest.fn() }),
  );
}

describe('the catalogue index', () => {
  it('gives each design the URL of its current revision', async () => {
    expect(await loadIndex([ENTRY])).toMatchObject([
      { thumbUrl: 'https://example.com/designs/dino-roar/abc123/thumbnail.webp' },
    ]);
  });

  it('leaves out only the design whose category this release does not know', async () => {
    expect(
      await loadIndex([{ ...ENTRY, id: 'gold-watch', category: 'retirement' }, ENTRY]),
    ).toMatchObject([{ id: 'dino-roar' }]);
  });
});
