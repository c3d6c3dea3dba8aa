import type { Scenario } from './scenario';

export const lessonScenarios = {} satisfies Record<string, Scenario>;
