import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Pressable } from '@/components/ui/Pressable';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SIZES } from '@/constants/layout';
import { formatNameList } from '@/domain/personNames';
import { getClaimedQuantity, getRemainingQuantity, type PotluckItem } from '@/domain/potluck';
import { getPotluckIcon } from './potluckIcons';

interface PotluckRowProps {
  item: PotluckItem;
  getGuestName: (guestId: string) => string;
  /** Omitted when the list can no longer be edited. */
  onPress?: () => void;
}

export function PotluckRow({ item, getGuestName, onPress }: PotluckRowProps): ReactElement {
  const { t } = useTranslation('potluck');
  const claimedCount = getClaimedQuantity(item);
  const remainingCount = getRemainingQuantity(item);
  const progress = t('progress', { claimedCount, neededCount: item.qtyNeeded });
  const names = item.claims.map(({ guestId, qty }) =>
    t('claim', { name: getGuestName(guestId), count: qty }),
  );
  const claimants = formatNameList(names, names.length) || t('unclaimed');

  const status =
    remainingCount === 0 ? (
      <Badge label={progress} tone="success" icon={CheckIcon} />
    ) : (
      <Column gap="xs" style={styles.progress}>
        <Text variant="footnote" color="textMuted" align="right">
          {progress}
        </Text>
        <SegmentBar
          height={6}
          segments={[
            { color: 'primary', count: claimedCount },
            { color: 'disabled', count: remainingCount },
          ]}
        />
      </Column>
    );
  return (
    <Pressable
      aria-label={`${item.name}, ${progress}, ${claimants}`}
      disabled={!onPress}
      shrinksOnPress={false}
      onPress={onPress}
    >
      <ListRow
        leading={<IconTile {...getPotluckIcon(item.name)} size={SIZES.avatar} />}
        title={item.name}
        trailing={status}
      >
        <Text variant="footnote" color="textMuted">
          {claimants}
        </Text>
      </ListRow>
    </Pressable>
  );
}

const styles = StyleSheet.create({ progress: { minWidth: 60 } });
