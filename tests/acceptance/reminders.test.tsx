import { fireEvent } from '@testing-library/react-native';
import { addCalendarDays, toInstant } from '@/domain/localDateTime';
import { createDefaultReplyOptions } from '@/domain/replyOptions';
import { getDateFromToday } from '@/tests/support/app/dates';
import { replyAsGuest } from '@/tests/support/app/guestPage';
import { buildNamedRecipients, listSubjects } from '@/tests/support/app/inbox';
import { findLabel, findText, pressButton } from '@/tests/support/app/interactions';
import { phone } from '@/tests/support/app/phone';
import { runSchedulerAt } from '@/tests/support/app/scheduler';
import { launchAtSend } from '@/tests/support/app/screens';
import { buildSchedule } from '@/tests/support/buildSchedule';

const INVITATION = 'You’re invited: Theo is turning 4';

describe('a party in six days, with one guest coming, one pending and one not coming', () => {
  const getSendTime = (date: string) => toInstant({ date, time: '10:00' }, phone.timeZone);
  let event: Awaited<ReturnType<typeof launchAtSend>>;
  let runTimes: string[];

  beforeEach(async () => {
    const date = getDateFromToday(6);
    // The first run sends the waiting digests, whose locks would time out a reminder in the emulator.
    // Then there are two runs on the day of each reminder, and one on the day after it.
    runTimes = [-5, -4, -4, -3, -1, -1, 0].map((dayCount) =>
      getSendTime(addCalendarDays(date, dayCount)),
    );
    event = await launchAtSend({
      ...buildSchedule({ date }),
      replyOptions: createDefaultReplyOptions(),
      guests: buildNamedRecipients('Aisha', 'Ben', 'Cleo'),
    });
  });

  async function sendAndCollectReplies() {
    await pressButton('Send 3 invitations');
    await findText('3 invitations sent');
    await replyAsGuest(event.guests[0], { rsvp: 'yes' });
    await replyAsGuest(event.guests[2], { rsvp: 'no' });
  }

  it('sends each reminder once', async () => {
    await sendAndCollectReplies();

    await runSchedulerAt(...runTimes);

    expect(await listSubjects(event.guests)).toEqual([
      [INVITATION, 'See you soon: Theo is turning 4'],
      [INVITATION, 'Can you come? Theo is turning 4'],
      [INVITATION],
    ]);
  });

  it('leaves out a reminder that is switched off on the Send screen', async () => {
    fireEvent(await findLabel('Nudge those who haven’t replied'), 'valueChange', false);
    await sendAndCollectReplies();

    await runSchedulerAt(...runTimes);

    expect(await listSubjects(event.guests)).toEqual([
      [INVITATION, 'See you soon: Theo is turning 4'],
      [INVITATION],
      [INVITATION],
    ]);
  });
});
