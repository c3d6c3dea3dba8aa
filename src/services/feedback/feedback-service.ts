import type { FeedbackDraft } from '../../domain/api-schemas';

export type ComposeResult =
  /** iOS only: the user sent the mail. */
  | { status: 'sent' }
  /** A mail app has the draft, and whether it was sent is unknown. */
  | { status: 'opened' }
  | { status: 'cancelled' }
  /** No composer could open, and the text is on the clipboard. Offer `send`. */
  | { status: 'copied' }
  /** Neither the composer nor the clipboard worked. Offer `send`. */
  | { status: 'copyFailed' };

export type SendResult = { status: 'sent' } | { status: 'rateLimited' } | { status: 'unreachable' };

/** `draft` must satisfy `feedbackDraftSchema`. No method rejects: every failure is a result. */
export interface FeedbackService {
  /** Opens the device's mail composer prefilled, or copies the text when there is none. */
  compose(draft: FeedbackDraft): Promise<ComposeResult>;
  /** Has the backend mail the draft. Times out after 20 s. */
  send(draft: FeedbackDraft): Promise<SendResult>;
}
