import type { X509Certificate } from 'node:crypto';

import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';

import { UpstreamError, type PurchaseVerifier } from './upstream';

interface AppleVerifierOptions {
  rootCertificates: Buffer[];
  bundleId: string;
  appAppleId: number;
  /** Checks certificate revocation by OCSP. */
  enableOnlineChecks: boolean;
}

/** The base class reports a truncated or `tryLater` OCSP response as if the JWS were forged. */
class TransactionVerifier extends SignedDataVerifier {
  protected override async checkOCSPStatus(certificate: X509Certificate, issuer: X509Certificate) {
    try {
      await super.checkOCSPStatus(certificate, issuer);
    } catch (error) {
      if (error instanceof VerificationException) throw error;
      throw new VerificationException(VerificationStatus.RETRYABLE_VERIFICATION_FAILURE);
    }
  }
}

function hasStatus(error: unknown, status: VerificationStatus): boolean {
  return error instanceof VerificationException && error.status === status;
}

export function createAppleVerifier(options: AppleVerifierOptions): PurchaseVerifier {
  const { rootCertificates, enableOnlineChecks, bundleId, appAppleId } = options;
  const createVerifier = (environment: Environment) =>
    new TransactionVerifier(
      rootCertificates,
      enableOnlineChecks,
      environment,
      bundleId,
      appAppleId,
    );
  // The environments are fixed here because XCODE and LOCAL_TESTING skip the signature check.
  const productionVerifier = createVerifier(Environment.PRODUCTION);
  const sandboxVerifier = createVerifier(Environment.SANDBOX);

  /** App Review buys in the sandbox against the production backend. */
  async function decodeTransaction(jws: string) {
    try {
      return await productionVerifier.verifyAndDecodeTransaction(jws);
    } catch (error) {
      if (!hasStatus(error, VerificationStatus.INVALID_ENVIRONMENT)) throw error;
      return sandboxVerifier.verifyAndDecodeTransaction(jws);
    }
  }

  return {
    async verifyOwnership({ productId, token }) {
      try {
        const transaction = await decodeTransaction(token);
        return transaction.productId === productId && transaction.revocationDate === undefined;
      } catch (error) {
        if (hasStatus(error, VerificationStatus.RETRYABLE_VERIFICATION_FAILURE)) {
          throw new UpstreamError('Apple OCSP check failed');
        }
        if (error instanceof VerificationException) return false;
        throw error;
      }
    },
  };
}
