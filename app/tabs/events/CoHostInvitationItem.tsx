import XIcon from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DesignThumbnail } from '@/components/designs/DesignThumbnail';
import { ActionButton } from '@/components/ui/ActionControls';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { TintGradient } from '@/components/ui/Gradients';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { CoHostInvitation } from '@/domain/coHost';
import { formatZonedDate } from '@/domain/dateFormat';
import { joinLines } from '@/domain/joinLines';
import { useCallable } from '@/hooks/useCallable';
import { useDesigns } from '@/hooks/useDesigns';
import { useFailureToast } from '@/hooks/useFailureToast';

export function CoHostInvitationItem({
  invitation,
}: {
  invitation: CoHostInvitation;
}): ReactElement {
  const { t } = useTranslation('coHosts', { keyPrefix: 'invitation' });
  const { eventId, inviterName: name, title, startsAt, timeZone } = invitation;
  const design = useDesigns().data?.find(({ id }) => id === invitation.designId);
  const [isDeclining, setIsDeclining] = useState(false);
  const accept = useCallable('updateCoHosts');
  const decline = useCallable('updateCoHosts');
  useFailureToast(accept);

  return (
    <TintGradient tone="yellow" style={styles.invitation}>
      <View style={styles.card}>
        <DesignThumbnail design={design} />
      </View>
      <Column fill>
        <Text variant="label">{t('title', { name })}</Text>
        <Text variant="footnote" color="textMuted" numberOfLines={3}>
          {joinLines(title)} · {formatZonedDate(startsAt, timeZone, 'monthDay')}
        </Text>
      </Column>
      <Row>
        <ActionButton
          action={accept}
          label={t('accept')}
          size="small"
          onPress={() => accept.run({ action: 'accept', eventId })}
        />
        <IconButton
          label={t('declineLabel', { title })}
          icon={XIcon}
          variant="plain"
          onPress={() => setIsDeclining(true)}
        />
      </Row>
      {isDeclining && (
        <ConfirmationSheet
          {...t('decline', { name, returnObjects: true })}
          action={decline}
          onConfirm={() => decline.run({ action: 'leave', eventId })}
          onCancel={() => setIsDeclining(false)}
        />
      )}
    </TintGradient>
  );
}

const styles = StyleSheet.create({
  invitation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.md,
  },
  card: { width: 36 },
});
