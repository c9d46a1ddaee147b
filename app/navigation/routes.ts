import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { DesignCategory } from '@/domain/designCategories';
import type { PaidFeature } from '@/domain/plans';

export type AuthRoutes = {
  SignIn: undefined;
  EnterCode: { email: string };
};

export type TabRoutes = {
  Events: undefined;
  Cards: undefined;
  Catalogue: { category: DesignCategory } | undefined;
  Account: undefined;
};

export type MainRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** With `draftId`, the design replaces that draft's design instead of starting a new draft. */
  DesignPreview: { designId: string; draftId?: string };
  ChangeDesign: { draftId: string };
  InvitationEditor: { draftId: string; showsErrors?: boolean };
  DraftGuests: { draftId: string };
  ImportContacts: { draftId: string };
  Send: { draftId: string };
  EventDashboard: { eventId: string };
  GuestList: { eventId: string };
  Paywall: { feature: PaidFeature } | undefined;
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<
  AuthRoutes,
  Name
>;
export type MainScreenProps<Name extends keyof MainRoutes> = NativeStackScreenProps<
  MainRoutes,
  Name
>;
export type MainNavigation = NativeStackNavigationProp<MainRoutes>;
export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  MainScreenProps<'Tabs'>
>;
