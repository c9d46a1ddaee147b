import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDocsFromServer,
  getFirestore,
  query,
  where,
  writeBatch,
} from 'firebase/firestore';
import { getCurrentStack } from '@/dev/stack/stack';

/** The emulators treat this bearer token as an administrator's. */
export const ADMIN_TOKEN = 'owner';

const { projectId, host, ports } = getCurrentStack();
const firestore = getFirestore(initializeApp({ projectId }, 'admin'));
connectFirestoreEmulator(firestore, host, ports.firestore, { mockUserToken: ADMIN_TOKEN });

/** Returns the documents of `collectionPath` that have every value of `fields`. */
export async function readDocuments(collectionPath: string, fields: object = {}) {
  const filters = Object.entries(fields).map(([name, value]) => where(name, '==', value));
  const { docs } = await getDocsFromServer(
    query(collection(firestore, collectionPath), ...filters),
  );
  return docs.map((snapshot) => snapshot.data());
}

/** Creates the documents or merges fields into them, for states that no callable reaches quickly. */
export async function writeDocuments(documentsByPath: Record<string, object>) {
  const batch = writeBatch(firestore);
  for (const [path, fields] of Object.entries(documentsByPath))
    batch.set(doc(firestore, path), fields, { merge: true });
  await batch.commit();
}

export function closeDatabase() {
  return deleteApp(firestore.app);
}
