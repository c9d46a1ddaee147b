import { TEST_NOW } from '@/tests/support/builders';
import { LIMITS } from './limits';
import { formatPollResult, pollInputSchema, tallyPoll } from './poll';

const POLL_INPUT = { question: 'Which cake?', options: ['Lemon', 'Chocolate', 'Carrot'] };

function buildPoll(optionIndexes: number[], input = POLL_INPUT) {
  const votes = optionIndexes.map((optionIndex, index) => ({
    guestId: `guest${index}`,
    optionIndex,
  }));
  return { ...input, id: 'poll', eventId: 'event', votes, createdAt: TEST_NOW };
}

describe('pollInputSchema', () => {
  it.each([
    [
      [' A ', ' ', 'B'],
      ['A', 'B'],
    ],
    [[...'ABCDEF'], [...'ABCDEF']],
  ])('parses the options %j as %j', (options, expected) => {
    expect(pollInputSchema.parse({ ...POLL_INPUT, options }).options).toEqual(expected);
  });

  it.each([
    { question: ' ' },
    { options: ['A', ' '] },
    { options: ['A', 'a '] },
    { options: [...'ABCDEFG'] },
  ])('refuses %j', (overrides) => {
    expect(pollInputSchema.safeParse({ ...POLL_INPUT, ...overrides }).success).toBe(false);
  });
});

describe('tallyPoll', () => {
  it('gives the voters and the percentage of each option', () => {
    expect(tallyPoll(buildPoll([1, 0, 1]))).toMatchObject([
      { option: 'Lemon', guestIds: ['guest1'], percent: 33 },
      { option: 'Chocolate', guestIds: ['guest0', 'guest2'], percent: 67 },
      { option: 'Carrot', guestIds: [], percent: 0 },
    ]);
  });

  it('marks both options of a tie as leading', () => {
    expect(tallyPoll(buildPoll([0, 2])).map(({ isLeading }) => isLeading)).toEqual([
      true,
      false,
      true,
    ]);
  });

  it('has no leading option without votes', () => {
    expect(tallyPoll(buildPoll([]))).toMatchObject(Array(3).fill({ percent: 0, isLeading: false }));
  });
});

describe('formatPollResult', () => {
  it('orders the options by their votes', () => {
    expect(formatPollResult(buildPoll([1, 0, 1]))).toMatch(
      /^Which cake\?\nChocolate: 2 votes\nLemon: 1 vote\nCarrot: /,
    );
  });

  it('fits the longest poll in a post', () => {
    const poll = buildPoll([], {
      question: 'Q'.repeat(LIMITS.pollQuestionLength),
      options: [...'ABCDEF'].map((letter) => letter.repeat(LIMITS.pollOptionLength)),
    });

    expect(formatPollResult(poll).length).toBeLessThanOrEqual(LIMITS.postLength);
  });
});
