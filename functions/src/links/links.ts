import { randomBytes } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { RefusalError } from '@/domain/refusal';
import type { Database } from '@/functions/src/database/database';
import type { Link } from '@/functions/src/database/documents';
import type { Settings } from '@/functions/src/settings';

const TOKEN_BYTE_COUNT = 16;

export const TOKEN_PATTERN = `[0-9a-f]{${TOKEN_BYTE_COUNT * 2}}`;

export function redactLinkTokens(text: string): string {
  return text.replace(new RegExp(TOKEN_PATTERN, 'g'), '[token]');
}

export function createLinkToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('hex');
}

export const PAGE_PATHS = { invitation: '', card: '/card', event: '/event' };
export type PageKind = keyof typeof PAGE_PATHS;

export function getGuestPageUrl(
  settings: Settings,
  linkToken: string,
  pageKind: PageKind = 'invitation',
): string {
  return `${settings.GUEST_PAGE_URL}${PAGE_PATHS[pageKind]}/${linkToken}`;
}

/** Returns the token of the new link. */
export function createLink({ links }: Database, transaction: Transaction, link: Link): string {
  const token = createLinkToken();
  transaction.create(links.doc(token), link);
  return token;
}

type LinkWithToken<TargetType> = Extract<Link, { targetType: TargetType }> & { token: string };

export type GuestLink = LinkWithToken<'guest'>;

/** Returns the links of an event's guests, or of one. A guest can have several. */
export async function readGuestLinks(
  { links }: Database,
  transaction: Transaction,
  { eventId, guestId }: { eventId: string; guestId?: string },
): Promise<GuestLink[]> {
  const eventLinks = links.where('eventId', '==', eventId);
  const { docs } = await transaction.get(
    guestId ? eventLinks.where('guestId', '==', guestId) : eventLinks,
  );
  return docs.flatMap((snapshot) => {
    const link = snapshot.data();
    return link.targetType === 'guest' ? [{ ...link, token: snapshot.id }] : [];
  });
}

export async function readCardLinks(
  { links }: Database,
  transaction: Transaction,
  cardId: string,
): Promise<LinkWithToken<'card'>[]> {
  const { docs } = await transaction.get(links.where('cardId', '==', cardId));
  return docs.flatMap((snapshot) => {
    const link = snapshot.data();
    return link.targetType === 'card' ? [{ ...link, token: snapshot.id }] : [];
  });
}

/** Rejects with the refusal `eventNotFound` if `token` is unknown or revoked. */
export async function readLink({ links }: Database, token: string): Promise<Link> {
  const link = (await links.doc(token).get()).data();
  if (!link) throw new RefusalError({ reason: 'eventNotFound' });
  return link;
}
