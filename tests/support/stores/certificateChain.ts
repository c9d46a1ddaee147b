import 'reflect-metadata';
import { KeyObject, sign } from 'node:crypto';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = Uint8Array.of(5, 0);

// Apple's library requires these marker extensions.
const INTERMEDIATE_MARKER = new Extension('1.2.840.113635.100.6.2.1', false, ASN1_NULL);
const LEAF_MARKER = new Extension('1.2.840.113635.100.6.11.1', false, ASN1_NULL);
const AUTHORITY = new BasicConstraintsExtension(true);

interface Identity {
  certificate: X509Certificate;
  privateKey: CryptoKey;
}

async function createIdentity(name: string, extensions: Extension[], issuer?: Identity) {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(ALGORITHM, true, ['sign']);
  const certificate = await X509CertificateGenerator.create(
    {
      subject: `CN=${name}`,
      issuer: issuer?.certificate.subject ?? `CN=${name}`,
      notBefore: new Date('2020-01-01'),
      notAfter: new Date('2049-01-01'),
      signingAlgorithm: ALGORITHM,
      signingKey: issuer?.privateKey ?? privateKey,
      publicKey,
      extensions,
    },
    crypto,
  );
  return { certificate, privateKey };
}

function encodeSegment(value: object) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

export type CertificateChain = Awaited<ReturnType<typeof createCertificateChain>>;

/** Generates a chain of the same shape as the App Store's, with new keys. */
export async function createCertificateChain() {
  const root = await createIdentity('Test Root', [AUTHORITY]);
  const intermediate = await createIdentity('Test CA', [AUTHORITY, INTERMEDIATE_MARKER], root);
  const leaf = await createIdentity('Test Signer', [LEAF_MARKER], intermediate);
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  const key = KeyObject.from(leaf.privateKey);

  return {
    rootCertificate: Buffer.from(root.certificate.toString('pem')),

    signPayload(payload: object) {
      const input = `${encodeSegment({ alg: 'ES256', x5c })}.${encodeSegment(payload)}`;
      const signature = sign('sha256', Buffer.from(input), { key, dsaEncoding: 'ieee-p1363' });
      return `${input}.${signature.toString('base64url')}`;
    },
  };
}
