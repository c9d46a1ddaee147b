// Controls for an action that needs the server.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActionState } from '@/hooks/useAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { Banner, OfflineBanner } from './Banner';
import { Button, type ButtonProps } from './Button';

/** Is disabled while the phone is offline, and busy while `action` runs. */
export function ActionButton({
  action,
  isDisabled = false,
  ...props
}: ButtonProps & { action: ActionState }): ReactElement {
  const isOnline = useIsOnline();
  return <Button {...props} isDisabled={isDisabled || !isOnline} isLoading={action.isPending} />;
}

/** Says why `action` cannot run, or why it failed. */
export function ActionBanner({
  action: { failure },
}: {
  action: ActionState;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsOnline()) return <OfflineBanner message={t('needsConnection')} />;
  return failure && <Banner tone="error" message={failure.message} />;
}

/** An `ActionButton` below its `ActionBanner`. */
export function SubmitButton(props: ButtonProps & { action: ActionState }): ReactElement {
  return (
    <>
      <ActionBanner action={props.action} />
      <ActionButton {...props} />
    </>
  );
}
