import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SubmitButton } from '@/components/ui/ActionControls';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import {
  formatChangeValue,
  formatEventChange,
  isMajorChange,
  type EventChange,
} from '@/domain/eventChanges';
import type { ActionState } from '@/hooks/useAction';

interface ChangeReviewSheetProps {
  changes: EventChange[];
  action: ActionState;
  onSave: (notifiesGuests: boolean) => void;
  onClose: () => void;
}

/** Shows the old and new values as guests would get them, and asks whether to send them. */
export function ChangeReviewSheet({
  changes,
  action,
  onSave,
  onClose,
}: ChangeReviewSheetProps): ReactElement {
  const { t } = useTranslation(['editor', 'invitation']);
  const [notifiesGuests, setNotifiesGuests] = useState(changes.some(isMajorChange));
  return (
    <Sheet
      title={t('invitation:changes.heading')}
      action={action}
      onClose={onClose}
      actions={
        <SubmitButton
          action={action}
          label={t(notifiesGuests ? 'sentEvent.saveAndNotify' : 'sentEvent.saveQuietly')}
          onPress={() => onSave(notifiesGuests)}
        />
      }
    >
      <ListGroup hasLeading={false}>
        {changes.map(({ field, oldValue, newValue }) => (
          <Column
            key={field}
            accessible
            aria-label={formatEventChange({ field, oldValue, newValue })}
            style={styles.change}
          >
            <Text variant="caption" color="primary">
              {t(`invitation:changes.fields.${field}`)}
            </Text>
            <Text variant="headline" numberOfLines={4}>
              {formatChangeValue(newValue)}
            </Text>
            <Text variant="footnote" color="textMuted" numberOfLines={2} style={styles.oldValue}>
              {formatChangeValue(oldValue)}
            </Text>
          </Column>
        ))}
      </ListGroup>
      <ListGroup>
        <SwitchRow
          title={t('sentEvent.notify')}
          description={t('sentEvent.notifyDescription')}
          value={notifiesGuests}
          onChange={setNotifiesGuests}
        />
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  change: { gap: 2, paddingHorizontal: 14, paddingVertical: SPACING.md },
  oldValue: { textDecorationLine: 'line-through' },
});
