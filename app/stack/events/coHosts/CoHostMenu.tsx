import SendIcon from 'lucide-react-native/icons/send';
import XIcon from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBanner } from '@/components/ui/ActionControls';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { MenuList } from '@/components/ui/MenuList';
import { Sheet } from '@/components/ui/Sheet';
import type { CoHost } from '@/domain/coHost';
import { useCallable } from '@/hooks/useCallable';
import { createId } from '@/services/device/createId';
import { showToast } from '@/stores/toastStore';

interface CoHostMenuProps {
  coHost: CoHost;
  canResend: boolean;
  onClose: () => void;
}

export function CoHostMenu({
  coHost: { id: coHostId, eventId, email, status, displayName },
  canResend,
  onClose,
}: CoHostMenuProps): ReactElement {
  const { t } = useTranslation('coHosts');
  const [requestId] = useState(createId);
  const update = useCallable('updateCoHosts', (_response, { action }) => {
    onClose();
    if (action === 'resend') showToast({ message: t('resent') });
  });
  const remove = (): void => update.run({ action: 'remove', eventId, coHostId });

  if (status === 'accepted')
    return (
      <ConfirmationSheet
        {...t('removal', { name: displayName, returnObjects: true })}
        action={update}
        onConfirm={remove}
        onCancel={onClose}
      />
    );
  return (
    <Sheet title={email} action={update} onClose={onClose}>
      <ActionBanner action={update} />
      <MenuList
        isBusy={update.isPending}
        items={[
          canResend && {
            title: t('resend'),
            icon: SendIcon,
            tone: 'lilac',
            hasChevron: false,
            onPress: () => update.run({ action: 'resend', eventId, coHostId, requestId }),
          },
          { title: t('revoke'), icon: XIcon, tone: 'error', hasChevron: false, onPress: remove },
        ]}
      />
    </Sheet>
  );
}
