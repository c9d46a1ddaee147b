import LogOutIcon from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileCard } from '@/components/account/ProfileCard';
import { Banner } from '@/components/ui/Banner';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Pressable } from '@/components/ui/Pressable';
import { Surface } from '@/components/ui/Surface';
import { hasLocalChanges } from '@/domain/draft';
import { partitionEvents } from '@/domain/eventStatus';
import { useSignOut, useUser } from '@/hooks/useAccount';
import { useVisibleDrafts } from '@/hooks/useDrafts';
import { useEvents } from '@/hooks/useEvents';
import { useNow } from '@/hooks/useNow';
import { TabScreen } from './TabScreen';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const user = useUser().data;
  const drafts = useVisibleDrafts();
  const events = useEvents().data ?? [];
  const { upcoming, past } = partitionEvents(
    events.filter((event) => event.status !== 'draft'),
    useNow(),
  );
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  const localDraftCount = drafts.filter(hasLocalChanges).length;

  return (
    <TabScreen title={t('common:tabs.Account')}>
      {user && (
        <ProfileCard
          user={user}
          counts={{ upcoming: upcoming.length, drafts: drafts.length, past: past.length }}
        />
      )}
      {signOut.failure && <Banner tone="error" message={signOut.failure.message} />}
      <Surface>
        <Pressable
          aria-label={t('signOut')}
          shrinksOnPress={false}
          onPress={() => (localDraftCount > 0 ? setIsConfirming(true) : signOut.run())}
        >
          <ListRow leading={<IconTile icon={LogOutIcon} tone="lilac" />} title={t('signOut')} />
        </Pressable>
      </Surface>
      {isConfirming && (
        <ConfirmationSheet
          title={t('unsavedDrafts.title')}
          message={t('unsavedDrafts.message', { count: localDraftCount })}
          confirmLabel={t('unsavedDrafts.confirm')}
          onConfirm={signOut.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </TabScreen>
  );
}
