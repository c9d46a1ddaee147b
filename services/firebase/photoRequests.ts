import type { Auth } from 'firebase/auth';
import { RefusalError } from '@/domain/refusal';
import type { CreatePhotoRequest } from '@/services/photos/photoServices';

export function createPhotoRequestFactory(auth: Auth, photosUrl: string): CreatePhotoRequest {
  return async (key) => {
    await auth.authStateReady();
    if (!auth.currentUser) throw new RefusalError({ reason: 'signedOut' });
    const idToken = await auth.currentUser.getIdToken();
    return { url: `${photosUrl}/${key}`, headers: { Authorization: `Bearer ${idToken}` } };
  };
}
