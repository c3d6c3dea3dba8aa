import type { learn as english } from '../en/learn';
import type { Japanese } from '../japanese';

export const learn: Japanese<typeof english> = {};
