import type { PurchaseProof } from '../../src/domain/api-schemas';
import type { FeedbackMail } from '../../src/domain/feedback-mail';

/**
 * A store or the SMTP server gave no usable answer. The message is logged, so it holds only codes.
 * There is no `cause`, because the libraries' errors can quote the token or the mail.
 */
export class UpstreamError extends Error {}

export interface PurchaseVerifier {
  /** Resolves whether `token` proves ownership. Rejects with `UpstreamError` when it is unknown. */
  verifyOwnership(proof: Omit<PurchaseProof, 'store'>): Promise<boolean>;
}

export interface Mailer {
  /** Rejects with `UpstreamError` when the mail is not accepted. */
  sendMail(mail: FeedbackMail): Promise<void>;
}
