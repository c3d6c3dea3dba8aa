import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const settingsTable = sqliteTable(
  'settings',
  {
    section: text('section').notNull(),
    key: text('key').notNull(),
    valueJson: text('value_json').notNull(),
  },
  (table) => [primaryKey({ columns: [table.section, table.key] })],
);
