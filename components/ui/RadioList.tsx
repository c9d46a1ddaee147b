import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CheckMark } from './CheckMark';
import { ListCell } from './ListCell';
import { ListRow } from './ListRow';
import { Pressable } from './Pressable';

interface RadioListProps<Value extends string> {
  options: { value: Value; title: string; subtitle?: string; leading?: ReactNode }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function RadioList<Value extends string>({
  options,
  value: selectedValue,
  onChange,
}: RadioListProps<Value>): ReactElement {
  return (
    <View role="radiogroup">
      {options.map(({ value, ...row }, index) => (
        <ListCell key={value} index={index} itemCount={options.length} hasLeading={!!row.leading}>
          <Pressable
            role="radio"
            aria-label={[row.title, row.subtitle].filter(Boolean).join(', ')}
            aria-checked={value === selectedValue}
            shrinksOnPress={false}
            onPress={() => onChange(value)}
          >
            <ListRow {...row} trailing={<CheckMark isChecked={value === selectedValue} />} />
          </Pressable>
        </ListCell>
      ))}
    </View>
  );
}
