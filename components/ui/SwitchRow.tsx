import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { ListRow } from './ListRow';
import { Text } from './Text';

interface SwitchRowProps {
  title: string;
  description?: string;
  value: boolean;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  title,
  description,
  value,
  isDisabled,
  onChange,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      trailing={
        <Switch
          accessibilityLabel={title}
          accessibilityHint={description}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          hitSlop={SPACING.sm}
          trackColor={{ false: colors.inputBorder, true: colors.primary }}
          thumbColor={colors.onHero}
        />
      }
    >
      {!!description && (
        <Text variant="footnote" color="textMuted">
          {description}
        </Text>
      )}
    </ListRow>
  );
}
