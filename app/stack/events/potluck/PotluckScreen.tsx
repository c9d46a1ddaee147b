import PlusIcon from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createEventScreen, type EventScreenProps } from '@/app/stack/events/EventGate';
import { WrenMessage } from '@/components/brand/WrenMessage';
import { ToolClosedNote } from '@/components/events/ToolClosedNote';
import { ToolHero } from '@/components/events/ToolHero';
import { ToolSkeleton } from '@/components/events/ToolSkeleton';
import { PotluckProgress } from '@/components/potluck/PotluckProgress';
import { PotluckRow } from '@/components/potluck/PotluckRow';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { QueryView, StaleDataBanner } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { getCurrentStatus } from '@/domain/eventStatus';
import { getRemainingQuantity, summarizePotluck, type PotluckItem } from '@/domain/potluck';
import { usePotluckItems } from '@/hooks/useEventTools';
import { useGuestNames } from '@/hooks/useGuests';
import { useNow } from '@/hooks/useNow';
import { createId } from '@/services/device/createId';
import { PotluckItemSheet } from './PotluckItemSheet';

function Potluck({ navigation, event }: EventScreenProps<'Potluck'>): ReactElement {
  const { t } = useTranslation('potluck');
  const items = usePotluckItems(event.id);
  const getGuestName = useGuestNames(event.id);
  const isUpcoming = getCurrentStatus(event, useNow()) === 'sent';
  const [sheetItemId, setSheetItemId] = useState<string | null>(null);

  function renderSection(title: string, sectionItems: PotluckItem[]): ReactElement | null {
    if (sectionItems.length === 0) return null;
    const { claimedCount, neededCount } = summarizePotluck(sectionItems);
    return (
      <View>
        <SectionHeader title={title}>
          {claimedCount < neededCount && (
            <Text variant="subhead" color="textMuted">
              {t('remaining', { count: neededCount - claimedCount })}
            </Text>
          )}
        </SectionHeader>
        <ListGroup>
          {sectionItems.map((item) => (
            <PotluckRow
              key={item.id}
              item={item}
              getGuestName={getGuestName}
              onPress={isUpcoming ? () => setSheetItemId(item.id) : undefined}
            />
          ))}
        </ListGroup>
      </View>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('title')} subtitle={event.title} onExit={() => navigation.goBack()} />
      <QueryView query={items} skeleton={<ToolSkeleton />}>
        {(data) =>
          data.length === 0 ? (
            <WrenMessage title={t('empty.title')} message={t('empty.message')} />
          ) : (
            <ScrollBody>
              <StaleDataBanner query={items} />
              <ToolHero event={event}>
                <PotluckProgress items={data} />
              </ToolHero>
              {renderSection(
                t('needed'),
                data.filter((item) => getRemainingQuantity(item) > 0),
              )}
              {renderSection(
                t('covered'),
                data.filter((item) => getRemainingQuantity(item) === 0),
              )}
            </ScrollBody>
          )
        }
      </QueryView>
      <ActionBar>
        <ToolClosedNote event={event} />
        {isUpcoming && (
          <Button label={t('add')} icon={PlusIcon} onPress={() => setSheetItemId(createId())} />
        )}
      </ActionBar>
      {sheetItemId !== null && (
        <PotluckItemSheet
          eventId={event.id}
          itemId={sheetItemId}
          item={items.data?.find(({ id }) => id === sheetItemId)}
          onClose={() => setSheetItemId(null)}
        />
      )}
    </Screen>
  );
}

export const PotluckScreen = createEventScreen(Potluck);
