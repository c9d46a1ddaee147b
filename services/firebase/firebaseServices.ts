import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { collection } from 'firebase/firestore';
import { adSchema } from '@/domain/ad';
import type { FirebaseServices } from '@/services/services';
import { createCallFunction } from './callFunction';
import { createDatabaseService } from './databaseService';
import type { FirebaseClients } from './firebaseClients';
import { createCollectionQuery } from './firestoreQueries';
import { createPushService } from './pushService';

export function createFirebaseServices({
  auth,
  firestore,
  functions,
}: FirebaseClients): FirebaseServices {
  return {
    ads: { queryAds: () => createCollectionQuery('ads', collection(firestore, 'ads'), adSchema) },
    auth: {
      subscribe: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
      signIn: async (customToken) => {
        await signInWithCustomToken(auth, customToken);
      },
      signOut: () => signOut(auth),
    },
    callFunction: createCallFunction(functions),
    database: createDatabaseService(firestore),
    push: createPushService(auth, firestore),
  };
}
