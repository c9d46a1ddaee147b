import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WrenMessage } from '@/components/brand/WrenMessage';
import { ActionBar } from '@/components/ui/ActionBar';
import { Text } from '@/components/ui/Text';
import { LIMITS } from '@/domain/limits';
import type { Recipient } from '@/domain/recipient';
import { useIsKeyboardVisible } from '@/hooks/useBottomInset';
import { useRecipientActions, type RecipientListState } from '@/hooks/useRecipientActions';
import { AddGuestButtons } from './AddGuestButtons';
import { RecipientList } from './RecipientList';
import { RecipientSheets, type RecipientSource } from './RecipientSheets';

interface GuestListEditorProps extends Omit<RecipientListState, 'limitMessage'> {
  /** Omitted for a draft. */
  eventId?: string;
  /** The sheet that is open at first. */
  initialSource?: RecipientSource;
  emptyTitle: string;
  /** Placed above the buttons. */
  banner: ReactNode;
  /** The main button, shown once the list has guests. */
  action: ReactNode;
  emptyAction?: ReactNode;
}

/** Builds a list of guests who have not been invited yet. */
export function GuestListEditor({
  eventId,
  initialSource,
  emptyTitle,
  banner,
  action,
  emptyAction,
  ...list
}: GuestListEditorProps): ReactElement {
  const { t } = useTranslation('guests');
  const limitMessage = t('limit', { limit: LIMITS.guestsPerEvent });
  const actions = useRecipientActions({ ...list, limitMessage });
  const [sheetTarget, setSheetTarget] = useState<RecipientSource | Recipient | undefined>(
    initialSource,
  );
  const hasGuests = list.recipients.length > 0;
  const isSearching = useIsKeyboardVisible() && !sheetTarget;

  return (
    <>
      {hasGuests ? (
        <RecipientList
          recipients={list.recipients}
          onEdit={setSheetTarget}
          onRemove={actions.remove}
        />
      ) : (
        <WrenMessage title={emptyTitle} message={t('empty.message')} />
      )}
      {!isSearching && (
        <ActionBar hasSurface={hasGuests}>
          {banner}
          {list.recipients.length < list.capacity ? (
            <AddGuestButtons isProminent={!hasGuests} onPress={setSheetTarget} />
          ) : (
            <Text variant="footnote" color="textMuted" align="center">
              {t('listFull', { limitMessage })}
            </Text>
          )}
          {hasGuests ? action : emptyAction}
        </ActionBar>
      )}
      {sheetTarget && (
        <RecipientSheets
          target={sheetTarget}
          role="guest"
          eventId={eventId}
          actions={actions}
          onClose={() => setSheetTarget(undefined)}
        />
      )}
    </>
  );
}
