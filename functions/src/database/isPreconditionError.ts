import { GrpcStatus } from 'firebase-admin/firestore';

/** Returns whether an update failed because its document is deleted or newer than `lastUpdateTime`. */
export function isPreconditionError(error: unknown): boolean {
  const { code } = error as { code?: unknown };
  return code === GrpcStatus.NOT_FOUND || code === GrpcStatus.FAILED_PRECONDITION;
}
