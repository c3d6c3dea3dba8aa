import { writeFileSync } from 'node:fs';

import initSqlJs from 'sql.js';

import { createFakeServices } from '../../dev/fakes/fake-services';
import { getScenario, type ScenarioName } from '../../dev/scenarios';
import { applyScenarios } from '../../dev/scenarios/scenario';
import { version } from '../../package.json';
import { systemClock } from '../../src/services/device/clock';

/** Together they store at least one row in every table. */
const SCENARIO_NAMES: ScenarioName[] = [
  'unlocked',
  'advancedLearner',
  'listeningQuestion',
  'customCardSet',
  'karutaResults',
  'competitionRules',
  'flashcardBestTime',
  'monkFlipFamilySetup',
  'monkFlipPrincess',
  'reciterAtCard23',
  'reminderOn',
  'largestText',
];

async function generateDatabaseFixture(): Promise<void> {
  const clock = { ...systemClock, getCurrentTime: () => new Date('2026-11-18T09:00:00') };
  const services = createFakeServices(await initSqlJs(), clock, 1);
  await applyScenarios(services, SCENARIO_NAMES.map(getScenario));
  // `wx` refuses to replace the fixture of a released version.
  writeFileSync(`test/fixtures/records-${version}.db`, services.databaseFile.exportBytes(), {
    flag: 'wx',
  });
}

void generateDatabaseFixture();
