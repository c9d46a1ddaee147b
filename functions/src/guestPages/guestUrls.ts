import type { PublishedEvent } from '@/domain/event';
import { joinLines } from '@/domain/joinLines';
import type { RsvpAnswer } from '@/domain/rsvp';
import type { EventCard } from '@/functions/src/eventImages/eventCard';
import type { EventImageFile } from '@/functions/src/eventImages/imageVariants';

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

export function getCardImageUrl(pageUrl: string, card: EventCard, file: EventImageFile): string {
  return `${pageUrl}/images/${card.contentHash}/${file}`;
}

export function getDirectionsUrl({ location }: PublishedEvent): string {
  const query = new URLSearchParams({ api: '1', query: joinLines(location, ', ') });
  return `https://www.google.com/maps/search/?${query}`;
}

export function getContactHostUrl({ hostEmail, title }: PublishedEvent, body = ''): string {
  const address = hostEmail.split('@').map(encodeURIComponent).join('@');
  const query = new URLSearchParams({ subject: joinLines(title) });
  if (body) query.set('body', body.replaceAll('\n', '\r\n'));
  // In a mailto URL, "+" is a plus sign and not a space.
  return `mailto:${address}?${query.toString().replaceAll('+', '%20')}`;
}
