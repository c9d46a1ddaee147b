import type { ComponentType } from 'react';
import type { Ad } from '@/domain/ad';
import type { CallableName, CallableRequest, CallableResponse } from '@/domain/callables';
import type { CardDocument, CardRecipient } from '@/domain/card';
import type { CoHost, CoHostInvitation } from '@/domain/coHost';
import type { DeviceContact } from '@/domain/contacts';
import type { Design, DesignTemplate } from '@/domain/design';
import type { EventDocument } from '@/domain/event';
import type { Guest } from '@/domain/guest';
import type { LocalDate, LocalDateTime } from '@/domain/localDateTime';
import type { PushMessage } from '@/domain/notification';
import type { Poll } from '@/domain/poll';
import type { Post } from '@/domain/post';
import type { PotluckItem } from '@/domain/potluck';
import type { RsvpSummary } from '@/domain/rsvpSummary';
import type { User, UserSettings } from '@/domain/user';
import type { BillingService } from './billing/billingService';
import type { CreatePhotoRequest, PhotoFiles, PhotoLibraryService } from './photos/photoServices';
import type { Query, Unsubscribe } from './query';

export interface AuthService {
  /** Calls `listener` with the signed-in user's id, or with null, once known and on each change. */
  subscribe: (listener: (userId: string | null) => void) => Unsubscribe;
  signIn: (customToken: string) => Promise<void>;
  signOut: () => Promise<void>;
}

/** Rejects with a `RefusalError` if the server refuses, and with another error if it fails. */
export type CallFunction = <Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name>,
) => Promise<CallableResponse<Name>>;

export interface DatabaseService {
  queryUser: (userId: string) => Query<User | null>;
  queryEvents: (userId: string) => Query<EventDocument[]>;
  queryCards: (userId: string) => Query<CardDocument[]>;
  queryCardRecipients: (cardId: string) => Query<CardRecipient[]>;
  queryGuests: (eventId: string) => Query<Guest[]>;
  queryRsvpSummary: (eventId: string) => Query<RsvpSummary>;
  queryPotluckItems: (eventId: string) => Query<PotluckItem[]>;
  queryPolls: (eventId: string) => Query<Poll[]>;
  queryCoHosts: (eventId: string) => Query<CoHost[]>;
  /** The latest `count` posts, newest first. */
  queryPosts: (eventId: string, count: number) => Query<Post[]>;
  queryCoHostInvitations: (email: string) => Query<CoHostInvitation[]>;
  setFavorite: (userId: string, designId: string, isFavorite: boolean) => Promise<void>;
  /** The entries of `boardReadTimes` are merged into the stored ones. */
  updateUser: (userId: string, settings: Partial<UserSettings>) => Promise<void>;
}

export interface PushService {
  /** Receives the signed-in user's messages until the returned function is called. */
  register: () => Unsubscribe;
  onMessage: (handler: (message: PushMessage) => void) => Unsubscribe;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

export interface SharingService {
  copyText: (text: string) => Promise<void>;
  /** Opens the phone's own composer. Rejects if the phone cannot send texts. */
  composeSms: (phoneE164: string, text: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
  /** Opens the system's print dialog. It also resolves if the user cancels. */
  printHtml: (html: string) => Promise<void>;
  /** Resolves to null if the user cancels. A file above `maxByteCount` is not read. */
  pickTextFile: (maxByteCount: number) => Promise<{ text: string } | 'tooLarge' | null>;
  /** Deletes the copies that `shareFile` left for the receiving app to read. */
  removeSharedFiles: () => void;
}

export interface AdService {
  queryAds: () => Query<Ad[]>;
}

export interface CatalogueService {
  queryDesigns: () => Query<Design[]>;
  queryTemplate: (designId: string) => Query<DesignTemplate>;
}

export interface ConnectivityService {
  /** Calls `listener` with the current state and on each change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

/** With `limited` access, iOS shares only the contacts that the user has chosen. */
export type ContactsAccess = 'granted' | 'limited' | 'denied';

export interface ContactsService {
  /** Shows the system prompt if the user has not answered it yet. */
  requestAccess: () => Promise<ContactsAccess>;
  getAccess: () => Promise<ContactsAccess>;
  listContacts: () => Promise<DeviceContact[]>;
  /** Lets a user who gave limited access share more contacts. */
  extendAccess: () => Promise<void>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: LocalDateTime;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  accentColor: string;
  onChange: (value: LocalDateTime) => void;
  onDismiss: () => void;
}

export interface DateTimePickerService {
  /** A `dialog` has its own buttons and reports one change. An `inline` view reports every change. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DateTimePickerProps>;
}

export interface SystemService {
  /** Returns an ISO 3166 country code. */
  getRegion: () => string | null;
  getTimeZone: () => string;
  appVersion: string;
  openSettings: () => Promise<void>;
  openUrl: (url: string) => Promise<void>;
  /** Sets the scheme of native views, such as the keyboard and the pickers. */
  setColorScheme: (scheme: 'light' | 'dark' | 'unspecified') => void;
  playSuccessHaptic: () => void;
}

export interface FirebaseServices {
  ads: AdService;
  auth: AuthService;
  callFunction: CallFunction;
  database: DatabaseService;
  push: PushService;
}

export interface DeviceServices {
  connectivity: ConnectivityService;
  contacts: ContactsService;
  dateTimePicker: DateTimePickerService;
  photoLibrary: PhotoLibraryService;
  openPhotoFiles: (userId: string) => PhotoFiles;
  sharing: SharingService;
  system: SystemService;
}

/** Everything that the app needs from outside. An entry point builds it and passes it to `App`. */
export interface Services extends FirebaseServices, DeviceServices {
  billing: BillingService;
  catalogue: CatalogueService;
  createPhotoRequest: CreatePhotoRequest;
  /** The address of the help and legal pages, without a trailing slash. */
  siteUrl: string;
}
