import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Wren } from '@/components/brand/Wren';
import { Avatar } from '@/components/ui/Avatar';
import { HeroGradient } from '@/components/ui/Gradients';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import type { User } from '@/domain/user';

const COUNT_NAMES = ['upcoming', 'drafts', 'past'] as const;

interface ProfileCardProps {
  user: User;
  counts: Record<(typeof COUNT_NAMES)[number], number>;
}

export function ProfileCard({ user, counts }: ProfileCardProps): ReactElement {
  const { t } = useTranslation('account');
  return (
    <Column gap="lg">
      <Row gap="md">
        <Avatar name={user.displayName} size={56} tone="turquoise" />
        <Column fill>
          <Text variant="title3">{user.displayName}</Text>
          <Text variant="subhead" color="textMuted">
            {user.email}
          </Text>
        </Column>
      </Row>
      <HeroGradient style={styles.card}>
        <Column fill gap="sm">
          <Text variant="overline" color="heroAccent">
            {t('yourEvents')}
          </Text>
          <Row style={styles.counts}>
            {COUNT_NAMES.map((name) => (
              <Column key={name} accessible>
                <Text variant="title1" color="onHero">
                  {counts[name]}
                </Text>
                <Text variant="footnote" color="onHero">
                  {t(`counts.${name}`)}
                </Text>
              </Column>
            ))}
          </Row>
        </Column>
        <Wren width="26%" />
      </HeroGradient>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xl, borderRadius: RADII.lg },
  counts: { flexWrap: 'wrap', columnGap: SPACING.xxl },
});
