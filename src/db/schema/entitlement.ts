import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';

/** Has at most one row. */
export const entitlementTable = sqliteTable('entitlement', {
  id: integer('id').primaryKey(),
  fullUnlock: integer('full_unlock', { mode: 'boolean' }).notNull(),
  purchasedAt: integer('purchased_at', { mode: 'timestamp_ms' }).notNull(),
  lastVerifiedAt: integer('last_verified_at', { mode: 'timestamp_ms' }).notNull(),
});
