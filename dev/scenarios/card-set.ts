import type { Scenario } from './scenario';

export const cardSetScenarios = {} satisfies Record<string, Scenario>;
