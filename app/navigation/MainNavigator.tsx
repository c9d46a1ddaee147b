import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CardDetailsScreen } from '@/app/stack/cards/CardDetailsScreen';
import { CardEditorScreen } from '@/app/stack/cards/CardEditorScreen';
import { CardSendScreen } from '@/app/stack/cards/CardSendScreen';
import { EditCardScreen } from '@/app/stack/cards/EditCardScreen';
import { RescheduleCardScreen } from '@/app/stack/cards/RescheduleCardScreen';
import { ThankYouLinesScreen } from '@/app/stack/cards/ThankYouLinesScreen';
import { DeleteAccountScreen } from '@/app/stack/DeleteAccountScreen';
import { CharacterScreen } from '@/app/stack/designs/CharacterScreen';
import { CharactersScreen } from '@/app/stack/designs/CharactersScreen';
import { ChooseDesignScreen } from '@/app/stack/designs/ChooseDesignScreen';
import { CollectionScreen } from '@/app/stack/designs/CollectionScreen';
import { DesignPreviewScreen } from '@/app/stack/designs/DesignPreviewScreen';
import { DraftGuestsScreen } from '@/app/stack/drafts/DraftGuestsScreen';
import { InvitationEditorScreen } from '@/app/stack/drafts/InvitationEditorScreen';
import { SendScreen } from '@/app/stack/drafts/SendScreen';
import { BoardScreen } from '@/app/stack/events/board/BoardScreen';
import { CoHostsScreen } from '@/app/stack/events/coHosts/CoHostsScreen';
import { EventDashboardScreen } from '@/app/stack/events/dashboard/EventDashboardScreen';
import { EditEventScreen } from '@/app/stack/events/editing/EditEventScreen';
import { AddGuestsScreen } from '@/app/stack/events/guests/AddGuestsScreen';
import { GuestListScreen } from '@/app/stack/events/guests/GuestListScreen';
import { PartyDayScreen } from '@/app/stack/events/partyDay/PartyDayScreen';
import { PollsScreen } from '@/app/stack/events/polls/PollsScreen';
import { PotluckScreen } from '@/app/stack/events/potluck/PotluckScreen';
import { ShareLinkScreen } from '@/app/stack/events/share/ShareLinkScreen';
import { ThankYousScreen } from '@/app/stack/events/thankYous/ThankYousScreen';
import { PaywallScreen } from '@/app/stack/PaywallScreen';
import type { MainRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<MainRoutes>();

export function MainNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="InvitationEditor" component={InvitationEditorScreen} />
      <Stack.Screen name="DraftGuests" component={DraftGuestsScreen} />
      <Stack.Screen name="Send" component={SendScreen} />
      <Stack.Screen name="EventDashboard" component={EventDashboardScreen} />
      <Stack.Screen name="GuestList" component={GuestListScreen} />
      <Stack.Screen name="AddGuests" component={AddGuestsScreen} />
      <Stack.Screen name="EditEvent" component={EditEventScreen} />
      <Stack.Screen name="Potluck" component={PotluckScreen} />
      <Stack.Screen name="Polls" component={PollsScreen} />
      <Stack.Screen name="Board" component={BoardScreen} />
      <Stack.Screen name="CoHosts" component={CoHostsScreen} />
      <Stack.Screen name="PartyDay" component={PartyDayScreen} />
      <Stack.Screen name="ThankYous" component={ThankYousScreen} />
      <Stack.Screen name="ThankYouLines" component={ThankYouLinesScreen} />
      <Stack.Screen name="CardEditor" component={CardEditorScreen} />
      <Stack.Screen name="CardSend" component={CardSendScreen} />
      <Stack.Screen name="CardDetails" component={CardDetailsScreen} />
      <Stack.Screen name="EditCard" component={EditCardScreen} />
      <Stack.Screen name="RescheduleCard" component={RescheduleCardScreen} />
      <Stack.Screen name="Collection" component={CollectionScreen} />
      <Stack.Screen name="Characters" component={CharactersScreen} />
      <Stack.Screen name="Character" component={CharacterScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen name="DesignPreview" component={DesignPreviewScreen} />
        <Stack.Screen name="ChooseDesign" component={ChooseDesignScreen} />

        <Stack.Screen name="ShareLink" component={ShareLinkScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
