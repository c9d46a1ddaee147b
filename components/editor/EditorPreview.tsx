import MaximizeIcon from 'lucide-react-native/icons/maximize-2';
import PaletteIcon from 'lucide-react-native/icons/palette';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardViewer } from '@/components/designs/CardViewer';
import { EnvelopeScene } from '@/components/designs/EnvelopeScene';
import { AspectFit } from '@/components/ui/AspectFit';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { CARD_ASPECT_RATIO, GUTTER, SPACING } from '@/constants/layout';
import type { DesignColors } from '@/domain/design';
import { useIsKeyboardVisible } from '@/hooks/useBottomInset';

interface EditorPreviewProps {
  /** Places the card in front of its envelope while the keyboard is closed. */
  envelopeColors?: DesignColors;
  onChangeDesign: () => void;
  /** The card. */
  children: ReactNode;
}

/** Shows the whole card in the space above the form, which shrinks when the keyboard opens. */
export function EditorPreview({
  envelopeColors,
  onChangeDesign,
  children,
}: EditorPreviewProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isEnlarged, setIsEnlarged] = useState(false);

  return (
    <Row fill gap="sm" style={[styles.preview, !isKeyboardVisible && styles.expanded]}>
      {!isKeyboardVisible && (
        <IconButton label={t('changeDesign')} icon={PaletteIcon} onPress={onChangeDesign} />
      )}
      {envelopeColors && !isKeyboardVisible ? (
        <EnvelopeScene colors={envelopeColors} style={styles.card}>
          {children}
        </EnvelopeScene>
      ) : (
        <AspectFit aspectRatio={CARD_ASPECT_RATIO} style={styles.card}>
          {children}
        </AspectFit>
      )}
      {!isKeyboardVisible && (
        <IconButton
          label={t('common:enlargeCard')}
          icon={MaximizeIcon}
          onPress={() => setIsEnlarged(true)}
        />
      )}
      {isEnlarged && <CardViewer onClose={() => setIsEnlarged(false)}>{children}</CardViewer>}
    </Row>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'flex-end', paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  expanded: { minHeight: '28%', paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  card: { alignSelf: 'stretch' },
});
