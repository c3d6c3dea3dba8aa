import type { Scenario } from './scenario';

export const settingsScenarios = {} satisfies Record<string, Scenario>;
