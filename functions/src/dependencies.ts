import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getCurrentInstant, type Instant } from '@/domain/primitives';
import type { BounceSource } from './adapters/bounceSource';
import { createFirestoreMediaStore } from './adapters/firestoreMediaStore';
import { createGatewaySmsSender } from './adapters/gatewaySmsSender';
import { createImapBounceSource } from './adapters/imapBounceSource';
import type { MediaStore } from './adapters/mediaStore';
import type { Mailer, SmsSender } from './adapters/messaging';
import type { LoadReceiptVerifier } from './adapters/receiptVerifier';
import { createReceiptVerifierLoader } from './adapters/receiptVerifierLoader';
import { createSmtpMailer } from './adapters/smtpMailer';
import { createDatabase, type Database } from './database/database';
import { createDesignLoader, type LoadDesign } from './database/designLoader';
import type { Settings } from './settings';

export interface Dependencies {
  settings: Settings;
  /** Holds `layers/`, the bitmaps from which designs are composed. */
  assetDirectory: string;
  auth: Auth;
  database: Database;
  mailer: Mailer;
  smsSender: SmsSender;
  bounceSource: BounceSource;
  mediaStore: MediaStore;
  loadDesign: LoadDesign;
  loadReceiptVerifier: LoadReceiptVerifier;
  getNow: () => Instant;
}

export function createDependencies(
  app: App,
  settings: Settings,
  assetDirectory: string,
): Dependencies {
  const database = createDatabase(getFirestore(app));
  const mailer = createSmtpMailer(settings);
  return {
    settings,
    assetDirectory,
    auth: getAuth(app),
    database,
    mailer,
    smsSender: createGatewaySmsSender(mailer, settings),
    bounceSource: createImapBounceSource(settings.BOUNCE_ADDRESS ? settings.BOUNCE_IMAP_URL : ''),
    mediaStore: createFirestoreMediaStore(database, settings.PHOTOS_URL),
    loadDesign: createDesignLoader(database),
    loadReceiptVerifier: createReceiptVerifierLoader(settings),
    getNow: getCurrentInstant,
  };
}
