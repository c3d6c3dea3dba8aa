import { sql } from 'drizzle-orm';

import { writeFullUnlock } from '../../src/db/entitlement';
import { writeSettings } from '../../src/db/settings';
import { GENERAL_SETTINGS } from '../../src/domain/settings';
import type { Scenario } from './scenario';

const NEWER_MIGRATION_TIMESTAMP = Date.UTC(2100, 0, 1);

export const deviceScenarios = {
  unlocked: ({ database, services }) => writeFullUnlock(database, services.clock.getCurrentTime()),
  largestText: ({ database }) => writeSettings(database, GENERAL_SETTINGS, { textScale: 1.3 }),
  muted: ({ services }) => services.volume.setMediaVolume(0),
  /** List it last, since it would otherwise fail a write of the next scenario. */
  failedWrite: ({ services }) => services.databaseFile.failWrite(),
  corruptDatabase: ({ services }) =>
    services.databaseFile.replaceBytes(new Uint8Array(4096).fill(0xff)),
  unavailableDatabase({ services }) {
    services.databaseFile.open = () => Promise.reject(new Error('database or disk is full'));
  },
  newerSchema({ database }) {
    database.run(
      sql`insert into __drizzle_migrations (hash, created_at) values ('', ${NEWER_MIGRATION_TIMESTAMP})`,
    );
  },
  /** Makes the first query of the app throw during rendering. */
  renderError({ database }) {
    database.run(sql`drop table settings`);
  },
} satisfies Record<string, Scenario>;
