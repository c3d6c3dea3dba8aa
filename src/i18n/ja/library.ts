import type { library as english } from '../en/library';
import type { Japanese } from '../japanese';

export const library: Japanese<typeof english> = {};
