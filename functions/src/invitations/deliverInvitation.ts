import type { PublishedEvent } from '@/domain/event';
import type { Guest } from '@/domain/guest';
import { formatInvitationSms, joinLines } from '@/domain/invitationText';
import type { SendResult } from '@/functions/src/adapters/messaging';
import type { Delivery } from '@/functions/src/database/documents';
import { sendTextWithinLimit } from '@/functions/src/deliveries/sendText';
import type { Dependencies } from '@/functions/src/dependencies';
import { renderInvitationEmail } from '@/functions/src/emails/invitationEmail';
import { getGuestPageUrl } from '@/functions/src/links/links';

interface Invitation {
  delivery: Delivery;
  event: PublishedEvent;
  guest: Guest;
}

export async function deliverInvitation(
  dependencies: Dependencies,
  { delivery, event, guest }: Invitation,
): Promise<SendResult> {
  const { settings, mailer, loadDesign } = dependencies;
  const pageUrl = getGuestPageUrl(settings, delivery.linkToken);
  if (delivery.channel === 'sms') {
    return sendTextWithinLimit(
      dependencies,
      delivery.address,
      `${formatInvitationSms(event)}\n${pageUrl}`,
    );
  }
  const design = await loadDesign(event.designId);
  const content = await renderInvitationEmail({ event, design, guest, pageUrl });
  return mailer.sendEmail({ name: joinLines(guest.name), address: delivery.address }, content);
}
