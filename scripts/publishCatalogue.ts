// Usage: npm run catalogue:publish -- --project <id>
import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { publishDesigns } from './catalogue/publishDesigns';

/** Authenticates with the application default credentials. */
async function publishCatalogue(): Promise<void> {
  const { project: projectId } = parseArgs({ options: { project: { type: 'string' } } }).values;
  if (!projectId) throw new Error('The option --project <id> is required');

  const designCount = await publishDesigns(getFirestore(initializeApp({ projectId })));
  console.log(`Published ${designCount} designs to ${projectId}`);
}

void publishCatalogue();
