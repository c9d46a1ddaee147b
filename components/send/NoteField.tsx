import type { ReactElement } from 'react';
import { FieldGroup } from '@/components/ui/FieldGroup';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { LIMITS } from '@/domain/limits';

/** The host's own words in a message to guests. */
export function NoteField(props: TextFieldProps): ReactElement {
  return (
    <FieldGroup>
      <TextField
        maxLength={LIMITS.hostMessageLength}
        multiline
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        {...props}
      />
    </FieldGroup>
  );
}
