import type { reminder as english } from '../en/reminder';
import type { Japanese } from '../japanese';

export const reminder: Japanese<typeof english> = {};
