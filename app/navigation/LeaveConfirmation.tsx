import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';

interface LeaveConfirmationProps {
  isRequired: boolean;
  title: string;
  message: string;
  confirmLabel: string;
}

/** Asks before its screen closes, whether by a button, a swipe or Android's back button. */
export function LeaveConfirmation({
  isRequired,
  ...text
}: LeaveConfirmationProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isRequired, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmationSheet
      {...text}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
