import type { FakeFeedbackService } from '../fakes/fake-feedback-service';
import type { FakePurchaseService } from '../fakes/fake-purchase-service';
import type { Scenario } from './scenario';

function createStoreScenario(outcomes: Partial<FakePurchaseService['outcomes']>): Scenario {
  return ({ services }) => Object.assign(services.purchase.outcomes, outcomes);
}

function createStoreFailure(status: 'loading' | 'unreachable' | 'unavailable'): Scenario {
  return createStoreScenario({ fetchProduct: status, purchase: status, restore: status });
}

function createFeedbackScenario(outcomes: Partial<FakeFeedbackService['outcomes']>): Scenario {
  return ({ services }) => Object.assign(services.feedback.outcomes, outcomes);
}

export const purchaseScenarios = {
  storeTimeout: createStoreFailure('loading'),
  storeUnreachable: createStoreFailure('unreachable'),
  storeUnavailable: createStoreFailure('unavailable'),
  purchaseTimeout: createStoreScenario({ purchase: 'loading', restore: 'loading' }),
  purchasePending: createStoreScenario({ purchase: 'pending' }),
  purchaseCancelled: createStoreScenario({ purchase: 'cancelled' }),
  purchaseRejected: createStoreScenario({ purchase: 'rejected' }),
  purchaseRestorable: createStoreScenario({ restore: 'owned' }),
  mailSent: createFeedbackScenario({ compose: 'sent' }),
  mailOpened: createFeedbackScenario({ compose: 'opened' }),
  mailCancelled: createFeedbackScenario({ compose: 'cancelled' }),
  clipboardFailure: createFeedbackScenario({ compose: 'copyFailed' }),
  feedbackTimeout: createFeedbackScenario({ send: 'loading' }),
  feedbackUnreachable: createFeedbackScenario({ send: 'unreachable' }),
  feedbackRateLimited: createFeedbackScenario({ send: 'rateLimited' }),
} satisfies Record<string, Scenario>;
