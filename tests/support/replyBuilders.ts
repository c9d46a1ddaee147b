import { EMPTY_ANSWERS, type Answers } from '@/domain/answers';
import type { Guest } from '@/domain/guest';
import type { Reply } from '@/domain/rsvp';
import { buildGuest, TEST_NOW } from './builders';

/** Defaults to "yes" for one adult and one child. */
export function buildReply(answers: Partial<Answers> = {}, overrides: Partial<Reply> = {}) {
  return {
    rsvp: 'yes',
    adults: 1,
    kids: 1,
    note: '',
    answers: { ...EMPTY_ANSWERS, ...answers },
    ...overrides,
  } as Reply;
}

export function buildRepliedGuest(answers: Partial<Answers> = {}, overrides: Partial<Guest> = {}) {
  return buildGuest({ ...buildReply(answers), respondedAt: TEST_NOW, ...overrides });
}
