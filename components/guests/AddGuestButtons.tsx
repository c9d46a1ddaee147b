import BookUserIcon from 'lucide-react-native/icons/book-user';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import type { RecipientSource } from './RecipientSheets';

interface AddGuestButtonsProps {
  /** Makes the buttons the screen's main action. */
  isProminent?: boolean;
  onPress: (source: RecipientSource) => void;
}

export function AddGuestButtons({
  isProminent = false,
  onPress,
}: AddGuestButtonsProps): ReactElement {
  const { t } = useTranslation('guests');
  const buttonProps = isProminent
    ? {}
    : ({ variant: 'tinted', size: 'small', style: styles.button } as const);
  return (
    <Column gap="sm" style={!isProminent && styles.row}>
      <Button
        label={t('importContacts')}
        icon={BookUserIcon}
        {...buttonProps}
        onPress={() => onPress('contacts')}
      />
      <Button
        label={t('addGuest')}
        icon={UserPlusIcon}
        variant="outline"
        {...buttonProps}
        onPress={() => onPress('form')}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { flexGrow: 1 },
});
