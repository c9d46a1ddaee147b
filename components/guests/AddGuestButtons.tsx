import BookUserIcon from 'lucide-react-native/icons/book-user';
import ListPlusIcon from 'lucide-react-native/icons/list-plus';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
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
  const contactsProps = {
    label: t('importContacts'),
    icon: BookUserIcon,
    onPress: () => onPress('contacts'),
  };
  const secondaryProps = isProminent
    ? ({ variant: 'outline' } as const)
    : ({ variant: 'tinted', size: 'small' } as const);

  return (
    <>
      {isProminent && <Button {...contactsProps} />}
      <Row gap="sm">
        <Column fill>
          <ButtonRow>
            {!isProminent && <Button {...contactsProps} {...secondaryProps} />}
            <Button
              label={t('addGuest')}
              icon={UserPlusIcon}
              {...secondaryProps}
              onPress={() => onPress('form')}
            />
          </ButtonRow>
        </Column>
        <IconButton label={t('moreWays')} icon={ListPlusIcon} onPress={() => onPress('menu')} />
      </Row>
    </>
  );
}
