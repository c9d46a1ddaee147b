import { useNavigation } from '@react-navigation/native';
import ClockIcon from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MainNavigation } from '@/app/navigation/routes';
import { CancelCardSheet } from '@/app/stack/cards/CancelCardSheet';
import { DraftItem } from '@/app/tabs/DraftItem';
import { ScheduledCardTile } from '@/components/cards/ScheduledCardTile';
import { Badge } from '@/components/ui/Badge';
import { List } from '@/components/ui/List';
import { ListCell } from '@/components/ui/ListCell';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/layout';
import { countCalendarDays, toLocalDateTime } from '@/domain/localDateTime';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { useNow } from '@/hooks/useNow';
import type { CardListItem } from './cardListItems';
import { SentCardItem } from './SentCardItem';

interface CardListProps {
  items: CardListItem[];
  header: ReactElement;
}

export function CardList({ items, header }: CardListProps): ReactElement {
  const { t } = useTranslation('cards');
  const navigation = useNavigation<MainNavigation>();
  const { timeZone } = useDeviceLocale();
  const today = toLocalDateTime(useNow(), timeZone).date;
  const [cardIdToCancel, setCardIdToCancel] = useState<string | null>(null);
  const nextCard = items.find((item) => item.type === 'scheduled')?.cards[0];

  function renderItem({ item }: { item: CardListItem }): ReactElement {
    switch (item.type) {
      case 'header':
        return (
          <SectionHeader title={t(`sections.${item.id}`)}>
            {item.id === 'scheduled' && nextCard && (
              <Badge
                label={t('nextIn', {
                  count: Math.max(
                    0,
                    countCalendarDays(today, toLocalDateTime(nextCard.sendAt, timeZone).date),
                  ),
                })}
                tone="primary"
                icon={ClockIcon}
              />
            )}
          </SectionHeader>
        );
      case 'scheduled':
        return (
          <View style={styles.tiles}>
            {item.cards.map((card) => (
              <View key={card.id} style={styles.tile}>
                <ScheduledCardTile
                  card={card}
                  onPress={() => navigation.navigate('CardDetails', { cardId: card.id })}
                  onCancel={() => setCardIdToCancel(card.id)}
                />
              </View>
            ))}
          </View>
        );
      case 'draft':
        return (
          <View style={styles.item}>
            <DraftItem draft={item.draft} />
          </View>
        );
      case 'row':
        return (
          <View style={item.index === item.itemCount - 1 && styles.item}>
            <ListCell index={item.index} itemCount={item.itemCount}>
              <SentCardItem card={item.card} />
            </ListCell>
          </View>
        );
    }
  }

  return (
    <>
      <List data={items} renderItem={renderItem} ListHeaderComponent={header} />
      {cardIdToCancel !== null && (
        <CancelCardSheet cardId={cardIdToCancel} onClose={() => setCardIdToCancel(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACING.sm },
  tiles: { flexDirection: 'row', marginHorizontal: -SPACING.xs, paddingBottom: SPACING.sm },
  tile: { width: '50%', paddingHorizontal: SPACING.xs },
});
