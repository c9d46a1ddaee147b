import { consumeRateLimits } from '@/functions/src/rateLimits/checkRateLimits';
import { RATE_LIMITS, type RateLimitName } from '@/functions/src/rateLimits/rateLimits';
import type { TestServer } from './createTestServer';

export function exhaustRateLimit(server: TestServer, limitName: RateLimitName, subject: string) {
  const count = RATE_LIMITS[limitName].maxCount;
  return consumeRateLimits(server.dependencies, [{ limitName, subject, count }]);
}
