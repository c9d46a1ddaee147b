import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import EyeIcon from 'lucide-react-native/icons/eye';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LeaveConfirmation } from '@/app/navigation/LeaveConfirmation';
import { ToolClosedNote } from '@/components/events/ToolClosedNote';
import { ActionBar } from '@/components/ui/ActionBar';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { IconLabel } from '@/components/ui/IconLabel';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import type { PublishedEvent } from '@/domain/event';
import { LIMITS } from '@/domain/limits';
import { useCallable } from '@/hooks/useCallable';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTheme } from '@/hooks/useTheme';
import { createId } from '@/services/device/createId';

export function PostComposer({
  event,
  guestCount,
}: {
  event: PublishedEvent;
  guestCount: number;
}): ReactElement {
  const { t } = useTranslation(['board', 'common']);
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [body, setBody] = useState('');
  const [requestId, setRequestId] = useState(createId);
  const post = useCallable('updateBoard', (_response, request) => {
    // What was typed during the request stays.
    setBody((typed) => ('body' in request ? typed.replace(request.body, '') : typed));
    setRequestId(createId());
  });
  const hasText = body.trim() !== '';

  return (
    <ActionBar hasSurface>
      {post.failure && <Banner tone="error" message={post.failure.message} />}
      <ToolClosedNote event={event} />
      <Row gap="sm">
        <Column fill>
          <IconLabel
            icon={EyeIcon}
            label={t('audience', { count: guestCount })}
            variant="caption"
          />
        </Column>
        <Text variant="caption" color="textMuted">
          {t('common:characterCount', { length: body.length, maxLength: LIMITS.postLength })}
        </Text>
      </Row>
      <Row gap="sm" style={styles.controls}>
        <Column fill style={[styles.field, { borderColor: colors.inputBorder }]}>
          <TextInput
            aria-label={t('input')}
            placeholder={t('input')}
            value={body}
            onChangeText={setBody}
            maxLength={LIMITS.postLength}
            multiline
            style={styles.input}
          />
        </Column>
        <IconButton
          label={t('post')}
          icon={ArrowUpIcon}
          variant="primary"
          isDisabled={!hasText || !isOnline || post.isPending}
          onPress={() => post.run({ action: 'post', eventId: event.id, requestId, body })}
        />
      </Row>
      <LeaveConfirmation hasChanges={hasText} {...t('leave', { returnObjects: true })} />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'flex-end' },
  field: { justifyContent: 'center', borderWidth: 1, borderRadius: RADII.lg },
  input: {
    minHeight: SIZES.touchTarget,
    maxHeight: 110,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
  },
});
