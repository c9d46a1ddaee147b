import CalendarHeartIcon from 'lucide-react-native/icons/calendar-heart';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ItemThumbnail } from '@/components/designs/ItemCard';
import { PeopleSkeleton } from '@/components/guests/PeopleSkeleton';
import { Icon } from '@/components/ui/Icon';
import { List } from '@/components/ui/List';
import { ListCell } from '@/components/ui/ListCell';
import { ListRow } from '@/components/ui/ListRow';
import { Message } from '@/components/ui/Message';
import { Pressable } from '@/components/ui/Pressable';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Sheet } from '@/components/ui/Sheet';
import { SIZES, SPACING } from '@/constants/layout';
import { formatZonedDate } from '@/domain/dateFormat';
import type { PublishedEvent } from '@/domain/event';
import { partitionEvents } from '@/domain/eventStatus';
import { listRecipients } from '@/domain/guestListing';
import { joinLines } from '@/domain/joinLines';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useEvents } from '@/hooks/useEvents';
import { useGuests } from '@/hooks/useGuests';
import { useNow } from '@/hooks/useNow';
import { ImportReview } from './ImportReview';
import type { ImportSheetProps } from './ListImportSheet';

function EventGuests({
  eventId,
  onBack,
  onImport,
}: Pick<ImportSheetProps, 'onImport'> & { eventId: string; onBack: () => void }): ReactElement {
  const { t } = useTranslation('guests');
  return (
    <QueryView
      query={useGuests(eventId)}
      skeleton={
        <ScrollBody>
          <PeopleSkeleton />
        </ScrollBody>
      }
    >
      {(guests) => (
        <ImportReview
          guests={listRecipients(guests, '').map(({ name, email, phoneE164, channel }) => ({
            name,
            email,
            phoneE164,
            channel,
          }))}
          rejectedRows={[]}
          backLabel={t('earlierEvent.back')}
          onBack={onBack}
          onImport={onImport}
        />
      )}
    </QueryView>
  );
}

/** Copies the names and addresses of another event's guests. */
export function EarlierEventSheet({
  currentEventId,
  onImport,
  onClose,
}: ImportSheetProps & { currentEventId?: string }): ReactElement {
  const { t } = useTranslation('guests', { keyPrefix: 'earlierEvent' });
  const bottomInset = useBottomInset();
  const { past, upcoming } = partitionEvents(
    (useEvents().data ?? []).filter((event) => event.status !== 'draft'),
    useNow(),
  );
  const events = [...past, ...upcoming].filter(({ id }) => id !== currentEventId);
  const [source, setSource] = useState<PublishedEvent | null>(null);

  function renderEvent({ item, index }: { item: PublishedEvent; index: number }): ReactElement {
    const title = joinLines(item.title);
    const date = formatZonedDate(item.startsAt, item.timeZone, 'shortWithYear');
    return (
      <ListCell index={index} itemCount={events.length}>
        <Pressable
          aria-label={`${title}, ${date}`}
          shrinksOnPress={false}
          onPress={() => setSource(item)}
        >
          <ListRow
            leading={
              <View style={styles.card}>
                <ItemThumbnail content={item} />
              </View>
            }
            title={title}
            subtitle={date}
            trailing={<Icon icon={ChevronRightIcon} color="textMuted" />}
          />
        </Pressable>
      </ListCell>
    );
  }

  return (
    <Sheet
      title={source?.title ?? t('title')}
      isFullHeight
      onClose={source ? () => setSource(null) : onClose}
    >
      {source ? (
        <EventGuests eventId={source.id} onBack={() => setSource(null)} onImport={onImport} />
      ) : (
        <List
          data={events}
          renderItem={renderEvent}
          bottomInset={bottomInset}
          ListEmptyComponent={
            <Message icon={CalendarHeartIcon} title={t('emptyTitle')} message={t('emptyMessage')} />
          }
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ card: { width: SIZES.avatar, marginVertical: SPACING.sm } });
