import type { Ownership } from '../../domain/api-schemas';

export type ProductResult =
  /** With `isPending`, an earlier purchase still awaits its approval or payment. */
  | { status: 'available'; productId: string; displayPrice: string; isPending: boolean }
  /** The store or the backend failed, or gave no answer within 20 s. */
  | { status: 'unreachable' }
  /** The device forbids payments, or the store does not sell the product. */
  | { status: 'unavailable' };

export type PurchaseResult =
  /** Verified and already saved. */
  | { status: 'owned'; ownership: Ownership }
  /** Awaits a parent's approval or a convenience-store payment. */
  | { status: 'pending' }
  | { status: 'cancelled' }
  /** The store declined the payment, or the backend did not accept its proof. */
  | { status: 'rejected' }
  /** Verified, but `saveOwnership` threw. A retry does not charge again. */
  | { status: 'saveFailed' }
  | { status: 'unreachable' }
  | { status: 'unavailable' };

export type RestoreResult = PurchaseResult | { status: 'nothingToRestore' };

/** What a screen shows: `loading` until a call resolves, then its result. */
export type PurchaseState<Result = ProductResult | RestoreResult> = { status: 'loading' } | Result;

export interface OwnershipStorage {
  /** Whether the unlock is already saved. If so, launch and foreground need no request. */
  isOwned(): boolean;
  /**
   * Receives only `owned: true`, possibly several times for one purchase. Throws when the write
   * fails, which leaves the store transaction unfinished.
   */
  saveOwnership(ownership: Ownership): void;
}

/** No method rejects: every failure is a result. */
export interface PurchaseService {
  /**
   * Call once at launch, before any other method. Completes outstanding purchases now, on each
   * return to the foreground and whenever the store reports one. Returns a function that stops it.
   */
  start(storage: OwnershipStorage): () => void;
  fetchProduct(): Promise<ProductResult>;
  purchase(): Promise<PurchaseResult>;
  /** Prompts for sign-in on iOS, so call it only on a tap. */
  restore(): Promise<RestoreResult>;
}
