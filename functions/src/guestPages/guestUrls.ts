import type { PublishedEvent } from '@/domain/event';
import { joinLines } from '@/domain/joinLines';
import type { RsvpAnswer } from '@/domain/rsvp';
import type { CardImageFile } from '@/functions/src/cardImages/imageVariants';

/** The page at this URL preselects `answer` and saves nothing. */
export function getAnswerUrl(pageUrl: string, answer: RsvpAnswer): string {
  return `${pageUrl}?rsvp=${answer}`;
}

export function getCalendarFileUrl(pageUrl: string): string {
  return `${pageUrl}/event.ics`;
}

export function getOptOutUrl(pageUrl: string): string {
  return `${pageUrl}/opt-out`;
}

export function getOpenedUrl(pageUrl: string): string {
  return `${pageUrl}/opened`;
}

export function getCardImageUrl(
  pageUrl: string,
  card: { contentHash: string },
  file: CardImageFile,
): string {
  return `${pageUrl}/images/${card.contentHash}/${file}`;
}

export function getDirectionsUrl({ location }: PublishedEvent): string {
  const query = new URLSearchParams({ api: '1', query: joinLines(location, ', ') });
  return `https://www.google.com/maps/search/?${query}`;
}

export function getKeepsakeUrl(pageUrl: string): string {
  return `${pageUrl}/card.jpg`;
}

export function getContactHostUrl({ hostEmail, title }: PublishedEvent, body = ''): string {
  return getMailtoUrl(hostEmail, title, body);
}

export function getMailtoUrl(email: string, subject: string, body = ''): string {
  const address = email.split('@').map(encodeURIComponent).join('@');
  const query = new URLSearchParams({ subject: joinLines(subject) });
  if (body) query.set('body', body.replaceAll('\n', '\r\n'));
  // In a mailto URL, "+" is a plus sign and not a space.
  return `mailto:${address}?${query.toString().replaceAll('+', '%20')}`;
}
