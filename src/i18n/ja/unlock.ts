import type { unlock as english } from '../en/unlock';
import type { Japanese } from '../japanese';

export const unlock: Japanese<typeof english> = {};
