import PlusIcon from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Button } from './Button';
import { FieldGroup } from './FieldGroup';
import { TextField, type TextFieldProps } from './TextField';

interface TextListFieldProps {
  values: string[];
  maxCount: number;
  addLabel: string;
  getFieldProps: (value: string, index: number) => TextFieldProps;
  onChange: (values: string[]) => void;
}

/** A short list of text inputs, with a button that adds another and focuses it. */
export function TextListField({
  values,
  maxCount,
  addLabel,
  getFieldProps,
  onChange,
}: TextListFieldProps): ReactElement {
  const [initialCount] = useState(values.length);

  return (
    <>
      {values.length > 0 && (
        <FieldGroup>
          {values.map((value, index) => (
            <TextField
              key={index}
              {...getFieldProps(value, index)}
              value={value}
              autoFocus={index >= initialCount}
              onChangeText={(text) =>
                onChange(values.map((other, otherIndex) => (otherIndex === index ? text : other)))
              }
            />
          ))}
        </FieldGroup>
      )}
      {values.length < maxCount && (
        <Button
          label={addLabel}
          icon={PlusIcon}
          variant="tinted"
          size="small"
          onPress={() => onChange([...values, ''])}
        />
      )}
    </>
  );
}
