import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import type { MainNavigation } from '@/app/navigation/routes';
import { CardUnavailable } from '@/components/cards/CardUnavailable';
import { ToolSkeleton } from '@/components/events/ToolSkeleton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { CardContent, SubmittedCard } from '@/domain/card';
import { isCardDraft, type Draft } from '@/domain/draft';
import { useSubmittedCard } from '@/hooks/useCards';
import { useDraft } from '@/hooks/useDrafts';

export function resetToCards(navigation: Pick<MainNavigation, 'popTo'>): void {
  navigation.popTo('Tabs', { screen: 'Cards' });
}

/** The screen around each step of a card's draft. It can be sent or deleted while it is open. */
export function CardDraftGate({
  draftId,
  children,
}: {
  draftId: string;
  children: (draft: Draft<CardContent>) => ReactElement;
}): ReactElement {
  const navigation = useNavigation<MainNavigation>();
  const isFocused = useIsFocused();
  const draft = useDraft(draftId);
  const isSent = !!useSubmittedCard(draftId).data && !draft;

  useEffect(() => {
    if (isSent && isFocused) resetToCards(navigation);
  }, [isSent, isFocused, navigation]);

  if (draft && isCardDraft(draft)) return <Screen>{children(draft)}</Screen>;
  return (
    <Screen>
      {!isSent && isFocused && <CardUnavailable onExit={() => resetToCards(navigation)} />}
    </Screen>
  );
}

/** The screen around a sent or scheduled card, for as long as the card exists. */
export function CardGate({
  cardId,
  children,
}: {
  cardId: string;
  children: (card: SubmittedCard) => ReactElement;
}): ReactElement {
  const navigation = useNavigation<MainNavigation>();
  const card = useSubmittedCard(cardId);
  if (card.data) return <Screen>{children(card.data)}</Screen>;

  return (
    <Screen>
      <ScreenHeader onExit={() => navigation.goBack()} />
      <QueryView query={card} skeleton={<ToolSkeleton />}>
        {() => <CardUnavailable onExit={() => resetToCards(navigation)} />}
      </QueryView>
    </Screen>
  );
}
