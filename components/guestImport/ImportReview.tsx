import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionBar } from '@/components/ui/ActionBar';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { CheckMark } from '@/components/ui/CheckMark';
import { IconTile } from '@/components/ui/IconTile';
import { List } from '@/components/ui/List';
import { ListCell } from '@/components/ui/ListCell';
import { ListRow } from '@/components/ui/ListRow';
import { Pressable } from '@/components/ui/Pressable';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SIZES, SPACING } from '@/constants/layout';
import { formatPhone } from '@/domain/contactChannels';
import type { GuestImport, RejectedRow } from '@/domain/guestImport';
import { getAddress, type NewRecipient } from '@/domain/recipient';
import { toggleItem } from '@/domain/toggleItem';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { useTheme } from '@/hooks/useTheme';

interface ImportReviewProps extends GuestImport {
  backLabel: string;
  onBack: () => void;
  onImport: (guests: NewRecipient[]) => void;
}

type ReviewItem = { id: string } & ({ guest: NewRecipient } | { row: RejectedRow });

function RejectedRowView({
  row: { lineNumber, text, reason },
}: {
  row: RejectedRow;
}): ReactElement {
  const { t } = useTranslation('guests', { keyPrefix: 'import' });
  const { colors } = useTheme();
  return (
    <View accessible style={{ backgroundColor: colors.errorTint }}>
      <ListRow
        leading={
          <IconTile icon={CircleAlertIcon} tone="error" background="surface" size={SIZES.avatar} />
        }
        title={text || t('wholeList')}
      >
        <Text variant="footnote" color="error">
          {t('line', { lineNumber, reason: t(`reasons.${reason}`) })}
        </Text>
      </ListRow>
    </View>
  );
}

/** Lists the rows that cannot be added, then the guests, each of whom can be left out. */
export function ImportReview({
  guests,
  rejectedRows,
  backLabel,
  onBack,
  onImport,
}: ImportReviewProps): ReactElement {
  const { t } = useTranslation(['guests', 'contacts']);
  const { region } = useDeviceLocale();
  const [skippedAddresses, setSkippedAddresses] = useState<string[]>([]);
  const skipped = new Set(skippedAddresses);
  const selectedGuests = guests.filter((guest) => !skipped.has(getAddress(guest)));
  const items: ReviewItem[] = [
    ...rejectedRows.map((row, index) => ({ id: String(index), row })),
    ...guests.map((guest) => ({ id: getAddress(guest), guest })),
  ];

  function renderGuest(guest: NewRecipient): ReactElement {
    const isSelected = !skipped.has(getAddress(guest));
    const addresses = [guest.email, guest.phoneE164 && formatPhone(guest.phoneE164, region)]
      .filter(Boolean)
      .join(' · ');
    return (
      <Pressable
        role="checkbox"
        aria-label={[guest.name, addresses].filter(Boolean).join(', ')}
        aria-checked={isSelected}
        shrinksOnPress={false}
        onPress={() => setSkippedAddresses(toggleItem(skippedAddresses, getAddress(guest)))}
      >
        <ListRow
          leading={<Avatar name={guest.name} />}
          title={guest.name || addresses}
          subtitle={guest.name && addresses}
          trailing={<CheckMark isChecked={isSelected} />}
        />
      </Pressable>
    );
  }

  const header = (
    <Row style={styles.header}>
      <Column fill>
        <Text variant="label">{t('import.found', { count: guests.length })}</Text>
        {rejectedRows.length > 0 && (
          <Text variant="footnote" color="error">
            {t('import.rejectedCount', { count: rejectedRows.length })}
          </Text>
        )}
      </Column>
      {guests.length > 1 && (
        <Button
          label={t(skipped.size > 0 ? 'import.selectAll' : 'import.deselectAll')}
          variant="text"
          size="small"
          onPress={() => setSkippedAddresses(skipped.size > 0 ? [] : guests.map(getAddress))}
        />
      )}
    </Row>
  );

  return (
    <>
      <List
        data={items}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <ListCell index={index} itemCount={items.length}>
            {'row' in item ? <RejectedRowView row={item.row} /> : renderGuest(item.guest)}
          </ListCell>
        )}
      />
      <ActionBar hasSurface>
        <ButtonRow>
          <Button label={backLabel} variant="tinted" onPress={onBack} />
          <Button
            label={t('contacts:add.guest', { count: selectedGuests.length })}
            isDisabled={selectedGuests.length === 0}
            onPress={() => onImport(selectedGuests)}
          />
        </ButtonRow>
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.touchTarget, marginBottom: SPACING.xs },
});
