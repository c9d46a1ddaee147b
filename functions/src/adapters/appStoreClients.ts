import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
} from '@apple/app-store-server-library';
import type { Settings } from '@/functions/src/settings';

/** Apple Root CA - G3, which expires in April 2039. */
const ROOT_CERTIFICATE = `-----BEGIN CERTIFICATE-----
MIICQzCCAcmgAwIBAgIILcX8iNLFS5UwCgYIKoZIzj0EAwMwZzEbMBkGA1UEAwwS
QXBwbGUgUm9vdCBDQSAtIEczMSYwJAYDVQQLDB1BcHBsZSBDZXJ0aWZpY2F0aW9u
IEF1dGhvcml0eTETMBEGA1UECgwKQXBwbGUgSW5jLjELMAkGA1UEBhMCVVMwHhcN
MTQwNDMwMTgxOTA2WhcNMzkwNDMwMTgxOTA2WjBnMRswGQYDVQQDDBJBcHBsZSBS
b290IENBIC0gRzMxJjAkBgNVBAsMHUFwcGxlIENlcnRpZmljYXRpb24gQXV0aG9y
aXR5MRMwEQYDVQQKDApBcHBsZSBJbmMuMQswCQYDVQQGEwJVUzB2MBAGByqGSM49
AgEGBSuBBAAiA2IABJjpLz1AcqTtkyJygRMc3RCV8cWjTnHcFBbZDuWmBSp3ZHtf
TjjTuxxEtX/1H7YyYl3J6YRbTzBPEVoA/VhYDKX1DyxNB0cTddqXl5dvMVztK517
IDvYuVTZXpmkOlEKMaNCMEAwHQYDVR0OBBYEFLuw3qFYM4iapIqZ3r6966/ayySr
MA8GA1UdEwEB/wQFMAMBAf8wDgYDVR0PAQH/BAQDAgEGMAoGCCqGSM49BAMDA2gA
MGUCMQCD6cHEFl4aXTQY2e3v9GwOAEZLuN+yRhHFD/3meoyhpmvOwgPUnPWTxnS4
at+qIxUCMG1mihDK1A3UT82NQz60imOlM27jbdoXt2QfyFMm+YhidDkLF1vLUagM
6BgD56KyKA==
-----END CERTIFICATE-----`;

const ENABLE_REVOCATION_CHECKS = true;

interface AppStoreClient {
  api: AppStoreServerAPIClient;
  signatureVerifier: SignedDataVerifier;
}

/**
 * App Review buys in the sandbox against the production server. The library's other environments
 * skip signature checks, so they must never have a client.
 */
export type AppStoreClients = Record<'production' | 'sandbox', AppStoreClient>;

function createClient(settings: Settings, environment: Environment): AppStoreClient {
  return {
    api: new AppStoreServerAPIClient(
      settings.APP_STORE_PRIVATE_KEY,
      settings.APP_STORE_KEY_ID,
      settings.APP_STORE_ISSUER_ID,
      settings.APP_STORE_BUNDLE_ID,
      environment,
    ),
    signatureVerifier: new SignedDataVerifier(
      [Buffer.from(ROOT_CERTIFICATE)],
      ENABLE_REVOCATION_CHECKS,
      environment,
      settings.APP_STORE_BUNDLE_ID,
      Number(settings.APP_STORE_APP_ID),
    ),
  };
}

export function createAppStoreClients(settings: Settings): AppStoreClients {
  return {
    production: createClient(settings, Environment.PRODUCTION),
    sandbox: createClient(settings, Environment.SANDBOX),
  };
}
