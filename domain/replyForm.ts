import { z } from 'zod';
import { translate } from '@/locales/i18n';
import { translateValidationMessage } from '@/locales/validationMessage';
import { EMPTY_ANSWERS, SUPERVISION_CHOICES, type Answers } from './answers';
import { formatPhone, normalizeEmail, normalizePhone } from './contactChannels';
import type { EventContent } from './event';
import type { Guest } from './guest';
import { joinLines } from './joinLines';
import { LIMITS } from './limits';
import { resolveChannel, type NewRecipient } from './recipient';
import { getAskedFields, type ReplyOptions } from './replyOptions';
import { createGuestReplySchema, RSVP_ANSWERS, type Reply } from './rsvp';
import { getTimeZoneRegion } from './timeZones';

/** A reply as it was typed, by field name. It is kept so that a refused form can be shown again. */
export type ReplyFormValues = Partial<Record<string, string>>;

/** A message for the user, by field name. */
export type ReplyFormErrors = Partial<Record<string, string>>;

interface FormContext {
  options: ReplyOptions;
  /** The region of a phone number that has no country code. */
  region: string | null;
  /** These are kept for the questions that the form does not ask. */
  previousAnswers: Answers;
}

export function getQuestionFieldName(questionId: string): string {
  return `question-${questionId}`;
}

/** An empty field is 0. NFKC converts the full-width digits of East Asian keyboards. */
function parseHeadcount(text = ''): number {
  const digits = text.normalize('NFKC').trim();
  return /^\d*$/.test(digits) ? Number(digits) : NaN;
}

/** A typed allergy overrides the "none" box, and a typed "none" equals it. */
function parseAllergies({ allergies = '', hasNoAllergies }: ReplyFormValues): string | null {
  const text = allergies.trim();
  if (!text) return hasNoAllergies ? '' : null;
  return translate('replies:noAllergyPhrases', { returnObjects: true }).includes(
    text.toLowerCase().replace(/[.!]+$/, ''),
  )
    ? ''
    : text;
}

function readAnswers(
  values: ReplyFormValues,
  { options, region, previousAnswers }: FormContext,
): Answers {
  const asked = getAskedFields(options);
  const dayPhone = values.dayPhone?.trim();
  return {
    ...previousAnswers,
    ...(asked.childNames && { childNames: values.childNames ?? '' }),
    ...(asked.allergies && { allergies: parseAllergies(values) }),
    ...(asked.supervision && {
      supervision: SUPERVISION_CHOICES.find((choice) => choice === values.supervision) ?? null,
      // An empty string fails validation, whereas null means that no number was given.
      dayPhone: dayPhone ? (normalizePhone(dayPhone, region) ?? '') : null,
    }),
    custom: options.questions
      .map(({ id, text }) => ({
        questionId: id,
        question: text,
        answer: values[getQuestionFieldName(id)]?.trim() ?? '',
      }))
      .filter(({ answer }) => answer !== ''),
  };
}

/** Returns the input for a reply schema. */
export function readReplyForm(values: ReplyFormValues, context?: FormContext): unknown {
  const answers =
    context && values.rsvp !== 'no' ? readAnswers(values, context) : context?.previousAnswers;
  return {
    rsvp: values.rsvp,
    adults: parseHeadcount(values.adults),
    kids: parseHeadcount(values.kids),
    note: values.note ?? '',
    answers: answers ?? EMPTY_ANSWERS,
  };
}

export function parseGuestReply(
  values: ReplyFormValues,
  { replyOptions: options, timeZone }: EventContent,
  previous = { adults: 0, kids: 0, answers: EMPTY_ANSWERS },
): z.ZodSafeParseResult<Reply> {
  // An adults-only form can lack the `kids` field, which must not drop children who are stored.
  const kids = values.kids ?? (options.isAdultsOnly ? String(previous.kids) : '');
  const context = {
    options,
    region: getTimeZoneRegion(timeZone),
    previousAnswers: previous.answers,
  };
  return createGuestReplySchema(options, previous).safeParse(
    readReplyForm({ ...values, kids }, context),
  );
}

export function getFieldErrors({ issues }: z.ZodError): ReplyFormErrors {
  return Object.fromEntries(
    issues.map(({ path, message }) => [String(path.at(-1)), translateValidationMessage(message)]),
  );
}

/** Starts from the stored reply, with at least one attendee so that "yes" is valid untouched. */
export function getInitialValues(
  {
    rsvp,
    adults,
    kids,
    note,
    answers,
  }: Pick<Guest, 'rsvp' | 'adults' | 'kids' | 'note' | 'answers'>,
  preselectedAnswer?: string,
): ReplyFormValues {
  return {
    rsvp: RSVP_ANSWERS.find((answer) => answer === preselectedAnswer) ?? rsvp,
    adults: String(adults + kids > 0 ? adults : 1),
    kids: String(kids),
    note,
    childNames: answers.childNames,
    allergies: answers.allergies ?? '',
    hasNoAllergies: answers.allergies === '' ? 'on' : '',
    supervision: answers.supervision ?? '',
    dayPhone: answers.dayPhone ? formatPhone(answers.dayPhone, null) : '',
    ...Object.fromEntries(
      answers.custom.map(({ questionId, answer }) => [getQuestionFieldName(questionId), answer]),
    ),
  };
}

/** Validates the name and the one contact that a parent gives on an event's shared link. */
export function parseJoiningGuest(
  { name = '', contact = '' }: ReplyFormValues,
  { timeZone }: EventContent,
): z.ZodSafeParseResult<NewRecipient> {
  const email = normalizeEmail(contact);
  const phoneE164 = normalizePhone(contact, getTimeZoneRegion(timeZone));
  return z
    .object({
      name: z.string().min(1, 'nameRequired').max(LIMITS.nameLength),
      contact: z.string('invalidContact'),
    })
    .transform((parsed) => ({
      name: parsed.name,
      email,
      phoneE164,
      channel: resolveChannel({ email, phoneE164 }, 'email'),
    }))
    .safeParse({ name: joinLines(name), contact: email ?? phoneE164 });
}
