import CrownIcon from 'lucide-react-native/icons/crown';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Pressable } from '@/components/ui/Pressable';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { Column, Row } from '@/components/ui/Stack';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { formatNameList } from '@/domain/personNames';
import type { OptionTally } from '@/domain/poll';
import { useTheme } from '@/hooks/useTheme';

const MAX_AVATAR_COUNT = 3;

interface PollOptionCardProps {
  tally: OptionTally;
  getGuestName: (guestId: string) => string;
}

/** One option's share of the votes. A press shows every voter's name. */
export function PollOptionCard({
  tally: { option, guestIds, percent, isLeading },
  getGuestName,
}: PollOptionCardProps): ReactElement {
  const { t } = useTranslation('polls');
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const names = guestIds.map(getGuestName);
  const voters = formatNameList(names, isExpanded ? names.length : MAX_AVATAR_COUNT);
  const voteCount = t('voteCount', { count: names.length });
  return (
    <Pressable
      aria-label={[option, voteCount, voters].filter(Boolean).join(', ')}
      aria-expanded={isExpanded}
      disabled={names.length <= MAX_AVATAR_COUNT}
      shrinksOnPress={false}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <Surface
        style={[
          styles.card,
          isLeading && {
            borderColor: colors.primary,
            boxShadow: `inset 0 0 0 1px ${colors.primary}`,
          },
        ]}
      >
        <Row gap="sm">
          <Row fill gap="sm" style={styles.title}>
            <Text variant="headline">{option}</Text>
            {isLeading && <Badge label={t('leading')} tone="primary" icon={CrownIcon} />}
          </Row>
          <Text variant="headline" color={isLeading ? 'primary' : 'text'}>
            {t('percent', { percent })}
          </Text>
        </Row>
        <SegmentBar
          segments={[
            { color: isLeading ? 'primary' : 'inputBorder', count: percent },
            { color: 'fill', count: 100 - percent },
          ]}
        />
        <Row gap="sm">
          {names.length > 0 && (
            <Row>
              {names.slice(0, MAX_AVATAR_COUNT).map((name, index) => (
                <Avatar key={guestIds[index]} name={name} size={26} />
              ))}
            </Row>
          )}
          <Column fill>
            <Text variant="footnote" color="textMuted">
              {voters || t('noVotes')}
            </Text>
          </Column>
          <Text variant="footnote" color="textMuted">
            {voteCount}
          </Text>
        </Row>
      </Surface>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  title: { flexWrap: 'wrap', rowGap: 0 },
});
