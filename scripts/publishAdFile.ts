// Usage: npm run ads:publish -- --project <id> <file.json>
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createDatabase } from '@/functions/src/database/database';
import { publishAds } from './ads/publishAds';

/** Authenticates with the application default credentials. */
async function publishAdFile(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' } },
    allowPositionals: true,
  });
  const projectId = values.project;
  const [path] = positionals;
  if (!projectId || !path) throw new Error('The arguments --project <id> <file.json> are required');

  const input: unknown = JSON.parse(await readFile(path, 'utf8'));
  const database = createDatabase(getFirestore(initializeApp({ projectId })));
  console.log(`Published ${await publishAds(database, input)} ads to ${projectId}`);
}

void publishAdFile();
