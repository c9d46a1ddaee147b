import { randomUUID } from 'node:crypto';
import { isDispatched, submitDraftCard, type DraftCard, type SubmittedCard } from '@/domain/card';
import { addCalendarDays, toInstant, toLocalDateTime } from '@/domain/localDateTime';
import { getFirstName } from '@/domain/personNames';
import { addDuration, HOUR_MS, type Instant } from '@/domain/primitives';
import type { Dependencies } from '@/functions/src/dependencies';
import { TEST_ACCOUNTS, type TestAccount } from './testAccounts';

interface SampleCard extends Pick<
  SubmittedCard,
  'designId' | 'recipientName' | 'message' | 'status'
> {
  email: string;
  /** Negative for a card in the past. */
  daysUntilSend: number;
}

const SENT_CARDS: SampleCard[] = [
  {
    status: 'sent',
    designId: 'posy-of-thanks',
    recipientName: 'Ms. Alvarez',
    email: 'alvarez@example.com',
    message: 'Thank you for a wonderful term. Story time is all we hear about!',
    daysUntilSend: -4,
  },
  {
    status: 'failed',
    designId: 'cake-for-you',
    recipientName: 'Uncle Ray',
    email: 'ray@example.com',
    message: 'Happy birthday! Save us a slice.',
    daysUntilSend: -2,
  },
];

const SCHEDULED_CARDS: SampleCard[] = [
  {
    status: 'scheduled',
    designId: 'roses-for-mom',
    recipientName: 'Grandma Rose',
    email: 'rose@example.com',
    message: 'For all the pancakes and all the patience. We love you.',
    daysUntilSend: 60,
  },
  {
    status: 'scheduled',
    designId: 'cake-for-you',
    recipientName: 'Ivy',
    email: 'kate@example.com',
    message: 'One whole year of you! We love your giggle and your wobbly first steps.',
    daysUntilSend: 13,
  },
  {
    status: 'cancelled',
    designId: 'posy-of-thanks',
    recipientName: 'Coach Lee',
    email: 'lee@example.com',
    message: 'Thanks for a great season.',
    daysUntilSend: 5,
  },
];

const TIME_ZONE = 'America/New_York';

function createDraftCard(
  { designId, recipientName, message, email }: Omit<SampleCard, 'status' | 'daysUntilSend'>,
  sender: TestAccount,
  now: Instant,
): DraftCard {
  return {
    kind: 'card',
    designId,
    recipientName,
    message,
    senderName: getFirstName(sender.displayName),
    wording: {},
    photo: null,
    sendAt: null,
    timeZone: TIME_ZONE,
    thankYou: null,
    id: randomUUID(),
    senderId: sender.id,
    status: 'draft',
    version: 1,
    createdAt: now,
    updatedAt: now,
    draftGuests: [{ id: randomUUID(), name: '', email, phoneE164: null, channel: 'email' }],
    draftRevision: { copyId: randomUUID(), editCount: 1 },
  };
}

async function seedCard(
  { database, getNow }: Dependencies,
  sender: TestAccount,
  sample: SampleCard,
): Promise<void> {
  const { status, daysUntilSend } = sample;
  const date = addCalendarDays(toLocalDateTime(getNow(), TIME_ZONE).date, daysUntilSend);
  const sendAt = toInstant({ date, time: '09:00' }, TIME_ZONE);
  const card = {
    ...submitDraftCard(createDraftCard(sample, sender, getNow()), sender.email, sendAt),
    status,
  };
  const hasFailed = status === 'failed';
  await database.cards
    .doc(card.id)
    .create({ ...card, failedRecipientIds: hasFailed ? card.recipients.map(({ id }) => id) : [] });
  if (!isDispatched(card)) return;

  for (const recipient of card.recipients) {
    await database
      .getCardRecipients(card.id)
      .doc(recipient.id)
      .create({
        ...recipient,
        cardId: card.id,
        latestDeliveryId: randomUUID(),
        openedAt: hasFailed ? null : addDuration(sendAt, HOUR_MS),
        delivery: { status: card.status, failureReason: hasFailed ? 'relayUnavailable' : null },
      });
  }
}

/** Gives `sender` a card in every status that their plan allows or once allowed. */
export async function seedCards(dependencies: Dependencies, sender: TestAccount): Promise<void> {
  const samples = sender === TEST_ACCOUNTS.free ? SENT_CARDS : [...SENT_CARDS, ...SCHEDULED_CARDS];
  await Promise.all(samples.map((sample) => seedCard(dependencies, sender, sample)));

  const draft = createDraftCard(
    {
      designId: 'posy-of-thanks',
      recipientName: 'Nell',
      email: 'nell@example.com',
      message: 'Thank you for the school runs.',
    },
    sender,
    dependencies.getNow(),
  );
  await dependencies.database.cards.doc(draft.id).create(draft);
}
