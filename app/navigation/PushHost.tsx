import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PushBanner } from '@/components/notifications/PushBanner';
import { usePushMessage } from '@/hooks/usePushMessage';
import type { MainRoutes } from './routes';

const EVENT_SCREENS = { reply: 'GuestList', post: 'Board', deliveryFailure: 'GuestList' } as const;

/** Shows each push message as a banner that opens the screen it is about. */
export function PushHost({
  navigation,
}: {
  navigation: NavigationContainerRef<MainRoutes>;
}): ReactElement | null {
  const { message, dismiss } = usePushMessage(({ type, targetId }) => {
    if (type === 'coHostInvitation' || type === 'cardFailure') return true;
    const route = navigation.isReady() ? navigation.getCurrentRoute() : undefined;
    const isSameEvent =
      !!route?.params && 'eventId' in route.params && route.params.eventId === targetId;
    return !isSameEvent || route.name !== EVENT_SCREENS[type];
  });
  if (!message) return null;
  const { type, targetId } = message;

  function openScreen(): void {
    dismiss();
    if (type === 'coHostInvitation')
      navigation.navigate('Tabs', { screen: 'Events' }, { pop: true });
    else if (type === 'cardFailure')
      navigation.dispatch(StackActions.push('CardDetails', { cardId: targetId }));
    else navigation.dispatch(StackActions.push(EVENT_SCREENS[type], { eventId: targetId }));
  }

  return <PushBanner message={message} onOpen={openScreen} onDismiss={dismiss} />;
}
