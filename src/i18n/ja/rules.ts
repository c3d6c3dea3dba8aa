import type { rules as english } from '../en/rules';
import type { Japanese } from '../japanese';

export const rules: Japanese<typeof english> = {};
