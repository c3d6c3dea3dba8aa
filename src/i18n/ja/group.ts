import type { group as english } from '../en/group';
import type { Japanese } from '../japanese';

export const group: Japanese<typeof english> = {};
