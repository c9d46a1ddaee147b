import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import PrinterIcon from 'lucide-react-native/icons/printer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createEventScreen, type EventScreenProps } from '@/app/stack/events/EventGate';
import { MessageGuestsSheet } from '@/app/stack/events/guests/MessageGuestsSheet';
import { WrenMessage } from '@/components/brand/WrenMessage';
import { ToolSkeleton } from '@/components/events/ToolSkeleton';
import { AllergyCard } from '@/components/partyDay/AllergyCard';
import { ArrivalRow } from '@/components/partyDay/ArrivalRow';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { ListCell } from '@/components/ui/ListCell';
import { QueryView, StaleDataBanner } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { Column } from '@/components/ui/Stack';
import { Span, Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { formatZonedDate } from '@/domain/dateFormat';
import { getCurrentStatus } from '@/domain/eventStatus';
import { listAudience } from '@/domain/guest';
import { joinLines } from '@/domain/joinLines';
import { planPartyDay } from '@/domain/partyDay';
import { renderPartyDaySheet } from '@/domain/printing/partyDaySheet';
import { useArrivals } from '@/hooks/useArrivals';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { useGuests } from '@/hooks/useGuests';
import { useNow } from '@/hooks/useNow';
import { useSharing } from '@/hooks/useSharing';

function PartyDayList({ navigation, event }: EventScreenProps<'PartyDay'>): ReactElement {
  const { t } = useTranslation('partyDay');
  const query = useGuests(event.id);
  const { guests, toggleArrival } = useArrivals(query.data ?? []);
  const { region } = useDeviceLocale();
  const share = useSharing();
  const bottomInset = useBottomInset();
  const isUpcoming = getCurrentStatus(event, useNow()) === 'sent';
  const [isMessaging, setIsMessaging] = useState(false);
  const plan = planPartyDay(guests);
  const { expectedGuests, arrivedCount } = plan;
  const count = expectedGuests.length;
  const lateCount =
    isUpcoming && arrivedCount > 0 ? listAudience(guests, ['notArrived']).length : 0;

  const header = (
    <Column gap="sm" style={styles.header}>
      <StaleDataBanner query={query} />
      <AllergyCard plan={plan} options={event.replyOptions} />
      <View>
        <SectionHeader title={t('arrivals')}>
          <Text variant="subhead" color="textMuted">
            <Span color="text" weight="semiBold">
              {t('progress', { arrivedCount, count })}
            </Span>{' '}
            {t('familiesHere')}
          </Text>
        </SectionHeader>
        <SegmentBar
          segments={[
            { color: 'rsvpYes', count: arrivedCount },
            { color: 'rsvpPending', count: count - arrivedCount },
          ]}
        />
      </View>
    </Column>
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        subtitle={`${joinLines(event.title)} · ${formatZonedDate(event.startsAt, event.timeZone, 'short')}`}
        onExit={() => navigation.goBack()}
        trailing={
          count > 0 && (
            <IconButton
              label={t('print')}
              icon={PrinterIcon}
              onPress={() =>
                share(async ({ printHtml }) =>
                  printHtml(await renderPartyDaySheet(event, plan, region)),
                )
              }
            />
          )
        }
      />
      <QueryView query={query} skeleton={<ToolSkeleton />}>
        {() =>
          count === 0 ? (
            <WrenMessage title={t('empty.title')} message={t('empty.message')} />
          ) : (
            <List
              data={expectedGuests}
              ListHeaderComponent={header}
              bottomInset={lateCount > 0 ? undefined : bottomInset}
              renderItem={({ item, index }) => (
                <ListCell index={index} itemCount={count} hasLeading={false}>
                  <ArrivalRow event={event} guest={item} onToggle={toggleArrival} />
                </ListCell>
              )}
            />
          )
        }
      </QueryView>
      {lateCount > 0 && (
        <ActionBar hasSurface>
          <Button
            label={t('messageLate', { count: lateCount })}
            icon={MessageCircleIcon}
            onPress={() => setIsMessaging(true)}
          />
        </ActionBar>
      )}
      {isMessaging && (
        <MessageGuestsSheet
          eventId={event.id}
          guests={guests}
          offeredAudiences={['notArrived']}
          onClose={() => setIsMessaging(false)}
        />
      )}
    </Screen>
  );
}

export const PartyDayScreen = createEventScreen(PartyDayList);

const styles = StyleSheet.create({ header: { marginBottom: SPACING.md } });
