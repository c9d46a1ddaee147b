import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

const EXIT_ICONS = { back: ChevronLeftIcon, close: XIcon };

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  exitKind?: keyof typeof EXIT_ICONS;
  onExit: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  exitKind = 'back',
  onExit,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const lineProps = {
    align: 'center',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_FONT_SCALE.constrained,
  } as const;
  return (
    <Row style={styles.header}>
      <View style={styles.side}>
        <IconButton label={t(exitKind)} icon={EXIT_ICONS[exitKind]} onPress={onExit} />
      </View>
      <Column fill>
        {!!title && (
          <Text role="heading" variant="headline" {...lineProps}>
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text variant="caption" color="textMuted" {...lineProps}>
            {subtitle}
          </Text>
        )}
      </Column>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
  side: { minWidth: 60 },
  trailing: { alignItems: 'flex-end' },
});
