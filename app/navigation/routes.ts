import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { RecipientSource } from '@/components/guests/RecipientSheets';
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

/** An open editor whose design is being replaced. */
export interface DesignReplacement {
  editor: 'InvitationEditor' | 'EditEvent';
  /** The id of the draft or the event. */
  targetId: string;
}

export type MainRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Without `replacement`, using the design starts a new draft. */
  DesignPreview: { designId: string; replacement?: DesignReplacement };
  ChangeDesign: { replacement: DesignReplacement };
  InvitationEditor: { draftId: string; showsErrors?: boolean };
  DraftGuests: { draftId: string };

  Send: { draftId: string };
  EventDashboard: { eventId: string };
  GuestList: { eventId: string };
  AddGuests: { eventId: string; source: RecipientSource };
  /** `designId` is a replacement that is not saved yet. */
  EditEvent: { eventId: string; designId?: string };
  Potluck: { eventId: string };
  Polls: { eventId: string };
  Board: { eventId: string };
  CoHosts: { eventId: string };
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
