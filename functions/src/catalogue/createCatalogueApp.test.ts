import type { Hono } from 'hono';
import sharp from 'sharp';
import { designSchema, designTemplateSchema, type DesignDocument } from '@/domain/design';
import { getDesignFileUrl, getLinkPreviewUrl } from '@/domain/designUrls';
import { publishDesigns } from '@/scripts/catalogue/publishDesigns';
import { readDesigns } from '@/scripts/catalogue/readDesigns';
import { buildUploadRequest, TEST_NOW } from '@/tests/support/builders';
import { expectRefusal } from '@/tests/support/server/expectRefusal';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';
import { createCatalogueApp } from './createCatalogueApp';
import { updateStoredIndex } from './storedIndex';

const BASE_URL = 'https://catalogue.example.com';
const [design] = readDesigns(['dino-roar']);
const server = setUpTestServer();
let app: Hono;

async function storeDesign(overrides: Partial<DesignDocument> = {}): Promise<DesignDocument> {
  const document = { ...design, ...overrides };
  await server.firestore.collection('designs').doc(document.id).set(document);
  await updateStoredIndex(server.firestore, [document]);
  return document;
}

async function fetchIndex() {
  return (await app.request('/designs.json')).json();
}

beforeEach(async () => {
  const { firestore } = server;
  app = createCatalogueApp({
    firestore,
    assetDirectory: 'artwork/generated',
    baseUrl: BASE_URL,
    getNow: () => TEST_NOW,
  });
  await storeDesign();
});

describe('the index', () => {
  test('holds only the fields of a Design, with absolute URLs', async () => {
    const [entry] = await fetchIndex();
    expect(entry).toEqual(designSchema.parse(entry));
    expect(entry.thumbUrl).toBe(
      `${BASE_URL}/designs/dino-roar/${design.revision.slice(0, 6)}/thumbnail.webp`,
    );
  });

  test('is compressed', async () => {
    const response = await app.request('/designs.json', { headers: { 'Accept-Encoding': 'br' } });
    expect(response.headers.get('Content-Encoding')).toBe('br');
  });

  test('is held in memory between requests', async () => {
    await app.request('/designs.json');
    await storeDesign({ id: 'zebra' });
    expect(await fetchIndex()).toHaveLength(1);
  });
});

describe('a licensed design', () => {
  const credit = 'Art by Noor Haddad';

  test('is listed with its credit line until its licence expires', async () => {
    const { license } = await storeDesign({
      license: { credit, expiresAt: '2027-05-02T00:00:00.000Z' },
    });
    expect(await fetchIndex()).toMatchObject([{ license }]);
  });

  test('leaves the index at expiry', async () => {
    await storeDesign({ license: { credit, expiresAt: TEST_NOW } });
    expect(await fetchIndex()).toEqual([]);
  });

  test('keeps its template after expiry, for the items that were sent with it', async () => {
    await storeDesign({ license: { credit, expiresAt: TEST_NOW } });
    expect((await app.request('/designs/dino-roar/template.json')).status).toBe(200);
  });

  test('cannot be sent after expiry', async () => {
    await storeDesign({ license: { credit, expiresAt: TEST_NOW } });
    const request = buildUploadRequest();
    const { version } = await server.call('uploadDraft', request);
    await expectRefusal(server.call('sendInvitations', { eventId: request.draftId, version }), {
      reason: 'designNotFound',
    });
  });
});

describe('a character’s portrait', () => {
  test('is a square image at the URL in the index', async () => {
    await storeDesign({ portraitLayer: design.layers.find((layer) => layer.type === 'bitmap') });
    const [{ portraitUrl }] = await fetchIndex();
    const bytes = await (await app.request(portraitUrl)).arrayBuffer();
    const metadata = await sharp(Buffer.from(bytes)).metadata();
    expect(metadata).toMatchObject({ format: 'webp', height: metadata.width });
  });

  test('is not found for a design without one', async () => {
    await publishDesigns(server.firestore, ['give-thanks']);
    const url = getDesignFileUrl(BASE_URL, readDesigns(['give-thanks'])[0], 'portrait.webp');
    expect((await app.request(url)).status).toBe(404);
  });
});

test.each(['/designs.json', '/designs/dino-roar/template.json'])(
  '%s answers a matching ETag with a 304 that any origin can read',
  async (path) => {
    const etag = (await app.request(path)).headers.get('ETag');
    const headers = { 'If-None-Match': etag, 'Accept-Encoding': 'br' };
    const response = await app.request(path, { headers });
    expect(response.status).toBe(304);
    expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
  },
);

test('the template without a revision points at the current art', async () => {
  const response = await app.request('/designs/dino-roar/template.json');
  expect(response.headers.get('Cache-Control')).not.toContain('immutable');
  expect(designTemplateSchema.parse(await response.json())).toMatchObject({
    designId: design.id,
    artUrl: getDesignFileUrl(BASE_URL, design, 'art.webp'),
  });
});

test('the template of a photo design has its slot and a transparent overlay', async () => {
  await storeDesign(readDesigns(['around-the-sun'])[0]);
  const { photoSlot } = await (await app.request('/designs/around-the-sun/template.json')).json();
  const overlay = await (await app.request(photoSlot.overlayUrl)).arrayBuffer();
  const { hasAlpha } = await sharp(Buffer.from(overlay)).metadata();
  expect({ ...photoSlot, hasAlpha }).toMatchObject({ rotation: -5, hasAlpha: true });
});

test.each([
  ['thumbnail.webp', { format: 'webp', width: 480, height: 672 }],
  ['art.webp', { format: 'webp', width: 1080, height: 1512 }],
  ['link-preview.jpg', { format: 'jpeg', width: 1200, height: 630 }],
] as const)('%s is an immutable image of the expected size', async (file, expected) => {
  const response = await app.request(getDesignFileUrl(BASE_URL, design, file));
  expect(response.headers.get('Cache-Control')).toContain('immutable');
  expect(response.headers.get('Content-Type')).toBe(`image/${expected.format}`);
  expect(await sharp(Buffer.from(await response.arrayBuffer())).metadata()).toMatchObject(expected);
});

test('the link preview is under 300 kB', async () => {
  const response = await app.request(getLinkPreviewUrl(BASE_URL, design));
  expect(response.status).toBe(200);
  expect((await response.arrayBuffer()).byteLength).toBeLessThan(300_000);
});

test('a stale revision redirects to the current one', async () => {
  const response = await app.request('/designs/dino-roar/stale/art.webp');
  expect(response.status).toBe(302);
  expect(response.headers.get('Location')).toBe(getDesignFileUrl(BASE_URL, design, 'art.webp'));
});

test('a new revision is served while the previous one is still cached', async () => {
  await app.request(getDesignFileUrl(BASE_URL, design, 'template.json'));
  const revisedDesign = await storeDesign({ revision: 'revised' });
  const response = await app.request(getDesignFileUrl(BASE_URL, revisedDesign, 'template.json'));
  expect(response.status).toBe(200);
});

test.each([
  '/designs/unknown/template.json',
  '/designs/unknown/abc/art.webp',
  '/designs/a%2Fb/template.json',
  '/designs/dino-roar/abc/unknown.webp',
])('%s is not found', async (path) => {
  expect((await app.request(path)).status).toBe(404);
});
