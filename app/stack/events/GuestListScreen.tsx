import UsersIcon from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MainScreenProps } from '@/app/navigation/routes';
import { GuestRow } from '@/components/guests/GuestRow';
import { PeopleSkeleton } from '@/components/guests/PeopleSkeleton';
import { SearchableList } from '@/components/guests/SearchableList';
import { Message } from '@/components/ui/Message';
import { QueryView, StaleDataBanner } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Column } from '@/components/ui/Stack';
import { Tabs } from '@/components/ui/Tabs';
import { GUTTER, SPACING } from '@/constants/layout';
import type { Guest } from '@/domain/guest';
import { listGuests } from '@/domain/guestListing';
import { RSVP_STATUSES } from '@/domain/rsvp';
import { useBottomInset } from '@/hooks/useBottomInset';
import { usePublishedEvent } from '@/hooks/useEvents';
import { useGuests } from '@/hooks/useGuests';

const FILTERS = ['all', ...RSVP_STATUSES] as const;
type Filter = (typeof FILTERS)[number];

function filterGuests(guests: Guest[], filter: Filter): Guest[] {
  return guests.filter(({ rsvp }) => filter === 'all' || rsvp === filter);
}

export function GuestListScreen({ navigation, route }: MainScreenProps<'GuestList'>): ReactElement {
  const { t } = useTranslation(['guests', 'common']);
  const event = usePublishedEvent(route.params.eventId).data;
  const guests = useGuests(route.params.eventId);
  const bottomInset = useBottomInset();
  const [filter, setFilter] = useState<Filter>('all');

  return (
    <Screen>
      <ScreenHeader title={t('title')} subtitle={event?.title} onExit={() => navigation.goBack()} />
      <QueryView query={guests} skeleton={<PeopleSkeleton style={styles.gutter} />}>
        {(data) => (
          <>
            <Column gap="md" style={styles.filters}>
              <Tabs
                options={FILTERS.map((value) => ({
                  value,
                  label: t(`common:rsvp.${value}`),
                  count: filterGuests(data, value).length,
                }))}
                value={filter}
                onChange={setFilter}
              />
              {guests.problem && (
                <View style={styles.gutter}>
                  <StaleDataBanner query={guests} />
                </View>
              )}
            </Column>
            <SearchableList
              key={filter}
              findItems={(query) => listGuests(filterGuests(data, filter), query)}
              renderRow={(guest) => <GuestRow guest={guest} />}
              emptyState={
                <Message
                  icon={UsersIcon}
                  title={t(`noGuests.${filter}`)}
                  message={t('noGuests.message')}
                />
              }
              bottomInset={bottomInset}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { marginBottom: SPACING.sm },
  gutter: { paddingHorizontal: GUTTER },
});
