// Usage: npm run catalogue:publish -- --project <id> [--design <id> ...]
import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { publishDesigns } from './catalogue/publishDesigns';

/** Authenticates with the application default credentials. */
async function publishCatalogue(): Promise<void> {
  const { project: projectId, design: designIds } = parseArgs({
    options: { project: { type: 'string' }, design: { type: 'string', multiple: true } },
  }).values;
  if (!projectId) throw new Error('The option --project <id> is required');

  const designCount = await publishDesigns(getFirestore(initializeApp({ projectId })), designIds);
  console.log(`Published ${designCount} designs to ${projectId}`);
}

void publishCatalogue();
