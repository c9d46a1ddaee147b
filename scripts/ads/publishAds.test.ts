import { SAMPLE_ADS } from '@/dev/seed/sampleAds';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';
import { publishAds } from './publishAds';

const [ad] = SAMPLE_ADS;
const server = setUpTestServer();

describe('publishAds', () => {
  it('replaces the published ads', async () => {
    const changedAd = { ...ad, headline: 'Now open on Sundays' };
    await publishAds(server.database, SAMPLE_ADS);

    await publishAds(server.database, [changedAd]);

    const { docs } = await server.database.ads.get();
    expect(docs.map((snapshot) => snapshot.data())).toEqual([changedAd]);
  });

  it.each([
    ['a link that is not HTTPS', [{ ...ad, url: 'http://example.com' }], 'url'],
    ['a repeated id', [ad, ad], 'ids must be unique'],
  ])('rejects %s', async (_variant, input, expectedMessage) => {
    await expect(publishAds(server.database, input)).rejects.toThrow(expectedMessage);
  });
});
