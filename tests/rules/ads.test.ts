import { collection, deleteDoc, doc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { SAMPLE_ADS } from '@/dev/seed/sampleAds';
import { expectAllowed, expectDenied, setUpRulesTest } from '@/tests/support/setUpRulesTest';

const [ad] = SAMPLE_ADS;
const AD_PATH = `ads/${ad.id}`;
const clients = setUpRulesTest({ [AD_PATH]: ad });

describe('ads', () => {
  it('can be listed by a signed-in user', async () => {
    await expectAllowed(getDocs(collection(clients.stranger, 'ads')));
  });

  it('cannot be listed by a signed-out user', async () => {
    await expectDenied(getDocs(collection(clients['signed-out user'], 'ads')));
  });

  it('cannot be created by a user', async () => {
    await expectDenied(setDoc(doc(clients.stranger, 'ads/new'), ad));
  });

  it('cannot be changed by a user', async () => {
    await expectDenied(updateDoc(doc(clients.stranger, AD_PATH), { headline: 'Changed' }));
  });

  it('cannot be deleted by a user', async () => {
    await expectDenied(deleteDoc(doc(clients.stranger, AD_PATH)));
  });
});
