import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import {
  addDuration,
  DAY_MS,
  getCurrentInstant,
  idSchema,
  instantSchema,
  type Instant,
} from '@/domain/primitives';
import { getRefusalReason } from '@/domain/refusal';
import type { Storage } from '@/services/device/storage';
import type { CallFunction } from '@/services/services';

const STORAGE_KEY = 'arrivals';

const arrivalMarkSchema = z.object({
  eventId: idSchema,
  guestId: idSchema,
  arrivedAt: instantSchema.nullable(),
  /** Null while the mark is pending. */
  uploadedAt: instantSchema.nullable(),
});

export type ArrivalMark = z.infer<typeof arrivalMarkSchema>;

interface ArrivalState {
  /** One at most for each guest. An uploaded mark stays for a day, as the cached guest can be older. */
  marks: ArrivalMark[];
  addMark: (mark: Omit<ArrivalMark, 'uploadedAt'>) => Promise<void>;
  /** Sends the pending marks in order. Those that fail stay pending. */
  uploadMarks: () => Promise<void>;
}

export type ArrivalStore = StoreApi<ArrivalState>;

/** Returns whether the server did not have `mark` at `instant`. */
export function wasPendingAt({ uploadedAt }: ArrivalMark, instant: Instant): boolean {
  return uploadedAt === null || uploadedAt > instant;
}

export function listPendingMarks(marks: ArrivalMark[]): ArrivalMark[] {
  return marks.filter(({ uploadedAt }) => uploadedAt === null);
}

/** Returns a store that keeps arrival marks on the phone until the server has them. */
export async function loadArrivalStore(
  storage: Storage,
  callFunction: CallFunction,
): Promise<ArrivalStore> {
  const storedMarks = await storage.read(STORAGE_KEY, z.array(arrivalMarkSchema));
  const retentionStart = addDuration(getCurrentInstant(), -DAY_MS);
  let lastUpload = Promise.resolve();

  return createStore<ArrivalState>((set, get) => {
    function saveMarks(marks: ArrivalMark[]): Promise<void> {
      set({ marks });
      return storage.write(STORAGE_KEY, marks);
    }

    async function sendPendingMarks(): Promise<void> {
      for (const mark of listPendingMarks(get().marks)) {
        const { eventId, guestId, arrivedAt } = mark;
        await callFunction('updateGuests', {
          action: 'markArrival',
          eventId,
          guestId,
          arrivedAt,
        }).catch((error: unknown) => {
          const reason = getRefusalReason(error);
          if (reason !== 'eventNotFound' && reason !== 'guestNotFound') throw error;
        });
        const uploadedMark = { ...mark, uploadedAt: getCurrentInstant() };
        await saveMarks(get().marks.map((other) => (other === mark ? uploadedMark : other)));
      }
    }

    return {
      marks: storedMarks?.filter((mark) => wasPendingAt(mark, retentionStart)) ?? [],
      addMark: (mark) =>
        saveMarks([
          ...get().marks.filter(
            ({ eventId, guestId }) => eventId !== mark.eventId || guestId !== mark.guestId,
          ),
          { ...mark, uploadedAt: null },
        ]),
      uploadMarks() {
        lastUpload = lastUpload.then(sendPendingMarks).catch(() => undefined);
        return lastUpload;
      },
    };
  });
}
