import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import {
  isDispatched,
  type CardContent,
  type CardDocument,
  type CardRecipient,
  type SubmittedCard,
} from '@/domain/card';
import type { Recipient } from '@/domain/recipient';
import { sendWithPhoto } from '@/stores/sendWithPhoto';
import { useAction, type Action } from './useAction';
import { useQuery, type QueryState } from './useQuery';
import { useServices } from './useServices';
import { useSession } from './useSession';

export function useCards(): QueryState<CardDocument[]> {
  const { database } = useServices();
  const { userId } = useSession();
  return useQuery(useMemo(() => database.queryCards(userId), [database, userId]));
}

/** `data` is null once the server has confirmed that the user has no such card. */
export function useSubmittedCard(cardId: string): QueryState<SubmittedCard | null> {
  const cards = useCards();
  const card = cards.data?.find(({ id }) => id === cardId);
  if (!card && cards.isLive) return { ...cards, data: null };
  return { ...cards, data: card?.status === 'draft' ? undefined : card };
}

/** Returns nothing until the card has been sent. */
export function useCardRecipients(card: SubmittedCard): CardRecipient[] {
  const { database } = useServices();
  const query = useMemo(() => database.queryCardRecipients(card.id), [database, card.id]);
  return useQuery(query, useIsFocused() && isDispatched(card)).data ?? [];
}

/** Returns an action that changes a scheduled card, and uploads its new photo if it has one. */
export function useSaveCard(
  { id: cardId, version }: SubmittedCard,
  onSaved: () => void,
): Action<[content: CardContent, recipients: Recipient[]]> {
  const { callFunction } = useServices();
  const { uploadPhoto } = useSession().photoStore.getState();
  return useAction(async (content, recipients) => {
    await sendWithPhoto(
      () => callFunction('updateCard', { action: 'edit', cardId, version, content, recipients }),
      content.photo,
      uploadPhoto,
    );
    onSaved();
  });
}

export function useRetryCard(card: SubmittedCard): Action<[]> {
  const { callFunction } = useServices();
  return useAction(() =>
    callFunction('updateCard', {
      action: 'resend',
      cardId: card.id,
      recipients: card.recipients.filter(({ id }) => card.failedRecipientIds.includes(id)),
    }),
  );
}
