import { cardSetScenarios } from './card-set';
import { deviceScenarios } from './device';
import { flashcardScenarios } from './flashcard';
import { karutaScenarios } from './karuta';
import { lessonScenarios } from './lesson';
import { monkFlipScenarios } from './monk-flip';
import { purchaseScenarios } from './purchase';
import { reciterScenarios } from './reciter';
import { recordScenarios } from './records';
import { settingsScenarios } from './settings';
import type { Scenario } from './scenario';

const SCENARIOS = {
  ...cardSetScenarios,
  ...deviceScenarios,
  ...flashcardScenarios,
  ...karutaScenarios,
  ...lessonScenarios,
  ...monkFlipScenarios,
  ...purchaseScenarios,
  ...reciterScenarios,
  ...recordScenarios,
  ...settingsScenarios,
};

export type ScenarioName = keyof typeof SCENARIOS;

export function getScenario(name: string): Scenario {
  if (!(name in SCENARIOS)) {
    throw new RangeError(
      `name must be one of ${Object.keys(SCENARIOS).join(', ')}, received ${name}`,
    );
  }
  return SCENARIOS[name as ScenarioName];
}
