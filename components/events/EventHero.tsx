import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ItemCard } from '@/components/designs/ItemCard';
import { attachShortLastWord } from '@/components/ui/attachShortLastWord';
import { Confetti } from '@/components/ui/Confetti';
import { HeroGradient } from '@/components/ui/Gradients';
import { Pressable } from '@/components/ui/Pressable';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import { formatStart } from '@/domain/dateFormat';
import { countDaysUntilStart } from '@/domain/eventStatus';
import { useTheme } from '@/hooks/useTheme';
import type { EventItemProps } from './EventRow';
import { EventTitle } from './EventTitle';
import { describeSummary, RsvpSummaryView, SaveTheDateSummary } from './RsvpSummaryView';

function Countdown({ dayCount }: { dayCount: number }): ReactElement {
  const { t } = useTranslation('events');
  if (dayCount === 0)
    return (
      <Text variant="display" color="onHero">
        {t('hero.today')}
      </Text>
    );
  return (
    <Row style={styles.countdown}>
      <Text variant="countdown" color="onHero">
        {dayCount}
      </Text>
      <Text variant="label" color="onHero">
        {t('hero.daysToGo', { count: dayCount })}
      </Text>
    </Row>
  );
}

/** The next event, with its countdown. */
export function EventHero({
  event,
  template,
  summary,
  now,
  isCoHost,
  onPress,
}: EventItemProps): ReactElement {
  const { t } = useTranslation('events');
  const { colors, shadows } = useTheme();
  const start = formatStart(event, 'short');

  return (
    <Pressable
      aria-label={[t('hero.overline'), event.title, start, ...describeSummary(event, summary)].join(
        ', ',
      )}
      onPress={onPress}
      style={[styles.hero, { backgroundColor: colors.surface, boxShadow: shadows.raised }]}
    >
      <HeroGradient style={styles.cover}>
        <View style={[styles.disc, { backgroundColor: colors.heroHighlight }]} />
        <Confetti arrangement="trailingEdge" />
        <View style={styles.card}>
          <ItemCard content={event} template={template} />
        </View>
        <Column fill gap="md" style={styles.details}>
          <Column gap="xs">
            <Text variant="overline" color="heroAccent">
              {t(isCoHost ? 'hero.coHostOverline' : 'hero.overline')}
            </Text>
            <EventTitle title={event.title} color="onHero" numberOfLines={3} />
            <Text variant="subhead" weight="medium" color="onHero">
              {attachShortLastWord(start)}
            </Text>
          </Column>
          <Countdown dayCount={countDaysUntilStart(event, now)} />
        </Column>
      </HeroGradient>
      <View style={styles.summary}>
        {event.kind === 'saveTheDate' ? (
          <SaveTheDateSummary summary={summary} />
        ) : (
          <RsvpSummaryView summary={summary} />
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: RADII.lg },
  cover: {
    flexDirection: 'row',
    gap: SPACING.xxl,
    padding: SPACING.lg,
    paddingLeft: SPACING.xl,
    borderTopLeftRadius: RADII.lg,
    borderTopRightRadius: RADII.lg,
    overflow: 'hidden',
  },
  disc: {
    position: 'absolute',
    top: '-20%',
    right: '50%',
    height: '140%',
    aspectRatio: 1,
    borderRadius: RADII.full,
  },
  card: { width: '43%', alignSelf: 'center', transform: [{ rotate: '-3deg' }] },
  details: { justifyContent: 'space-between', paddingTop: SPACING.sm },
  countdown: { alignItems: 'baseline', flexWrap: 'wrap', columnGap: SPACING.sm },
  summary: { paddingHorizontal: SPACING.lg, paddingTop: 14, paddingBottom: SPACING.md },
});
