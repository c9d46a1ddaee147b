import { translate } from '@/locales/i18n';
import type { CardText, Wording } from './cardText';

interface FrontContent {
  recipientName: string;
  senderName: string;
  wording: Wording;
}

/** Returns the text of each slot on the front of a greeting card. */
export function getGreetingCardText(content: FrontContent, defaultWording: Wording): CardText {
  const { greeting, footer, signOff = '' } = { ...defaultWording, ...content.wording };
  const name = content.recipientName.trim();
  const senderName = content.senderName.trim();
  return {
    recipient: name && translate('cards:frontRecipient', { name }),
    title: greeting,
    footer,
    sender: senderName && `${signOff.trim()} ${senderName}`.trim(),
  };
}
