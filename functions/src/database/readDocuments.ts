import type {
  DocumentData,
  DocumentReference,
  Firestore,
  Query,
  Transaction,
} from 'firebase-admin/firestore';

export type GetData = <Data extends DocumentData>(
  reference: DocumentReference<Data, Data>,
) => Data | undefined;

/** Reads `references` in one request and returns a typed lookup of their data. */
export async function readDocuments(
  reader: Pick<Firestore, 'getAll'>,
  references: DocumentReference[],
): Promise<GetData> {
  const uniqueReferences = new Map(references.map((reference) => [reference.path, reference]));
  const snapshots = await reader.getAll(...uniqueReferences.values());
  const dataByPath = new Map(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
  return <Data extends DocumentData>(reference: DocumentReference<Data, Data>) =>
    dataByPath.get(reference.path) as Data | undefined;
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
