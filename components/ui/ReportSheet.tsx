import { useState, type ReactElement } from 'react';
import type { ActionState } from '@/hooks/useAction';
import { SubmitButton } from './ActionControls';
import { RadioList } from './RadioList';
import { Sheet } from './Sheet';

interface ReportSheetProps<Reason extends string> {
  title: string;
  submitLabel: string;
  options: { value: Reason; title: string }[];
  action: ActionState;
  onSubmit: (reason: Reason) => void;
  onClose: () => void;
}

/** Asks why something is being reported. */
export function ReportSheet<Reason extends string>({
  title,
  submitLabel,
  options,
  action,
  onSubmit,
  onClose,
}: ReportSheetProps<Reason>): ReactElement {
  const [reason, setReason] = useState<Reason>();
  return (
    <Sheet
      title={title}
      action={action}
      onClose={onClose}
      actions={
        <SubmitButton
          action={action}
          label={submitLabel}
          isDisabled={!reason}
          onPress={() => reason && onSubmit(reason)}
        />
      }
    >
      <RadioList options={options} value={reason} onChange={setReason} />
    </Sheet>
  );
}
