import type { Scenario } from './scenario';

export const monkFlipScenarios = {} satisfies Record<string, Scenario>;
