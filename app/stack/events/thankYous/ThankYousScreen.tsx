import ArrowRightIcon from 'lucide-react-native/icons/arrow-right';
import PencilIcon from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createEventScreen, type EventScreenProps } from '@/app/stack/events/EventGate';
import { WrenMessage } from '@/components/brand/WrenMessage';
import { ToolHero } from '@/components/events/ToolHero';
import { ToolSkeleton } from '@/components/events/ToolSkeleton';
import { ThankYouRow } from '@/components/thankYous/ThankYouRow';
import { ActionBar } from '@/components/ui/ActionBar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { ListCell } from '@/components/ui/ListCell';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { isCardDraft } from '@/domain/draft';
import type { Guest } from '@/domain/guest';
import { LIMITS } from '@/domain/limits';
import { recipientSchema } from '@/domain/recipient';
import { planThankYous } from '@/domain/thankYous';
import { toggleItem } from '@/domain/toggleItem';
import { useArrivals } from '@/hooks/useArrivals';
import { useCards } from '@/hooks/useCards';
import { useVisibleDrafts } from '@/hooks/useDrafts';
import { useGuests } from '@/hooks/useGuests';
import { GiftNoteSheet } from './GiftNoteSheet';

type Item =
  { id: 'came' | 'others' } | { id: string; guest: Guest; index: number; itemCount: number };

function createSection(id: 'came' | 'others', guests: Guest[]): Item[] {
  const rows = guests.map((guest, index) => ({
    id: guest.id,
    guest,
    index,
    itemCount: guests.length,
  }));
  return rows.length > 0 ? [{ id }, ...rows] : [];
}

function ThankYouList({
  navigation,
  event,
  guests,
}: EventScreenProps<'ThankYous'> & { guests: Guest[] }): ReactElement {
  const { t } = useTranslation('thankYous');
  const plan = planThankYous(event.id, guests, useCards().data ?? []);
  const draft = useVisibleDrafts()
    .filter(isCardDraft)
    .find(({ content }) => content.thankYou?.eventId === event.id);
  const [editedSelectionIds, setEditedSelectionIds] = useState<string[]>();
  const [giftGuest, setGiftGuest] = useState<Guest>();
  const selectedIds = editedSelectionIds ?? plan.suggestedIds;
  const selectedGuests = [...plan.dueGuests, ...plan.otherGuests].filter(({ id }) =>
    selectedIds.includes(id),
  );
  const excessCount = selectedGuests.length - LIMITS.recipientsPerCard;

  function chooseCard(): void {
    navigation.navigate('ChooseDesign', {
      kind: 'card',
      category: 'thankYou',
      target: {
        editor: null,
        content: { senderName: event.hostName, thankYou: { eventId: event.id, lines: {} } },
        guests: selectedGuests.map((guest) => recipientSchema.parse(guest)),
      },
    });
  }

  function renderItem({ item }: { item: Item }): ReactElement {
    if (!('guest' in item))
      return (
        <View style={styles.sectionHeader}>
          <SectionHeader title={t(item.id)} />
        </View>
      );
    return (
      <ListCell index={item.index} itemCount={item.itemCount} hasLeading={false}>
        <ThankYouRow
          guest={item.guest}
          isPending={plan.addressedIds.has(item.id)}
          isSelected={selectedIds.includes(item.id)}
          onToggle={() => setEditedSelectionIds(toggleItem(selectedIds, item.id))}
          onEditGift={() => setGiftGuest(item.guest)}
        />
      </ListCell>
    );
  }

  const header = (
    <Column gap="md">
      <ToolHero event={event}>
        <Column fill gap="xs">
          <Text variant="title2" color="onHero">
            {t('progress', { thankedCount: plan.thankedCount, count: plan.dueGuests.length })}
          </Text>
          <Text variant="subhead" color="onHero">
            {t('hint')}
          </Text>
        </Column>
      </ToolHero>
      {draft && (
        <Banner tone="primary" icon={PencilIcon} message={t('draft.message')}>
          <Button
            label={t('draft.continue')}
            variant="text"
            size="small"
            onPress={() => navigation.navigate('CardEditor', { draftId: draft.id })}
          />
        </Banner>
      )}
    </Column>
  );

  return (
    <>
      <List
        data={[
          ...createSection('came', plan.dueGuests),
          ...createSection('others', plan.otherGuests),
        ]}
        ListHeaderComponent={header}
        renderItem={renderItem}
      />
      <ActionBar hasSurface>
        {excessCount > 0 && (
          <Banner
            tone="warning"
            message={t('overLimit', { limit: LIMITS.recipientsPerCard, count: excessCount })}
          />
        )}
        <Button
          label={t('chooseCard', { count: selectedGuests.length })}
          trailingIcon={ArrowRightIcon}
          isDisabled={selectedGuests.length === 0 || excessCount > 0}
          onPress={chooseCard}
        />
      </ActionBar>
      {giftGuest && <GiftNoteSheet guest={giftGuest} onClose={() => setGiftGuest(undefined)} />}
    </>
  );
}

function ThankYous(props: EventScreenProps<'ThankYous'>): ReactElement {
  const { t } = useTranslation('thankYous');
  const query = useGuests(props.event.id);
  const { guests } = useArrivals(query.data ?? []);

  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        subtitle={props.event.title}
        onExit={() => props.navigation.goBack()}
      />
      <QueryView query={query} skeleton={<ToolSkeleton />}>
        {() =>
          guests.length === 0 ? (
            <WrenMessage title={t('empty.title')} message={t('empty.message')} />
          ) : (
            <ThankYouList {...props} guests={guests} />
          )
        }
      </QueryView>
    </Screen>
  );
}

export const ThankYousScreen = createEventScreen(ThankYous);

const styles = StyleSheet.create({ sectionHeader: { marginTop: SPACING.sm } });
