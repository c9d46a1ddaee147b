import BookUserIcon from 'lucide-react-native/icons/book-user';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import XIcon from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ItemThumbnail } from '@/components/designs/ItemCard';
import { RecipientSheets, type RecipientSource } from '@/components/guests/RecipientSheets';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Pressable } from '@/components/ui/Pressable';
import { Column, Row } from '@/components/ui/Stack';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { getAddresseeName, type CardContent } from '@/domain/card';
import { LIMITS } from '@/domain/limits';
import { formatAddress, getDisplayName, type Recipient } from '@/domain/recipient';
import { useDesignTemplate } from '@/hooks/useDesigns';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { useRecipientActions } from '@/hooks/useRecipientActions';

/** More would push the choice of time off the screen. */
const COLLAPSED_COUNT = 3;

interface CardRecipientsFieldProps {
  content: CardContent;
  recipients: Recipient[];
  onChange: (recipients: Recipient[]) => void;
}

function RecipientLine({
  recipient,
  onEdit,
  onRemove,
}: {
  recipient: Recipient;
  onEdit: () => void;
  onRemove: () => void;
}): ReactElement {
  const { t } = useTranslation('cards');
  const { region } = useDeviceLocale();
  const name = getDisplayName(recipient, region);
  const address = recipient.name && formatAddress(recipient, region);

  return (
    <Row>
      <Pressable
        aria-label={[name, address].filter(Boolean).join(', ')}
        shrinksOnPress={false}
        onPress={onEdit}
        style={styles.recipient}
      >
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
        {address !== '' && (
          <Text variant="footnote" color="textMuted" numberOfLines={1}>
            {address}
          </Text>
        )}
      </Pressable>
      <IconButton
        label={t('send.remove', { name })}
        icon={XIcon}
        variant="plain"
        onPress={onRemove}
        style={styles.removeButton}
      />
    </Row>
  );
}

/** The card beside the people it goes to. */
export function CardRecipientsField({
  content,
  recipients,
  onChange,
}: CardRecipientsFieldProps): ReactElement {
  const { t } = useTranslation(['cards', 'guests']);
  const tint = useDesignTemplate(content.designId).data?.colors.tint;
  const limitMessage = t('send.limit', { limit: LIMITS.recipientsPerCard });
  const actions = useRecipientActions({
    recipients,
    capacity: LIMITS.recipientsPerCard,
    limitMessage,
    onChange,
  });
  const [sheetTarget, setSheetTarget] = useState<RecipientSource | Recipient>();

  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRecipients = isExpanded ? recipients : recipients.slice(-COLLAPSED_COUNT);

  return (
    <Surface style={styles.panel}>
      <View style={[styles.stage, { backgroundColor: tint }]}>
        <ItemThumbnail
          content={{ ...content, recipientName: getAddresseeName(content, recipients[0]) }}
        />
      </View>
      <Column fill gap="xs" style={styles.list}>
        <Text role="heading" variant="overline" color="textMuted">
          {t('send.sendTo')}
        </Text>
        <Column style={styles.recipients}>
          {recipients.length === 0 && (
            <Text variant="footnote" color="textMuted">
              {t('send.noRecipients')}
            </Text>
          )}
          {visibleRecipients.map((recipient) => (
            <RecipientLine
              key={recipient.id}
              recipient={recipient}
              onEdit={() => setSheetTarget(recipient)}
              onRemove={() => actions.remove(recipient)}
            />
          ))}
          {visibleRecipients.length < recipients.length && (
            <Button
              label={t('send.showAll', { count: recipients.length })}
              trailingIcon={ChevronDownIcon}
              variant="text"
              size="small"
              onPress={() => setIsExpanded(true)}
              style={styles.showAll}
            />
          )}
        </Column>
        {recipients.length < LIMITS.recipientsPerCard ? (
          <>
            <Button
              label={t('send.add')}
              icon={UserPlusIcon}
              variant="tinted"
              size="small"
              onPress={() => setSheetTarget('form')}
            />
            <Button
              label={t('guests:importContacts')}
              icon={BookUserIcon}
              variant="text"
              size="small"
              onPress={() => setSheetTarget('contacts')}
            />
          </>
        ) : (
          <Text variant="footnote" color="textMuted">
            {limitMessage}
          </Text>
        )}
      </Column>
      {sheetTarget && (
        <RecipientSheets
          target={sheetTarget}
          role="recipient"
          actions={actions}
          onClose={() => setSheetTarget(undefined)}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', borderRadius: RADII.lg, overflow: 'hidden' },
  stage: { width: '39%', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xl },
  list: { padding: 14, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  recipients: { flexGrow: 1, marginBottom: SPACING.xs },
  recipient: { flex: 1, justifyContent: 'center', minHeight: SIZES.touchTarget },
  showAll: { alignSelf: 'flex-start' },
  removeButton: { marginRight: -SPACING.md },
});
