import type { Database } from '../../src/db/database';
import { openDatabase } from '../../src/db/open-database';
import { toCalendarDate, type CalendarDate } from '../../src/domain/calendar-date';
import type { FakeServices } from '../fakes/fake-services';

interface ScenarioContext {
  database: Database;
  services: FakeServices;
  today: CalendarDate;
}

/** Stores records or sets a failure mode before the app starts. */
export type Scenario = (context: ScenarioContext) => void;

export async function applyScenarios(services: FakeServices, scenarios: Scenario[]): Promise<void> {
  await openDatabase(services.databaseFile);
  const today = toCalendarDate(services.clock.getCurrentTime());
  for (const scenario of scenarios) {
    scenario({ database: services.databaseFile.getDatabase(), services, today });
  }
}
