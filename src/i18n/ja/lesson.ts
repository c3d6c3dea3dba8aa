import type { lesson as english } from '../en/lesson';
import type { Japanese } from '../japanese';

export const lesson: Japanese<typeof english> = {};
