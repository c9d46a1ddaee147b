import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Wren } from '@/components/brand/Wren';
import { GuestRow } from '@/components/guests/GuestRow';
import { Button } from '@/components/ui/Button';
import { Entrance } from '@/components/ui/Entrance';
import { ListCell } from '@/components/ui/ListCell';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { Guest } from '@/domain/guest';
import { listReplies } from '@/domain/guestListing';

const VISIBLE_REPLY_COUNT = 5;

interface LatestRepliesProps {
  guests: Guest[];
  isUpcoming: boolean;
  onSeeAll: () => void;
}

export function LatestReplies({
  guests,
  isUpcoming,
  onSeeAll,
}: LatestRepliesProps): ReactElement | null {
  const { t } = useTranslation('dashboard');
  const replies = listReplies(guests);
  const visibleReplies = replies.slice(0, VISIBLE_REPLY_COUNT);
  if (replies.length === 0 && !isUpcoming) return null;

  return (
    <View>
      <SectionHeader title={t('replies.title')}>
        {replies.length > 0 && (
          <Button label={t('replies.seeAll')} variant="text" size="small" onPress={onSeeAll} />
        )}
      </SectionHeader>
      {visibleReplies.map((guest, index) => (
        <ListCell key={guest.id} index={index} itemCount={visibleReplies.length}>
          <Entrance accessible>
            <GuestRow guest={guest} />
          </Entrance>
        </ListCell>
      ))}
      {replies.length === 0 && (
        <Surface style={styles.empty}>
          <Wren width={72} />
          <Text variant="headline">{t('replies.emptyTitle')}</Text>
          <Text variant="footnote" color="textMuted" align="center">
            {t('replies.emptyMessage')}
          </Text>
        </Surface>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.xl },
});
