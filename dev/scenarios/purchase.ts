import type { Scenario } from './scenario';

export const purchaseScenarios = {} satisfies Record<string, Scenario>;
