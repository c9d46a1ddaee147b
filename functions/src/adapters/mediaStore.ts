/** Holds the bytes of photos. A method rejects if the store refuses it or times out. */
export interface MediaStore {
  /** Replaces any bytes under `key`. They can be incomplete until it has resolved. */
  put: (key: string, jpegBytes: Buffer) => Promise<void>;
  /** Resolves to null if nothing is stored under `key`. */
  get: (key: string) => Promise<Buffer | null>;
  /** Returns the address at which the `photos` function serves `key` to those who may see it. */
  getUrl: (key: string) => string;
  /** Also succeeds if nothing is stored under `key`. */
  delete: (key: string) => Promise<void>;
}
