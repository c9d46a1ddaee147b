import type { Hono } from 'hono';
import { SITE_PAGES } from '@/domain/sitePages';
import { getText, parseResponse } from '@/tests/support/server/guestPages';
import { setUpSharedTestServer } from '@/tests/support/server/setUpTestServer';
import { createSiteApp } from './createSiteApp';

const server = setUpSharedTestServer({
  OPERATOR_NAME: 'Finch & <Sons>',
  OPERATOR_ADDRESS: '9 Mill Road, Leeds',
  OPERATOR_JURISDICTION: 'England and Wales',
});
let app: Hono;

beforeAll(() => {
  app = createSiteApp(server.dependencies);
});

async function requestPage(path: string) {
  return parseResponse(await app.request(`/${path}`));
}

describe.each(SITE_PAGES)('the %s page', (path) => {
  it('names the operator as text', async () => {
    expect(getText(await requestPage(path))).toContain('Finch & <Sons>, 9 Mill Road, Leeds');
  });

  it('leaves no placeholder unfilled', async () => {
    expect(getText(await requestPage(path))).not.toContain('{{');
  });

  it('has no script', async () => {
    expect((await requestPage(path)).querySelector('script')).toBeNull();
  });
});

describe('the site', () => {
  it('states the jurisdiction in the terms', async () => {
    expect(getText(await requestPage('terms'))).toContain('the laws of England and Wales');
  });

  it('redirects a path with a trailing slash', async () => {
    expect((await app.request('/help/')).headers.get('Location')).toBe('../help');
  });

  it('answers 404 for an unknown path', async () => {
    expect((await app.request('/careers')).status).toBe(404);
  });
});
