import type { feedback as english } from '../en/feedback';
import type { Japanese } from '../japanese';

export const feedback: Japanese<typeof english> = {};
