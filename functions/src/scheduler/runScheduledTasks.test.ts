import { setUpTestServer } from '@/tests/support/server/setUpTestServer';

const server = setUpTestServer();

describe('a scheduler run in which two tasks fail', () => {
  it('rejects with both errors', async () => {
    jest.spyOn(server.database.photos, 'where').mockImplementation(() => {
      throw new Error('Photo query failed');
    });
    jest
      .spyOn(server.dependencies.bounceSource, 'pollMessages')
      .mockRejectedValue(new Error('IMAP connect failed'));

    await expect(server.runScheduledTasks()).rejects.toThrow(
      /^(?=.*Photo query failed)(?=.*IMAP connect failed)/s,
    );
  });
});
