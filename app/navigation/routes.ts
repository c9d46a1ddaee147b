import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { RecipientSource } from '@/components/guests/RecipientSheets';
import type { CatalogueFilter } from '@/domain/catalogueFilter';
import type { DesignCategory, DesignCollection, DesignKind } from '@/domain/designCategories';
import type { ContentChanges } from '@/domain/item';
import type { PaidFeature } from '@/domain/plans';
import type { Recipient } from '@/domain/recipient';

export type AuthRoutes = {
  SignIn: undefined;
  EnterCode: { email: string };
};

export type TabRoutes = {
  Events: undefined;
  Cards: undefined;
  Catalogue: Partial<CatalogueFilter> | undefined;
  Account: undefined;
};

/** What a chosen design is for, if not an empty draft. */
export type DesignTarget =
  // It replaces the design in an open editor of the draft, event or card `targetId`.
  | { editor: 'InvitationEditor' | 'CardEditor' | 'EditEvent' | 'EditCard'; targetId: string }
  // It starts a draft that has these values.
  | { editor: null; content: ContentChanges; guests: Recipient[] };

export type MainRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  DesignPreview: { designId: string; target?: DesignTarget };
  ChooseDesign: { kind: DesignKind; category?: DesignCategory; target: DesignTarget };
  Collection: { filter: CatalogueFilter & { collection: DesignCollection }; target?: DesignTarget };
  Characters: { kind: DesignKind; target?: DesignTarget };
  Character: { name: string; kind: DesignKind; target?: DesignTarget };
  CardEditor: { draftId: string };
  CardSend: { draftId: string };
  CardDetails: { cardId: string };
  /** `designId` is a replacement that is not saved yet. */
  EditCard: { cardId: string; designId?: string };
  RescheduleCard: { cardId: string };
  DeleteAccount: undefined;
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
  ShareLink: { eventId: string };
  PartyDay: { eventId: string };
  ThankYous: { eventId: string };
  ThankYouLines: { draftId: string };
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

export function getEditorRoute(kind: DesignKind): 'CardEditor' | 'InvitationEditor' {
  return kind === 'card' ? 'CardEditor' : 'InvitationEditor';
}
