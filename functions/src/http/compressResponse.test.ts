import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { Hono } from 'hono';
import { compressResponse } from './compressResponse';

const PAGE = '<p>Zoë’s party</p>'.repeat(50);

const app = new Hono()
  .use(compressResponse)
  .get('/page', (context) => context.html(PAGE, 422))
  .get('/image', (context) => context.body(PAGE, 200, { 'Content-Type': 'image/webp' }));

async function requestPath(path: string, acceptEncoding: string): Promise<Response> {
  return app.request(path, { headers: { 'Accept-Encoding': acceptEncoding } });
}

test.each([
  ['gzip, deflate, br', 'br', brotliDecompressSync],
  ['gzip', 'gzip', gunzipSync],
  ['br;q=0, gzip', 'gzip', gunzipSync],
  ['', null, Buffer.from],
])('Accept-Encoding "%s" selects the encoding %s', async (acceptEncoding, encoding, decode) => {
  const response = await requestPath('/page', acceptEncoding);
  expect(response.headers.get('Content-Encoding')).toBe(encoding);
  expect(response.headers.get('Vary')).toBe('Accept-Encoding');
  expect(decode(Buffer.from(await response.arrayBuffer())).toString()).toBe(PAGE);
});

test('a compressed response keeps its status and content type', async () => {
  const response = await requestPath('/page', 'br');
  expect(response.status).toBe(422);
  expect(response.headers.get('Content-Type')).toContain('text/html');
});

test('an image is not compressed', async () => {
  expect((await requestPath('/image', 'br')).headers.get('Content-Encoding')).toBeNull();
});
