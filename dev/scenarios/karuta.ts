import type { Scenario } from './scenario';

export const karutaScenarios = {} satisfies Record<string, Scenario>;
