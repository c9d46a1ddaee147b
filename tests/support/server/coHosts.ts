import { STRANGER, type TestServer } from './createTestServer';
import { setSubscription } from './subscriptions';

/** Subscribes `HOST`, who invites `STRANGER` to co-host the event. Returns the invitation's id. */
export async function createCoHostInvitation(server: TestServer, eventId: string) {
  await setSubscription(server, 'subscribed');
  await server.call('updateCoHosts', { action: 'invite', eventId, email: STRANGER.email });
  const { docs } = await server.database
    .getCoHosts(eventId)
    .where('email', '==', STRANGER.email)
    .get();
  return docs[0].id;
}

/** Like `createCoHostInvitation`, and `STRANGER` accepts. */
export async function addCoHost(server: TestServer, eventId: string) {
  const coHostId = await createCoHostInvitation(server, eventId);
  await server.call('updateCoHosts', { action: 'accept', eventId }, STRANGER);
  return coHostId;
}
