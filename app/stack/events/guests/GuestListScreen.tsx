import FileDownIcon from 'lucide-react-native/icons/file-down';
import UsersIcon from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createEventScreen, type EventScreenProps } from '@/app/stack/events/EventGate';
import { AddGuestButtons } from '@/components/guests/AddGuestButtons';
import { PeopleSkeleton } from '@/components/guests/PeopleSkeleton';
import { SearchableList } from '@/components/guests/SearchableList';
import { ActionBar } from '@/components/ui/ActionBar';
import { IconButton } from '@/components/ui/IconButton';
import { Message } from '@/components/ui/Message';
import { QueryView, StaleDataBanner } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Column } from '@/components/ui/Stack';
import { Tabs } from '@/components/ui/Tabs';
import { GUTTER, SPACING } from '@/constants/layout';
import { getCurrentStatus } from '@/domain/eventStatus';
import type { Guest } from '@/domain/guest';
import { formatGuestCsv } from '@/domain/guestExport';
import { listGuests } from '@/domain/guestListing';
import { RSVP_STATUSES } from '@/domain/rsvp';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { useGuests } from '@/hooks/useGuests';
import { useNow } from '@/hooks/useNow';
import { useSharing } from '@/hooks/useSharing';
import { GuestListItem } from './GuestListItem';
import { GuestSheets, type GuestSheetStep } from './GuestSheets';

const FILTERS = ['all', ...RSVP_STATUSES] as const;
type Filter = (typeof FILTERS)[number];

function filterGuests(guests: Guest[], filter: Filter): Guest[] {
  return guests.filter(({ rsvp }) => filter === 'all' || rsvp === filter);
}

function GuestList({ navigation, event }: EventScreenProps<'GuestList'>): ReactElement {
  const { t } = useTranslation(['guests', 'common']);
  const guests = useGuests(event.id);
  const bottomInset = useBottomInset();
  const now = useNow();
  const [filter, setFilter] = useState<Filter>('all');
  const [sheet, setSheet] = useState<{ guestId: string; step: GuestSheetStep } | null>(null);
  const selectedGuest = guests.data?.find(({ id }) => id === sheet?.guestId);
  const isUpcoming = getCurrentStatus(event, now) === 'sent';

  const { region } = useDeviceLocale();
  const share = useSharing();

  function exportGuests(): void {
    const content = formatGuestCsv(event, guests.data ?? [], region);
    share(({ shareFile }) =>
      shareFile({ name: t('export.fileName'), mimeType: 'text/csv', content, encoding: 'utf8' }),
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        subtitle={event.title}
        onExit={() => navigation.goBack()}
        trailing={
          !!guests.data?.length && (
            <IconButton label={t('export.open')} icon={FileDownIcon} onPress={exportGuests} />
          )
        }
      />
      <QueryView
        query={guests}
        skeleton={
          <ScrollBody>
            <PeopleSkeleton />
          </ScrollBody>
        }
      >
        {(data) => (
          <>
            <Column gap="md" style={styles.filters}>
              {event.kind === 'invitation' && (
                <Tabs
                  options={FILTERS.map((value) => ({
                    value,
                    label: t(`common:rsvp.${value}`),
                    count: filterGuests(data, value).length,
                  }))}
                  value={filter}
                  onChange={setFilter}
                />
              )}
              {guests.problem && (
                <View style={styles.gutter}>
                  <StaleDataBanner query={guests} />
                </View>
              )}
            </Column>
            <SearchableList
              key={filter}
              findItems={(query) => listGuests(filterGuests(data, filter), query)}
              renderRow={(guest) => (
                <GuestListItem
                  guest={guest}
                  expectsReply={event.kind === 'invitation'}
                  canEdit={isUpcoming}
                  canRetry={event.pastAt > now}
                  onOpen={(step) => setSheet({ guestId: guest.id, step })}
                />
              )}
              emptyState={
                <Message
                  icon={UsersIcon}
                  title={t(`noGuests.${filter}`)}
                  message={t('noGuests.message')}
                />
              }
              bottomInset={isUpcoming ? undefined : bottomInset}
            />
          </>
        )}
      </QueryView>
      {isUpcoming && (
        <ActionBar hasSurface>
          <AddGuestButtons
            onPress={(source) => navigation.navigate('AddGuests', { eventId: event.id, source })}
          />
        </ActionBar>
      )}
      {sheet && selectedGuest && (
        <GuestSheets
          key={selectedGuest.id}
          event={event}
          guest={selectedGuest}
          initialStep={sheet.step}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}

export const GuestListScreen = createEventScreen(GuestList);

const styles = StyleSheet.create({
  filters: { marginBottom: SPACING.sm },
  gutter: { paddingHorizontal: GUTTER },
});
