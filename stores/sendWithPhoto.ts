import type { Photo } from '@/domain/photo';
import { getRefusalReason } from '@/domain/refusal';

/** Only the server knows whether it has a photo, because it deletes those that stay unused. */
export async function sendWithPhoto<Response>(
  sendRequest: () => Promise<Response>,
  photo: Photo | null,
  uploadPhoto: (key: string) => Promise<void>,
): Promise<Response> {
  try {
    return await sendRequest();
  } catch (error) {
    if (!photo || getRefusalReason(error) !== 'photoNotFound') throw error;
    await uploadPhoto(photo.key);
    return sendRequest();
  }
}
