import { RefusalError, refusalSchema } from '@/domain/refusal';
import type { CreatePhotoRequest, PhotoFiles, Transfer } from './photoServices';

/** Moves photos between this phone's files and the server. */
export interface PhotoClient {
  /** Rejects with a `RefusalError` if the server refuses, and with another error if it fails. */
  upload: (key: string, onProgress: Transfer['onProgress']) => Promise<void>;
  download: (key: string) => Promise<void>;
}

/** It restarts whenever bytes move, so a slow connection can still finish. */
const IDLE_TIMEOUT_MS = 40_000;
const CREATED_STATUS = 201;

function createUploadError(status: number, body: string): Error {
  try {
    return new RefusalError(refusalSchema.parse(JSON.parse(body)));
  } catch {
    return new Error(`The photo upload returned status ${status}`);
  }
}

/** `sessionSignal` cancels every transfer, so that none continues as the next user. */
export function createPhotoClient(
  files: PhotoFiles,
  createRequest: CreatePhotoRequest,
  sessionSignal: AbortSignal,
): PhotoClient {
  async function runTransfer<Result>(
    key: string,
    startTransfer: (key: string, transfer: Transfer) => Promise<Result>,
    onProgress?: Transfer['onProgress'],
  ): Promise<Result> {
    const request = await createRequest(key);
    if (sessionSignal.aborted)
      throw new Error(`The session ended before the transfer of key "${key}"`);

    const controller = new AbortController();
    const abortTransfer = (): void => controller.abort();
    let timer = setTimeout(abortTransfer, IDLE_TIMEOUT_MS);
    sessionSignal.addEventListener('abort', abortTransfer);
    try {
      return await startTransfer(key, {
        ...request,
        signal: controller.signal,
        onProgress(fraction) {
          clearTimeout(timer);
          timer = setTimeout(abortTransfer, IDLE_TIMEOUT_MS);
          onProgress?.(fraction);
        },
      });
    } finally {
      clearTimeout(timer);
      sessionSignal.removeEventListener('abort', abortTransfer);
    }
  }

  return {
    async upload(key, onProgress) {
      if (!(await files.findUri(key))) throw new RefusalError({ reason: 'photoNotFound' });
      const { status, body } = await runTransfer(key, files.upload, onProgress);
      if (status !== CREATED_STATUS) throw createUploadError(status, body);
    },
    download: (key) => runTransfer(key, files.download),
  };
}
