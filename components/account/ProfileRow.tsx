import PencilIcon from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { User } from '@/domain/user';

export function ProfileRow({ user, onEdit }: { user: User; onEdit: () => void }): ReactElement {
  const { t } = useTranslation('account');
  return (
    <Row gap="md">
      <Avatar name={user.displayName} size={56} tone="turquoise" />
      <Column fill>
        <Text variant="title3">{user.displayName}</Text>
        <Text variant="subhead" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </Text>
      </Column>
      <IconButton label={t('editName')} icon={PencilIcon} onPress={onEdit} />
    </Row>
  );
}
