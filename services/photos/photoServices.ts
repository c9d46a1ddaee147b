import type { Size } from '@/domain/photo';

/** An upright JPEG within `PHOTO_LIMITS`, without metadata, in a temporary file. */
export interface PickedPhoto extends Size {
  uri: string;
}

export interface PhotoLibraryService {
  /** Shows the system prompt if the user has not answered it yet. */
  requestAccess: () => Promise<'granted' | 'denied'>;
  /** Resolves to null if the user cancels. */
  pickPhoto: () => Promise<PickedPhoto | null>;
}

/** The address of one photo on the server, with the signed-in user's credentials. */
export interface PhotoRequest {
  url: string;
  headers: Record<string, string>;
}

export type CreatePhotoRequest = (key: string) => Promise<PhotoRequest>;

export interface Transfer extends PhotoRequest {
  signal: AbortSignal;
  /** Takes the transferred fraction of the bytes. */
  onProgress: (fraction: number) => void;
}

/** One user's photos on this phone, by key. They outlast a restart. */
export interface PhotoFiles {
  /** A URI must not be stored, because iOS moves the app's directory when the app is updated. */
  findUri: (key: string) => Promise<string | null>;
  listKeys: () => Promise<string[]>;
  /** Takes over the temporary file at `sourceUri`. */
  add: (key: string, sourceUri: string) => Promise<void>;
  download: (key: string, transfer: Transfer) => Promise<void>;
  upload: (key: string, transfer: Transfer) => Promise<{ status: number; body: string }>;
  remove: (key: string) => Promise<void>;
  removeAll: () => Promise<void>;
}
