import { translate } from '@/locales/i18n';
import { searchContacts } from './contacts';
import { needsAttention, type Guest } from './guest';
import type { Recipient } from './recipient';
import { normalizeSearchText } from './searchText';

function indexRecipient<Item extends Recipient>(
  recipient: Item,
): { recipient: Item; searchText: string } {
  const { name, email, phoneE164 } = recipient;
  return {
    recipient,
    searchText: normalizeSearchText([name, email, phoneE164].filter(Boolean).join(' ')),
  };
}

/** Returns the recipients that match `query`, ordered by name. */
export function listRecipients<Item extends Recipient>(recipients: Item[], query: string): Item[] {
  return searchContacts(recipients.map(indexRecipient), query)
    .sort((first, second) => (first.searchText < second.searchText ? -1 : 1))
    .map(({ recipient }) => recipient);
}

/** Like `listRecipients`, with the guests whose latest message was not delivered first. */
export function listGuests(guests: Guest[], query: string): Guest[] {
  const matches = listRecipients(guests, query);
  return [...matches.filter(needsAttention), ...matches.filter((guest) => !needsAttention(guest))];
}

/** Returns the guests who have replied, most recent first. */
export function listReplies(guests: Guest[]): Guest[] {
  return guests
    .filter((guest): guest is Guest & { respondedAt: string } => guest.respondedAt !== null)
    .sort((first, second) => Date.parse(second.respondedAt) - Date.parse(first.respondedAt));
}

/** Returns "2 adults, 1 kid", leaving out a count of zero. */
export function formatHeadcount(counts: Pick<Guest, 'adults' | 'kids'>): string {
  return (['adults', 'kids'] as const)
    .filter((group) => counts[group] > 0)
    .map(
      (group) =>
        `${counts[group]} ${translate(`dashboard:units.${group}`, { count: counts[group] })}`,
    )
    .join(', ');
}
