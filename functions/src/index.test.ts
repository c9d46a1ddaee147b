import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { bundleFunctions } from '@/scripts/functions/bundleFunctions';
import { HOST } from '@/tests/support/server/createTestServer';
import { createDraft } from '@/tests/support/server/events';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';

/** Calls `sendTest` of the bundle, and prints the path of every loaded module. */
const SCRIPT = `
const [packageDirectory, request] = process.argv.slice(1);
require(packageDirectory).sendTest.run(JSON.parse(request)).then(() =>
  process.stdout.write(Object.keys(require.cache).join('\\n'), () => process.exit()),
);`;

const server = setUpTestServer();

describe('the production bundle', () => {
  let packageDirectory: string;

  beforeAll(async () => {
    // The bundle resolves its dependencies from the workspace's node_modules.
    await mkdir('functions/.cache', { recursive: true });
    packageDirectory = await mkdtemp(resolve('functions/.cache/bundle-'));
    await bundleFunctions({ entryPoint: 'functions/src/index.ts', packageDirectory });
  });
  afterAll(() => rm(packageDirectory, { recursive: true }));

  it('loads no image library to run a callable that emails an invitation', async () => {
    const request = {
      data: { draftId: (await createDraft(server)).eventId, kind: 'invitation' },
      auth: { uid: HOST.id, token: { email: HOST.email, email_verified: true } },
      rawRequest: { headers: {} },
    };
    const { projectId } = server.dependencies.auth.app.options;
    const env = {
      ...process.env,
      ...server.settings,
      FIREBASE_CONFIG: JSON.stringify({ projectId }),
      METADATA_SERVER_DETECTION: 'none',
    };

    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['--eval', SCRIPT, packageDirectory, JSON.stringify(request)],
      { env },
    );

    expect([...new Set(stdout.match(/\b(sharp|canvas|fontkit|nodemailer)\b/g))]).toEqual([
      'nodemailer',
    ]);
  });
});
