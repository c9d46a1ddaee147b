import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { idSchema, instantSchema } from '@/domain/primitives';
import { getRefusalReason } from '@/domain/refusal';
import type { Storage } from '@/services/device/storage';
import type { CallFunction } from '@/services/services';

const STORAGE_KEY = 'arrivals';

const arrivalMarkSchema = z.object({
  eventId: idSchema,
  guestId: idSchema,
  arrivedAt: instantSchema.nullable(),
});

export type ArrivalMark = z.infer<typeof arrivalMarkSchema>;

interface ArrivalState {
  /** The marks that the server has not confirmed yet, one at most for each guest. */
  pendingMarks: ArrivalMark[];
  addMark: (mark: ArrivalMark) => Promise<void>;
  /** Sends the pending marks in order. Those that fail stay pending. */
  uploadMarks: () => Promise<void>;
}

export type ArrivalStore = StoreApi<ArrivalState>;

/** Returns a store that keeps arrival ticks on the phone until the server has them. */
export async function loadArrivalStore(
  storage: Storage,
  callFunction: CallFunction,
): Promise<ArrivalStore> {
  const storedMarks = await storage.read(STORAGE_KEY, z.array(arrivalMarkSchema));
  let lastUpload = Promise.resolve();

  return createStore<ArrivalState>((set, get) => {
    function saveMarks(pendingMarks: ArrivalMark[]): Promise<void> {
      set({ pendingMarks });
      return storage.write(STORAGE_KEY, pendingMarks);
    }

    async function sendPendingMarks(): Promise<void> {
      for (const mark of get().pendingMarks) {
        await callFunction('updateGuests', { action: 'markArrival', ...mark }).catch(
          (error: unknown) => {
            const reason = getRefusalReason(error);
            if (reason !== 'eventNotFound' && reason !== 'guestNotFound') throw error;
          },
        );
        await saveMarks(get().pendingMarks.filter((other) => other !== mark));
      }
    }

    return {
      pendingMarks: storedMarks ?? [],
      addMark: (mark) =>
        saveMarks([
          ...get().pendingMarks.filter(
            ({ eventId, guestId }) => eventId !== mark.eventId || guestId !== mark.guestId,
          ),
          mark,
        ]),
      uploadMarks() {
        lastUpload = lastUpload.then(sendPendingMarks).catch(() => undefined);
        return lastUpload;
      },
    };
  });
}
