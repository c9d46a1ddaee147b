import FlagIcon from 'lucide-react-native/icons/flag';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Pressable } from '@/components/ui/Pressable';
import { Column, Row } from '@/components/ui/Stack';
import { Span, Text } from '@/components/ui/Text';
import { GUTTER, SIZES, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import type { Ad } from '@/domain/ad';

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE.constrained };

interface AdBannerProps extends Pick<Ad, 'advertiser' | 'headline' | 'callToAction'> {
  logo: ReactNode;
  onPress: () => void;
  onReport?: () => void;
}

export function AdBanner({
  advertiser,
  headline,
  callToAction,
  logo,
  onPress,
  onReport,
}: AdBannerProps): ReactElement {
  const { t } = useTranslation('ads');
  return (
    <Row style={styles.banner}>
      <Pressable
        role="link"
        aria-label={[t('label'), advertiser, headline, callToAction].join(', ')}
        shrinksOnPress={false}
        onPress={onPress}
        style={styles.creative}
      >
        {logo}
        <Column fill>
          <Text variant="label" weight="medium" {...LINE_PROPS}>
            {headline}
          </Text>
          <Text variant="caption" color="textMuted" {...LINE_PROPS}>
            <Span weight="bold">{t('label')}</Span> · {advertiser}
          </Text>
        </Column>
        <Text variant="label" color="primary" {...LINE_PROPS}>
          {callToAction}
        </Text>
      </Pressable>
      {onReport && (
        <IconButton
          label={t('report.title')}
          icon={FlagIcon}
          variant="plain"
          onPress={onReport}
          style={styles.reportButton}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: GUTTER + SPACING.xs },
  creative: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: SIZES.touchTarget,
  },
  reportButton: { marginRight: -SPACING.md },
});
