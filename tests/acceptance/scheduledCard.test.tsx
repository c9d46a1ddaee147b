import { toInstant, toLocalDateTime } from '@/domain/localDateTime';
import { addDuration, getCurrentInstant, MINUTE_MS } from '@/domain/primitives';
import type { Recipient } from '@/domain/recipient';
import { launchAtCardSend, pickSendTime } from '@/tests/support/app/cards';
import { readDocuments } from '@/tests/support/app/database';
import { createSubscriber } from '@/tests/support/app/hosts';
import { listMessages, listSubjects } from '@/tests/support/app/inbox';
import { findRole, pressButton } from '@/tests/support/app/interactions';
import { phone } from '@/tests/support/app/phone';
import { runSchedulerAt } from '@/tests/support/app/scheduler';

describe('a card that a subscriber schedules 10 minutes ahead', () => {
  let cardId: string;
  let recipient: Recipient;
  let sendAt: string;

  beforeEach(async () => {
    // No local time is ambiguous in this zone.
    phone.timeZone = 'Asia/Tokyo';
    ({ cardId, recipient } = await launchAtCardSend(await createSubscriber()));
    const localTime = toLocalDateTime(
      addDuration(getCurrentInstant(), 10 * MINUTE_MS),
      phone.timeZone,
    );
    sendAt = toInstant(localTime, phone.timeZone);
    await pickSendTime(localTime);
    await pressButton(/^Schedule for /);
    await findRole('button', /^Ivy, Scheduled for /);
  });

  it('is still scheduled a minute before its time', async () => {
    await runSchedulerAt(addDuration(sendAt, -MINUTE_MS));

    expect(await readDocuments('cards', { id: cardId })).toMatchObject([
      { status: 'scheduled', sendAt },
    ]);
    expect(await listMessages(recipient.email)).toEqual([]);
  });

  it('is sent at its time', async () => {
    await runSchedulerAt(sendAt);

    expect(await findRole('button', /^Ivy, Sent /)).toBeOnTheScreen();
    expect(await listSubjects([recipient])).toEqual([['Auntie Dana sent you a card']]);
  });

  it('is not sent after it has been cancelled', async () => {
    await pressButton('Cancel send');
    await pressButton('Don’t send it');
    await findRole('button', /^Ivy, Was due /);

    await runSchedulerAt(sendAt);

    expect(await listMessages(recipient.email)).toEqual([]);
  });
});
