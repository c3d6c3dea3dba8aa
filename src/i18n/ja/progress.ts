import type { progress as english } from '../en/progress';
import type { Japanese } from '../japanese';

export const progress: Japanese<typeof english> = {};
