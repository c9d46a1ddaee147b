import FlagIcon from 'lucide-react-native/icons/flag';
import MessageCircleOffIcon from 'lucide-react-native/icons/message-circle-off';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBanner } from '@/components/ui/ActionControls';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { MenuList } from '@/components/ui/MenuList';
import { ReportSheet } from '@/components/ui/ReportSheet';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Guest } from '@/domain/guest';
import { POST_REPORT_REASONS, type Post } from '@/domain/post';
import { useCallable } from '@/hooks/useCallable';
import { useSession } from '@/hooks/useSession';
import { showToast } from '@/stores/toastStore';

interface PostMenuProps {
  post: Post;
  /** The guest who wrote the post, if they are still on the list. */
  author: Guest | undefined;
  onClose: () => void;
}

export function PostMenu({ post, author, onClose }: PostMenuProps): ReactElement {
  const { t } = useTranslation('board');
  const { userId } = useSession();
  const [step, setStep] = useState<'menu' | 'report' | 'remove'>('menu');
  const { eventId, id: postId, authorName: name } = post;

  function closeWithToast(message: string): void {
    onClose();
    showToast({ message });
  }
  const remove = useCallable('updateBoard', onClose);
  const report = useCallable('updateBoard', () => closeWithToast(t('report.thanks')));
  const mute = useCallable('updateGuests', () =>
    closeWithToast(t(author?.isMuted ? 'unmuted' : 'muted', { name })),
  );

  switch (step) {
    case 'remove':
      return (
        <ConfirmationSheet
          {...t('removal', { returnObjects: true })}
          action={remove}
          onConfirm={() => remove.run({ action: 'remove', eventId, postId })}
          onCancel={onClose}
        />
      );
    case 'report':
      return (
        <ReportSheet
          title={t('report.title')}
          submitLabel={t('report.submit')}
          options={POST_REPORT_REASONS.map((value) => ({
            value,
            title: t(`report.reasons.${value}`),
          }))}
          action={report}
          onSubmit={(reason) => report.run({ action: 'report', eventId, postId, reason })}
          onClose={onClose}
        />
      );
    case 'menu':
      return (
        <Sheet action={mute} title={t('menu.title', { name })} onClose={onClose}>
          <Text color="textMuted" numberOfLines={3}>
            {post.body}
          </Text>
          <ActionBanner action={mute} />
          <MenuList
            isBusy={mute.isPending}
            items={[
              author !== undefined && {
                title: t(author.isMuted ? 'menu.unmute' : 'menu.mute', { name }),
                icon: MessageCircleOffIcon,
                tone: 'orange',
                hasChevron: false,
                onPress: () =>
                  mute.run({
                    action: 'mute',
                    eventId,
                    guestId: author.id,
                    isMuted: !author.isMuted,
                  }),
              },
              post.authorUserId !== userId && {
                title: t('menu.report'),
                icon: FlagIcon,
                tone: 'yellow',
                onPress: () => setStep('report'),
              },
              {
                title: t('menu.remove'),
                icon: TrashIcon,
                tone: 'error',
                onPress: () => setStep('remove'),
              },
            ]}
          />
        </Sheet>
      );
  }
}
