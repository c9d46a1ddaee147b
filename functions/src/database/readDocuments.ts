import type {
  DocumentData,
  DocumentReference,
  Firestore,
  Query,
  Timestamp,
  Transaction,
} from 'firebase-admin/firestore';

export type GetData = <Data extends DocumentData>(
  reference: DocumentReference<Data, Data>,
) => Data | undefined;

export interface DocumentLookup {
  getData: GetData;
  getUpdateTime: (reference: DocumentReference) => Timestamp | undefined;
}

/** Reads `references` in one request. */
export async function readDocuments(
  reader: Pick<Firestore, 'getAll'>,
  references: DocumentReference[],
): Promise<DocumentLookup> {
  const uniqueReferences = new Map(references.map((reference) => [reference.path, reference]));
  const snapshots = await reader.getAll(...uniqueReferences.values());
  const dataByPath = new Map(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
  return {
    getData: <Data extends DocumentData>({ path }: DocumentReference<Data, Data>) =>
      dataByPath.get(path) as Data | undefined,
    getUpdateTime: ({ path }) => snapshots.find(({ ref }) => ref.path === path)?.updateTime,
  };
}

/** Returns the data of every document that `query` matches. */
export async function queryDocuments<Data extends DocumentData>(
  query: Query<Data, Data>,
  transaction?: Transaction,
): Promise<Data[]> {
  const { docs } = await (transaction ? transaction.get(query) : query.get());
  return docs.map((snapshot) => snapshot.data());
}

export async function readDocument<Data extends DocumentData>(
  reference: DocumentReference<Data, Data>,
  transaction?: Transaction,
): Promise<Data | undefined> {
  return (await (transaction ? transaction.get(reference) : reference.get())).data();
}
