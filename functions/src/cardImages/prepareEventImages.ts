import type { Dependencies } from '@/functions/src/dependencies';
import { CARD_IMAGE_FILES } from './imageVariants';
import { loadCardImage } from './loadCardImage';
import { personalizeEvent } from './personalizedCard';

/**
 * Stores the images of the event that a delivery job belongs to. It is triggered when the worker
 * deletes the job, so it never runs for a draft and is never queued ahead of that job's deliveries.
 */
export async function prepareEventImages(
  dependencies: Dependencies,
  eventId: string,
): Promise<void> {
  const { database, loadDesign } = dependencies;
  const event = (await database.events.doc(eventId).get()).data();
  if (event?.status !== 'sent') return;

  const card = personalizeEvent(database, event, await loadDesign(event.designId));
  await Promise.all(CARD_IMAGE_FILES.map((file) => loadCardImage(dependencies, card, file)));
}
