import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ChangeDesignScreen } from '@/app/stack/designs/ChangeDesignScreen';
import { DesignPreviewScreen } from '@/app/stack/designs/DesignPreviewScreen';
import { DraftGuestsScreen } from '@/app/stack/drafts/DraftGuestsScreen';
import { ImportContactsScreen } from '@/app/stack/drafts/ImportContactsScreen';
import { InvitationEditorScreen } from '@/app/stack/drafts/InvitationEditorScreen';
import { SendScreen } from '@/app/stack/drafts/SendScreen';
import { EventDashboardScreen } from '@/app/stack/events/EventDashboardScreen';
import { GuestListScreen } from '@/app/stack/events/GuestListScreen';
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
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen name="DesignPreview" component={DesignPreviewScreen} />
        <Stack.Screen name="ChangeDesign" component={ChangeDesignScreen} />
        <Stack.Screen name="ImportContacts" component={ImportContactsScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
