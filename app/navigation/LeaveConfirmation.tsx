import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';

interface LeaveConfirmationProps {
  hasChanges: boolean;
  /** Closes the screen without asking. */
  isDone?: boolean;
  title: string;
  message: string;
  confirmLabel: string;
}

/** Asks before its screen closes, whether by a button, a swipe or Android's back button. */
export function LeaveConfirmation({
  hasChanges,
  isDone = false,
  ...text
}: LeaveConfirmationProps): ReactElement | null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges && !isDone, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isDone && isFocused) navigation.goBack();
  }, [isDone, isFocused, navigation]);

  if (!blockedAction) return null;
  return (
    <ConfirmationSheet
      {...text}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
