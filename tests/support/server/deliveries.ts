import { HOUR_MS } from '@/domain/primitives';
import type { TestServer } from './createTestServer';

/** Returns every delivery ordered by address, which puts texts before emails. */
export async function listDeliveries({ database }: TestServer) {
  const { docs } = await database.deliveries.orderBy('address').get();
  return docs.map((snapshot) => snapshot.data());
}

/** Returns the sorted addresses of the messages that the relay accepted. */
export function listReceivedAddresses({ relay }: TestServer) {
  return relay.messages.map(({ to }) => to).sort();
}

/** Runs the scheduler once an hour, for more runs than a delivery has attempts. */
export async function runAllRetries(server: TestServer) {
  for (let index = 0; index < 4; index++) {
    server.clock.advance(HOUR_MS);
    await server.runScheduledTasks();
  }
}
