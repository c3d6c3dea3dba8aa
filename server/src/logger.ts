import { pino } from 'pino';

/** Writes one JSON line for each entry to standard output. */
export const logger = pino({ name: 'backend' });
