import { createTestServer, type TestServer } from './createTestServer';

/** Returns an object that is a new test server in each test of the enclosing Jest block. */
export function setUpTestServer(settingOverrides?: Record<string, string>): TestServer {
  const server = {} as TestServer;
  beforeEach(async () => {
    Object.assign(server, await createTestServer(settingOverrides));
  });
  afterEach(() => server.close());
  return server;
}

/** Like `setUpTestServer`, with one server for a block whose tests change no data. */
export function setUpSharedTestServer(settingOverrides?: Record<string, string>): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await createTestServer(settingOverrides));
  });
  afterAll(() => server.close());
  return server;
}
