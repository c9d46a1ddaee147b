import LockIcon from 'lucide-react-native/icons/lock';
import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import PlusIcon from 'lucide-react-native/icons/plus';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createEventScreen, type EventScreenProps } from '@/app/stack/events/EventGate';
import { WrenMessage } from '@/components/brand/WrenMessage';
import { ToolClosedNote } from '@/components/events/ToolClosedNote';
import { ToolHero } from '@/components/events/ToolHero';
import { ToolSkeleton } from '@/components/events/ToolSkeleton';
import { PollOptionCard } from '@/components/polls/PollOptionCard';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView, StaleDataBanner } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Column } from '@/components/ui/Stack';
import { Tabs } from '@/components/ui/Tabs';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { getCurrentStatus } from '@/domain/eventStatus';
import { rankPollOptions, type Poll } from '@/domain/poll';
import { useCallable } from '@/hooks/useCallable';
import { useHasPaidAccess } from '@/hooks/useEntitlement';
import { usePolls } from '@/hooks/useEventTools';
import { useGuestNames, useGuests } from '@/hooks/useGuests';
import { useNow } from '@/hooks/useNow';
import { NewPollSheet } from './NewPollSheet';
import { PollResultSheet } from './PollResultSheet';

function Polls({ navigation, event }: EventScreenProps<'Polls'>): ReactElement {
  const { t } = useTranslation('polls');
  const polls = usePolls(event.id);
  const guestCount = useGuests(event.id).data?.length ?? 0;
  const getGuestName = useGuestNames(event.id);
  const hasPaidAccess = useHasPaidAccess(event);
  const isUpcoming = getCurrentStatus(event, useNow()) === 'sent';
  const [selectedId, setSelectedId] = useState('');
  const [sheet, setSheet] = useState<'add' | 'result' | 'remove' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const remove = useCallable('updatePolls', closeSheet);
  const poll = polls.data?.find(({ id }) => id === selectedId) ?? polls.data?.at(-1);

  function startPoll(): void {
    if (hasPaidAccess) setSheet('add');
    else navigation.navigate('Paywall', { feature: 'polls' });
  }

  /** Selecting the poll keeps the sheet on it if another host adds one meanwhile. */
  function openPollSheet(name: 'result' | 'remove', { id }: Poll): void {
    setSelectedId(id);
    setSheet(name);
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        subtitle={event.title}
        onExit={() => navigation.goBack()}
        trailing={
          poll && (
            <IconButton
              label={t('removal.open')}
              icon={TrashIcon}
              onPress={() => openPollSheet('remove', poll)}
            />
          )
        }
      />
      <QueryView query={polls} skeleton={<ToolSkeleton />}>
        {(data) =>
          !poll ? (
            <WrenMessage title={t('empty.title')} message={t('empty.message')} />
          ) : (
            <>
              {data.length > 1 && (
                <View style={styles.tabs}>
                  <Tabs
                    options={data.map(({ id }, index) => ({
                      value: id,
                      label: t('tab', { number: index + 1 }),
                    }))}
                    value={poll.id}
                    onChange={setSelectedId}
                  />
                </View>
              )}
              <ScrollBody>
                <StaleDataBanner query={polls} />
                <ToolHero event={event}>
                  <Column fill gap="xs">
                    <Text variant="overline" color="heroAccent">
                      {t('overline')}
                    </Text>
                    <Text role="heading" variant="title2" color="onHero">
                      {poll.question}
                    </Text>
                    <Text variant="subhead" color="onHero">
                      {t('turnout', {
                        voteCount: poll.votes.length,
                        count: Math.max(guestCount, poll.votes.length),
                      })}
                    </Text>
                  </Column>
                </ToolHero>
                {rankPollOptions(poll).map((tally) => (
                  <PollOptionCard key={tally.option} tally={tally} getGuestName={getGuestName} />
                ))}
                <Text variant="footnote" color="textMuted" align="center">
                  {t('rule')}
                </Text>
              </ScrollBody>
            </>
          )
        }
      </QueryView>
      <ActionBar>
        <ToolClosedNote event={event} />
        {isUpcoming && (
          <ButtonRow>
            <Button
              label={t('add')}
              icon={hasPaidAccess ? PlusIcon : LockIcon}
              variant={poll ? 'outline' : 'primary'}
              onPress={startPoll}
            />
            {poll && (
              <Button
                label={t('result.open')}
                icon={MegaphoneIcon}
                isDisabled={poll.votes.length === 0}
                onPress={() => openPollSheet('result', poll)}
              />
            )}
          </ButtonRow>
        )}
      </ActionBar>
      {sheet === 'add' && (
        <NewPollSheet eventId={event.id} onAdded={setSelectedId} onClose={closeSheet} />
      )}
      {sheet === 'result' && poll && <PollResultSheet poll={poll} onClose={closeSheet} />}
      {sheet === 'remove' && (
        <ConfirmationSheet
          title={t('removal.title')}
          message={t('removal.message')}
          confirmLabel={t('removal.confirm')}
          action={remove}
          onConfirm={() => remove.run({ action: 'remove', eventId: event.id, pollId: selectedId })}
          onCancel={closeSheet}
        />
      )}
    </Screen>
  );
}

export const PollsScreen = createEventScreen(Polls);

const styles = StyleSheet.create({ tabs: { marginBottom: SPACING.md } });
