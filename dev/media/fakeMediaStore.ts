import type { MediaStore } from '@/functions/src/adapters/mediaStore';

interface FakeMediaStoreOptions {
  /** The address of the server in `mediaServer.ts`. */
  serverUrl: string;
  photosUrl: string;
  timeoutMs?: number;
}

export function createFakeMediaStore({
  serverUrl,
  photosUrl,
  timeoutMs = 8000,
}: FakeMediaStoreOptions): MediaStore {
  async function requestFile(method: string, key: string, bytes?: Buffer): Promise<Response> {
    const response = await fetch(`${serverUrl}/files/${key}`, {
      method,
      body: bytes && new Uint8Array(bytes),
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok && response.status !== 404)
      throw new Error(`${method} of key "${key}" returned status ${response.status}`);
    return response;
  }

  return {
    async put(key, jpegBytes) {
      await requestFile('PUT', key, jpegBytes);
    },
    async get(key) {
      const response = await requestFile('GET', key);
      return response.ok ? Buffer.from(await response.arrayBuffer()) : null;
    },
    getUrl: (key) => `${photosUrl}/${key}`,
    async delete(key) {
      await requestFile('DELETE', key);
    },
  };
}
