import { sql } from 'drizzle-orm';

import type { SettingsSection } from '../domain/settings';
import type { Database } from './database';
import { settingsTable } from './schema/settings';

/** Returns all rows as one string, so that an unchanged result compares equal. */
export function readSettingsJson(database: Database): string {
  const rows = database
    .select()
    .from(settingsTable)
    .where(sql`json_valid(${settingsTable.valueJson})`)
    .all();
  return JSON.stringify(rows);
}

export function parseSettings<Values>(
  settingsJson: string,
  section: SettingsSection<Values>,
): Values {
  const rows: (typeof settingsTable.$inferSelect)[] = JSON.parse(settingsJson);
  const entries = rows
    .filter((row) => row.section === section.name)
    .map((row) => [row.key, JSON.parse(row.valueJson)]);
  return section.schema.parse(Object.fromEntries(entries));
}

export function readSettings<Values>(database: Database, section: SettingsSection<Values>): Values {
  return parseSettings(readSettingsJson(database), section);
}

export function writeSettings<Values>(
  database: Database,
  section: SettingsSection<Values>,
  changes: Partial<NoInfer<Values>>,
): void {
  for (const [key, value] of Object.entries(changes)) {
    const valueJson = JSON.stringify(value);
    database
      .insert(settingsTable)
      .values({ section: section.name, key, valueJson })
      .onConflictDoUpdate({
        target: [settingsTable.section, settingsTable.key],
        set: { valueJson },
      })
      .run();
  }
}
