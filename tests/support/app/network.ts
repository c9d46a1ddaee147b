import { getCurrentStack } from '@/dev/stack/stack';
import { phone } from './phone';

/** A global of setup/acceptanceEnvironment.js. */
declare const nodeFetch: typeof fetch;

/** The app's `fetch`. It reaches the emulators only, and only while the phone can. */
export async function fetchFromPhone(url: string, options?: RequestInit) {
  if (!phone.isServerReachable || new URL(url).hostname !== getCurrentStack().host)
    throw new TypeError('Network request failed');
  return nodeFetch(url, options);
}

/** Makes a request from outside the phone, and rejects unless it succeeds. */
export async function fetchFromTest(url: string, options?: RequestInit) {
  const response = await nodeFetch(url, options);
  if (!response.ok)
    throw new Error(`${url} returned status ${response.status}: ${await response.text()}`);
  return response;
}

export async function postJson(url: string, body: object, bearerToken: string) {
  const response = await fetchFromTest(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${bearerToken}` },
    body: JSON.stringify(body),
  });
  return response.json();
}
