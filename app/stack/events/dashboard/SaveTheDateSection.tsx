import { useNavigation } from '@react-navigation/native';
import SendIcon from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MainNavigation } from '@/app/navigation/routes';
import { Wren } from '@/components/brand/Wren';
import { Button } from '@/components/ui/Button';
import { MessageText } from '@/components/ui/Message';
import { Surface } from '@/components/ui/Surface';
import { TileGrid } from '@/components/ui/Tile';
import { SPACING } from '@/constants/layout';
import type { PublishedEvent } from '@/domain/event';
import { changeSchedule } from '@/domain/eventSchedule';
import type { Guest } from '@/domain/guest';
import { recipientSchema } from '@/domain/recipient';
import { useDesigns } from '@/hooks/useDesigns';
import { GuestsTile } from './GuestsTile';

export function SaveTheDateSection({
  event,
  guests,
  isUpcoming,
}: {
  event: PublishedEvent;
  guests: Guest[];
  isUpcoming: boolean;
}): ReactElement {
  const { t } = useTranslation('dashboard', { keyPrefix: 'saveTheDate' });
  const navigation = useNavigation<MainNavigation>();
  const category = useDesigns().data?.find(({ id }) => id === event.designId)?.category;

  function startInvitation(): void {
    const { title, hostName, location, details } = event;
    navigation.navigate('ChooseDesign', {
      kind: 'invitation',
      category,
      target: {
        editor: null,
        content: {
          title,
          hostName,
          location,
          details,
          ...changeSchedule(event, { isAllDay: false }),
        },
        guests: guests.map((guest) => recipientSchema.parse(guest)),
      },
    });
  }

  return (
    <>
      <TileGrid>
        <GuestsTile eventId={event.id} guests={guests} />
      </TileGrid>
      {isUpcoming && (
        <Surface style={styles.prompt}>
          <View style={styles.wren}>
            <Wren width={84} />
          </View>
          <MessageText title={t('nextTitle')} message={t('nextMessage')} />
          <Button label={t('sendInvitation')} icon={SendIcon} onPress={startInvitation} />
        </Surface>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACING.md, padding: SPACING.lg },
  wren: { alignItems: 'center' },
});
