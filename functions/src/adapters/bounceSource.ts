export interface BounceSource {
  /**
   * Passes waiting messages to `handleMessage`, and deletes each one after it resolves. A message
   * for which it rejects stays for the next poll, and this poll rejects after handling the others.
   * `handleMessage` must be idempotent, and `rawMessage` may be truncated.
   */
  pollMessages: (handleMessage: (rawMessage: Buffer) => Promise<void>) => Promise<void>;
}
