import { customType } from 'drizzle-orm/sqlite-core';
import type { z } from 'zod';

/** Declares a text column that holds JSON, which `schema` validates when it is read. */
export function createJsonColumn<Value>(columnName: string, schema: z.ZodType<Value>) {
  return customType<{ data: Value; driverData: string }>({
    dataType: () => 'text',
    toDriver: (value) => JSON.stringify(value),
    fromDriver: (json) => schema.parse(JSON.parse(json)),
  })(columnName);
}
