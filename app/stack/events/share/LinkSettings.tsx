import CopyIcon from 'lucide-react-native/icons/copy';
import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { Column, Row } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { PublishedEvent } from '@/domain/event';
import { useCallable } from '@/hooks/useCallable';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSharing } from '@/hooks/useSharing';
import { showToast } from '@/stores/toastStore';

export function LinkSettings({
  eventId,
  link: { url, isOpen },
}: {
  eventId: string;
  link: NonNullable<PublishedEvent['shareLink']>;
}): ReactElement {
  const { t } = useTranslation('share');
  const share = useSharing();
  const isOnline = useIsOnline();
  const [isReplacing, setIsReplacing] = useState(false);
  const [requestedValue, setRequestedValue] = useState(isOpen);
  const toggle = useCallable('updateEventLink');
  const replace = useCallable('updateEventLink', () => setIsReplacing(false));
  useFailureToast(toggle);

  function setOpen(value: boolean): void {
    setRequestedValue(value);
    toggle.run({ action: value ? 'open' : 'close', eventId });
  }

  return (
    <View>
      <ListGroup hasLeading={false}>
        <Row gap="md" style={styles.link}>
          <Column fill>
            <Text variant="caption" color="textMuted">
              {t('link')}
            </Text>
            <Text weight="medium" numberOfLines={1} ellipsizeMode="middle">
              {url.replace(/^https?:\/\//, '')}
            </Text>
          </Column>
          <Button
            label={t('copy')}
            icon={CopyIcon}
            variant="tinted"
            size="small"
            isDisabled={!isOpen}
            onPress={() =>
              share(({ copyText }) => copyText(url).then(() => showToast({ message: t('copied') })))
            }
          />
        </Row>
        <SwitchRow
          title={t('isOpen')}
          description={t(isOpen ? 'openDescription' : 'closedDescription')}
          value={toggle.isPending ? requestedValue : isOpen}
          isDisabled={!isOnline || toggle.isPending}
          onChange={setOpen}
        />
      </ListGroup>
      <Button
        label={t('replace.open')}
        icon={RefreshCwIcon}
        variant="text"
        size="small"
        onPress={() => setIsReplacing(true)}
      />
      {isReplacing && (
        <ConfirmationSheet
          title={t('replace.title')}
          message={t('replace.message')}
          confirmLabel={t('replace.confirmLabel')}
          action={replace}
          onConfirm={() => replace.run({ action: 'replace', eventId, previousUrl: url })}
          onCancel={() => setIsReplacing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  link: { paddingVertical: SPACING.sm, paddingLeft: 14, paddingRight: SPACING.sm },
});
