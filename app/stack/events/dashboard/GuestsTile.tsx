import { useNavigation } from '@react-navigation/native';
import UsersIcon from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MainNavigation } from '@/app/navigation/routes';
import { Tile } from '@/components/ui/Tile';
import { needsAttention, type Guest } from '@/domain/guest';

export function GuestsTile({
  eventId,
  guests,
}: {
  eventId: string;
  guests: Guest[];
}): ReactElement {
  const { t } = useTranslation('dashboard', { keyPrefix: 'tiles' });
  const navigation = useNavigation<MainNavigation>();
  const undeliveredCount = guests.filter(needsAttention).length;

  return (
    <Tile
      title={t('guests')}
      caption={
        undeliveredCount > 0
          ? t('undelivered', { count: undeliveredCount })
          : t('invited', { count: guests.length })
      }
      captionColor={undeliveredCount > 0 ? 'error' : undefined}
      icon={UsersIcon}
      tone="lilac"
      onPress={() => navigation.navigate('GuestList', { eventId })}
    />
  );
}
