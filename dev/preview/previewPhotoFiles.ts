import type { PhotoFiles, Transfer } from '@/services/photos/photoServices';

/** `fetch` does not report the progress of an upload. */
function uploadBlob(
  blob: Blob | undefined,
  { url, headers, signal, onProgress }: Transfer,
): ReturnType<PhotoFiles['upload']> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onloadend = () => reject(new Error(`PUT ${url} got no response`));
    signal.addEventListener('abort', () => request.abort());
    request.send(blob);
  });
}

/** Keeps a user's photos in the browser's Cache Storage. */
export function openPreviewPhotoFiles(userId: string): PhotoFiles {
  const cacheName = `photos/${userId}`;
  const openCache = (): Promise<Cache> => caches.open(cacheName);

  async function readBlob(key: string): Promise<Blob | undefined> {
    const cache = await openCache();
    return (await cache.match(`/${key}`))?.blob();
  }

  async function storeResponse(key: string, response: Response): Promise<void> {
    if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}`);
    await (await openCache()).put(`/${key}`, response);
  }

  return {
    async findUri(key) {
      const blob = await readBlob(key);
      return blob ? URL.createObjectURL(blob) : null;
    },
    async listKeys() {
      const requests = await (await openCache()).keys();
      return requests.map(({ url }) => new URL(url).pathname.slice(1));
    },
    add: async (key, sourceUri) => storeResponse(key, await fetch(sourceUri)),
    download: async (key, { url, headers, signal }) =>
      storeResponse(key, await fetch(url, { headers, signal })),
    upload: async (key, transfer) => uploadBlob(await readBlob(key), transfer),
    async remove(key) {
      await (await openCache()).delete(`/${key}`);
    },
    async removeAll() {
      await caches.delete(cacheName);
    },
  };
}
