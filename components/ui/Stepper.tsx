import MinusIcon from 'lucide-react-native/icons/minus';
import PlusIcon from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Row } from './Stack';
import { Text } from './Text';

interface StepperProps {
  label: string;
  description?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  description,
  value,
  min,
  max,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  function changeValue(newValue: number): void {
    onChange(newValue);
    AccessibilityInfo.announceForAccessibility(String(newValue));
  }

  const controls = (
    <Row>
      <IconButton
        label={t('decrease', { label })}
        icon={MinusIcon}
        isDisabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <Text
        variant="title3"
        align="center"
        aria-label={`${label}: ${value}`}

        style={styles.value}
      >
        {value}
      </Text>
      <IconButton
        label={t('increase', { label })}
        icon={PlusIcon}
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </Row>
  );
  return (
    <ListRow title={label} trailing={controls}>
      {!!description && (
        <Text variant="footnote" color="textMuted">
          {description}
        </Text>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 36 } });
