import type { Instant } from '@/domain/primitives';
import type { TestServer } from './createTestServer';

/** Sets the clock to `now`, then runs the scheduler and the jobs that it queues. */
export async function runSchedulerAt(server: TestServer, now: Instant) {
  server.clock.now = now;
  await server.runScheduledTasks();
  await server.runDeliveryJobs();
}
