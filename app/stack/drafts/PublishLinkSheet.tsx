import { useNavigation } from '@react-navigation/native';
import InfoIcon from 'lucide-react-native/icons/info';
import LinkIcon from 'lucide-react-native/icons/link';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MainNavigation } from '@/app/navigation/routes';
import { ReminderSwitches } from '@/components/replies/ReminderSwitches';
import { SubmitButton } from '@/components/ui/ActionControls';
import { Banner } from '@/components/ui/Banner';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Draft } from '@/domain/draft';
import type { EventContent } from '@/domain/event';
import { useDraftActions } from '@/hooks/useDrafts';
import { useSendDraft } from '@/hooks/useSendDraft';
import { resetToDashboard } from './DraftGate';
import { DraftProblems } from './DraftProblems';

export function PublishLinkSheet({
  draft,
  onClose,
}: {
  draft: Draft<EventContent>;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('share', { keyPrefix: 'intro' });
  const navigation = useNavigation<MainNavigation>();
  const { changeContent } = useDraftActions();
  const eventId = draft.id;
  const publish = useSendDraft(
    eventId,
    (callFunction, version) =>
      callFunction('updateEventLink', { action: 'publish', eventId, version }),
    () => {
      if (navigation.isFocused()) resetToDashboard(navigation, eventId, { showsLink: true });
    },
  );

  return (
    <Sheet
      title={t('title')}
      action={publish}
      onClose={onClose}
      actions={
        <SubmitButton
          action={publish}
          label={t('turnOn')}
          icon={LinkIcon}
          isDisabled={draft.conflict !== null}
          onPress={publish.run}
        />
      }
    >
      <Row gap="lg">
        <IconTile icon={QrCodeIcon} tone="lilac" size={72} />
        <Column fill>
          <Text variant="subhead" color="textMuted">
            {t('message')}
          </Text>
        </Column>
      </Row>
      <Banner
        tone="primary"
        icon={InfoIcon}
        message={t('draftNote', { count: draft.guests.length })}
      />
      {draft.conflict && <DraftProblems draft={draft} />}
      <ReminderSwitches
        content={draft.content}
        onChange={(replyOptions) => changeContent(eventId, { replyOptions })}
      />
    </Sheet>
  );
}
