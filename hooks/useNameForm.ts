import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { nameFormSchema } from '@/domain/user';
import { useSignedInUser } from './useAccount';
import { useAction, type ActionFailure } from './useAction';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

export interface NameForm {
  control: Control<{ displayName: string }>;
  hasChanges: boolean;
  isOffline: boolean;
  isPending: boolean;
  failure: ActionFailure | null;
  submitForm: () => void;
}

export function useNameForm(onSaved?: () => void): NameForm {
  const { database } = useServices();
  const user = useSignedInUser();
  const isOffline = !useIsOnline();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { displayName: user.displayName },
  });
  const { run, isPending, failure } = useAction(async (displayName: string) => {
    await database.updateUser(user.id, { displayName });
    onSaved?.();
  });

  function submitForm(): void {
    if (!isOffline) void handleSubmit(({ displayName }) => run(displayName))();
  }

  return { control, hasChanges: formState.isDirty, isOffline, isPending, failure, submitForm };
}
