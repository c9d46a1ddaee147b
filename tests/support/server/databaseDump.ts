import type { TestServer } from './createTestServer';

/** The fields of every document, by path, in the encoding of Firestore's REST API. */
export type DatabaseDump = Record<string, object>;

function getRootPath({ dependencies }: TestServer) {
  return `projects/${dependencies.auth.app.options.projectId}/databases/(default)/documents`;
}

async function callEmulator(server: TestServer, method: string, body: object) {
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/${getRootPath(server)}:${method}`,
    {
      method: 'POST',
      headers: { Authorization: 'Bearer owner' },
      body: JSON.stringify(body),
    },
  );
  if (!response.ok)
    throw new Error(`${method} failed with status ${response.status}: ${await response.text()}`);
  return response.json();
}

/** Reads all collections in one query, which the Admin SDK cannot express. */
export async function dumpDatabase(server: TestServer): Promise<DatabaseDump> {
  const results = await callEmulator(server, 'runQuery', {
    structuredQuery: { from: [{ allDescendants: true }] },
  });
  return Object.fromEntries(
    results.flatMap(({ document }) =>
      document ? [[document.name.replace(`${getRootPath(server)}/`, ''), document.fields]] : [],
    ),
  );
}

export async function loadDatabaseDump(server: TestServer, dump: DatabaseDump) {
  const writes = Object.entries(dump).map(([path, fields]) => ({
    update: { name: `${getRootPath(server)}/${path}`, fields },
  }));
  await callEmulator(server, 'commit', { writes });
}
