import { isDispatched, type CardDocument, type SubmittedCard } from '@/domain/card';
import type { Draft } from '@/domain/draft';

export type CardListItem =
  | { type: 'header'; id: 'scheduled' | 'drafts' | 'sent' | 'cancelled' }
  | { type: 'scheduled'; id: string; cards: SubmittedCard[] }
  | { type: 'draft'; id: string; draft: Draft }
  | { type: 'row'; id: string; card: SubmittedCard; index: number; itemCount: number };

const TILES_PER_ROW = 2;

function createSection(
  id: Extract<CardListItem, { type: 'header' }>['id'],
  items: CardListItem[],
): CardListItem[] {
  return items.length > 0 ? [{ type: 'header', id }, ...items] : [];
}

function createTileRows(cards: SubmittedCard[]): CardListItem[] {
  return cards.flatMap(({ id }, index): CardListItem[] =>
    index % TILES_PER_ROW === 0
      ? [{ type: 'scheduled', id, cards: cards.slice(index, index + TILES_PER_ROW) }]
      : [],
  );
}

function createRows(cards: SubmittedCard[]): CardListItem[] {
  return cards.map((card, index) => ({
    type: 'row',
    id: card.id,
    card,
    index,
    itemCount: cards.length,
  }));
}

/** Orders the Cards tab: scheduled cards soonest first, then drafts, sent and cancelled cards. */
export function listCardItems(cards: CardDocument[], drafts: Draft[]): CardListItem[] {
  const submitted = cards
    .filter((card) => card.status !== 'draft')
    .sort((first, second) => Date.parse(first.sendAt) - Date.parse(second.sendAt));
  return [
    ...createSection(
      'scheduled',
      createTileRows(submitted.filter(({ status }) => status === 'scheduled')),
    ),
    ...createSection(
      'drafts',
      drafts.map((draft) => ({ type: 'draft', id: `draft-${draft.id}`, draft })),
    ),
    ...createSection('sent', createRows(submitted.filter(isDispatched).reverse())),
    ...createSection(
      'cancelled',
      createRows(submitted.filter(({ status }) => status === 'cancelled').reverse()),
    ),
  ];
}
