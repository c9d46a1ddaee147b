import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MainScreenProps } from '@/app/navigation/routes';
import { ItemThumbnail } from '@/components/designs/ItemCard';
import { ActionBar } from '@/components/ui/ActionBar';
import { SubmitButton } from '@/components/ui/ActionControls';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FieldGroup } from '@/components/ui/FieldGroup';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { MessageText } from '@/components/ui/Message';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/layout';
import { formatStart } from '@/domain/dateFormat';
import { listUpcomingEventsOf } from '@/domain/eventStatus';
import { joinLines } from '@/domain/joinLines';
import { isDeletionConfirmed } from '@/domain/user';
import { useSignedInUser, useSignOut } from '@/hooks/useAccount';
import { useCallable } from '@/hooks/useCallable';
import { useEvents } from '@/hooks/useEvents';
import { useNow } from '@/hooks/useNow';
import { useManageSubscription } from '@/hooks/usePurchases';

export function DeleteAccountScreen({
  navigation,
}: MainScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation('account');
  const user = useSignedInUser();
  const events = useEvents();
  const upcomingEvents = listUpcomingEventsOf(events.data ?? [], user.id, useNow());
  const manageSubscription = useManageSubscription();
  const [cancelsEvents, setCancelsEvents] = useState(true);
  const [confirmation, setConfirmation] = useState('');
  const signOut = useSignOut();
  const deleteAccount = useCallable('deleteAccount', signOut.run);

  return (
    <Screen>
      <ScreenHeader
        title={t('deletion.title')}
        subtitle={user.email}
        onExit={() => navigation.goBack()}
      />
      <ScrollBody>
        <Column gap="lg" style={styles.heading}>
          <IconTile icon={TrashIcon} tone="error" size={64} />
          <MessageText title={t('deletion.heading')} message={t('deletion.message')} />
        </Column>
        <Banner
          tone="warning"
          icon={CreditCardIcon}
          title={t('deletion.billingTitle')}
          message={t('deletion.billing')}
        >
          {user.tierStore && (
            <Button
              label={t('manageSubscription')}
              variant="text"
              size="small"
              onPress={manageSubscription}
            />
          )}
        </Banner>
        {upcomingEvents.length > 0 && (
          <View>
            <SectionHeader title={t('deletion.upcoming')} />
            <ListGroup hasLeading={false}>
              <SwitchRow
                title={t('deletion.cancelsEvents')}
                description={cancelsEvents ? undefined : t('deletion.silentWarning')}
                value={cancelsEvents}
                onChange={setCancelsEvents}
              />
              {upcomingEvents.map((event) => (
                <ListRow
                  key={event.id}
                  leading={
                    <View style={styles.card}>
                      <ItemThumbnail content={event} />
                    </View>
                  }
                  title={joinLines(event.title)}
                  subtitle={formatStart(event, 'long')}
                />
              ))}
            </ListGroup>
          </View>
        )}
      </ScrollBody>
      <ActionBar hasSurface>
        <FieldGroup>
          <TextField
            label={t('deletion.confirmation')}
            value={confirmation}
            onChangeText={setConfirmation}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </FieldGroup>
        <SubmitButton
          action={deleteAccount}
          label={t('deletion.submit')}
          variant="destructive"
          isDisabled={!isDeletionConfirmed(confirmation) || !events.data}
          onPress={() => deleteAccount.run({ cancelsEvents })}
        />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingVertical: SPACING.md },
  card: { width: 32 },
});
