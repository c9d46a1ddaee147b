import { getPhoneCountry } from '@/domain/contactChannels';
import type { Settings } from '@/functions/src/settings';
import type { Mailer, SmsSender } from './messaging';

/** Sends each text as an email to the gateway address that `SMS_ADDRESS_TEMPLATE` describes. */
export function createGatewaySmsSender(mailer: Mailer, settings: Settings): SmsSender {
  return {
    async sendText(phoneE164, text, deliveryId) {
      if (!settings.SMS_ADDRESS_TEMPLATE)
        return { isAccepted: false, reason: 'textsNotConfigured' };
      const country = getPhoneCountry(phoneE164);
      if (!country || !settings.SMS_COUNTRIES.includes(country)) {
        return { isAccepted: false, reason: 'countryNotAllowed' };
      }
      const address = settings.SMS_ADDRESS_TEMPLATE.replace('{digits}', phoneE164.replace('+', ''));
      return mailer.sendEmail(
        { name: '', address },
        { senderName: '', subject: settings.SMS_SUBJECT, text },
        deliveryId,
      );
    },
  };
}
