import CheckIcon from 'lucide-react-native/icons/check';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { GUTTER, RADII, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

const STEPS = ['details', 'guests', 'send'] as const;

function StepMarker({
  index,
  currentIndex,
}: {
  index: number;
  currentIndex: number;
}): ReactElement {
  const { colors } = useTheme();
  if (index < currentIndex) {
    return (
      <View style={[styles.marker, { backgroundColor: colors.primaryTint }]}>
        <Icon icon={CheckIcon} color="primary" size={13} strokeWidth={3} />
      </View>
    );
  }
  const isCurrent = index === currentIndex;
  return (
    <View
      style={[
        styles.marker,
        isCurrent
          ? { backgroundColor: colors.primary }
          : { borderColor: colors.inputBorder, borderWidth: 1 },
      ]}
    >
      <Text
        variant="caption"
        weight="semiBold"
        color={isCurrent ? 'onPrimary' : 'textMuted'}
        allowFontScaling={false}
      >
        {index + 1}
      </Text>
    </View>
  );
}

export function DraftSteps({ currentStep }: { currentStep: (typeof STEPS)[number] }): ReactElement {
  const { t } = useTranslation('editor');
  const { colors } = useTheme();
  const currentIndex = STEPS.indexOf(currentStep);

  return (
    <Row
      accessible
      role="img"
      aria-label={t('steps.label', { number: currentIndex + 1, name: t(`steps.${currentStep}`) })}
      style={styles.steps}
    >
      {STEPS.map((step, index) => (
        <Fragment key={step}>
          {index > 0 && (
            <View
              style={[
                styles.connector,
                { backgroundColor: index <= currentIndex ? colors.primary : colors.disabled },
              ]}
            />
          )}
          <StepMarker index={index} currentIndex={currentIndex} />
          <Text
            variant="label"
            weight={step === currentStep ? 'semiBold' : 'medium'}
            color={step === currentStep ? 'text' : 'textMuted'}
            maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}
          >
            {t(`steps.${step}`)}
          </Text>
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  steps: {
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: GUTTER,
    paddingTop: 2,
    paddingBottom: SPACING.md,
  },
  marker: {
    width: 22,
    height: 22,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  connector: { flex: 1, maxWidth: 38, height: 2, marginHorizontal: 2, borderRadius: RADII.full },
});
