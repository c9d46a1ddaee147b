import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { writeFileAtomically } from './files';
import { MANIFEST_DIRECTORY } from './paths';

/** Maps the bitmap files of one layer subdirectory to the hashes of their fingerprints. */
type Manifest = Record<string, string | undefined>;

function getManifestPath(file: string): string {
  return join(MANIFEST_DIRECTORY, `${dirname(file)}.json`);
}

function readManifest(path: string): Manifest {
  return existsSync(path) ? (JSON.parse(readFileSync(path, 'utf8')) as Manifest) : {};
}

/** Returns the entries of every manifest that covers one of `files`. */
export function readRecordedHashes(files: string[]): Map<string, string | undefined> {
  const paths = [...new Set(files.map(getManifestPath))];
  return new Map(paths.flatMap((path) => Object.entries(readManifest(path))));
}

/**
 * Sets the entry of `file`, or removes it when `hash` is undefined. The manifest is read again on
 * every call, which preserves the entries that a concurrent build has added.
 */
export function writeRecordedHash(file: string, hash: string | undefined): void {
  const path = getManifestPath(file);
  const manifest = { ...readManifest(path), [file]: hash };
  const sortedFiles = Object.keys(manifest).sort();
  writeFileAtomically(path, `${JSON.stringify(manifest, sortedFiles, 2)}\n`);
}
