import { feedbackDraftSchema, type FeedbackDraft } from '../../src/domain/api-schemas';
import type {
  ComposeResult,
  FeedbackService,
  SendResult,
} from '../../src/services/feedback/feedback-service';
import { RESPONSE_TIMEOUT_MS } from '../../src/services/response-timeout';

interface FeedbackOutcomes {
  compose: ComposeResult['status'];
  /** `loading` is a backend that never answers: the call resolves `unreachable` after 20 s. */
  send: SendResult['status'] | 'loading';
}

export interface FakeFeedbackService extends FeedbackService {
  /** Assign to a field to change what later calls resolve. */
  readonly outcomes: FeedbackOutcomes;
  /** Every draft passed to `compose`. */
  readonly composedDrafts: FeedbackDraft[];
  /** The drafts for which `send` resolved `sent`. */
  readonly sentDrafts: FeedbackDraft[];
}

/** Rejects an invalid draft, so that a test notices a form that skips validation. */
export function createFakeFeedbackService(
  initialOutcomes: Partial<FeedbackOutcomes> = {},
): FakeFeedbackService {
  const outcomes: FeedbackOutcomes = { compose: 'copied', send: 'sent', ...initialOutcomes };
  const composedDrafts: FeedbackDraft[] = [];
  const sentDrafts: FeedbackDraft[] = [];

  return {
    outcomes,
    composedDrafts,
    sentDrafts,

    async compose(draft) {
      composedDrafts.push(feedbackDraftSchema.parse(draft));
      return { status: outcomes.compose };
    },

    async send(draft) {
      const validDraft = feedbackDraftSchema.parse(draft);
      const status = outcomes.send;
      if (status === 'loading') {
        await new Promise((resolve) => setTimeout(resolve, RESPONSE_TIMEOUT_MS));
        return { status: 'unreachable' };
      }
      if (status === 'sent') sentDrafts.push(validDraft);
      return { status };
    },
  };
}
