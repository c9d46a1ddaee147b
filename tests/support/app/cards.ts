import type { LocalDateTime } from '@/domain/localDateTime';
import { buildCardContent, buildUploadRequest } from '@/tests/support/builders';
import { launchApp } from './app';
import { callFunctionAs, type Host } from './hosts';
import { buildNamedRecipients } from './inbox';
import { pressButton, pressRole } from './interactions';
import { phone } from './phone';
import { pickDate, pickTime } from './pickers';

/** Uploads a card for Ivy, launches the app as `host` and opens the card's Send screen. */
export async function launchAtCardSend(host: Host) {
  const [recipient] = buildNamedRecipients('Ivy');
  const content = buildCardContent({ timeZone: phone.timeZone });
  const request = buildUploadRequest({ content, guests: [recipient] });
  await callFunctionAs(host, 'uploadDraft', request);
  await launchApp(host);
  await pressRole('tab', 'Cards');
  await pressButton(/^Ivy, Draft/);
  await pressButton('Next: choose recipients');
  return { cardId: request.draftId, recipient };
}

export async function pickSendTime({ date, time }: LocalDateTime) {
  await pressRole('radio', 'Schedule');
  await pickDate('Date', date);
  await pickTime('Time', time);
}
