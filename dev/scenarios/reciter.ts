import type { Scenario } from './scenario';

export const reciterScenarios = {} satisfies Record<string, Scenario>;
