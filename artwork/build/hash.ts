import { createHash } from 'node:crypto';

const HASH_LENGTH = 12;

export function hashContents(contents: (string | Buffer)[]): string {
  const hash = createHash('sha256');
  for (const content of contents) hash.update(content);
  return hash.digest('hex').slice(0, HASH_LENGTH);
}
