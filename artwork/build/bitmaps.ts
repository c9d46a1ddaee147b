import { fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import type { BitmapSource, DesignSource } from '@/artwork/engine/designSource';
import { hashContents } from './hash';
import { readRecordedHashes, writeRecordedHash } from './manifest';
import { LAYER_DIRECTORY } from './paths';

/** Each worker loads its group again, which takes as long as several motifs. */
const MIN_FILES_PER_WORKER = 20;

/** The message that a worker sends after it has written a bitmap. */
export interface RenderedBitmap {
  file: string;
  hash: string;
}

/** Returns the bitmaps of `sources`, each file once. */
export function listBitmaps(sources: DesignSource[]): BitmapSource[] {
  const bitmaps = sources.flatMap((source) => source.bitmaps);
  return [...new Map(bitmaps.map((bitmap) => [bitmap.file, bitmap])).values()];
}

export function hashFingerprint(bitmap: BitmapSource): string {
  return hashContents([bitmap.getFingerprint()]);
}

/** Returns the bitmaps of `sources` whose file is missing or has another recorded fingerprint. */
export function listStaleBitmaps(sources: DesignSource[]): BitmapSource[] {
  const bitmaps = listBitmaps(sources);
  const recordedHashes = readRecordedHashes(bitmaps.map(({ file }) => file));
  return bitmaps.filter(
    (bitmap) =>
      !existsSync(join(LAYER_DIRECTORY, bitmap.file)) ||
      recordedHashes.get(bitmap.file) !== hashFingerprint(bitmap),
  );
}

async function runWorker(groupName: string, files: string[]): Promise<void> {
  const worker = fork(require.resolve('./renderWorker'), [groupName, ...files]);
  worker.on('message', ({ file, hash }: RenderedBitmap) => writeRecordedHash(file, hash));
  await once(worker, 'close');
  if (worker.exitCode !== 0) {
    throw new Error(`A render worker exited with ${worker.exitCode ?? worker.signalCode}`);
  }
}

/** Renders `bitmaps` into the layer directory, in at most one process per core. */
export async function renderBitmaps(groupName: string, bitmaps: BitmapSource[]): Promise<void> {
  const files = bitmaps.map((bitmap) => bitmap.file);
  const workerCount = Math.min(
    availableParallelism(),
    Math.ceil(files.length / MIN_FILES_PER_WORKER),
  );
  const shards = Array.from({ length: workerCount }, (_, shardIndex) =>
    files.filter((_, index) => index % workerCount === shardIndex),
  );
  await Promise.all(shards.map((shard) => runWorker(groupName, shard)));
}
