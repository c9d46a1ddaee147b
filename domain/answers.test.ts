import { randomUUID } from 'node:crypto';
import { buildContent, buildGuest, buildReplyOptions } from '@/tests/support/builders';
import { EMPTY_ANSWERS, listAnswerLines } from './answers';
import { getQuestionFieldName, parseGuestReply } from './replyForm';

const QUESTION = { id: randomUUID(), text: 'Pizza or pasta?' };

function parseForm(values, options, storedFields = {}) {
  const content = buildContent({ replyOptions: buildReplyOptions(options) });
  return parseGuestReply(
    { rsvp: 'yes', adults: '1', ...values },
    content,
    buildGuest(storedFields),
  );
}

describe('the allergy question', () => {
  it.each([
    [{ allergies: ' ' }, null],
    [{ hasNoAllergies: 'on' }, ''],
    [{ allergies: 'None!' }, ''],
    [{ allergies: 'No nuts' }, 'No nuts'],
    [{ allergies: 'Egg', hasNoAllergies: 'on' }, 'Egg'],
  ])('stores %j as %j', (values, expected) => {
    expect(parseForm(values, { asksAllergies: true }).data.answers.allergies).toBe(expected);
  });

  it.each([
    ['the host no longer asks it', {}, {}],
    ['the guest declines', { rsvp: 'no' }, { asksAllergies: true }],
  ])('keeps its answer when %s', (_name, values, options) => {
    const { data } = parseForm(values, options, {
      answers: { ...EMPTY_ANSWERS, allergies: 'Egg' },
    });

    expect(data.answers.allergies).toBe('Egg');
  });
});

describe("the host's reply options", () => {
  it.each([
    [{ isAdultsOnly: true }, { kids: '1' }, 'adultsOnly'],
    [{ maxPerFamily: 2 }, { kids: '1' }, undefined],
    [{ maxPerFamily: 2 }, { kids: '2' }, 'overFamilyLimit'],
    [{ maxPerFamily: 2 }, { rsvp: 'no', kids: '2' }, undefined],
    [{ asksDropOff: true }, { supervision: 'stay' }, undefined],
    [{ asksDropOff: true }, { supervision: 'dropOff' }, 'dayPhoneRequired'],
    [{ asksDropOff: true }, { supervision: 'dropOff', dayPhone: '555-0' }, 'invalidPhone'],
    [{ asksDropOff: true, isAdultsOnly: true }, { supervision: 'dropOff' }, undefined],
  ])('%j give %j the error %s', (options, values, message) => {
    expect(parseForm(values, options).error?.issues[0].message).toBe(message);
  });

  it('ignore answers to questions that are not asked', () => {
    const values = {
      childNames: 'Ava',
      allergies: 'Egg',
      [getQuestionFieldName(QUESTION.id)]: 'Pizza',
    };

    expect(parseForm(values, {}).data.answers).toEqual(EMPTY_ANSWERS);
  });
});

describe("a stored reply of 2 adults and 2 children that is over the host's limit", () => {
  const STORED = { rsvp: 'yes', adults: 2, kids: 2 };

  it.each([
    [{ maxPerFamily: 2 }, { adults: '2', kids: '2' }, 2],
    [{ maxPerFamily: 2 }, { adults: '2', kids: '1' }, 1],
    [{ isAdultsOnly: true }, { adults: '2', kids: '1' }, 1],
    [{ isAdultsOnly: true }, { adults: '2' }, 2],
  ])('with %j takes an allergy and %j, leaving %i children', (options, values, kids) => {
    const { data } = parseForm(
      { ...values, allergies: 'Egg' },
      { ...options, asksAllergies: true },
      STORED,
    );

    expect(data).toMatchObject({ kids, answers: { allergies: 'Egg' } });
  });

  it.each([
    [{ maxPerFamily: 2 }, { adults: '3', kids: '2' }, 'overFamilyLimit'],
    [{ isAdultsOnly: true }, { adults: '1', kids: '3' }, 'adultsOnly'],
  ])('with %j refuses an increase to %j', (options, values, message) => {
    expect(parseForm(values, options, STORED).error.issues[0].message).toBe(message);
  });
});

describe('listAnswerLines', () => {
  it.each([
    [null, null],
    ['', 'None'],
  ])('shows the allergies %j as %j', (allergies, value) => {
    const options = buildReplyOptions({ asksAllergies: true });

    expect(listAnswerLines({ ...EMPTY_ANSWERS, allergies }, options, 'US')).toEqual([
      { label: 'Allergies', value },
    ]);
  });

  it('shows a reworded question as the guest read it', () => {
    const custom = [{ questionId: QUESTION.id, question: 'Can they swim?', answer: 'Yes' }];
    const options = buildReplyOptions({ questions: [QUESTION] });

    expect(listAnswerLines({ ...EMPTY_ANSWERS, custom }, options, 'US')).toEqual([
      { label: 'Can they swim?', value: 'Yes' },
    ]);
  });
});
