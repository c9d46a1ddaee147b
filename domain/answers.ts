import { z } from 'zod';
import { translate } from '@/locales/i18n';
import { formatPhone } from './contactChannels';
import { LIMITS } from './limits';
import { idSchema } from './primitives';
import { getAskedFields, type ReplyOptions } from './replyOptions';

export const SUPERVISION_CHOICES = ['stay', 'dropOff'] as const;

const answerTextSchema = z.string().trim().max(LIMITS.answerLength, 'answerTooLong');

/** What a guest tells the hosts only. Each message is a key of the `validation` namespace. */
export const answersSchema = z.object({
  childNames: answerTextSchema,
  /** Null if the question was not answered, and empty if the answer was "none". */
  allergies: answerTextSchema.nullable(),
  supervision: z.enum(SUPERVISION_CHOICES).nullable(),
  dayPhone: z.e164('invalidPhone').nullable(),
  /** `question` is the text as it was asked, because the host can change it later. */
  custom: z
    .array(
      z.object({
        questionId: idSchema,
        question: z.string().max(LIMITS.questionLength),
        answer: answerTextSchema,
      }),
    )
    .max(LIMITS.questionsPerEvent),
});

export type Answers = z.infer<typeof answersSchema>;

export const EMPTY_ANSWERS: Answers = {
  childNames: '',
  allergies: null,
  supervision: null,
  dayPhone: null,
  custom: [],
};

export interface AnswerLine {
  label: string;
  /** Null if the guest did not answer. */
  value: string | null;
}

/** Returns every question that the event asks or the guest has answered, with the answer. */
export function listAnswerLines(
  answers: Answers,
  options: ReplyOptions,
  region: string | null,
): AnswerLine[] {
  const { childNames, allergies, supervision, dayPhone, custom } = answers;
  const asked = { ...getAskedFields(options), dayPhone: false };
  const values = {
    childNames: childNames || null,
    allergies: allergies === '' ? translate('replies:answers.none') : allergies,
    supervision: supervision && translate(`replies:supervision.${supervision}`),
    dayPhone: dayPhone && formatPhone(dayPhone, region),
  };
  return [
    ...(['childNames', 'allergies', 'supervision', 'dayPhone'] as const)
      .filter((field) => asked[field] || values[field] !== null)
      .map((field) => ({ label: translate(`replies:answers.${field}`), value: values[field] })),
    ...custom.map(({ question, answer }) => ({ label: question, value: answer })),
    ...options.questions
      .filter(({ id }) => !custom.some(({ questionId }) => questionId === id))
      .map(({ text }) => ({ label: text, value: null })),
  ];
}
