import { publishDesigns } from '@/scripts/catalogue/publishDesigns';
import {
  buildContent,
  buildSmsRecipient,
  buildUploadRequest,
  buildUser,
} from '@/tests/support/builders';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';

const server = setUpTestServer();

describe('24 hosts who send a text at once', () => {
  it('are all counted against textsPerDeployment, and no transaction is retried', async () => {
    await publishDesigns(server.firestore, [buildContent().designId]);
    const hosts = await Promise.all(
      Array.from({ length: 24 }, async (_, index) => {
        const user = buildUser({ email: `host${index}@example.com` });
        const request = buildUploadRequest({ guests: [buildSmsRecipient()] });
        await server.database.users.doc(user.id).create(user);
        await server.call('uploadDraft', request, user);
        return { user, eventId: request.draftId };
      }),
    );
    const runTransaction = server.firestore.runTransaction.bind(server.firestore);
    jest
      .spyOn(server.firestore, 'runTransaction')
      .mockImplementation((perform) => runTransaction(perform, { maxAttempts: 1 }));

    const results = await Promise.allSettled(
      hosts.map(({ user, eventId }) =>
        server.call('sendInvitations', { eventId, version: 1 }, user),
      ),
    );

    const { docs } = await server.firestore
      .collection('rateLimits')
      .orderBy('count', 'desc')
      .limit(1)
      .get();
    expect({
      rejectedCount: results.filter(({ status }) => status === 'rejected').length,
      textCount: docs[0].get('count'),
    }).toEqual({ rejectedCount: 0, textCount: 24 });
  });
});
