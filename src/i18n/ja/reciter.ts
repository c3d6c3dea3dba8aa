import type { reciter as english } from '../en/reciter';
import type { Japanese } from '../japanese';

export const reciter: Japanese<typeof english> = {};
