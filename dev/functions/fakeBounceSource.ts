import type { BounceSource } from '@/functions/src/adapters/bounceSource';
import type { Database } from '@/functions/src/database/database';
import { queryDocuments } from '@/functions/src/database/readDocuments';
import type { Delivery } from '@/functions/src/deliveries/deliveryDocuments';

/** The inbox accepts mail to this address, and the next scheduler run reports it as bounced. */
export const BOUNCING_ADDRESS = 'bounce@example.com';

function createNotification({ address, providerId }: Delivery): string {
  return `From: MAILER-DAEMON@example.com
To: invitations@wrenvite.example
Subject: Undelivered Mail Returned to Sender
Content-Type: multipart/report; report-type=delivery-status; boundary=part

--part
Content-Type: message/delivery-status

Final-Recipient: rfc822; ${address}
Action: failed
Status: 5.1.1

--part
Content-Type: text/rfc822-headers

Message-ID: ${providerId}

--part--
`;
}

export function createFakeBounceSource({ deliveries }: Database): BounceSource {
  return {
    async pollMessages(handleMessage) {
      const sent = await queryDocuments(
        deliveries.where('address', '==', BOUNCING_ADDRESS).where('status', '==', 'sent'),
      );
      for (const delivery of sent) await handleMessage(Buffer.from(createNotification(delivery)));
    },
  };
}
