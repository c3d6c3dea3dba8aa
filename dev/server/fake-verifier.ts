import { UpstreamError, type PurchaseVerifier } from '../../server/src/upstream';

/** Every token is owned, except `not-owned` and `upstream-failure`. */
export function createFakeVerifier(): PurchaseVerifier {
  return {
    async verifyOwnership({ token }) {
      if (token === 'upstream-failure') throw new UpstreamError('Simulated store failure');
      return token !== 'not-owned';
    },
  };
}
