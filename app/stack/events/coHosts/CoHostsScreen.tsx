import LockIcon from 'lucide-react-native/icons/lock';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createEventScreen, type EventScreenProps } from '@/app/stack/events/EventGate';
import { CoHostPermissions } from '@/components/coHosts/CoHostPermissions';
import { HostRow } from '@/components/coHosts/HostRow';
import { ToolHero } from '@/components/events/ToolHero';
import { ToolSkeleton } from '@/components/events/ToolSkeleton';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { QueryView, StaleDataBanner } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { CoHost } from '@/domain/coHost';
import { getCurrentStatus } from '@/domain/eventStatus';
import { PAID_PLAN_IDS, PLAN_LIMITS } from '@/domain/plans';
import { useSignedInUser } from '@/hooks/useAccount';
import { useCoHosts } from '@/hooks/useCoHosts';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useNow } from '@/hooks/useNow';
import { CoHostMenu } from './CoHostMenu';
import { InviteCoHostSheet } from './InviteCoHostSheet';
import { LeaveEventSheet } from './LeaveEventSheet';

function CoHosts({ navigation, event }: EventScreenProps<'CoHosts'>): ReactElement {
  const { t } = useTranslation('coHosts');
  const user = useSignedInUser();
  const coHosts = useCoHosts(event.id);
  const { planId } = useEntitlement();
  const isUpcoming = getCurrentStatus(event, useNow()) === 'sent';
  const [sheet, setSheet] = useState<'invite' | 'leave' | CoHost | null>(null);
  const closeSheet = (): void => setSheet(null);
  const isOwner = event.ownerId === user.id;
  const limit = PLAN_LIMITS[planId].coHostsPerEvent;
  const isLocked = isOwner && (coHosts.data?.length ?? 0) >= limit;

  function startInvitation(): void {
    if (isLocked) navigation.navigate('Paywall', { feature: 'coHosts' });
    else setSheet('invite');
  }

  return (
    <Screen>
      <ScreenHeader title={t('title')} subtitle={event.title} onExit={() => navigation.goBack()} />
      <QueryView query={coHosts} skeleton={<ToolSkeleton />}>
        {(data) => (
          <ScrollBody>
            <StaleDataBanner query={coHosts} />
            <ToolHero event={event}>
              <Column fill gap="xs">
                <Text variant="title2" color="onHero">
                  {t('hero.title')}
                </Text>
                <Text variant="subhead" color="onHero">
                  {t('hero.message')}
                </Text>
              </Column>
            </ToolHero>
            <ListGroup>
              <HostRow
                name={isOwner ? user.displayName : (data[0]?.ownerName ?? '')}
                email={event.hostEmail}
                role="owner"
              />
              {data.map((coHost) => (
                <HostRow
                  key={coHost.id}
                  name={coHost.displayName}
                  email={coHost.email}
                  role={coHost.status}
                  onPress={() => setSheet(coHost.userId === user.id ? 'leave' : coHost)}
                />
              ))}
            </ListGroup>
            <CoHostPermissions />
          </ScrollBody>
        )}
      </QueryView>
      <ActionBar>
        {isUpcoming && isOwner && limit > 0 && (
          <Text variant="footnote" color="textMuted" align="center">
            {t('limit', { count: limit })}
          </Text>
        )}
        {isUpcoming && (
          <Button
            label={t('invite.open')}
            icon={isLocked ? LockIcon : UserPlusIcon}
            isDisabled={isLocked && planId === PAID_PLAN_IDS.at(-1)}
            onPress={startInvitation}
          />
        )}
      </ActionBar>
      {sheet === 'invite' && <InviteCoHostSheet eventId={event.id} onClose={closeSheet} />}
      {sheet === 'leave' && <LeaveEventSheet eventId={event.id} onClose={closeSheet} />}
      {sheet && typeof sheet === 'object' && (
        <CoHostMenu coHost={sheet} canResend={isUpcoming} onClose={closeSheet} />
      )}
    </Screen>
  );
}

export const CoHostsScreen = createEventScreen(CoHosts);
