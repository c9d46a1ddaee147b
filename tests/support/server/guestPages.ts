import { parse, type HTMLElement } from 'node-html-parser';
import type { TestServer } from './createTestServer';
import { createQueuedEvent } from './events';
import { exhaustRateLimit } from './rateLimits';

/** Creates a sent event and adds the URL of its first guest's page. */
export async function createInvitation(...parameters: Parameters<typeof createQueuedEvent>) {
  const event = await createQueuedEvent(...parameters);
  return { ...event, pageUrl: await event.readPageUrl() };
}

export function getToken(pageUrl: string) {
  return pageUrl.split('/').at(-1)!;
}

export async function parseResponse(response: Response) {
  return parse(await response.text());
}

export async function fetchPage(url: string) {
  return parseResponse(await fetch(url));
}

export function getText(page: HTMLElement, selector = 'body') {
  return page.querySelector(selector)?.text;
}

/** Returns the URL of every link, image and form. */
export function listUrls(page: HTMLElement) {
  return ['href', 'src', 'srcset', 'action'].flatMap((name) =>
    page.querySelectorAll(`body [${name}]`).map((element) => element.getAttribute(name)!),
  );
}

export function postForm(url: string, fields: Record<string, string> = {}) {
  return fetch(url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });
}

export function postReply(pageUrl: string, fields: Record<string, string> = {}) {
  return postForm(pageUrl, { rsvp: 'yes', adults: '1', kids: '0', note: '', ...fields });
}

export function exhaustFormLimit(server: TestServer, pageUrl: string) {
  return exhaustRateLimit(server, 'formsPerLink', getToken(pageUrl));
}
