import { SAMPLE_ADS } from '@/dev/seed/sampleAds';
import { publishAds } from '@/scripts/ads/publishAds';
import { HOST, STRANGER } from '@/tests/support/server/createTestServer';
import { expectRefusal } from '@/tests/support/server/expectRefusal';
import { exhaustRateLimit } from '@/tests/support/server/rateLimits';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';

const [ad] = SAMPLE_ADS;
const request = { adId: ad.id, reason: 'misleading' };
const server = setUpTestServer();
beforeEach(() => publishAds(server.database, SAMPLE_ADS));

async function listReports() {
  const { docs } = await server.database.reports.orderBy('userId').get();
  return docs.map((snapshot) => snapshot.data());
}

describe('reportAd', () => {
  it('stores a report for each user, with a copy of the ad', async () => {
    await server.call('reportAd', request);

    await server.call('reportAd', request, STRANGER);

    expect(await listReports()).toMatchObject([
      { ad, userId: HOST.id },
      { ad, userId: STRANGER.id },
    ]);
  });

  it('replaces the same user’s earlier report', async () => {
    await server.call('reportAd', request);

    await server.call('reportAd', { ...request, reason: 'other' });

    expect(await listReports()).toMatchObject([{ reason: 'other' }]);
  });

  it('stores nothing for an ad that is not published', async () => {
    await server.call('reportAd', { ...request, adId: 'withdrawn' });

    expect(await listReports()).toEqual([]);
  });

  it('refuses a user who has used up the daily limit', async () => {
    await exhaustRateLimit(server, 'reportsPerUser', HOST.id);

    await expectRefusal(server.call('reportAd', request), { reason: 'rateLimited' });
  });

  it('refuses a signed-out caller', async () => {
    await expectRefusal(server.call('reportAd', request, null), { reason: 'signedOut' });
  });
});
