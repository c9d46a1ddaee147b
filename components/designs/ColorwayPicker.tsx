import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Pressable } from '@/components/ui/Pressable';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADII, SIZES } from '@/constants/layout';
import type { Design } from '@/domain/design';
import { useTheme } from '@/hooks/useTheme';

interface ColorwayPickerProps {
  colorways: Design[];
  selected: Design;
  onSelect: (design: Design) => void;
}

export function ColorwayPicker({
  colorways,
  selected,
  onSelect,
}: ColorwayPickerProps): ReactElement {
  const { t } = useTranslation('catalogue');
  const { colors } = useTheme();
  return (
    <Row>
      <Column fill>
        <Text variant="caption" color="textMuted">
          {t('preview.colorway')}
        </Text>
        <Text variant="headline">{selected.colorway?.name}</Text>
      </Column>
      <Row role="radiogroup" gap="xs">
        {colorways.map(
          (design) =>
            design.colorway && (
              <Pressable
                key={design.id}
                role="radio"
                aria-label={design.colorway.name}
                aria-checked={design.id === selected.id}
                onPress={() => onSelect(design)}
                style={[
                  styles.ring,
                  { borderColor: design.id === selected.id ? colors.primary : colors.surface },
                ]}
              >
                <LinearGradient
                  colors={design.colorway.swatch}
                  locations={[0.49, 0.51]}
                  start={[0, 0]}
                  end={[1, 1]}
                  style={[styles.swatch, { borderColor: colors.divider }]}
                />
              </Pressable>
            ),
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    padding: 2,
    borderRadius: RADII.full,
    borderWidth: 2,
  },
  swatch: { flex: 1, borderRadius: RADII.full, borderWidth: 1 },
});
