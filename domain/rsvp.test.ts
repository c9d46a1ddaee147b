import { EMPTY_ANSWERS } from './answers';
import { replySchema } from './rsvp';

function parseReply(overrides: object) {
  return replySchema.safeParse({
    rsvp: 'yes',
    adults: 2,
    kids: 1,
    note: '',
    answers: EMPTY_ANSWERS,
    ...overrides,
  });
}

describe('a "no" reply', () => {
  it.each([3, 99, NaN])('has no adults or kids although the form says %d', (count) => {
    expect(parseReply({ rsvp: 'no', adults: count, kids: count }).data).toMatchObject({
      adults: 0,
      kids: 0,
    });
  });
});

describe('replySchema', () => {
  it.each([
    { adults: 20, kids: 20 },
    { adults: 0, kids: 1 },
    { rsvp: 'maybe', adults: 0, kids: 0 },
  ])('accepts %j', (reply) => {
    expect(parseReply(reply).data).toMatchObject(reply);
  });

  it.each([
    ['21 adults', { adults: 21 }, 'invalidHeadcount'],
    ['a negative count', { kids: -1 }, 'invalidHeadcount'],
    ['a fraction', { kids: 1.5 }, 'invalidHeadcount'],
    ['a "yes" for nobody', { adults: 0, kids: 0 }, 'attendeeRequired'],
    ['"pending" as an answer', { rsvp: 'pending' }, 'answerRequired'],
    ['a note of 501 characters', { note: 'a'.repeat(501) }, 'replyNoteTooLong'],
  ])('refuses %s', (_variant, reply, message) => {
    expect(parseReply(reply).error?.issues).toMatchObject([{ message }]);
  });
});
