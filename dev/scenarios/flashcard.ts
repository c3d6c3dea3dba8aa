import type { Scenario } from './scenario';

export const flashcardScenarios = {} satisfies Record<string, Scenario>;
