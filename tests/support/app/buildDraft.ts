import { randomUUID } from 'node:crypto';
import type { Draft } from '@/domain/draft';
import { buildContent, TEST_NOW } from '@/tests/support/builders';

/** Defaults to a copy of version 1 with no local changes. `editCount` above 0 adds some. */
export function buildDraft({
  editCount = 0,
  ...overrides
}: Partial<Draft> & { editCount?: number } = {}): Draft {
  return {
    id: randomUUID(),
    content: buildContent(),
    guests: [],
    baseVersion: 1,
    revision: { copyId: randomUUID(), editCount },
    uploadedEditCount: 0,
    isListed: true,
    conflict: null,
    isDeleted: false,
    updatedAt: TEST_NOW,
    ...overrides,
  };
}
