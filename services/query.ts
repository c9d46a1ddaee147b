import type { z } from 'zod';

export type Unsubscribe = () => void;

export interface QueryObserver<Data> {
  /** Receives only data that the server has confirmed. */
  onData: (data: Data) => void;
  /** The server is unreachable. The query reconnects by itself. */
  onDisconnect: () => void;
  /** The query has ended. */
  onError: (error: unknown) => void;
}

/** A source of server data. */
export interface Query<Data> {
  cacheKey: string;
  /** Keeps the data out of the phone's storage. */
  isMemoryOnly?: boolean;
  /** Validates a cached copy of the data. */
  schema: z.ZodType<Data>;
  subscribe: (observer: QueryObserver<Data>) => Unsubscribe;
}
