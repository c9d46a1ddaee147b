import { SAMPLE_ADS } from '@/dev/seed/sampleAds';
import { listAllowedOperations, setUpRulesTest, USER_ROLES } from '@/tests/support/setUpRulesTest';

const [ad] = SAMPLE_ADS;
const AD_PATH = `ads/${ad.id}`;
const clients = setUpRulesTest({ [AD_PATH]: ad });

describe('an ad', () => {
  it.each(USER_ROLES)('is read-only for the %s', async (role) => {
    expect(await listAllowedOperations(clients[role], AD_PATH, ad)).toEqual(['get', 'list']);
  });

  it('is inaccessible to a signed-out client', async () => {
    expect(await listAllowedOperations(clients['signed-out client'], AD_PATH, ad)).toEqual([]);
  });
});
