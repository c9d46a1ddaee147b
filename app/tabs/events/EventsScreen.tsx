import PlusIcon from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TabScreenProps } from '@/app/navigation/routes';
import { DraftItem } from '@/app/tabs/DraftItem';
import { EventsEmptyState } from '@/components/events/EventsEmptyState';
import { EventsSkeleton } from '@/components/events/EventsSkeleton';
import { Greeting } from '@/components/events/Greeting';
import { PlanEventPrompt } from '@/components/events/PlanEventPrompt';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { QueryView, StaleDataBanner } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column } from '@/components/ui/Stack';
import { SPACING } from '@/constants/layout';
import { isEventDraft } from '@/domain/draft';
import { useSignedInUser } from '@/hooks/useAccount';
import { useTabBarInset } from '@/hooks/useBottomInset';
import { useCoHostInvitations } from '@/hooks/useCoHosts';
import { useVisibleDrafts } from '@/hooks/useDrafts';
import { useEvents } from '@/hooks/useEvents';
import { useNow } from '@/hooks/useNow';
import { CoHostInvitationItem } from './CoHostInvitationItem';
import { listEventItems, type EventListItem } from './eventListItems';
import { PublishedEventItem } from './PublishedEventItem';

export function EventsScreen({ navigation }: TabScreenProps<'Events'>): ReactElement {
  const { t } = useTranslation('events');
  const { displayName } = useSignedInUser();
  const events = useEvents();
  const drafts = useVisibleDrafts().filter(isEventDraft);
  const coHostInvitations = useCoHostInvitations();
  const now = useNow();
  const bottomInset = useTabBarInset();
  const items = listEventItems(events.data ?? [], drafts, now);
  const openCatalogue = (): void => navigation.navigate('Catalogue', { kind: 'invitation' });

  const header = (
    <Column gap="md" style={styles.header}>
      <Greeting
        displayName={displayName}
        now={now}
        isNewUser={events.data !== undefined && items.length === 0}
        onPressAvatar={() => navigation.navigate('Account')}
      />
      {(events.data || items.length > 0) && <StaleDataBanner query={events} />}
      {coHostInvitations.map((invitation) => (
        <CoHostInvitationItem key={invitation.id} invitation={invitation} />
      ))}
    </Column>
  );

  function renderItem({ item }: { item: EventListItem }): ReactElement {
    switch (item.type) {
      case 'header':
        return (
          <SectionHeader title={t(`sections.${item.id}`)}>
            {item.id === 'upcoming' && (
              <Button
                label={t('newEvent')}
                icon={PlusIcon}
                variant="text"
                size="small"
                onPress={openCatalogue}
              />
            )}
          </SectionHeader>
        );
      case 'planPrompt':
        return (
          <View style={styles.item}>
            <PlanEventPrompt onPress={openCatalogue} />
          </View>
        );
      case 'draft':
        return (
          <View style={styles.item}>
            <DraftItem draft={item.draft} />
          </View>
        );
      default:
        return (
          <View style={styles.item}>
            <PublishedEventItem event={item.event} now={now} isNext={item.type === 'next'} />
          </View>
        );
    }
  }

  if (items.length > 0) {
    return (
      <Screen>
        <List
          data={items}
          renderItem={renderItem}

          ListHeaderComponent={header}
          ListHeaderComponentStyle={styles.listHeader}
          bottomInset={bottomInset}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScrollBody contentContainerStyle={{ paddingBottom: bottomInset }}>
        {header}
        <QueryView query={events} skeleton={<EventsSkeleton />}>
          {() => (
            <EventsEmptyState
              onBrowse={openCatalogue}
              onSelectCategory={(category) => navigation.navigate('Catalogue', { category })}
            />
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.md },
  listHeader: { marginBottom: SPACING.lg },
  item: { paddingBottom: SPACING.sm },
});
