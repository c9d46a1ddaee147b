import { GrpcStatus } from 'firebase-admin/firestore';

/** Returns whether a write failed because a document that it updates has been deleted. */
export function isNotFoundError(error: unknown): boolean {
  return (error as { code?: unknown }).code === GrpcStatus.NOT_FOUND;
}
