import { toInstant } from '@/domain/localDateTime';
import { launchAtCardSend, pickSendTime } from '@/tests/support/app/cards';
import { getDateFromToday } from '@/tests/support/app/dates';
import { createSubscriber } from '@/tests/support/app/hosts';
import { expectNoText, findRole, findText } from '@/tests/support/app/interactions';
import { phone, returnToForeground, setPhoneClock } from '@/tests/support/app/phone';
import { pickTime } from '@/tests/support/app/pickers';

const ERROR_MESSAGE = 'Pick a time at least 5 minutes from now.';

describe('a send time that is 2 minutes ahead', () => {
  beforeEach(async () => {
    await launchAtCardSend(await createSubscriber());
    const date = getDateFromToday(1);
    setPhoneClock(toInstant({ date, time: '12:00' }, phone.timeZone));
    returnToForeground();
    await pickSendTime({ date, time: '12:02' });
  });

  it('shows a validation error and cannot be scheduled', async () => {
    expect(await findText(ERROR_MESSAGE)).toBeOnTheScreen();
    expect(await findRole('button', /^Schedule for /)).toBeDisabled();
  });

  it('is accepted once it is moved to 10 minutes ahead', async () => {
    await pickTime('Time', '12:10');

    expect(await findRole('button', /^Schedule for /)).toBeEnabled();
    await expectNoText(ERROR_MESSAGE);
  });
});
