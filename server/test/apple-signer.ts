import 'reflect-metadata';

import {
  AuthorityInfoAccessExtension,
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import { SignJWT } from 'jose';

import { FULL_UNLOCK_PRODUCT_ID } from '../../src/domain/api-schemas';

const BUNDLE_ID = 'com.example.hyakuninisshu';
const APP_APPLE_ID = 1_234_567_890;
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const DER_NULL = new Uint8Array([5, 0]);
const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

interface Issuer {
  certificate: X509Certificate;
  privateKey: CryptoKey;
}

async function issueCertificate(subject: string, extensions: Extension[], issuer?: Issuer) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2120-01-01'),
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });
  return { certificate, privateKey: keys.privateKey };
}

/** Generates a chain shaped like Apple's, and signs transactions with its leaf. */
export async function createAppleSigner(ocspUrl?: string) {
  const authorityExtension = new BasicConstraintsExtension(true);
  const ocspExtensions = ocspUrl ? [new AuthorityInfoAccessExtension({ ocsp: [ocspUrl] })] : [];
  const root = await issueCertificate('CN=Test Root', [authorityExtension]);
  const intermediate = await issueCertificate(
    'CN=Test Intermediate',
    [authorityExtension, new Extension(INTERMEDIATE_OID, false, DER_NULL), ...ocspExtensions],
    root,
  );
  const leaf = await issueCertificate(
    'CN=Test Leaf',
    [new Extension(LEAF_OID, false, DER_NULL), ...ocspExtensions],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  return {
    verifierOptions: {
      rootCertificates: [Buffer.from(root.certificate.rawData)],
      bundleId: BUNDLE_ID,
      appAppleId: APP_APPLE_ID,
      enableOnlineChecks: ocspUrl !== undefined,
    },
    signTransaction(overrides: Record<string, unknown> = {}): Promise<string> {
      const transaction = {
        transactionId: '2000000000000001',
        bundleId: BUNDLE_ID,
        productId: FULL_UNLOCK_PRODUCT_ID,
        type: 'Non-Consumable',
        environment: 'Production',
        signedDate: Date.parse('2027-01-01'),
        ...overrides,
      };
      return new SignJWT(transaction)
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey);
    },
  };
}

export type AppleSigner = Awaited<ReturnType<typeof createAppleSigner>>;
